/** The ring and the time left. */

import { MS_PER_MINUTE, plannedMs, type Session } from '@morning/rules';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
// The ring without its animated wrapper, which hands a browser's SVG an attribute that it rejects.
import { ProgressCircle } from 'react-native-progress/Circle';
import { fontFamily, spacing } from '../../constants/theme';
import { zeroPadded } from '../../text/dates';
import { countText } from '../../text/wording';
import { useTimeLeft } from '../../hooks/useRunningSession';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';

const MAX_RING_SIZE = 280;
// A degree a step: finer ones cost a repaint each, and cannot be seen.
const RING_STEPS = 360;
const SECOND_MS = 1000;

interface CountdownProps {
  session: Session;
  endsAt: string;
}

/** A bare string, so that each second changes one text node and renders nothing else. */
function Digits({ session }: Pick<CountdownProps, 'session'>): string {
  const seconds = useTimeLeft(session, SECOND_MS) / SECOND_MS;
  return `${zeroPadded(Math.floor(seconds / 60))}:${zeroPadded(seconds % 60)}`;
}

export function Countdown({ session, endsAt }: CountdownProps): ReactElement {
  const { accent } = useTheme();
  const leftMs = useTimeLeft(session, plannedMs(session) / RING_STEPS);
  const size = Math.min(useWindowDimensions().width - 2 * spacing.xxl, MAX_RING_SIZE);
  return (
    <View>
      <ProgressCircle
        aria-hidden
        animated={false}
        size={size}
        progress={leftMs / plannedMs(session)}
        thickness={10}
        borderWidth={0}
        strokeCap="round"
        color={accent}
        unfilledColor={`${accent}2E`}
      />
      <View style={[styles.face, { width: size, height: size }]}>
        {/* The name changes by the minute, so a screen reader resting here is not told each second. */}
        <AppText
          role="timer"
          aria-label={`${countText(Math.ceil(leftMs / MS_PER_MINUTE), 'minute')} left`}
          maxFontSizeMultiplier={1.1}
          style={styles.time}
        >
          <Digits session={session} />
        </AppText>
        <AppText tone="muted" maxFontSizeMultiplier={1.5}>{`Ends at ${endsAt}`}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // A clipped box of a fixed size keeps a new second from laying out the whole screen.
  face: {
    position: 'absolute',
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  time: { fontFamily: fontFamily.semibold, fontSize: 64, fontVariant: ['tabular-nums'] },
});
