/** Says, once, that a freeze covered a missed day. */

import type { ReactElement } from 'react';
import { dateText } from '../../text/wording';
import { useFreezeNews } from '../../hooks/useHome';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { layout } from '../common/layout';

export function FreezeNews(): ReactElement | null {
  const days = useFreezeNews();
  if (days.length === 0) return null;
  const subject = days.length === 1 ? 'A freeze' : 'Freezes';
  return (
    <Card style={layout.row}>
      <Icon name="snow-outline" />
      <AppText style={layout.fill}>
        {`${subject} covered ${days.map((day) => dateText(day, 'long')).join(' and ')}.`}
      </AppText>
    </Card>
  );
}
