/** Draws its content just after the first paint, so that the top of a long page shows at once. */

import { useDeferredValue, type ReactNode } from 'react';

interface BelowTheFoldProps {
  children: ReactNode;
}

export function BelowTheFold({ children }: BelowTheFoldProps): ReactNode {
  return useDeferredValue(children, null);
}
