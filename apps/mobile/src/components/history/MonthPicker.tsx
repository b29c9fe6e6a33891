/** Go to month: a button that names the month in view, and the dialog that it opens. */

import type { Month } from '@morning/rules';
import { useState, type ReactElement } from 'react';
import { dateText } from '../../text/dates';
import { Dialog } from '../common/Dialog';
import { TextLink } from '../common/TextLink';
import { YearList, type YearListProps } from './YearList';

const TITLE = 'Go to month';

export function MonthPicker({ onPick, ...rest }: YearListProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const name = dateText(rest.inView, 'monthAndYear');
  function pick(month: Month): void {
    setIsOpen(false);
    onPick(month);
  }
  return (
    <>
      <TextLink
        title={name}
        label={TITLE}
        accessibilityHint={`${name} is in view`}
        iconAfter="menu-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog title={TITLE} cancel={{ title: 'Close', onPress: () => setIsOpen(false) }}>
          <YearList {...rest} onPick={pick} />
        </Dialog>
      )}
    </>
  );
}
