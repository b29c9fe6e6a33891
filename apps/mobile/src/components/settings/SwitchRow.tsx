/** An on/off setting. Its title works the switch too, since a bare one is small for a thumb. */

import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useEditableSetting } from '../../hooks/useSettings';
import { useInputTapGuard } from '../../hooks/useTapGuard';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { TouchArea } from '../common/GuardedPressable';
import { layout } from '../common/layout';

interface SwitchRowProps {
  title: string;
  setting: 'chimeOn' | 'followSilentSwitch';
}

export function SwitchRow({ title, setting }: SwitchRowProps): ReactElement {
  const [isOn, setIsOn] = useEditableSetting(setting);
  const { scheme, accent, muted, card, text } = useTheme();
  const { touchProps, didTapCount } = useInputTapGuard();
  const thumbColor = scheme === 'dark' ? text : card;
  // The web has a second prop for the thumb while it is on.
  const thumb = { thumbColor, activeThumbColor: thumbColor };
  return (
    <View style={layout.row}>
      <TouchArea onPress={() => setIsOn(!isOn)} style={styles.title}>
        <AppText>{title}</AppText>
      </TouchArea>
      <Switch
        {...touchProps}
        {...thumb}
        accessible
        accessibilityLabel={title}
        value={isOn}
        onValueChange={(value) => void (didTapCount() && setIsOn(value))}
        trackColor={{ true: accent, false: muted }}
        ios_backgroundColor={muted}
        style={styles.toggle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, minHeight: 48, justifyContent: 'center', paddingVertical: spacing.sm },
  // On iOS a Switch aligns itself to the top.
  toggle: { alignSelf: 'center' },
});
