/** This week's counted days against the goal. */

import type { WeekProgress } from '@morning/rules';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Bar } from 'react-native-progress';
import { spacing } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Heading } from '../common/Heading';
import { Icon } from '../common/Icon';
import { layout } from '../common/layout';

export function WeekCard({ days, goal, isMet }: WeekProgress): ReactElement {
  const { accent, tint } = useTheme();
  return (
    <Card>
      <View style={layout.spread}>
        <Heading>This week</Heading>
        {isMet && (
          <View style={styles.met}>
            <Icon name="checkmark-circle" size="sm" />
            <AppText variant="smallLabel" tone="accent">
              Goal met
            </AppText>
          </View>
        )}
        <AppText variant="strong">{`${days} of ${goal}`}</AppText>
      </View>
      <Bar
        aria-hidden
        animated={false}
        progress={days / goal}
        width={null}
        height={8}
        borderWidth={0}
        color={accent}
        unfilledColor={tint}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  met: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginLeft: 'auto' },
});
