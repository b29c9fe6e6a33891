/** The lower part of a long tab. It is drawn just after the top, and only while the tab is open. */

import { useIsFocused } from '@react-navigation/native';
import { startTransition, useEffect, useState, type ReactNode } from 'react';

interface BelowTheFoldProps {
  children: ReactNode;
}

export function BelowTheFold({ children }: BelowTheFoldProps): ReactNode {
  const isFocused = useIsFocused();
  const [drawn, setDrawn] = useState<ReactNode>(null);
  useEffect(() => {
    if (isFocused) startTransition(() => setDrawn(children));
  }, [isFocused, children]);
  return drawn;
}
