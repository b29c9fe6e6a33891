/** Updates its content just after the rest has painted, for what is out of sight at first. */

import { useDeferredValue, type ReactNode } from 'react';

interface BelowTheFoldProps {
  children: ReactNode;
}

export function BelowTheFold({ children }: BelowTheFoldProps): ReactNode {
  return useDeferredValue(children);
}
