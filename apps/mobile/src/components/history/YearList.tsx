/** The months that have sessions, by year. It opens on the year that History has in view. */

import type { Month, MonthSection } from '@morning/rules';
import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { spacing } from '../../constants/theme';
import { dateText, yearOf } from '../../text/dates';
import { countText, joinParts } from '../../text/wording';
import { AppText } from '../common/AppText';
import { useCardStyle } from '../common/Card';
import { layout } from '../common/layout';
import { Tappable } from '../common/Tappable';

export interface YearListProps {
  months: readonly MonthSection[];
  inView: Month;
  onPick: (month: Month) => void;
}

interface MonthButtonProps extends MonthSection, Omit<YearListProps, 'months'> {}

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
      <AppText variant={isInView ? 'strong' : 'label'} maxFontSizeMultiplier={1.4}>
        {dateText(month, 'shortMonth')}
      </AppText>
    </Tappable>
  );
}

export function YearList({ months, ...rest }: YearListProps): ReactElement {
  const list = useRef<ScrollView>(null);
  const years = [...new Set(months.map(({ month }) => yearOf(month)))];
  const openAt = ({ nativeEvent }: LayoutChangeEvent): void =>
    list.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
  return (
    <ScrollView ref={list} nestedScrollEnabled style={styles.list}>
      {years.map((year) => (
        <View key={year} onLayout={year === yearOf(rest.inView) ? openAt : undefined}>
          <AppText variant="smallStrong" tone="muted" style={styles.year}>
            {year}
          </AppText>
          <View style={layout.wrap}>
            {months
              .filter(({ month }) => month.startsWith(year))
              .reverse()
              .map((section) => (
                <MonthButton key={section.month} {...section} {...rest} />
              ))}
          </View>
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // It leaves room for Close on the smallest phone.
  list: { maxHeight: 400 },
  year: { paddingVertical: spacing.sm },
  month: { width: '22%', alignItems: 'center', justifyContent: 'center', paddingHorizontal: 0 },
});
