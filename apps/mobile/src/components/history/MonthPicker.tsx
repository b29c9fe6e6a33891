/** Go to month: its button, and the dialog that it opens. */

import type { Month } from '@morning/rules';
import { useState, type ReactElement } from 'react';
import { Dialog } from '../common/Dialog';
import { IconButton } from '../common/IconButton';
import { YearList, type YearListProps } from './YearList';

const TITLE = 'Go to month';

export function MonthPicker({ onPick, ...rest }: YearListProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  function pick(month: Month): void {
    setIsOpen(false);
    onPick(month);
  }
  return (
    <>
      <IconButton icon="calendar-month-outline" label={TITLE} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Dialog
          title={TITLE}
          cancel={{ title: 'Close', onPress: () => setIsOpen(false) }}
          holdsList
        >
          <YearList {...rest} onPick={pick} />
        </Dialog>
      )}
    </>
  );
}
