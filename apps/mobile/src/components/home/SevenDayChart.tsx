/** Completed minutes on each of the last seven days. */

import type { ChartDay } from '@morning/rules';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { spacing } from '../../constants/theme';
import { dateText } from '../../text/wording';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';

const HEIGHT = 90;
const BAR_WIDTH = 24;
const EMPTY_BAR_HEIGHT = 4;

interface SevenDayChartProps {
  days: readonly ChartDay[];
}

export function SevenDayChart({ days }: SevenDayChartProps): ReactElement {
  const { accent, border } = useTheme();
  const spoken = days.map(({ day, minutes }) => `${dateText(day, 'long')}: ${minutes} minutes`);
  return (
    <View accessible role="img" aria-label={spoken.join('. ')} style={styles.chart}>
      {days.map(({ day, fill }, index) => {
        const height = fill > 0 ? fill * HEIGHT : EMPTY_BAR_HEIGHT;
        return (
          <View key={day} style={styles.column}>
            <Svg width={BAR_WIDTH} height={HEIGHT}>
              <Rect
                y={HEIGHT - height}
                width={BAR_WIDTH}
                height={height}
                rx={Math.min(6, height / 2)}
                fill={fill > 0 ? accent : border}
              />
            </Svg>
            <AppText
              variant={index === days.length - 1 ? 'smallStrong' : 'small'}
              tone="muted"
              maxFontSizeMultiplier={1.1}
            >
              {dateText(day, 'weekday')}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
});
