/** The three moods, side by side. */

import { MOODS, type LogChange, type Mood, type MoodId } from '@morning/rules';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { useCardStyle } from '../common/Card';
import { Icon } from '../common/Icon';
import { Tappable } from '../common/Tappable';

interface MoodPickerProps {
  value: MoodId | null;
  onChange: (change: LogChange) => void;
}

interface MoodTileProps {
  mood: Mood;
  isChosen: boolean;
  onPress: () => void;
}

function MoodTile({ mood, isChosen, onPress }: MoodTileProps): ReactElement {
  return (
    <Tappable
      role="radio"
      label={mood.label}
      aria-checked={isChosen}
      onPress={onPress}
      style={[useCardStyle(isChosen), styles.tile, isChosen && styles.chosen]}
    >
      <Icon name={mood.icon} size="lg" />
      <AppText variant="label">{mood.label}</AppText>
      {isChosen && (
        <View style={styles.tick}>
          <Icon name="check-circle" size="sm" />
        </View>
      )}
    </Tappable>
  );
}

export const MoodPicker = memo(function MoodPicker({
  value,
  onChange,
}: MoodPickerProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Mood" style={styles.group}>
      {MOODS.map((mood) => (
        <MoodTile
          key={mood.id}
          mood={mood}
          isChosen={mood.id === value}
          onPress={() => onChange(() => ({ mood: mood.id }))}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // As wide as each other, until large text needs more and they wrap.
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  chosen: { paddingVertical: spacing.sm - 1 },
  tick: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
