/** The heading of a section of a screen. */

import type { ReactElement } from 'react';
import { AppText } from './AppText';

interface HeadingProps {
  children: string;
}

export function Heading({ children }: HeadingProps): ReactElement {
  return (
    <AppText variant="heading" role="heading" aria-level={2}>
      {children}
    </AppText>
  );
}
