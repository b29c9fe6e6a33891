/** All, or one activity, in one row. Only the chosen activity has room for its name. */

import { ACTIVITIES, type Activity, type ActivityId } from '@morning/rules';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TARGET, radius, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { useCardStyle } from './Card';
import { Icon } from './Icon';
import { layout } from './layout';
import { Tappable } from './Tappable';

interface ActivityFilterProps {
  value: ActivityId | null;
  onChange: (activity: ActivityId | null) => void;
}

function Option({
  activity,
  value,
  onChange,
}: ActivityFilterProps & { activity?: Activity }): ReactElement {
  const { id = null, label = 'All' } = activity ?? {};
  const isChosen = id === value;
  const isWide = isChosen && id !== null;
  return (
    <Tappable
      role="radio"
      label={label}
      aria-checked={isChosen}
      onPress={() => isChosen || onChange(id)}
      style={[styles.option, isWide ? styles.wide : styles.narrow]}
    >
      <View
        style={[
          useCardStyle(isChosen, activity?.id),
          layout.tightRow,
          styles.pill,
          isWide && styles.padded,
        ]}
      >
        {activity && <Icon name={activity.icon} size={isWide ? 'sm' : 'md'} tone={activity.id} />}
        {(isChosen || !activity) && (
          <AppText variant={isChosen ? 'smallStrong' : 'smallLabel'} maxFontSizeMultiplier={1.2}>
            {label}
          </AppText>
        )}
      </View>
    </Tappable>
  );
}

export function ActivityFilter(props: ActivityFilterProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Activity" style={styles.row}>
      <Option {...props} />
      {ACTIVITIES.map((activity) => (
        <Option key={activity.id} {...props} activity={activity} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  option: { padding: 2 },
  wide: { flexGrow: 1, maxWidth: 132 },
  narrow: { flexBasis: MIN_TARGET + spacing.xs, flexShrink: 1, minWidth: 0 },
  pill: {
    height: MIN_TARGET,
    justifyContent: 'center',
    borderRadius: radius.pill,
    paddingHorizontal: 0,
  },
  padded: { paddingHorizontal: spacing.xs },
});
