/** A month as a calendar, each day shaded by how its morning went, or by one activity. */

import { weekdayOf, WEEKDAYS, type ActivityId, type MonthFigures } from '@morning/rules';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { MIN_TARGET, radius, spacing } from '../../constants/theme';
import { useToday } from '../../hooks/useRecords';
import { useTheme } from '../../hooks/useTheme';
import { joinParts } from '../../text/wording';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { DayCell } from '../common/DayCell';
import { Icon } from '../common/Icon';
import { layout } from '../common/layout';
import { HeatmapLegend } from './HeatmapLegend';
import { lookOf, shadeOf, STATE_NAMES } from './heatmapShades';

const ROW_HEIGHT = MIN_TARGET + 2;
// Across, lengths are percentages of the card's width.
const COLUMN = 100 / WEEKDAYS.length;
const INSET = { across: 1.2, down: 4 };

interface HeatmapProps extends Pick<MonthFigures, 'month' | 'days'> {
  activity: ActivityId | null;
}

export function Heatmap({ month, days, activity }: HeatmapProps): ReactElement {
  const theme = useTheme();
  const today = useToday();
  const offset = weekdayOf(`${month}-01`);
  const cells = days.map((summary, index) => {
    const shade = shadeOf(summary, activity);
    return {
      summary,
      shade,
      ...lookOf(shade, activity, theme),
      left: ((offset + index) % WEEKDAYS.length) * COLUMN,
      top: Math.floor((offset + index) / WEEKDAYS.length) * ROW_HEIGHT,
    };
  });
  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.weekdays}>
        {WEEKDAYS.map((name) => (
          <AppText key={name} variant="tiny" tone="muted" centered style={layout.fill}>
            {name[0]}
          </AppText>
        ))}
      </View>
      <View>
        <Svg width="100%" height={(cells.at(-1)?.top ?? 0) + ROW_HEIGHT}>
          {cells.map(({ paint, left, top }, index) => (
            <Rect
              key={index}
              {...paint}
              x={`${left + INSET.across}%`}
              y={top + INSET.down}
              width={`${COLUMN - 2 * INSET.across}%`}
              height={ROW_HEIGHT - 2 * INSET.down}
              rx={radius.md}
            />
          ))}
        </Svg>
        {cells.map(({ summary, shade, ink, left, top }, index) => (
          <DayCell
            key={index}
            testID="heatmap-day"
            summary={summary}
            activity={activity}
            outcome={joinParts(
              [STATE_NAMES[summary.state].toLowerCase(), summary.day === today && 'today'],
              ', ',
            )}
            style={[
              styles.cell,
              { left: `${left}%`, top },
              summary.day === today && [styles.today, { borderColor: theme.text }],
            ]}
          >
            {summary.state === 'frozen' ? (
              <Icon name="snowflake" size="sm" tone={shade === 'lit' ? ink : 'accent'} />
            ) : (
              <AppText
                variant={ink === 'onAccent' ? 'smallStrong' : 'small'}
                tone={ink}
                maxFontSizeMultiplier={1.4}
              >
                {index + 1}
              </AppText>
            )}
          </DayCell>
        ))}
      </View>
      <HeatmapLegend activity={activity} hasFrozen={days.some(({ state }) => state === 'frozen')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.md, paddingVertical: spacing.md, gap: spacing.xs },
  weekdays: { flexDirection: 'row' },
  cell: { position: 'absolute', width: `${COLUMN}%`, height: ROW_HEIGHT, justifyContent: 'center' },
  today: { borderWidth: 2, borderRadius: radius.lg },
});
