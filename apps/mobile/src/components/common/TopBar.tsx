/** Back, and any other control that stays in view above a scrolling page. */

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useLeave } from '../../hooks/useLeave';
import { IconButton } from './IconButton';
import { layout } from './layout';

interface TopBarProps {
  children?: ReactNode;
}

export function TopBar({ children }: TopBarProps): ReactElement {
  return (
    <View style={[layout.spread, styles.bar]}>
      <IconButton icon="arrow-left" label="Back" onPress={useLeave()} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingLeft: spacing.xs, paddingRight: spacing.lg, paddingTop: spacing.sm },
});
