/** A text input on a card. */

import { useRef, useState, type ReactElement } from 'react';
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

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
}

export function TextField({ label, style, ...rest }: TextFieldProps): ReactElement {
  const { scheme, text, muted, accent } = useTheme();
  const input = useRef<TextInput>(null);
  const { touchProps, didTapCount } = useInputTapGuard();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <TextInput
      {...rest}
      {...touchProps}
      ref={input}
      onFocus={() => (didTapCount() ? setIsFocused(true) : input.current?.blur())}
      onBlur={() => setIsFocused(false)}
      aria-label={label}
      placeholderTextColor={muted}
      keyboardAppearance={scheme}
      cursorColor={accent}
      style={[
        useCardStyle() as StyleProp<TextStyle>,
        styles.field,
        { color: text },
        isFocused && [styles.focused, { borderColor: accent }],
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: MIN_TARGET,
    paddingVertical: spacing.md,
    fontFamily: fontFamily.regular,
    fontSize: fontSize.md,
    // A browser would draw its own black ring over the border.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  focused: { borderWidth: 2, paddingVertical: spacing.md - 1, paddingHorizontal: spacing.lg - 1 },
});
