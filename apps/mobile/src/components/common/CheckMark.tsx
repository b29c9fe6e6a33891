/** The mark of a choice: square where several can be ticked, round where only one can. */

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, type Tone } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from './Icon';

export interface CheckMarkProps {
  role: 'checkbox' | 'radio';
  isChecked: boolean;
  tone?: Tone;
}

export function CheckMark({ role, isChecked, tone = 'accent' }: CheckMarkProps): ReactElement {
  const borderColor = useTheme()[tone];
  const backgroundColor = isChecked ? borderColor : undefined;
  return (
    <View style={[styles.mark, styles[role], { borderColor, backgroundColor }]}>
      {isChecked && <Icon name="check-bold" size="sm" tone="onAccent" />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { width: 28, height: 28, borderWidth: 2, alignItems: 'center', justifyContent: 'center' },
  checkbox: { borderRadius: radius.md },
  radio: { borderRadius: radius.pill },
});
