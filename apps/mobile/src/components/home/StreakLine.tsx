/** The quiet line under the streak, when there is something to say. */

import type { StreakNews } from '@morning/rules';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { streakNewsText } from '../../text/streak';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { layout } from '../common/layout';

interface StreakLineProps {
  news: StreakNews;
}

function iconOf({ frozen, outlook }: StreakNews): IconName {
  if (frozen.length > 0) return 'snowflake';
  return outlook === 'longest' ? 'star-outline' : 'weather-sunset-up';
}

export function StreakLine({ news }: StreakLineProps): ReactElement | null {
  const borderColor = useTheme().border;
  const text = streakNewsText(news);
  if (!text) return null;
  return (
    <View testID="streak-line" style={[layout.snugRow, styles.line, { borderColor }]}>
      <Icon name={iconOf(news)} size="sm" />
      <AppText variant="small" style={layout.fill}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { marginHorizontal: spacing.md, paddingTop: spacing.md, borderTopWidth: 1 },
});
