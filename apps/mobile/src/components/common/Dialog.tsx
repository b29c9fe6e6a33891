/** The app's one dialog. It shows for as long as it is rendered. */

import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, SCRIM, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { TouchArea } from './GuardedPressable';
import { Heading } from './Heading';

interface DialogProps {
  title: string;
  message?: string;
  /** The safe choice, which is also what Back, Escape and a tap outside do. */
  cancel: ButtonProps;
  destroy?: ButtonProps;
  children?: ReactNode;
}

export function Dialog({ title, message, cancel, destroy, children }: DialogProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const margins = { marginTop: top + spacing.lg, marginBottom: bottom + spacing.lg };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={cancel.onPress}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Card style={[styles.card, margins]}>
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
      </KeyboardAvoidingView>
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
