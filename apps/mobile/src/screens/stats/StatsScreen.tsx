/** Stats: one month's figures, or a preview of them without premium. */

import type { ReactElement } from 'react';
import { Screen } from '../../components/common/Screen';
import { MonthStats } from '../../components/stats/MonthStats';
import { StatsPreview } from '../../components/stats/StatsPreview';
import { useIsPremium } from '../../hooks/useRecords';

export function StatsScreen(): ReactElement {
  return <Screen>{useIsPremium() ? <MonthStats /> : <StatsPreview />}</Screen>;
}
