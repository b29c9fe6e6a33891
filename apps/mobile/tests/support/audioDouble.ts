/** expo-av as its native code behaves: what iOS rejects, and pulses that need no timer. */

const DUCK_OTHERS = 2;

export class Speaker {
  sounds: Sound[] = [];
  mode: Record<string, unknown> = {};
  loadMs = 0;

  get audible() {
    return this.sounds.filter((sound) => sound.isPlaying && !sound.isMuted).map(({ name }) => name);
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

  interrupt() {
    for (const sound of this.sounds) {
      sound.isPlaying = false;
      sound.report();
    }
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
  isPlaying = false;
  isMuted = false;
  private listener = (_status: object) => {};

  constructor(
    readonly name: string,
    readonly isLooping: boolean,
  ) {}

  report(extra = {}) {
    this.listener({
      isLoaded: this.isLoaded,
      isPlaying: this.isPlaying,
      positionMillis: 5000,
      ...extra,
    });
  }

  setOnPlaybackStatusUpdate(listener) {
    this.listener = listener;
  }

  async getStatusAsync() {
    this.report();
  }

  async setIsMutedAsync(isMuted: boolean) {
    this.isMuted = isMuted;
  }

  async playAsync() {
    if (!this.isLoaded) throw new Error('The sound is not loaded');
    this.isPlaying = true;
  }

  async unloadAsync() {
    this.isLoaded = this.isPlaying = false;
  }
}
