/** How often each activity and each mood was logged in the month. */

import { totalOf, type ActivityId, type MonthFigures } from '@morning/rules';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { dateText } from '../../text/dates';
import { countText } from '../../text/wording';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Heading } from '../common/Heading';
import { TallyBar } from './TallyBar';

interface MonthTalliesProps extends MonthFigures {
  onPick: (activity: ActivityId) => void;
}

function TallyCard(props: { title: string; basis: string; children: ReactNode }): ReactElement {
  return (
    <Card>
      <View>
        <Heading>{props.title}</Heading>
        <AppText variant="small" tone="muted">
          {props.basis}
        </AppText>
        {props.children}
      </View>
    </Card>
  );
}

export function MonthTallies(props: MonthTalliesProps): ReactElement {
  const { month, activities, moods, listed, completed, onPick } = props;
  if (listed === 0) {
    return (
      <AppText tone="muted" centered>
        {`No sessions in ${dateText(month, 'monthAndYear')}.`}
      </AppText>
    );
  }
  const withMood = totalOf(moods);
  const split =
    listed > completed ? `: ${completed} completed, ${listed - completed} ended early` : '';
  return (
    <>
      <TallyCard title="Activities" basis={`In ${countText(listed, 'session')}${split}`}>
        {activities.map((tally) => (
          <TallyBar
            key={tally.item.id}
            {...tally}
            outOf={listed}
            tone={tally.item.id}
            onPress={() => onPick(tally.item.id)}
          />
        ))}
      </TallyCard>
      {withMood > 0 && (
        <TallyCard title="Moods" basis={`In ${countText(withMood, 'session')} with a mood`}>
          {moods.map((tally) => (
            <TallyBar key={tally.item.id} {...tally} outOf={withMood} />
          ))}
        </TallyCard>
      )}
    </>
  );
}
