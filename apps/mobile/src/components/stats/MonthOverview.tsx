/** The month's calendar and totals. */

import type { MonthFigures } from '@morning/rules';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../common/Card';
import { FigureCard } from '../common/FigureCard';
import { layout } from '../common/layout';
import { Heatmap } from './Heatmap';

interface MonthOverviewProps {
  figures: MonthFigures;
  header?: ReactNode;
}

export function MonthOverview({ figures, header }: MonthOverviewProps): ReactElement {
  return (
    <>
      <Card>
        {header}
        <Heatmap figures={figures} />
      </Card>
      <View style={layout.wrap}>
        <FigureCard label="Sessions" value={figures.completed} />
        <FigureCard label="Hours" value={figures.hours} />
        <FigureCard label="Completion rate" value={`${figures.completionPercent}%`} />
        <FigureCard label="Ended early" value={figures.listed - figures.completed} />
      </View>
    </>
  );
}
