/** The choice between the session lengths. */

import { SESSION_LENGTHS, type SessionLength } from '@morning/rules';
import type { ReactElement } from 'react';
import { Pills } from './Pills';

const OPTIONS = SESSION_LENGTHS.map((id) => ({ id, label: `${id} min` }));

interface LengthPillsProps {
  label: string;
  value: SessionLength;
  onChange: (minutes: SessionLength) => void;
  isQuiet?: boolean;
}

export function LengthPills(props: LengthPillsProps): ReactElement {
  return <Pills {...props} options={OPTIONS} />;
}
