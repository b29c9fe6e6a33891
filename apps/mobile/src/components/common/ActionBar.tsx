/** The buttons at the foot of a screen, which stay in reach while the rest scrolls. */

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useKeyboard } from '../../hooks/useKeyboard';
import { useTheme } from '../../hooks/useTheme';
import { Button, type ButtonProps } from './Button';
import { layout } from './layout';

interface ActionBarProps {
  main: ButtonProps;
  other: ButtonProps;
  /** Shown above the buttons. */
  children?: ReactNode;
}

export function ActionBar({ main, other, children }: ActionBarProps): ReactElement {
  const paddingBottom = Math.max(useKeyboard().coveredHeight + spacing.sm, spacing.lg);
  const borderColor = useTheme().border;
  return (
    <View style={[layout.stack, styles.bar, { paddingBottom, borderColor }]}>
      {children}
      <View style={layout.row}>
        <Button variant="quiet" {...other} />
        {/* Another title is another control, so a double tap on Try again cannot buy. */}
        <Button key={main.title} {...main} style={layout.fill} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, borderTopWidth: 1 },
});
