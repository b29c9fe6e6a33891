/** This week's counted days against the goal. */

import type { WeekProgress } from '@morning/rules';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Heading } from '../common/Heading';
import { Icon } from '../common/Icon';
import { layout } from '../common/layout';
import { Meter } from '../common/Meter';

export function WeekCard({ days, goal, isMet }: WeekProgress): ReactElement {
  return (
    <Card>
      <View style={layout.spread}>
        <Heading>This week</Heading>
        {isMet && (
          <View style={styles.met}>
            <Icon name="checkmark-circle" size={18} />
            <AppText variant="smallLabel" tone="accent">
              Goal met
            </AppText>
          </View>
        )}
        <AppText variant="strong">{`${days} of ${goal}`}</AppText>
      </View>
      <Meter value={days} outOf={goal} />
    </Card>
  );
}

const styles = StyleSheet.create({
  met: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginLeft: 'auto' },
});
