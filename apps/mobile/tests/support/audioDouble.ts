/** expo-av as its native code behaves: what iOS rejects, and pulses that need no timer. */

const DUCK_OTHERS = 2;

export class Speaker {
  sounds: Sound[] = [];
  mode: Record<string, unknown> = {};

  get audible() {
    return this.sounds.filter((sound) => sound.isPlaying && !sound.isMuted).map(({ name }) => name);
  }

  /** The status updates that keep coming while Android has frozen JavaScript timers. */
  pulse() {
    for (const sound of this.sounds) if (sound.isPlaying) sound.report();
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
          createAsync: async (name: string) => {
            const sound = new Sound(name);
            this.sounds.push(sound);
            return { sound };
          },
        },
      },
    };
  }
}

class Sound {
  isLoaded = true;
  isPlaying = false;
  isMuted = false;
  private listener = (_status: object) => {};

  constructor(readonly name: string) {}

  report() {
    this.listener({ isLoaded: this.isLoaded, isPlaying: this.isPlaying, positionMillis: 5000 });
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
