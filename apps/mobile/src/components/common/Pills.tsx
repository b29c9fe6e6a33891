/** A row of pills, of which exactly one is chosen. */

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { layout } from './layout';
import { Tappable } from './Tappable';

interface PillsProps<Id> {
  label: string;
  options: readonly { id: Id; label: string; spoken?: string }[];
  value: Id;
  onChange: (id: Id) => void;
  /** `words` wrap under large text; `digits` always share one row. */
  holds?: 'words' | 'digits';
  /** The chosen pill is tinted, not filled. */
  isQuiet?: boolean;
}

export function Pills<Id>(props: PillsProps<Id>): ReactElement {
  const { label, options, value, onChange, holds = 'words', isQuiet = false } = props;
  const { accent, tint, card, border } = useTheme();
  const chosen = { backgroundColor: isQuiet ? tint : accent, borderColor: accent, borderWidth: 2 };
  const other = { backgroundColor: card, borderColor: border, borderWidth: 1 };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={holds === 'words' ? layout.wrap : layout.tightRow}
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
            style={[styles.pill, styles[holds], isChosen ? chosen : other]}
          >
            <AppText
              variant={isChosen ? 'strong' : 'label'}
              tone={isChosen && !isQuiet ? 'onAccent' : 'text'}
            >
              {option.label}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  words: { flexGrow: 1, minWidth: '30%', paddingHorizontal: spacing.sm },
  digits: { flex: 1, minWidth: 0 },
});
