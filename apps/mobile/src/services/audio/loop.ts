/** The ambient loop, from its fade in to its release. One that has halted is replaced, not resumed. */

import type { SoundId } from '@morning/rules';
import type { Audio, AVPlaybackStatus } from 'expo-av';
import { Platform } from 'react-native';
import { now } from '../clock/clock';
import { cutShort, FADE_MS, volumeAt, type Fade } from './fade';
import { ignore, loadSound } from './player';

const PULSE_MS = { steady: 1000, fading: 100 };
// Loading, and the wrap from the loop's end to its start, can be silent for an instant.
const LONGEST_GAP_MS = 700;

interface LoopOptions {
  soundId: SoundId;
  endsAt: number;
  isMuted: boolean;
  followSilentSwitch: boolean;
  /** Called about once a second while the loop plays, even when JavaScript timers are frozen. */
  onPulse: () => void;
  /** Whether it is silent for another reason than mute: a call, an unplug, a file that hangs. */
  onHalted: (isHalted: boolean) => void;
}

export class Loop {
  private sound?: Audio.Sound;
  private state: 'wanted' | 'stopping' | 'released' = 'wanted';
  private fade: Fade;
  private isPlaying = false;
  private hasPlayed = false;
  private isMuted: boolean;
  private applied = { volume: 0, progressUpdateIntervalMillis: PULSE_MS.fading };
  private stepTimer?: ReturnType<typeof setTimeout>;
  private gapTimer?: ReturnType<typeof setTimeout>;

  constructor(private options: LoopOptions) {
    this.fade = { startsAt: now(), endsAt: options.endsAt, outMs: FADE_MS };
    this.isMuted = options.isMuted;
    this.expectSoundSoon();
    this.play().catch(() => this.release());
  }

  /** Muted, not paused: a paused sound sends no pulses. */
  setMuted(isMuted: boolean): void {
    this.isMuted = isMuted;
    this.sound?.setIsMutedAsync(isMuted).catch(ignore);
  }

  /** Asks for the loop's state without changing it. */
  poll(): void {
    this.sound?.getStatusAsync().catch(() => this.release());
  }

  stop(): void {
    if (this.state !== 'wanted') return;
    this.state = 'stopping';
    this.fade = cutShort(this.fade, now());
    if (this.isPlaying && this.fade.endsAt > now()) this.poll();
    else this.release();
  }

  private async play(): Promise<void> {
    this.sound = await loadSound(this.options.soundId, this.options.followSilentSwitch);
    // Unloading does nothing to a sound that is still loading.
    if (this.state === 'released') return this.release();
    this.fade.startsAt = now();
    this.sound.setOnPlaybackStatusUpdate((status) => this.onStatus(status));
    await this.sound.setStatusAsync({ ...this.applied, isMuted: this.isMuted });
    await this.sound?.playAsync();
  }

  private onStatus(status: AVPlaybackStatus): void {
    if (this.state === 'released') return;
    this.isPlaying = status.isLoaded && status.isPlaying;
    if (this.isPlaying) {
      this.hasPlayed = true;
      clearTimeout(this.gapTimer);
      this.gapTimer = undefined;
      this.tellHalted(false);
      this.followFade();
    } else if (this.state === 'wanted' && this.isPassing(status)) {
      this.expectSoundSoon();
    } else {
      this.release();
    }
    this.options.onPulse();
  }

  /** Whether a silence may be left to end by itself. */
  private isPassing(status: AVPlaybackStatus): boolean {
    // iOS says this, with no error, while it readies the next turn of the loop.
    if (!status.isLoaded) return !status.error;
    // Left loaded, a loop that a phone has paused would start again by itself, on the speaker.
    return !this.hasPlayed || status.isBuffering || status.didJustFinish || Platform.OS === 'web';
  }

  /** Runs on every pulse, so a fade ends without timers. The timer only smooths it. */
  private followFade(): void {
    const time = now();
    if (time >= this.fade.endsAt) return this.release();
    const volume = volumeAt(this.fade, time);
    const isFading = volume < 1 || volumeAt(this.fade, time + PULSE_MS.steady) < 1;
    const pulseMs = isFading ? PULSE_MS.fading : PULSE_MS.steady;
    clearTimeout(this.stepTimer);
    if (isFading) this.stepTimer = setTimeout(() => this.poll(), pulseMs);
    if (volume === this.applied.volume && pulseMs === this.applied.progressUpdateIntervalMillis)
      return;
    this.applied = { volume, progressUpdateIntervalMillis: pulseMs };
    this.sound?.setStatusAsync(this.applied).catch(() => this.release());
  }

  private expectSoundSoon(): void {
    this.gapTimer ??= setTimeout(() => this.tellHalted(true), LONGEST_GAP_MS);
  }

  private tellHalted(isHalted: boolean): void {
    if (this.state === 'wanted') this.options.onHalted(isHalted);
  }

  private release(): void {
    this.tellHalted(true);
    this.state = 'released';
    this.sound?.unloadAsync().catch(ignore);
    this.sound = undefined;
  }
}
