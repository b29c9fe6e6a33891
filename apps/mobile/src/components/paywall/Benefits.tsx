/** What premium adds. */

import type { ReactElement } from 'react';
import { Card } from '../common/Card';
import { IconLine } from '../common/IconLine';

const BENEFITS = [
  { icon: 'weather-night', text: 'Three dark themes' },
  { icon: 'music-note-outline', text: 'All ambient sounds' },
  { icon: 'chart-box-outline', text: 'A monthly heatmap and insights' },
  { icon: 'emoticon-happy-outline', text: 'Moods that go with each activity' },
  { icon: 'snowflake', text: 'Two streak freezes each month' },
] as const;

export function Benefits(): ReactElement {
  return (
    <Card>
      {BENEFITS.map((benefit) => (
        <IconLine key={benefit.icon} {...benefit} />
      ))}
    </Card>
  );
}
