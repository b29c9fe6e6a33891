/** Logged activities, each with its icon. */

import { activitiesIn, type ActivityId } from '@morning/rules';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, washOf } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { layout } from './layout';

interface ActivityChipsProps {
  ids: readonly ActivityId[];
}

export function ActivityChips({ ids }: ActivityChipsProps): ReactElement {
  const theme = useTheme();
  return (
    <View style={layout.wrap}>
      {activitiesIn(ids).map(({ id, icon, label }) => (
        <View
          key={id}
          style={[layout.tightRow, styles.chip, { backgroundColor: washOf(theme, id) }]}
        >
          <Icon name={icon} size="sm" tone={id} />
          <AppText variant="smallLabel">{label}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { minHeight: 32, paddingHorizontal: spacing.md - 2, borderRadius: radius.pill },
});
