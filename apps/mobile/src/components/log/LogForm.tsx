/** The form for mood, activities and note, shared by Check-in and the edit of a session. */

import type { LogEdit, Session, SessionLog } from '@morning/rules';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View, type ScrollView } from 'react-native';
import { useEarlierMornings } from '../../hooks/useEarlierMornings';
import { useKeyboard } from '../../hooks/useKeyboard';
import { Button } from '../common/Button';
import { Heading } from '../common/Heading';
import { layout } from '../common/layout';
import { Page } from '../common/Page';
import { ActivityPicker } from './ActivityPicker';
import { MoodPicker } from './MoodPicker';
import { NoteField } from './NoteField';

interface LogFormProps {
  title: ReactNode;
  session: Session;
  log: SessionLog;
  onEdit: (edit: LogEdit) => void;
  isEdit?: boolean;
}

export function LogForm({
  title,
  session,
  log,
  onEdit,
  isEdit = false,
}: LogFormProps): ReactElement {
  const earlier = useEarlierMornings(session);
  const isTyping = useKeyboard().isOpen;
  const page = useRef<ScrollView>(null);
  const [pageHeight, setPageHeight] = useState<number>();

  // The note is last on the page, and the keyboard shortens the page from below.
  function keepNoteInView(): void {
    if (isTyping) page.current?.scrollToEnd({ animated: false });
  }

  return (
    <Page
      ref={page}
      onContentSizeChange={keepNoteInView}
      onLayout={({ nativeEvent }) => {
        if (isTyping) setPageHeight(nativeEvent.layout.height);
        keepNoteInView();
      }}
    >
      {title}
      <View style={layout.spread}>
        <Heading style={layout.shrink}>{isEdit ? 'How did you feel?' : 'How do you feel?'}</Heading>
        {isEdit && (
          <Button
            title="Clear mood"
            variant="quiet"
            disabled={log.mood === null}
            onPress={() => onEdit(() => ({ mood: null }))}
          />
        )}
      </View>
      <MoodPicker value={log.mood} onEdit={onEdit} />
      <ActivityPicker
        {...earlier}
        value={log.activities}
        offersLastTime={!isEdit || session.activities.length === 0}
        onEdit={onEdit}
      />
      <NoteField
        value={log.note}
        onChangeText={(note) => onEdit(() => ({ note }))}
        room={isTyping ? pageHeight : undefined}
      />
    </Page>
  );
}
