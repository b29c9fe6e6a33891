/** The round mark of a check row: a ring, or a filled tick. */

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from './Icon';

interface CheckMarkProps {
  isChecked: boolean;
}

export function CheckMark({ isChecked }: CheckMarkProps): ReactElement {
  const { accent, muted } = useTheme();
  const colours = isChecked
    ? { backgroundColor: accent, borderColor: accent }
    : { borderColor: muted };
  return (
    <View style={[styles.mark, colours]}>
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
