/** What the heatmap's shades stand for. */

import { ACTIVITIES, entryOf, type ActivityId } from '@morning/rules';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { spacing } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { layout } from '../common/layout';
import { lookOf, STATE_NAMES, type Shade } from './heatmapShades';

interface HeatmapLegendProps {
  activity: ActivityId | null;
  hasFrozen: boolean;
}

export function HeatmapLegend({ activity, hasFrozen }: HeatmapLegendProps): ReactElement {
  const theme = useTheme();
  const lit = activity && entryOf(ACTIVITIES, activity).label;
  const names = { ...STATE_NAMES, lit, unlit: 'Other session' };
  const shades: Shade[] = activity ? ['lit', 'unlit', 'empty'] : ['complete', 'partial', 'empty'];
  if (hasFrozen) shades.push('frozen');
  return (
    <View aria-hidden style={[layout.wrap, styles.legend]}>
      {shades.map((shade) => (
        <View key={shade} style={layout.tightRow}>
          {shade === 'frozen' ? (
            <Icon name="snowflake" size="sm" />
          ) : (
            <Svg width={14} height={14}>
              <Rect
                {...lookOf(shade, activity, theme).paint}
                x={1}
                y={1}
                width={12}
                height={12}
                rx={3}
              />
            </Svg>
          )}
          <AppText variant="tiny" tone="muted">
            {names[shade]}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { justifyContent: 'center', marginTop: spacing.xs },
});
