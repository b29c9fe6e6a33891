/** A day of the chart or the heatmap. One with a session opens it. */

import { sessionToOpen, type ActivityId, type DaySummary } from '@morning/rules';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useOpenSession } from '../../hooks/useOpenSession';
import { dateText } from '../../text/dates';
import { activitiesText, joinParts } from '../../text/wording';
import { Tappable } from './Tappable';

interface DayCellProps {
  testID: string;
  summary: DaySummary;
  /** The one that is chosen, whose session the day opens. */
  activity?: ActivityId | null;
  /** How the day went, in words. */
  outcome: string;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function DayCell({
  summary,
  activity = null,
  outcome,
  style,
  ...rest
}: DayCellProps): ReactElement {
  const { openPage } = useOpenSession();
  const { day, activities, sessions } = summary;
  const session = sessionToOpen(sessions, activity);
  const label = `${dateText(day, 'long')}: ${joinParts([outcome, activitiesText(activities)], ', ')}`;
  const shared = { ...rest, style: [styles.cell, style] };
  return session ? (
    <Tappable {...shared} role="button" label={label} onPress={() => openPage(session, activity)} />
  ) : (
    <View {...shared} accessible role="img" aria-label={label} />
  );
}

const styles = StyleSheet.create({
  // Seven in a row share the width, however little that leaves each.
  cell: { minWidth: 0, alignItems: 'center' },
});
