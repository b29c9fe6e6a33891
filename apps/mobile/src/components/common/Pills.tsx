/** A row of pills, of which exactly one is chosen. */

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Tappable } from './Tappable';

interface PillsProps<Id> {
  label: string;
  options: readonly { id: Id; label: string; spoken?: string }[];
  value: Id;
  onChange: (id: Id) => void;
  /** `fill` shares the row's width out; `hug` is as wide as its words; `round` fits one digit. */
  fit?: 'fill' | 'hug' | 'round';
}

export function Pills<Id>({
  label,
  options,
  value,
  onChange,
  fit = 'fill',
}: PillsProps<Id>): ReactElement {
  const { accent, card, border } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, fit === 'round' && styles.tight]}
    >
      {options.map((option) => {
        const isChosen = option.id === value;
        return (
          <Tappable
            key={option.label}
            role="radio"
            label={option.spoken ?? option.label}
            aria-checked={isChosen}
            onPress={() => onChange(option.id)}
            style={[
              styles.pill,
              styles[fit],
              isChosen
                ? { backgroundColor: accent, borderColor: accent }
                : { backgroundColor: card, borderColor: border },
            ]}
          >
            <AppText
              variant={TEXT[fit === 'hug' ? 'small' : 'regular'][isChosen ? 'chosen' : 'other']}
              tone={isChosen ? 'onAccent' : 'text'}
            >
              {option.label}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const TEXT = {
  regular: { chosen: 'strong', other: 'label' },
  small: { chosen: 'smallStrong', other: 'smallLabel' },
} as const;

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tight: { columnGap: 2 },
  pill: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  fill: { flexGrow: 1, paddingHorizontal: spacing.sm },
  hug: { paddingHorizontal: spacing.lg },
  round: { paddingHorizontal: spacing.xs },
});
