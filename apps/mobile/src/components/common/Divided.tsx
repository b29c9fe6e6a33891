/** A column with a hairline between its rows. */

import { Children, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from '../../hooks/useTheme';

export function Divided({ children, ...rest }: ViewProps): ReactElement {
  const borderColor = useTheme().border;
  return (
    <View {...rest}>
      {Children.toArray(children).map((row, index) => (
        <View key={(row as ReactElement).key} style={index > 0 && [styles.line, { borderColor }]}>
          {row}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { borderTopWidth: 1 },
});
