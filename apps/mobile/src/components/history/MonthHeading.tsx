/** A month and its count, above its rows in History. */

import type { MonthSection } from '@morning/rules';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { dateText } from '../../text/dates';
import { countText } from '../../text/wording';
import { AppText } from '../common/AppText';
import { Heading } from '../common/Heading';
import { layout } from '../common/layout';

export function MonthHeading({ month, data }: MonthSection): ReactElement {
  return (
    <View style={[layout.spread, styles.heading]}>
      <Heading style={layout.shrink}>{dateText(month, 'monthAndYear')}</Heading>
      <AppText variant="small" tone="muted">
        {countText(data.length, 'session')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: spacing.sm },
});
