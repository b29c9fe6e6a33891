/** Shows the toasts at the foot of its parent. Each takes the touch that lands on it. */

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, SHADOW, spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../hooks/useTheme';
import { clearToasts, useToastStore, type Toast } from '../../hooks/useToasts';
import { AppText } from './AppText';
import { GuardedPressable } from './GuardedPressable';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';

const ICONS: Record<Toast['kind'], IconName> = {
  done: 'check',
  milestone: 'medal',
  problem: 'alert-circle-outline',
};

export function ToastHost(): ReactElement {
  const { toasts } = useToastStore();
  const backgroundColor = useTheme().toast;
  useAnnouncement(toasts.map(({ text }) => text).join('. '));
  return (
    <View role="status" style={styles.host}>
      {toasts.map(({ kind, text }) => (
        <GuardedPressable
          key={text}
          tabIndex={-1}
          onPress={clearToasts}
          style={[layout.snugRow, styles.toast, { backgroundColor }]}
        >
          <Icon name={ICONS[kind]} size="sm" tone="onToast" />
          <AppText variant="label" tone="onToast" maxFontSizeMultiplier={1.5} style={layout.shrink}>
            {text}
          </AppText>
        </GuardedPressable>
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
    pointerEvents: 'box-none',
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
