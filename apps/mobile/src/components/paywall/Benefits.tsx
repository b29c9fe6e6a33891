/** What premium adds. */

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { layout } from '../common/layout';

const BENEFITS = [
  { icon: 'moon-outline', text: 'Three dark themes' },
  { icon: 'musical-notes-outline', text: 'All ambient sounds' },
  { icon: 'stats-chart-outline', text: 'A monthly heatmap, totals and insights' },
  { icon: 'snow-outline', text: 'Two streak freezes each month' },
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
