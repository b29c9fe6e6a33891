/** The month's completed sessions, their hours, and their share of all its sessions. */

import type { MonthFigures } from '@morning/rules';
import type { ReactElement } from 'react';
import { hoursFigure } from '../../text/wording';
import { Figure, Figures } from '../common/Figures';

type Totals = Pick<MonthFigures, 'completed' | 'minutes' | 'completionPercent'>;

export function MonthTotals({ completed, minutes, completionPercent }: Totals): ReactElement {
  const rate = `${completionPercent}%`;
  return (
    <Figures>
      <Figure label="Completed" value={completed} />
      <Figure label="Hours" value={hoursFigure(minutes)} />
      <Figure label="Completion" value={rate} spoken={`Completion rate: ${rate}`} />
    </Figures>
  );
}
