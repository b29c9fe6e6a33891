/** A mood or an activity with its count and a bar. */

import type { Activity, Mood, Tally } from '@morning/rules';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { layout } from '../common/layout';
import { ProgressBar } from '../common/ProgressBar';
import { Tappable } from '../common/Tappable';

interface TallyBarProps extends Tally<Mood | Activity> {
  outOf: number;
  tone?: Tone;
  onPress?: () => void;
}

export function TallyBar({ item, count, outOf, tone, onPress }: TallyBarProps): ReactElement {
  const caption = `${count} of ${outOf}`;
  const label = `${item.label}: ${caption}`;
  const bar = (
    <>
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
    </>
  );
  return onPress ? (
    <Tappable role="button" label={label} onPress={onPress} style={[layout.row, styles.row]}>
      {bar}
      <Icon name="chevron-right" size="sm" tone="muted" />
    </Tappable>
  ) : (
    <View accessible role="group" aria-label={label} style={[layout.row, styles.row]}>
      {bar}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.md },
  body: { flex: 1, gap: spacing.xs },
});
