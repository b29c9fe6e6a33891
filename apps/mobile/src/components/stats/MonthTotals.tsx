/** The month's completed sessions, their hours, and their share of all its sessions. */

import type { MonthFigures } from '@morning/rules';
import type { ReactElement } from 'react';
import { Figure, Figures } from '../common/Figures';

// Every session length is a whole number of quarter hours.
const QUARTERS = ['', '¼', '½', '¾'];

export function MonthTotals({ completed, minutes, completionPercent }: MonthFigures): ReactElement {
  const hours = `${Math.floor(minutes / 60) || ''}${QUARTERS[(minutes % 60) / 15]}` || '0';
  const rate = `${completionPercent}%`;
  return (
    <Figures>
      <Figure label="Completed" value={completed} />
      <Figure label="Hours" value={hours} />
      <Figure label="Completion" value={rate} spoken={`Completion rate: ${rate}`} />
    </Figures>
  );
}
