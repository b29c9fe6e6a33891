/** The last seven days: a bar of minutes for each, over a row of dots for each activity. */

import { ACTIVITIES, barFill, type Activity, type DayState, type DaySummary } from '@morning/rules';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';
import type { Tone } from '../../constants/theme';
import { useToday } from '../../hooks/useRecords';
import { useTheme } from '../../hooks/useTheme';
import { dateText } from '../../text/dates';
import { AppText, type AppTextProps } from '../common/AppText';
import { DayCell } from '../common/DayCell';
import { EARLY_END_ICON, Icon, type IconName } from '../common/Icon';
import { layout } from '../common/layout';

const BAR = { width: 20, tallest: 66, empty: 4 };
const ROW_HEIGHT = 26;
// A narrower screen cannot hold seven weekdays beside the longest name.
const LEAST_WIDTH_FOR_NAMES = 350;

/** The days that have a mark in place of a bar. */
const MARKS: Partial<Record<DayState, { spoken: string; icon: IconName; tone: Tone }>> = {
  frozen: { spoken: 'frozen', icon: 'snowflake', tone: 'accent' },
  partial: { spoken: 'ended early', icon: EARLY_END_ICON, tone: 'muted' },
};

interface SevenDayChartProps {
  days: readonly DaySummary[];
  hasActivities: boolean;
}

interface DayColumnProps {
  summary: DaySummary;
  rows: readonly Activity[];
}

function ChartText(props: AppTextProps): ReactElement {
  return <AppText variant="tiny" tone="muted" maxFontSizeMultiplier={1.1} {...props} />;
}

function DayColumn({ summary, rows }: DayColumnProps): ReactElement {
  const theme = useTheme();
  const { day, state, minutes, activities } = summary;
  const isToday = day === useToday();
  const mark = MARKS[state];
  const height = barFill(minutes) * BAR.tallest || BAR.empty;
  return (
    <DayCell
      testID="day-column"
      summary={summary}
      outcome={mark?.spoken ?? `${minutes} minutes`}
      style={styles.column}
    >
      {minutes > 0 && <ChartText>{minutes}</ChartText>}
      {mark ? (
        <Icon name={mark.icon} size="sm" tone={mark.tone} />
      ) : (
        <Svg width={BAR.width} height={height}>
          <Rect
            width={BAR.width}
            height={height}
            rx={Math.min(5, height / 2)}
            fill={minutes > 0 ? theme.accent : theme.border}
          />
        </Svg>
      )}
      <View style={styles.line}>
        <ChartText {...(isToday && { variant: 'tinyStrong', tone: 'text' })}>
          {dateText(day, 'shortWeekday')}
        </ChartText>
      </View>
      <Svg width={BAR.width} height={rows.length * ROW_HEIGHT}>
        {rows.map(({ id }, row) => (
          <Circle
            key={id}
            cx={BAR.width / 2}
            cy={(row + 0.5) * ROW_HEIGHT}
            {...(activities.includes(id)
              ? { r: 7, fill: theme[id] }
              : { r: 2.5, fill: theme.border })}
          />
        ))}
      </Svg>
    </DayCell>
  );
}

export function SevenDayChart({ days, hasActivities }: SevenDayChartProps): ReactElement {
  const rows = hasActivities ? ACTIVITIES : [];
  const hasRoomForNames = useWindowDimensions().width >= LEAST_WIDTH_FOR_NAMES;
  return (
    <View style={styles.chart}>
      {/* Each day names its own activities to a screen reader. */}
      <View aria-hidden style={styles.names}>
        {rows.map(({ id, icon, label }) => (
          <View key={id} style={[layout.tightRow, styles.name]}>
            <Icon name={icon} size="sm" tone={id} />
            {hasRoomForNames && <ChartText>{label}</ChartText>}
          </View>
        ))}
      </View>
      {days.map((summary) => (
        <DayColumn key={summary.day} summary={summary} rows={rows} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  names: { justifyContent: 'flex-end' },
  name: { height: ROW_HEIGHT },
  column: { flex: 1, justifyContent: 'flex-end' },
  line: { height: ROW_HEIGHT, justifyContent: 'center' },
});
