/** The next session's length and sound, and Start. */

import { entryOf, SOUNDS } from '@morning/rules';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useNextSession } from '../../hooks/useHome';
import { useSetting } from '../../hooks/useRecords';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Dialog } from '../common/Dialog';
import { layout } from '../common/layout';
import { LengthPills } from '../common/LengthPills';
import { ListRow } from '../common/ListRow';
import { SoundPicker } from '../common/SoundPicker';

interface StartCardProps {
  /** Start steps down once today is done. */
  isMainAction: boolean;
}

export function StartCard({ isMainAction }: StartCardProps): ReactElement {
  const { minutes, chooseMinutes, start } = useNextSession();
  const sound = entryOf(SOUNDS, useSetting('soundId'));
  const [isPicking, setIsPicking] = useState(false);
  const stopPicking = (): void => setIsPicking(false);
  const soundRow = {
    icon: sound.icon,
    label: `Sound: ${sound.label}`,
    onPress: () => setIsPicking(true),
  };
  return (
    <Card style={styles.card}>
      <LengthPills
        label="Length"
        value={minutes}
        onChange={chooseMinutes}
        isQuiet={!isMainAction}
      />
      {isMainAction ? (
        <>
          <ListRow {...soundRow} title="Sound" value={sound.label} />
          <Button title="Start" onPress={start} />
        </>
      ) : (
        <View style={[layout.spread, styles.quietRow]}>
          <ListRow {...soundRow} title={sound.label} />
          <Button title="Start" variant="outlined" onPress={start} style={styles.quietStart} />
        </View>
      )}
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
  quietRow: { marginTop: spacing.xs },
  quietStart: { minWidth: '45%' },
});
