/** A text input on a card. */

import { useRef, type ReactElement } from 'react';
import {
  StyleSheet,
  TextInput,
  type StyleProp,
  type TextInputProps,
  type TextStyle,
} from 'react-native';
import { fontFamily, fontSize, MIN_TARGET, spacing } from '../../constants/theme';
import { useInputTapGuard } from '../../hooks/useTapGuard';
import { useTheme } from '../../hooks/useTheme';
import { useCardStyle } from './Card';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus'> {
  label: string;
}

export function TextField({ label, style, ...rest }: TextFieldProps): ReactElement {
  const { scheme, text, muted, accent } = useTheme();
  const input = useRef<TextInput>(null);
  const { touchProps, didTapCount } = useInputTapGuard();
  return (
    <TextInput
      {...rest}
      {...touchProps}
      ref={input}
      onFocus={() => didTapCount() || input.current?.blur()}
      aria-label={label}
      placeholderTextColor={muted}
      keyboardAppearance={scheme}
      cursorColor={accent}
      style={[useCardStyle() as StyleProp<TextStyle>, styles.field, { color: text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: MIN_TARGET,
    paddingVertical: spacing.md,
    fontFamily: fontFamily.regular,
    fontSize: fontSize.md,
  },
});
