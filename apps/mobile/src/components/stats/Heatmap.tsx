/** A month as a calendar, each day shaded by how its morning went. */

import { weekdayOf, WEEKDAYS, type DayShade, type MonthFigures } from '@morning/rules';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect, Text, type PathProps } from 'react-native-svg';
import {
  fontFamily,
  fontSize,
  radius,
  spacing,
  type Palette,
  type Tone,
} from '../../constants/theme';
import { dateText } from '../../text/wording';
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
const INKS: Record<DayShade, Tone> = {
  complete: 'onAccent',
  partial: 'text',
  empty: 'text',
  upcoming: 'muted',
};

// Fill and outline both differ, so that no two shades rest on colour alone.
function paintOf(shade: DayShade, { accent, tint, border }: Palette): PathProps {
  const paints: Record<DayShade, PathProps> = {
    complete: { fill: accent },
    partial: { fill: tint, stroke: accent, strokeWidth: 2 },
    empty: { fill: border, fillOpacity: 0.6 },
    upcoming: { fill: 'none', stroke: border, strokeWidth: 1.5, strokeDasharray: '3 3' },
  };
  return paints[shade];
}

/** A rounded square around a point, as SVG path data. */
function outlineOf({ x, y }: { x: number; y: number }): string {
  const r = radius.md;
  const side = CELL - 2 * r;
  const turn = `a${r} ${r} 0 0 1`;
  return (
    `M${x - side / 2} ${y - CELL / 2}` +
    `h${side}${turn} ${r} ${r}v${side}${turn} ${-r} ${r}` +
    `h${-side}${turn} ${-r} ${-r}v${-side}${turn} ${r} ${-r}z`
  );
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
  const cells = figures.days.map(({ shade }, index) => ({
    shade,
    x: (((offset + index) % WEEKDAYS.length) + 0.5) * PITCH,
    y: HEADER + (Math.floor((offset + index) / WEEKDAYS.length) + 0.5) * PITCH,
  }));
  const height = HEADER + PITCH * Math.ceil((offset + cells.length) / WEEKDAYS.length);
  return (
    <View accessible role="img" aria-label={describe(figures)} style={layout.stack}>
      <View style={{ aspectRatio: WIDTH / height }}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${height}`}>
          {/* A path for each shade draws much faster than a shape for each day. */}
          {SHADES.map((shade) => (
            <Path
              key={shade}
              {...paintOf(shade, theme)}
              d={cells
                .filter((cell) => cell.shade === shade)
                .map(outlineOf)
                .join('')}
            />
          ))}
          <G fontFamily={fontFamily.semibold} fontSize={fontSize.sm} textAnchor="middle">
            {WEEKDAYS.map((name, column) => (
              <Text key={name} x={(column + 0.5) * PITCH} y={14} fill={theme.muted}>
                {name.slice(0, 3)}
              </Text>
            ))}
            {cells.map(({ shade, x, y }, index) => (
              <Text key={index} x={x} y={y + 5} fill={theme[INKS[shade]]}>
                {index + 1}
              </Text>
            ))}
          </G>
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
