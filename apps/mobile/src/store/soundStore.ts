/** The ambient sound, which follows the running session. */

import { deadlineOf } from '@morning/rules';
import { create } from 'zustand';
import { Loop } from '../services/audio/loop';
import { checkDeadline } from './clockActions';
import { selectRunning, selectSettings, type RecordState } from './recordStore';
import { changeSettings } from './settingsActions';

/** Whether something other than the user has stopped the sound. */
export const useIsSoundHalted = create<boolean>(() => false);

let playing: { sessionId: string; loop: Loop } | null = null;

export function stopSound(): void {
  playing?.loop.stop();
  playing = null;
  useIsSoundHalted.setState(false);
}

/** Runs inside the store's own update, so the sound stops at zero without a timer or a render. */
export function followSession(state: RecordState): void {
  const session = state.phase === 'ready' ? selectRunning(state) : undefined;
  if (playing?.sessionId === session?.id) return;
  stopSound();
  if (!session?.soundId) return;
  const { mutedSessionId, followSilentSwitch } = selectSettings(state);
  const loop = new Loop({
    soundId: session.soundId,
    endsAt: deadlineOf(session),
    isMuted: mutedSessionId === session.id,
    followSilentSwitch,
    onPulse: checkDeadline,
    onHalted: (isHalted) => useIsSoundHalted.setState(isHalted),
  });
  playing = { sessionId: session.id, loop };
}

export function setSoundMuted(isMuted: boolean): void {
  if (!playing) return;
  const { sessionId, loop } = playing;
  // With a halted loop out of the way, the change below starts a new one.
  if (useIsSoundHalted.getState() && !isMuted) stopSound();
  else loop.setMuted(isMuted);
  changeSettings({ mutedSessionId: isMuted ? sessionId : null });
}

export function pollSound(): void {
  playing?.loop.poll();
}
