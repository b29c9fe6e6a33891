/** Shows the toasts above the tab bar, without taking any touches. */

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../hooks/useTheme';
import { useToasts } from '../../hooks/useToasts';
import { AppText } from './AppText';

const ABOVE_TAB_BAR = 88;

export function ToastHost(): ReactElement {
  const messages = useToasts();
  const { card, accent } = useTheme();
  const bottom = useSafeAreaInsets().bottom + ABOVE_TAB_BAR;
  useAnnouncement(messages.join('. '));
  return (
    <View role="status" style={[styles.host, { bottom }]}>
      {messages.map((message) => (
        <View key={message} style={[styles.toast, { backgroundColor: card, borderColor: accent }]}>
          <AppText variant="label" centered>
            {message}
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
    gap: spacing.sm,
    pointerEvents: 'none',
  },
  toast: {
    borderWidth: 1,
    borderRadius: radius.lg,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
});
