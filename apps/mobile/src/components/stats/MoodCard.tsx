/** How the month's moods were shared out. */

import { totalOf, type MonthFigures } from '@morning/rules';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../common/Card';
import { Heading } from '../common/Heading';
import { layout } from '../common/layout';
import { TallyBar } from './TallyBar';

export function MoodCard({ moods }: Pick<MonthFigures, 'moods'>): ReactElement {
  const total = totalOf(moods);
  return (
    <Card>
      <Heading>Moods</Heading>
      {moods.map((tally) => {
        const caption = `${tally.count} of ${total}`;
        return (
          <View
            key={tally.item.id}
            accessible
            role="group"
            aria-label={`${tally.item.label}: ${caption}`}
            style={layout.row}
          >
            <TallyBar {...tally} outOf={total} caption={caption} />
          </View>
        );
      })}
    </Card>
  );
}
