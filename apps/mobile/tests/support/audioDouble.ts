/** expo-av as its native code behaves: what iOS rejects, pulses that need no timer, and unplugging. */

const DUCK_OTHERS = 2;

export class Speaker {
  sounds: Sound[] = [];
  mode: Record<string, unknown> = {};
  loadMs = 0;

  constructor(private platform = 'android') {}

  /** What is playing unmuted, however far its fade has come. */
  get audible() {
    return this.sounds.filter((sound) => sound.isPlaying && !sound.isMuted).map(({ name }) => name);
  }

  get volume() {
    return this.sounds.find((sound) => sound.isPlaying)?.volume ?? 0;
  }

  /** The status updates that keep coming while Android has frozen JavaScript timers. */
  pulse() {
    for (const sound of this.sounds) if (sound.isPlaying) sound.report();
  }

  /** Every playing sound comes to its end. A loop says so too, and starts again. */
  reachEnd() {
    for (const sound of this.sounds.filter(({ isPlaying }) => isPlaying)) {
      sound.isPlaying = sound.isLooping;
      sound.report({ didJustFinish: true });
    }
  }

  /** A call, or unplugged headphones: the sound pauses, but `shouldPlay` stays set. */
  interrupt() {
    for (const sound of this.sounds) {
      sound.isPlaying = false;
      sound.report();
    }
  }

  onForeground() {
    if (this.platform === 'ios')
      for (const sound of this.sounds) sound.isPlaying = sound.shouldPlay;
  }

  module() {
    return {
      InterruptionModeIOS: { MixWithOthers: 0, DoNotMix: 1, DuckOthers: DUCK_OTHERS },
      InterruptionModeAndroid: { DoNotMix: 1, DuckOthers: DUCK_OTHERS },
      Audio: {
        setAudioModeAsync: async (mode) => {
          const needsPlayback =
            mode.staysActiveInBackground || mode.interruptionModeIOS === DUCK_OTHERS;
          if (!mode.playsInSilentModeIOS && needsPlayback) throw new Error('Impossible audio mode');
          this.mode = mode;
        },
        Sound: {
          createAsync: async (name: string, { isLooping }) => {
            const sound = new Sound(name, isLooping);
            this.sounds.push(sound);
            if (this.loadMs > 0) await new Promise((resolve) => setTimeout(resolve, this.loadMs));
            sound.isLoaded = true;
            return { sound };
          },
        },
      },
    };
  }
}

class Sound {
  isLoaded = false;
  shouldPlay = false;
  isPlaying = false;
  isMuted = false;
  volume = 1;
  private loadedAt = Date.now();
  private listener = (_status: object) => {};

  constructor(
    readonly name: string,
    readonly isLooping: boolean,
  ) {}

  report(extra = {}) {
    const { isLoaded, isPlaying, shouldPlay } = this;
    this.listener({
      isLoaded,
      isPlaying,
      shouldPlay,
      positionMillis: Date.now() - this.loadedAt,
      ...extra,
    });
  }

  setOnPlaybackStatusUpdate(listener) {
    this.listener = listener;
  }

  async getStatusAsync() {
    if (!this.isLoaded) throw new Error('The sound is not loaded');
    await Promise.resolve();
    this.report();
  }

  /** Any change makes a paused sound play again if `shouldPlay` is still set. */
  async setStatusAsync(status: object) {
    if (this.isLoaded) Object.assign(this, status);
    this.isPlaying = this.shouldPlay;
    await this.getStatusAsync();
  }

  setIsMutedAsync(isMuted: boolean) {
    return this.setStatusAsync({ isMuted });
  }

  playAsync() {
    return this.setStatusAsync({ shouldPlay: true });
  }

  async unloadAsync() {
    this.isLoaded = this.isPlaying = this.shouldPlay = false;
  }
}
