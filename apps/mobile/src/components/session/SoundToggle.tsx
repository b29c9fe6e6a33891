/** The session's sound by name; a tap mutes it, or brings it back. */

import { entryOf, SOUNDS, type Session } from '@morning/rules';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, spacing } from '../../constants/theme';
import { useSoundControl } from '../../hooks/useRunningSession';
import { AppText } from '../common/AppText';
import { useCardStyle } from '../common/Card';
import { Icon } from '../common/Icon';
import { layout } from '../common/layout';
import { Tappable } from '../common/Tappable';

const LOOKS = {
  playing: { verb: 'Mute', icon: 'volume-high', suffix: '' },
  muted: { verb: 'Unmute', icon: 'volume-off', suffix: ' · muted' },
  halted: { verb: 'Play', icon: 'play-outline', suffix: ' · tap to play' },
} as const;

interface SoundToggleProps {
  session: Session;
}

export function SoundToggle({ session }: SoundToggleProps): ReactElement {
  const { state, toggle } = useSoundControl(session);
  const cardStyle = useCardStyle();
  const { label } = entryOf(SOUNDS, session.soundId);
  if (session.soundId === null) return <AppText tone="muted">{label}</AppText>;
  const { verb, icon, suffix } = LOOKS[state];
  return (
    <Tappable
      role="button"
      label={`${verb} ${label}`}
      onPress={toggle}
      style={[cardStyle, layout.snugRow, styles.pill]}
    >
      <Icon name={icon} tone="text" />
      <AppText variant="label" style={layout.shrink}>
        {label + suffix}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    borderRadius: radius.pill,
    paddingHorizontal: spacing.xl,
  },
});
