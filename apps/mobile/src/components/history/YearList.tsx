/** The months that have sessions, by year. It opens on the month that History has in view. */

import type { Month, MonthSection } from '@morning/rules';
import { useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { MIN_TARGET, spacing } from '../../constants/theme';
import { dateText, yearOf } from '../../text/dates';
import { countText, joinParts } from '../../text/wording';
import { AppText } from '../common/AppText';
import { useCardStyle } from '../common/Card';
import { Tappable } from '../common/Tappable';

// Fixed sizes let the list scroll to a year before it has been measured.
const COLUMNS = 4;
const HEADING_HEIGHT = 32;
const ROW_HEIGHT = MIN_TARGET + spacing.sm;
const MOST_TEXT_GROWTH = 1.4;

export interface YearListProps {
  months: readonly MonthSection[];
  inView: Month | undefined;
  onPick: (month: Month) => void;
}

interface Year {
  key: string;
  months: MonthSection[];
}

interface MonthButtonProps extends MonthSection, Omit<YearListProps, 'months'> {}

function yearsOf(months: readonly MonthSection[]): Year[] {
  return [...new Set(months.map(({ month }) => yearOf(month)))].map((key) => ({
    key,
    months: months.filter(({ month }) => month.startsWith(key)).reverse(),
  }));
}

function heightOf(years: readonly Year[]): number {
  const rows = years.reduce((sum, { months }) => sum + Math.ceil(months.length / COLUMNS), 0);
  return years.length * HEADING_HEIGHT + rows * ROW_HEIGHT;
}

function MonthButton({ month, data, inView, onPick }: MonthButtonProps): ReactElement {
  const isInView = month === inView;
  const spoken = [dateText(month, 'monthAndYear'), countText(data.length, 'session')];
  return (
    <Tappable
      role="button"
      label={joinParts([...spoken, isInView && 'in view'], ', ')}
      onPress={() => onPick(month)}
      style={[useCardStyle(isInView), styles.month]}
    >
      <AppText variant={isInView ? 'strong' : 'label'} maxFontSizeMultiplier={MOST_TEXT_GROWTH}>
        {dateText(month, 'shortMonth')}
      </AppText>
    </Tappable>
  );
}

export function YearList({ months, ...rest }: YearListProps): ReactElement {
  const list = useRef<FlatList<Year>>(null);
  const years = yearsOf(months);
  const opening = years.filter(({ key }) => key > (rest.inView ?? key)).length;
  return (
    <FlatList
      ref={list}
      data={years}
      initialNumToRender={opening + 3}
      getItemLayout={(_, index) => ({
        index,
        offset: heightOf(years.slice(0, index)),
        length: heightOf(years.slice(index, index + 1)),
      })}
      onLayout={() =>
        list.current?.scrollToIndex({ index: opening, viewPosition: 0.5, animated: false })
      }
      style={styles.list}
      renderItem={({ item }) => (
        <>
          <View style={styles.heading}>
            <AppText variant="smallStrong" tone="muted" maxFontSizeMultiplier={MOST_TEXT_GROWTH}>
              {item.key}
            </AppText>
          </View>
          <View style={styles.months}>
            {item.months.map((section) => (
              <MonthButton key={section.month} {...section} {...rest} />
            ))}
          </View>
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  // Two full years, and enough of a third to show that there is more.
  list: { maxHeight: 2 * HEADING_HEIGHT + 7 * ROW_HEIGHT },
  heading: { height: HEADING_HEIGHT, justifyContent: 'center' },
  months: { flexDirection: 'row', flexWrap: 'wrap' },
  month: {
    width: `${100 / COLUMNS - 3}%`,
    height: MIN_TARGET,
    marginRight: '2.9%',
    marginBottom: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 0,
  },
});
