/** How often each activity and each mood was logged in the month. */

import { totalOf, type MonthFigures } from '@morning/rules';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { countText } from '../../text/wording';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Heading } from '../common/Heading';
import { TallyBar } from './TallyBar';

function TallyHeading({ title, basis }: { title: string; basis: string }): ReactElement {
  return (
    <View>
      <Heading>{title}</Heading>
      <AppText variant="small" tone="muted">
        {basis}
      </AppText>
    </View>
  );
}

export function MonthTallies({ activities, moods, listed, completed }: MonthFigures): ReactElement {
  const withMood = totalOf(moods);
  const split =
    listed > completed ? `: ${completed} completed, ${listed - completed} ended early` : '';
  return (
    <>
      <Card>
        <TallyHeading title="Activities" basis={`In ${countText(listed, 'session')}${split}`} />
        {activities.map(({ item, count }) => (
          <TallyBar key={item.id} item={item} count={count} outOf={listed} tone={item.id} />
        ))}
      </Card>
      <Card>
        <TallyHeading title="Moods" basis={`In ${countText(withMood, 'session')} with a mood`} />
        {moods.map((tally) => (
          <TallyBar key={tally.item.id} {...tally} outOf={withMood} />
        ))}
      </Card>
    </>
  );
}
