/** Go to month: the months that have sessions, by year. */

import type { Month, MonthSection } from '@morning/rules';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { dateText, yearOf } from '../../text/dates';
import { countText } from '../../text/wording';
import { AppText } from '../common/AppText';
import { useCardStyle } from '../common/Card';
import { Dialog } from '../common/Dialog';
import { IconButton } from '../common/IconButton';
import { layout } from '../common/layout';
import { Tappable } from '../common/Tappable';

const TITLE = 'Go to month';

interface MonthPickerProps {
  months: readonly MonthSection[];
  onPick: (month: Month) => void;
}

function Year({ year, months, onPick }: MonthPickerProps & { year: string }): ReactElement {
  const cardStyle = useCardStyle();
  const own = months.filter(({ month }) => yearOf(month) === year).reverse();
  return (
    <View style={[layout.stack, styles.year]}>
      <AppText variant="smallStrong" tone="muted">
        {year}
      </AppText>
      <View style={layout.wrap}>
        {own.map(({ month, data }) => (
          <Tappable
            key={month}
            role="button"
            label={`${dateText(month, 'monthAndYear')}, ${countText(data.length, 'session')}`}
            onPress={() => onPick(month)}
            style={[cardStyle, styles.month]}
          >
            <AppText variant="label">{dateText(month, 'shortMonth')}</AppText>
          </Tappable>
        ))}
      </View>
    </View>
  );
}

export function MonthPicker({ months, onPick }: MonthPickerProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  function pick(month: Month): void {
    setIsOpen(false);
    onPick(month);
  }
  return (
    <>
      <IconButton
        icon="calendar-month-outline"
        label={TITLE}
        disabled={months.length === 0}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog
          title={TITLE}
          cancel={{ title: 'Close', onPress: () => setIsOpen(false) }}
          holdsList
        >
          <FlatList
            data={[...new Set(months.map(({ month }) => yearOf(month)))]}
            keyExtractor={(year) => year}
            initialNumToRender={4}
            renderItem={({ item }) => <Year year={item} months={months} onPick={pick} />}
          />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  year: { paddingBottom: spacing.md },
  month: {
    minWidth: '22%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
});
