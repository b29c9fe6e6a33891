/** Plays the ambient loop and the chime. This is the only module that knows expo-av. */

import type { SoundId } from '@morning/rules';
import {
  Audio,
  InterruptionModeAndroid,
  InterruptionModeIOS,
  type AVPlaybackStatus,
} from 'expo-av';
import { Platform } from 'react-native';
import { SOUND_FILES } from './soundFiles';

const PULSE_MS = 1000;
// A browser reports "not playing" for an instant each time the loop wraps.
const LOOP_WRAP_MS = 500;

interface LoopOptions {
  soundId: SoundId;
  isMuted: boolean;
  followSilentSwitch: boolean;
  /** Called about once a second while the loop plays, even when JavaScript timers are frozen. */
  onPulse: () => void;
  /** Whether something other than the user (a call, unplugged headphones) has stopped the loop. */
  onHalted: (isHalted: boolean) => void;
}

export interface Loop {
  /** Also resumes a halted loop, so call it only for a tap. */
  setMuted(isMuted: boolean): void;
  /** Asks for the loop's state without changing it. */
  poll(): void;
  stop(): void;
}

function ignore(): void {}

async function load(
  name: keyof typeof SOUND_FILES,
  followSilentSwitch: boolean,
): Promise<Audio.Sound> {
  // iOS refuses to both obey the silent switch and play in the background.
  const playsWhenLocked = !(followSilentSwitch && Platform.OS === 'ios');
  await Audio.setAudioModeAsync({
    playsInSilentModeIOS: playsWhenLocked,
    staysActiveInBackground: playsWhenLocked,
    interruptionModeIOS: InterruptionModeIOS.MixWithOthers,
    interruptionModeAndroid: InterruptionModeAndroid.DuckOthers,
  });
  // Loading and playing are separate steps because `shouldPlay` here swallows errors.
  const { sound } = await Audio.Sound.createAsync(SOUND_FILES[name], {
    isLooping: name !== 'chime',
    progressUpdateIntervalMillis: PULSE_MS,
  });
  return sound;
}

export function startLoop(options: LoopOptions): Loop {
  let { isMuted } = options;
  let isStopped = false;
  let loading: Promise<Audio.Sound> | null = null;

  function onStatus(status: AVPlaybackStatus): void {
    if (isStopped) return;
    if (!status.isLoaded) {
      loading = null;
      options.onHalted(true);
    } else if (status.isPlaying) {
      options.onHalted(false);
    } else if (
      !status.isBuffering &&
      !status.didJustFinish &&
      status.positionMillis > LOOP_WRAP_MS
    ) {
      options.onHalted(true);
    }
    options.onPulse();
  }

  async function play(): Promise<void> {
    loading ??= load(options.soundId, options.followSilentSwitch).then(
      (sound) => {
        sound.setOnPlaybackStatusUpdate(onStatus);
        return sound;
      },
      (error: unknown) => {
        loading = null;
        throw error;
      },
    );
    const sound = await loading;
    // Muted, not paused: a paused sound sends no pulses. Muted first, so that nothing leaks out.
    if (!isStopped) await sound.setIsMutedAsync(isMuted);
    if (!isStopped) await sound.playAsync();
  }

  function tryToPlay(): void {
    options.onHalted(false);
    play().catch(() => {
      if (!isStopped) options.onHalted(true);
    });
  }

  tryToPlay();
  return {
    setMuted(muted) {
      isMuted = muted;
      tryToPlay();
    },
    poll() {
      loading?.then((sound) => sound.getStatusAsync()).catch(ignore);
    },
    stop() {
      isStopped = true;
      // Unloading a sound that is still loading does nothing, so wait for it.
      loading?.then((sound) => sound.unloadAsync()).catch(ignore);
    },
  };
}

/** Rings once. A chime that cannot play is let go: Check-in shows that the time is up. */
export async function playChime(followSilentSwitch: boolean): Promise<void> {
  const sound = await load('chime', followSilentSwitch).catch(ignore);
  if (!sound) return;
  // A finished sound holds the audio focus until it is unloaded.
  const release = (): void => void sound.unloadAsync().catch(ignore);
  sound.setOnPlaybackStatusUpdate((status) => {
    if (status.isLoaded && status.didJustFinish) release();
  });
  await sound.playAsync().catch(release);
}
