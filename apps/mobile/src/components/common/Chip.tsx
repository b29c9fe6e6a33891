/** A logged mood or activity, with its icon. */

import { activitiesIn, type ActivityId } from '@morning/rules';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, washOf, type Tone } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';

interface ChipProps {
  icon: IconName;
  label: string;
  tone?: Tone;
}

export function Chip({ icon, label, tone = 'accent' }: ChipProps): ReactElement {
  return (
    <View style={[layout.tightRow, styles.chip, { backgroundColor: washOf(useTheme(), tone) }]}>
      <Icon name={icon} size="sm" tone={tone} />
      <AppText variant="smallLabel">{label}</AppText>
    </View>
  );
}

export function ActivityChips({ ids }: { ids: readonly ActivityId[] }): ReactElement {
  return (
    <View style={layout.wrap}>
      {activitiesIn(ids).map((activity) => (
        <Chip key={activity.id} {...activity} tone={activity.id} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'flex-start',
    minHeight: 32,
    paddingHorizontal: spacing.md - 2,
    borderRadius: radius.pill,
  },
});
