/** What the edit form shows and does. */

import { findSession, type LogEdit, type SessionLog } from '@morning/rules';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { changeEdit, discardEdit, saveEdit } from '../store/editActions';
import { useRecordStore } from '../store/recordStore';
import { useLeave } from './useLeave';

interface SessionEdit {
  /** Undefined while nothing differs from what is saved. */
  unsaved: SessionLog | undefined;
  /** The form opened on an edit that a kill cut short. */
  isRestored: boolean;
  edit: (edit: LogEdit) => void;
  save: () => void;
  cancel: () => void;
  /** Set while the user is being asked whether to leave unsaved edits behind. */
  question: { discard: () => void; stay: () => void } | null;
}

/** The id of the session whose edit a kill cut short, as found at launch. */
export function useInterruptedEdit(): string | undefined {
  const [id] = useState(() => {
    const { edits, sessions } = useRecordStore.getState();
    return edits.find((edit) => findSession(sessions, edit.id))?.id;
  });
  return id;
}

export function useSessionEdit(id: string): SessionEdit {
  const navigation = useNavigation();
  const leave = useLeave();
  const unsaved = useRecordStore(({ edits }) => findSession(edits, id));
  const [wasUnsaved] = useState(unsaved !== undefined);
  const [isAsking, setIsAsking] = useState(false);

  usePreventRemove(unsaved !== undefined, ({ data }) => {
    // Save and Discard leave before the render that lifts this guard.
    if (findSession(useRecordStore.getState().edits, id)) setIsAsking(true);
    else navigation.dispatch(data.action);
  });

  const leaveAfter = (settle: (id: string) => void) => () => {
    settle(id);
    setIsAsking(false);
    leave();
  };

  return {
    unsaved,
    isRestored: wasUnsaved && unsaved !== undefined,
    // iOS can report an autocorrection as the form closes, which must not start a new edit.
    edit: useCallback(
      (change) => navigation.isFocused() && changeEdit(id, change),
      [navigation, id],
    ),
    save: leaveAfter(saveEdit),
    cancel: leave,
    question: isAsking
      ? { discard: leaveAfter(discardEdit), stay: () => setIsAsking(false) }
      : null,
  };
}
