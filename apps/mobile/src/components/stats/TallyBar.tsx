/** A mood or an activity with its count and a bar. */

import type { Activity, Mood, Tally } from '@morning/rules';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { layout } from '../common/layout';

interface TallyBarProps extends Tally<Mood | Activity> {
  outOf: number;
  caption: string;
}

export function TallyBar({ item, count, outOf, caption }: TallyBarProps): ReactElement {
  const { tint, accent } = useTheme();
  const width = `${count && (100 * count) / outOf}%` as const;
  return (
    <>
      <Icon name={item.icon} />
      <View style={styles.body}>
        <View style={layout.spread}>
          <AppText variant="label">{item.label}</AppText>
          <AppText variant="small" tone="muted" style={layout.shrink}>
            {caption}
          </AppText>
        </View>
        <View style={[styles.bar, { backgroundColor: tint }]}>
          <View style={[styles.bar, { backgroundColor: accent, width }]} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: spacing.xs },
  bar: { height: 8, borderRadius: radius.sm },
});
