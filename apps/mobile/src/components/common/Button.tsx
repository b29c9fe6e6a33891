/** A button with a title: filled for a screen's main action, plain for the others. */

import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radius, spacing } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { layout } from './layout';
import { Tappable } from './Tappable';

const TONES = {
  primary: 'onAccent',
  outlined: 'accent',
  text: 'accent',
  quiet: 'muted',
  danger: 'danger',
} as const;

export interface ButtonProps {
  title: string;
  onPress: () => void;
  variant?: keyof typeof TONES;
  disabled?: boolean;
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  title,
  variant = 'primary',
  busy = false,
  style,
  ...rest
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const isPrimary = variant === 'primary';
  return (
    <Tappable
      {...rest}
      role="button"
      label={title}
      aria-busy={busy}
      style={[
        styles.button,
        isPrimary && [styles.primary, { backgroundColor: theme.accent }],
        variant === 'outlined' && [styles.outlined, { borderColor: theme.accent }],
        style,
      ]}
    >
      {busy && <ActivityIndicator color={theme[TONES[variant]]} aria-hidden />}
      <AppText
        variant={isPrimary ? 'action' : 'label'}
        tone={TONES[variant]}
        centered
        // Any larger, and "Skip mood" would squeeze Save off a small screen.
        maxFontSizeMultiplier={1.5}
        style={layout.shrink}
      >
        {title}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.lg,
  },
  primary: { minHeight: 56 },
  outlined: { borderWidth: 1 },
});
