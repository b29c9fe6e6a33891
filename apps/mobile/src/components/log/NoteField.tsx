/** The journal note and its counter once the limit is near. */

import { NOTE_LIMIT } from '@morning/rules';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View, type TextStyle, type ViewProps } from 'react-native';
import { spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../common/AppText';
import { TextField } from '../common/TextField';

const COUNTER_FROM = 1800;
const LEAST_HEIGHT = 96;
const COUNTER_AND_MARGINS = 56;

interface NoteFieldProps {
  value: string;
  onChangeText: (note: string) => void;
  /** The height left above the keyboard. A longer note scrolls inside it, following the cursor. */
  room?: number;
  onLayout: ViewProps['onLayout'];
}

// `toLocaleString` would build an Intl formatter on every keystroke.
function grouped(count: number): string {
  return String(count).replace(/\B(?=\d{3}$)/, ',');
}

export function NoteField({ room, onLayout, ...props }: NoteFieldProps): ReactElement {
  const maxHeight = room && Math.max(room - COUNTER_AND_MARGINS, LEAST_HEIGHT);
  const { length } = props.value;
  const warning = length >= NOTE_LIMIT ? 'Limit reached' : '';
  const count = `${grouped(length)} / ${grouped(NOTE_LIMIT)}`;
  useAnnouncement(warning);
  return (
    <View onLayout={onLayout} style={styles.box}>
      <TextField
        {...props}
        label="Note"
        placeholder="Note (optional)"
        multiline
        maxLength={NOTE_LIMIT}
        style={[styles.input, { maxHeight }]}
      />
      {length >= COUNTER_FROM && (
        <AppText variant="tiny" tone={warning ? 'accent' : 'muted'} style={styles.counter}>
          {warning ? `${warning} · ${count}` : count}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: spacing.xs },
  input: {
    minHeight: LEAST_HEIGHT,
    textAlignVertical: 'top',
    // Phones grow a text box with its text by themselves.
    ...Platform.select({ web: { fieldSizing: 'content' } as TextStyle }),
  },
  counter: { textAlign: 'right' },
});
