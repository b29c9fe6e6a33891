/** What premium adds. */

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { layout } from '../common/layout';

const BENEFITS = [
  { icon: 'weather-night', text: 'Three dark themes' },
  { icon: 'music-note-outline', text: 'All ambient sounds' },
  { icon: 'chart-box-outline', text: 'A monthly heatmap, totals and insights' },
  { icon: 'snowflake', text: 'Two streak freezes each month' },
] as const;

export function Benefits(): ReactElement {
  return (
    <Card>
      {BENEFITS.map(({ icon, text }) => (
        <View key={icon} style={layout.row}>
          <Icon name={icon} />
          <AppText style={layout.fill}>{text}</AppText>
        </View>
      ))}
    </Card>
  );
}
