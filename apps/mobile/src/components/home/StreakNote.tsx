/** What happened to the streak while the user was away: a freeze, a break, or both. */

import type { FreezeNews } from '@morning/rules';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { dateText } from '../../text/dates';
import { listText } from '../../text/wording';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { layout } from '../common/layout';

interface StreakNoteProps {
  news: FreezeNews | null;
  isBroken: boolean;
}

function newsText({ days, uncoveredDay }: FreezeNews): string {
  const [subject, style] =
    days.length === 1 ? (['A freeze', 'long'] as const) : (['Freezes', 'listed'] as const);
  const covered = `${subject} covered ${listText(days.map((day) => dateText(day, style)))}.`;
  return uncoveredDay
    ? `${covered} There was no freeze left for ${dateText(uncoveredDay, style)}.`
    : covered;
}

export function StreakNote({ news, isBroken }: StreakNoteProps): ReactElement | null {
  if (!news && !isBroken) return null;
  return (
    <Card style={layout.row}>
      <Icon name={news ? 'snowflake' : 'weather-sunset-up'} />
      <View style={[layout.fill, layout.stack]}>
        {news && <AppText>{newsText(news)}</AppText>}
        {isBroken && <AppText>A new streak starts with your next morning.</AppText>}
      </View>
    </Card>
  );
}
