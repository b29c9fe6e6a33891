/** The heading of a section of a screen. */

import type { ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import { AppText } from './AppText';

interface HeadingProps {
  style?: StyleProp<TextStyle>;
  children: string;
}

export function Heading(props: HeadingProps): ReactElement {
  return <AppText {...props} variant="heading" role="heading" aria-level={2} />;
}
