/** A titled card of divided rows. */

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useCardStyle } from '../common/Card';
import { Divided } from '../common/Divided';
import { Heading } from '../common/Heading';
import { layout } from '../common/layout';

interface SettingsGroupProps {
  title: string;
  children: ReactNode;
}

export function SettingsGroup({ title, children }: SettingsGroupProps): ReactElement {
  return (
    <View style={[layout.stack, styles.group]}>
      <Heading>{title}</Heading>
      <Divided style={useCardStyle()}>{children}</Divided>
    </View>
  );
}

/** A row that is not itself a control. */
export function GroupBlock({ children }: Pick<SettingsGroupProps, 'children'>): ReactElement {
  return <View style={[layout.stack, styles.block]}>{children}</View>;
}

const styles = StyleSheet.create({
  group: { marginTop: spacing.xs },
  block: { paddingVertical: spacing.md },
});
