/** The app's one dialog. It shows for as long as it is rendered. */

import type { ReactElement, ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, SCRIM, spacing } from '../../constants/theme';
import { useKeyboard } from '../../hooks/useKeyboard';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { TouchArea } from './GuardedPressable';
import { Heading } from './Heading';
import { Veil } from './Veil';

interface DialogProps {
  title: string;
  message?: string;
  /** The safe choice, which is also what Back, Escape and a tap outside do. */
  cancel: ButtonProps;
  destroy?: ButtonProps;
  children?: ReactNode;
}

export function Dialog({ title, message, cancel, destroy, children }: DialogProps): ReactElement {
  const marginTop = useSafeAreaInsets().top + spacing.lg;
  const marginBottom = useKeyboard().coveredHeight + spacing.lg;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={cancel.onPress}
    >
      {/* If it could be flattened, the escape gesture would never pass through it. */}
      <View collapsable={false} onAccessibilityEscape={cancel.onPress} style={styles.scrim}>
        <Card style={[styles.card, { marginTop, marginBottom }]}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Heading>{title}</Heading>
            {message !== undefined && <AppText tone="muted">{message}</AppText>}
            {children}
            <Button {...cancel} variant={destroy ? 'primary' : 'text'} />
            {destroy && <Button {...destroy} variant="danger" />}
          </ScrollView>
        </Card>
        {/* After the card, so that the first focus falls inside the card. */}
        <TouchArea onPress={cancel.onPress} style={StyleSheet.absoluteFill} />
        <Veil />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    backgroundColor: SCRIM,
  },
  card: { zIndex: 1, flexShrink: 1, width: '100%', maxWidth: COLUMN_WIDTH - 2 * spacing.xxxl },
  content: { gap: spacing.md },
});
