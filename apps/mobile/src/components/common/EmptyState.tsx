/** A centred message for a screen with nothing to show, and what to do about it. */

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  hint: string;
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, hint, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.box}>
      <Icon name={icon} size="xl" tone={tone} />
      <AppText variant="heading" centered>
        {title}
      </AppText>
      <AppText tone="muted" centered>
        {hint}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xxxl,
    paddingHorizontal: spacing.lg,
  },
});
