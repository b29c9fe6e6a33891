/** The form for mood, activities and note, shared by Check-in and the edit of a session. */

import type { LogChange, Session, SessionLog } from '@morning/rules';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TARGET, spacing } from '../../constants/theme';
import { useEarlierMornings } from '../../hooks/useEarlierMornings';
import { useNoteInView } from '../../hooks/useNoteInView';
import { useToday } from '../../hooks/useRecords';
import { Button } from '../common/Button';
import { Heading } from '../common/Heading';
import { layout } from '../common/layout';
import { Page } from '../common/Page';
import { ActivityPicker } from './ActivityPicker';
import { MoodPicker } from './MoodPicker';
import { MoreBelow } from './MoreBelow';
import { NoteField } from './NoteField';

interface LogFormProps {
  title: ReactNode;
  session: Session;
  log: SessionLog;
  onChange: (change: LogChange) => void;
  isCheckIn?: boolean;
}

export function LogForm({
  title,
  session,
  log,
  onChange,
  isCheckIn = false,
}: LogFormProps): ReactElement {
  const earlier = useEarlierMornings(session, isCheckIn);
  const isPast = session.localDate < useToday() || !isCheckIn;
  const { pageProps, onNoteLayout, room, isBelowScreen } = useNoteInView();
  return (
    <>
      <Page {...pageProps}>
        {title}
        <View style={[layout.spread, styles.question]}>
          <Heading style={layout.shrink}>
            {isPast ? 'How did you feel?' : 'How do you feel?'}
          </Heading>
          {!isCheckIn && log.mood && (
            <Button
              title="Clear mood"
              variant="quiet"
              style={styles.clear}
              onPress={() => onChange(() => ({ mood: null }))}
            />
          )}
        </View>
        <MoodPicker value={log.mood} onChange={onChange} />
        <ActivityPicker {...earlier} value={log.activities} onChange={onChange} />
        <NoteField
          value={log.note}
          onChangeText={(note) => onChange(() => ({ note }))}
          room={room}
          onLayout={onNoteLayout}
        />
      </Page>
      {isBelowScreen && <MoreBelow />}
    </>
  );
}

const styles = StyleSheet.create({
  // Always room for "Clear mood", so that the moods stay put when it comes or goes.
  question: { minHeight: MIN_TARGET, alignContent: 'center', marginVertical: -(spacing.sm + 2) },
  clear: { paddingHorizontal: 0 },
});
