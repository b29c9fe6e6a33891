/** One milestone: the day it was reached, or a lock. */

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { dateText } from '../../text/dates';
import { countText } from '../../text/wording';
import type { Milestone } from '../../hooks/useMilestones';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';

export function MilestoneTile({ hours, reachedOn }: Milestone): ReactElement {
  const backgroundColor = useTheme().tint;
  const title = countText(hours, 'hour');
  const state = reachedOn ? `Reached ${dateText(reachedOn, 'date')}` : 'Locked';
  return (
    <Card
      accessible
      role="group"
      aria-label={`${title}: ${state}`}
      style={[styles.tile, reachedOn !== null && { backgroundColor }]}
    >
      <Icon
        name={reachedOn ? 'medal' : 'lock-outline'}
        size="xl"
        tone={reachedOn ? 'accent' : 'muted'}
      />
      <AppText variant="action" centered>
        {title}
      </AppText>
      <AppText variant="small" tone="muted" centered>
        {state}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
});
