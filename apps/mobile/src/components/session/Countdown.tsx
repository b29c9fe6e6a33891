/** The ring and the time left. Only this re-renders each second, and the ring far less often. */

import { plannedMs, type Session } from '@morning/rules';
import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Circle } from 'react-native-progress';
import { fontFamily, spacing } from '../../constants/theme';
import { countText } from '../../constants/wording';
import { useSecondsLeft } from '../../hooks/useRunningSession';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';

const MAX_RING_SIZE = 280;
// A degree a step: finer ones cost a repaint each, and cannot be seen.
const RING_STEPS = 360;

interface CountdownProps {
  session: Session;
  endsAt: string;
}

const Ring = memo(function Ring({ size, step }: { size: number; step: number }): ReactElement {
  const { accent } = useTheme();
  return (
    <Circle
      aria-hidden
      animated={false}
      size={size}
      progress={step / RING_STEPS}
      thickness={10}
      borderWidth={0}
      strokeCap="round"
      color={accent}
      unfilledColor={`${accent}2E`}
      style={StyleSheet.absoluteFill}
    />
  );
});

const EndTime = memo(function EndTime({ endsAt }: { endsAt: string }): ReactElement {
  return <AppText tone="muted" maxFontSizeMultiplier={1.5}>{`Ends at ${endsAt}`}</AppText>;
});

function padded(value: number): string {
  return String(value).padStart(2, '0');
}

export function Countdown({ session, endsAt }: CountdownProps): ReactElement {
  const seconds = useSecondsLeft(session);
  const size = Math.min(useWindowDimensions().width - 2 * spacing.xxl, MAX_RING_SIZE);
  return (
    <View style={[styles.dial, { width: size, height: size }]}>
      <Ring size={size} step={Math.ceil((RING_STEPS * seconds * 1000) / plannedMs(session))} />
      {/* The name changes by the minute, so a screen reader resting here is not told each second. */}
      <AppText
        role="timer"
        aria-label={`${countText(Math.ceil(seconds / 60), 'minute')} left`}
        maxFontSizeMultiplier={1.1}
        style={styles.time}
      >
        {`${padded(Math.floor(seconds / 60))}:${padded(seconds % 60)}`}
      </AppText>
      <EndTime endsAt={endsAt} />
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignItems: 'center', justifyContent: 'center' },
  time: { fontFamily: fontFamily.semibold, fontSize: 64, fontVariant: ['tabular-nums'] },
});
