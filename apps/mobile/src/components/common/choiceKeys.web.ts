/** Space and the arrow keys for radios, checkboxes and tabs; react-native-web has only Enter. */

import type { KeyboardEvent } from 'react';

const STEPS: Record<string, number> = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

function onKeyDown(event: KeyboardEvent<HTMLElement>): void {
  const control = event.currentTarget;
  const step = STEPS[event.key];
  const group = control.closest('[role=radiogroup], [role=tablist]');
  if (event.key === ' ') {
    event.preventDefault();
    if (!event.repeat) control.click();
  } else if (step && group) {
    event.preventDefault();
    const members = Array.from(group.querySelectorAll<HTMLElement>('[role=radio], [role=tab]'));
    const next = members.at((members.indexOf(control) + step) % members.length);
    next?.focus();
    next?.click();
  }
}

export const choiceKeyProps = { onKeyDown };
