/** Shows the toasts at the foot of its parent, without taking any touches. */

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, SHADOW, spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../hooks/useTheme';
import { useToasts, type Toast } from '../../hooks/useToasts';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';

const ICONS: Record<Toast['kind'], IconName> = {
  done: 'check',
  milestone: 'medal',
  problem: 'alert-circle-outline',
};

// A pale pill would glare in a dark room.
const TONES = {
  light: { ground: 'text', ink: 'card' },
  dark: { ground: 'border', ink: 'text' },
} as const;

export function ToastHost(): ReactElement {
  const toasts = useToasts();
  const theme = useTheme();
  const { ground, ink } = TONES[theme.scheme];
  useAnnouncement(toasts.map(({ text }) => text).join('. '));
  return (
    <View role="status" style={styles.host}>
      {toasts.map(({ kind, text }) => (
        <View key={text} style={[layout.snugRow, styles.toast, { backgroundColor: theme[ground] }]}>
          <Icon name={ICONS[kind]} size="sm" tone={ink} />
          <AppText variant="label" tone={ink} maxFontSizeMultiplier={1.5} style={layout.shrink}>
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: spacing.md,
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    // A pill on one line, without cutting into words that take three.
    borderRadius: 2 * radius.lg,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    boxShadow: SHADOW,
  },
});
