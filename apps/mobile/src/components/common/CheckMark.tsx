/** The round mark of a check row: a ring, or a filled tick. */

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '../../constants/theme';
import { usePaint } from '../../hooks/useTheme';
import { Icon } from './Icon';

interface CheckMarkProps {
  isChecked: boolean;
}

export function CheckMark({ isChecked }: CheckMarkProps): ReactElement {
  const { fill, edge } = usePaint();
  return (
    <View style={[styles.mark, isChecked ? [fill.accent, edge.accent] : edge.muted]}>
      {isChecked && <Icon name="checkmark" size="sm" tone="onAccent" />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 28,
    height: 28,
    borderRadius: radius.pill,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
