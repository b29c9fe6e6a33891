/** A mood or an activity with its count and a bar. */

import type { Activity, Mood, Tally } from '@morning/rules';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { layout } from '../common/layout';
import { ProgressBar } from '../common/ProgressBar';

interface TallyBarProps extends Tally<Mood | Activity> {
  outOf: number;
  tone?: Tone;
}

export function TallyBar({ item, count, outOf, tone }: TallyBarProps): ReactElement {
  const caption = `${count} of ${outOf}`;
  return (
    <View accessible role="group" aria-label={`${item.label}: ${caption}`} style={layout.row}>
      <Icon name={item.icon} tone={tone} />
      <View style={styles.body}>
        <View style={layout.spread}>
          <AppText variant="smallLabel">{item.label}</AppText>
          <AppText variant="small" tone="muted">
            {caption}
          </AppText>
        </View>
        <ProgressBar count={count} outOf={outOf} tone={tone} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: spacing.xs },
});
