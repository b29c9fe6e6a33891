/** The next session's length and sound, and Start. */

import { entryOf, SOUNDS } from '@morning/rules';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useNextSession } from '../../hooks/useHome';
import { useSetting } from '../../hooks/useRecords';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Dialog } from '../common/Dialog';
import { LengthPills } from '../common/LengthPills';
import { ListRow } from '../common/ListRow';
import { SoundPicker } from '../common/SoundPicker';

export function StartCard(): ReactElement {
  const { minutes, chooseMinutes, start } = useNextSession();
  const sound = entryOf(SOUNDS, useSetting('soundId'));
  const [isPicking, setIsPicking] = useState(false);
  const stopPicking = (): void => setIsPicking(false);
  return (
    <Card style={styles.card}>
      <LengthPills label="Length" value={minutes} onChange={chooseMinutes} />
      <ListRow
        icon={sound.icon}
        title="Sound"
        value={sound.label}
        onPress={() => setIsPicking(true)}
      />
      <Button title="Start" onPress={start} />
      {isPicking && (
        <Dialog title="Sound" cancel={{ title: 'Close', onPress: stopPicking }}>
          <SoundPicker onPicked={stopPicking} />
        </Dialog>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
});
