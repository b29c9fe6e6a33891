/** What the edit form shows and does. */

import { findSession, type LogChange, type SessionLog } from '@morning/rules';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { changeEditDraft, discardEditDraft, saveEditDraft } from '../store/editActions';
import { useRecordStore } from '../store/recordStore';
import { useLeave } from './useLeave';

interface SessionEdit {
  /** Undefined while nothing differs from what is saved. */
  unsaved: SessionLog | undefined;
  /** The form opened on an edit that a kill cut short. */
  isRestored: boolean;
  changeLog: (change: LogChange) => void;
  save: () => void;
  cancel: () => void;
  /** Set while the user is being asked whether to leave unsaved edits behind. */
  question: { discard: () => void; stay: () => void } | null;
}

/** The id of the session whose edit a kill cut short, as found at launch. */
export function useInterruptedEdit(): string | undefined {
  const [id] = useState(() => {
    const { editDrafts, sessions } = useRecordStore.getState();
    return editDrafts.find((draft) => findSession(sessions, draft.id))?.id;
  });
  return id;
}

export function useSessionEdit(id: string): SessionEdit {
  const navigation = useNavigation();
  const leave = useLeave();
  const unsaved = useRecordStore(({ editDrafts }) => findSession(editDrafts, id));
  const [wasUnsaved] = useState(unsaved !== undefined);
  const [isAsking, setIsAsking] = useState(false);

  usePreventRemove(unsaved !== undefined, ({ data }) => {
    // Save and Discard leave before the render that lifts this guard.
    if (findSession(useRecordStore.getState().editDrafts, id)) setIsAsking(true);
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
    changeLog: useCallback(
      (change) => navigation.isFocused() && changeEditDraft(id, change),
      [navigation, id],
    ),
    save: leaveAfter(saveEditDraft),
    cancel: leave,
    question: isAsking
      ? { discard: leaveAfter(discardEditDraft), stay: () => setIsAsking(false) }
      : null,
  };
}
