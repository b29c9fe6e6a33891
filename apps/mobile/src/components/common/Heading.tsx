/** The title of a screen, and the heading of a section. */

import type { ReactElement } from 'react';
import { AppText, type AppTextProps } from './AppText';

export function Title(props: AppTextProps): ReactElement {
  return (
    <AppText {...props} variant="title" role="heading" aria-level={1} maxFontSizeMultiplier={1.5} />
  );
}

export function Heading(props: AppTextProps): ReactElement {
  return <AppText {...props} variant="heading" role="heading" aria-level={2} />;
}
