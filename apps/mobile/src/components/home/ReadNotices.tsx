/** Tells of stored records that could not be read. */

import type { ReactElement } from 'react';
import { useReadProblems } from '../../hooks/useStorageNotices';
import { Notice } from '../common/Notice';

export function ReadNotices(): ReactElement[] {
  return useReadProblems().map((problem) => <Notice key={problem.message} {...problem} />);
}
