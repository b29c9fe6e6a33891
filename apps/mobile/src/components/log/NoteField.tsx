/** The journal note and its counter. */

import { NOTE_LIMIT } from '@morning/rules';
import type { ReactElement } from 'react';
import { StyleSheet, View, type TextInputProps } from 'react-native';
import { spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../common/AppText';
import { TextField } from '../common/TextField';

interface NoteFieldProps extends Pick<TextInputProps, 'onChangeText' | 'onFocus' | 'onBlur'> {
  value: string;
}

// `toLocaleString` would build an Intl formatter on every keystroke.
function grouped(count: number): string {
  return String(count).replace(/\B(?=\d{3}$)/, ',');
}

export function NoteField(props: NoteFieldProps): ReactElement {
  const { length } = props.value;
  const warning = length >= NOTE_LIMIT ? 'Limit reached' : '';
  const count = `${grouped(length)} / ${grouped(NOTE_LIMIT)}`;
  useAnnouncement(warning);
  return (
    <View style={styles.box}>
      <TextField
        {...props}
        label="Note"
        placeholder="Note (optional)"
        multiline
        maxLength={NOTE_LIMIT}
        style={styles.input}
      />
      <AppText variant="tiny" tone={warning ? 'accent' : 'muted'} style={styles.counter}>
        {warning ? `${warning} · ${count}` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexGrow: 1, gap: spacing.xs },
  // Capped so that the whole field fits above the keyboard; a longer note scrolls inside it.
  input: { flexGrow: 1, minHeight: 96, maxHeight: 160, textAlignVertical: 'top' },
  counter: { textAlign: 'right' },
});
