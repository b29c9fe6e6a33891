/** Session: the countdown, and as little else as possible. */

import { useCallback, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { Countdown } from '../../components/session/Countdown';
import { Dimmer, StaysDim } from '../../components/session/Dimmer';
import { EndEarlyDialog } from '../../components/session/EndEarlyDialog';
import { SoundToggle } from '../../components/session/SoundToggle';
import { spacing } from '../../constants/theme';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useRunningSession } from '../../hooks/useRunningSession';

export function SessionScreen(): ReactElement | null {
  const running = useRunningSession();
  const marginBottom = useSafeAreaInsets().bottom + spacing.lg;
  const [isAsking, setIsAsking] = useState(false);
  const ask = useCallback(() => setIsAsking(true), []);
  useAndroidBack(ask);
  if (!running) return null;
  const { session, endsAt, willChime, endEarly } = running;
  const footer = (
    <Button
      title="End early"
      variant="quiet"
      onPress={ask}
      style={[styles.end, { marginBottom }]}
    />
  );

  return (
    <Dimmer>
      <Screen hasGradient footer={footer}>
        <ScrollView contentContainerStyle={styles.content}>
          <View style={styles.centre}>
            <Countdown session={session} endsAt={endsAt} />
            <AppText role="heading" aria-level={1} tone="muted" centered style={styles.hint}>
              {willChime
                ? 'Put the phone down. Leave this screen open to hear the chime.'
                : 'Put the phone down. The timer runs on by itself.'}
            </AppText>
          </View>
          <StaysDim>
            <SoundToggle session={session} />
          </StaysDim>
        </ScrollView>
      </Screen>
      {isAsking && (
        <EndEarlyDialog session={session} onEnd={endEarly} onCancel={() => setIsAsking(false)} />
      )}
    </Dimmer>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', padding: spacing.lg, gap: spacing.lg },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
  end: { alignSelf: 'center' },
  hint: { maxWidth: 288 },
});
