/** Deletes all data once the user has typed the word. */

import { useState, type ReactElement } from 'react';
import { useDeleteAll } from '../../hooks/useSettings';
import { AppText } from '../common/AppText';
import { Dialog } from '../common/Dialog';
import { TextField } from '../common/TextField';

const WORD = 'DELETE';
const PROMPT = `Type ${WORD} to confirm`;

interface DeleteAllDialogProps {
  onClose: () => void;
}

export function DeleteAllDialog({ onClose }: DeleteAllDialogProps): ReactElement {
  const [typed, setTyped] = useState('');
  const deleteAll = useDeleteAll();
  return (
    <Dialog
      title="Delete all data?"
      message="Every session, note, streak, milestone and setting is removed from this device. Purchases stay. This can't be undone."
      destroy={{ title: 'Delete everything', onPress: deleteAll, disabled: typed.trim() !== WORD }}
      cancel={{ title: 'Cancel', onPress: onClose }}
    >
      <AppText variant="label">{PROMPT}</AppText>
      <TextField
        label={PROMPT}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Dialog>
  );
}
