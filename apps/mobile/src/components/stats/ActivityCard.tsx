/** The month's activities, most frequent first. Each opens to say more. */

import type { ActivityId, MonthFigures } from '@morning/rules';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { countText } from '../../text/wording';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Heading } from '../common/Heading';
import { Icon } from '../common/Icon';
import { layout } from '../common/layout';
import { Tappable } from '../common/Tappable';
import { ActivityDetails } from './ActivityDetails';
import { TallyBar } from './TallyBar';

interface ActivityCardProps {
  figures: MonthFigures;
}

export function ActivityCard({ figures }: ActivityCardProps): ReactElement {
  const { activities, listed, completed, month } = figures;
  const [openId, setOpenId] = useState<ActivityId | null>(null);
  return (
    <Card>
      <Heading>Activities</Heading>
      {activities.map((tally) => {
        const { id, label } = tally.item;
        const caption = `${tally.count} of ${countText(listed, 'session')}`;
        const isOpen = id === openId;
        return (
          <View key={id} style={layout.stack}>
            <Tappable
              role="button"
              label={`${label}: ${caption}`}
              aria-expanded={isOpen}
              onPress={() => setOpenId(isOpen ? null : id)}
              style={layout.row}
            >
              <TallyBar {...tally} outOf={listed} caption={caption} />
              <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size="sm" tone="muted" />
            </Tappable>
            {isOpen && <ActivityDetails activity={tally.item} month={month} />}
          </View>
        );
      })}
      {listed > completed && (
        <AppText variant="small" tone="muted">
          Sessions that ended early are included here, as in History.
        </AppText>
      )}
    </Card>
  );
}
