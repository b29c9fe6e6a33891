/** The ambient sound, which follows the running session. */

import { create } from 'zustand';
import { startLoop, type Loop } from '../services/audio/player';
import { selectRunning, selectSettings, type RecordState } from './recordStore';
import { checkDeadline } from './clockActions';
import { changeSettings } from './settingsActions';

/** Whether something other than the user has stopped the sound. */
export const useIsSoundHalted = create<boolean>(() => false);

let playing: { sessionId: string; loop: Loop } | null = null;

export function stopSound(): void {
  playing?.loop.stop();
  playing = null;
}

/** Runs inside the store's own update, so the sound stops at zero without a timer or a render. */
export function followSession(state: RecordState): void {
  const session = state.phase === 'ready' ? selectRunning(state) : undefined;
  if (playing?.sessionId === session?.id) return;
  stopSound();
  if (!session?.soundId) return;
  const { mutedSessionId, followSilentSwitch } = selectSettings(state);
  const loop = startLoop({
    soundId: session.soundId,
    isMuted: mutedSessionId === session.id,
    followSilentSwitch,
    onPulse: checkDeadline,
    onHalted: (isHalted) => useIsSoundHalted.setState(isHalted),
  });
  playing = { sessionId: session.id, loop };
}

export function setSoundMuted(isMuted: boolean): void {
  if (!playing) return;
  playing.loop.setMuted(isMuted);
  changeSettings({ mutedSessionId: isMuted ? playing.sessionId : null });
}

export function pollSound(): void {
  playing?.loop.poll();
}
