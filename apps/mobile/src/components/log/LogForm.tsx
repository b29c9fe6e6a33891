/** The whole form for mood, activities and note, shared by Check-in and Session detail. */

import type { LogEdit, Session, SessionLog } from '@morning/rules';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, View, type ScrollView } from 'react-native';
import { useSessionContext } from '../../hooks/useSessionContext';
import { Button } from '../common/Button';
import { layout } from '../common/layout';
import { Page } from '../common/Page';
import { Screen } from '../common/Screen';
import { ActivityPicker } from './ActivityPicker';
import { MoodPicker } from './MoodPicker';
import { NoteField } from './NoteField';

interface LogFormProps {
  title: string;
  titleAction?: ReactNode;
  session: Session;
  log: SessionLog;
  onEdit: (edit: LogEdit) => void;
  canClearMood?: boolean;
  /** Stays at the foot of the screen, above the keyboard. */
  children: ReactNode;
}

export function LogForm(props: LogFormProps): ReactElement {
  const { title, titleAction, session, log, onEdit, canClearMood, children } = props;
  const { caption, lastTime } = useSessionContext(session);
  const page = useRef<ScrollView>(null);
  const isTyping = useRef(false);

  // The note is last on the page, and the keyboard shortens the page from below.
  function keepNoteInView(): void {
    if (isTyping.current) page.current?.scrollToEnd({ animated: false });
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={layout.fill}>
      <Screen>
        <View style={layout.fill} onLayout={keepNoteInView}>
          <Page ref={page} title={title} subtitle={caption} action={titleAction}>
            <MoodPicker value={log.mood} onEdit={onEdit} />
            {canClearMood && (
              <Button
                title="Clear mood"
                variant="quiet"
                disabled={log.mood === null}
                onPress={() => onEdit(() => ({ mood: null }))}
              />
            )}
            <ActivityPicker value={log.activities} lastTime={lastTime} onEdit={onEdit} />
            <NoteField
              value={log.note}
              onChangeText={(note) => onEdit(() => ({ note }))}
              onFocus={() => (isTyping.current = true)}
              onBlur={() => (isTyping.current = false)}
            />
          </Page>
        </View>
        {children}
      </Screen>
    </KeyboardAvoidingView>
  );
}
