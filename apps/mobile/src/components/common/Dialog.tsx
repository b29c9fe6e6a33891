/** The app's one dialog. It shows for as long as it is rendered. */

import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, SCRIM, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Heading } from './Heading';
import { layout } from './layout';

interface DialogAction {
  title: string;
  onPress: () => void;
  disabled?: boolean;
}

interface DialogProps {
  title: string;
  message?: string;
  confirm?: DialogAction;
  /** Also what Back and Escape do. */
  cancel: DialogAction;
  children?: ReactNode;
}

export function Dialog({ title, message, confirm, cancel, children }: DialogProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={cancel.onPress}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.centre}
          style={{ marginTop: top, marginBottom: bottom }}
        >
          <Card style={styles.card}>
            <Heading>{title}</Heading>
            {message !== undefined && <AppText tone="muted">{message}</AppText>}
            {children}
            {/* Cancel takes the first focus, so that a repeated key press destroys nothing. */}
            <View style={[layout.stack, styles.actions]}>
              <Button {...cancel} variant="text" />
              {confirm && <Button {...confirm} />}
            </View>
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: SCRIM },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  card: { width: '100%', maxWidth: COLUMN_WIDTH - 2 * spacing.xxxl },
  actions: { flexDirection: 'column-reverse' },
});
