/** A month as a calendar, each day shaded by how its morning went. */

import { weekdayOf, WEEKDAYS, type DayShade, type MonthFigures } from '@morning/rules';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect, Text, type RectProps } from 'react-native-svg';
import { fontFamily, fontSize, radius, spacing, type Palette } from '../../constants/theme';
import { dateText } from '../../constants/wording';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { layout } from '../common/layout';

const PITCH = 46;
const CELL = 40;
const HEADER = 24;
const WIDTH = PITCH * WEEKDAYS.length;

const LABELS: Record<DayShade, string> = {
  complete: 'Complete',
  partial: 'Ended early',
  empty: 'No session',
  upcoming: 'To come',
};
const SHADES = Object.keys(LABELS) as DayShade[];

// Fill and outline both differ, so that no two shades rest on colour alone.
function paintOf(shade: DayShade, { accent, tint, border }: Palette): RectProps {
  const paints: Record<DayShade, RectProps> = {
    complete: { fill: accent },
    partial: { fill: tint, stroke: accent, strokeWidth: 2 },
    empty: { fill: border, fillOpacity: 0.6 },
    upcoming: { fill: 'none', stroke: border, strokeWidth: 1.5, strokeDasharray: '3 3' },
  };
  return paints[shade];
}

function describe({ month, days }: MonthFigures): string {
  const parts = SHADES.map((shade) => {
    const dates = days.flatMap((each, index) => (each.shade === shade ? index + 1 : []));
    return `${LABELS[shade]}: ${dates.join(', ') || 'none'}.`;
  });
  return `Days of ${dateText(month, 'month')}. ${parts.join(' ')}`;
}

interface HeatmapProps {
  figures: MonthFigures;
}

export function Heatmap({ figures }: HeatmapProps): ReactElement {
  const theme = useTheme();
  const offset = weekdayOf(`${figures.month}-01`);
  const height = HEADER + PITCH * Math.ceil((offset + figures.days.length) / WEEKDAYS.length);
  const type = {
    fontFamily: fontFamily.semibold,
    fontSize: fontSize.sm,
    textAnchor: 'middle',
  } as const;
  return (
    <View accessible role="img" aria-label={describe(figures)} style={layout.stack}>
      <View style={{ aspectRatio: WIDTH / height }}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${height}`}>
          {WEEKDAYS.map((name, column) => (
            <Text key={name} {...type} x={(column + 0.5) * PITCH} y={14} fill={theme.muted}>
              {name.slice(0, 3)}
            </Text>
          ))}
          {figures.days.map(({ shade }, index) => {
            const x = (((offset + index) % WEEKDAYS.length) + 0.5) * PITCH;
            const y = HEADER + (Math.floor((offset + index) / WEEKDAYS.length) + 0.5) * PITCH;
            const ink = shade === 'upcoming' ? theme.muted : theme.text;
            return (
              <Fragment key={index}>
                <Rect
                  {...paintOf(shade, theme)}
                  x={x - CELL / 2}
                  y={y - CELL / 2}
                  width={CELL}
                  height={CELL}
                  rx={radius.md}
                />
                <Text {...type} x={x} y={y + 5} fill={shade === 'complete' ? theme.onAccent : ink}>
                  {index + 1}
                </Text>
              </Fragment>
            );
          })}
        </Svg>
      </View>
      <View style={styles.legend}>
        {SHADES.map((shade) => (
          <View key={shade} style={styles.key}>
            <Svg width={14} height={14}>
              <Rect {...paintOf(shade, theme)} x={1} y={1} width={12} height={12} rx={3} />
            </Svg>
            <AppText variant="tiny" tone="muted">
              {LABELS[shade]}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
  key: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
