/** One milestone: the day it was reached, or for the next one how far it is. */

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { dateText } from '../../text/dates';
import { countText, hoursText, joinParts } from '../../text/wording';
import type { Milestone } from '../../hooks/useMilestones';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { ProgressBar } from '../common/ProgressBar';

interface MilestoneTileProps extends Milestone {
  /** Completed so far. */
  minutes: number;
}

export function MilestoneTile({
  hours,
  reachedOn,
  isNext,
  minutes,
}: MilestoneTileProps): ReactElement {
  const backgroundColor = useTheme().tint;
  const title = countText(hours, 'hour');
  const state = reachedOn ? `Reached ${dateText(reachedOn, 'date')}` : 'Locked';
  const toGo = isNext && `${hoursText(hours * 60 - minutes)} to go`;
  return (
    <Card
      accessible
      role="group"
      aria-label={joinParts([`${title}: ${state}`, toGo], ', ')}
      style={[styles.tile, reachedOn !== null && { backgroundColor }]}
    >
      <Icon
        name={reachedOn ? 'medal' : 'medal-outline'}
        size="xl"
        tone={reachedOn ? 'accent' : 'muted'}
      />
      <AppText variant="action" centered>
        {title}
      </AppText>
      <AppText variant="small" tone="muted" centered>
        {state}
      </AppText>
      {isNext && (
        <>
          <ProgressBar count={minutes} outOf={hours * 60} style={styles.bar} />
          <AppText variant="tiny" tone="muted" centered>
            {toGo}
          </AppText>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { width: '75%' },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
});
