/** An on/off setting. The whole row is the switch, since a bare one is too small for a thumb. */

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '../../constants/theme';
import { useEditableSetting } from '../../hooks/useSettings';
import { usePaint } from '../../hooks/useTheme';
import { ListRow } from '../common/ListRow';

interface SwitchRowProps {
  title: string;
  setting: 'chimeOn' | 'followSilentSwitch';
}

export function SwitchRow({ title, setting }: SwitchRowProps): ReactElement {
  const [isOn, setIsOn] = useEditableSetting(setting);
  const { fill } = usePaint();
  return (
    <ListRow
      role="switch"
      title={title}
      aria-checked={isOn}
      onPress={() => setIsOn(!isOn)}
      trailing={
        <View style={[styles.track, isOn ? [styles.on, fill.accent] : fill.muted]}>
          <View style={[styles.thumb, fill.card]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: radius.pill, alignItems: 'flex-start' },
  on: { alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: radius.pill },
});
