/** The streak, the best streak, and this week's counted days against the goal. */

import type { WeekProgress } from '@morning/rules';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useStreakNews } from '../../hooks/useHome';
import { useSetting } from '../../hooks/useRecords';
import { AppText } from '../common/AppText';
import { Figure, Figures } from '../common/Figures';
import { Icon } from '../common/Icon';
import { layout } from '../common/layout';
import { ProgressBar } from '../common/ProgressBar';
import { StreakLine } from './StreakLine';

interface StreakCardProps {
  week: WeekProgress;
}

export function StreakCard({ week: { days, goal, isMet } }: StreakCardProps): ReactElement {
  const news = useStreakNews();
  const progress = `${days} of ${goal}`;
  return (
    <Figures footnote={<StreakLine news={news} />}>
      <Figure label="Current streak" value={news.streak} />
      <Figure label="Best streak" value={useSetting('bestStreak')} />
      <Figure
        label="This week"
        value={progress}
        spoken={`This week: ${progress}${isMet ? ', goal met' : ''}`}
      >
        {isMet ? (
          <View style={layout.tightRow}>
            <Icon name="check-circle" size="sm" />
            <AppText variant="tinyStrong" tone="accent">
              Goal met
            </AppText>
          </View>
        ) : (
          <ProgressBar count={days} outOf={goal} style={styles.bar} />
        )}
      </Figure>
    </Figures>
  );
}

const styles = StyleSheet.create({
  bar: { width: 72, marginTop: spacing.xs },
});
