/** Loads the bundled sounds, and rings the chime. Only this folder knows expo-av. */

import { Audio, InterruptionModeAndroid, InterruptionModeIOS } from 'expo-av';
import { Platform } from 'react-native';
import { SOUND_FILES } from './soundFiles';

export function ignore(): void {}

export async function loadSound(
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
  });
  return sound;
}

/** Rings once. A chime that cannot play is let go: Check-in shows that the time is up. */
export async function playChime(followSilentSwitch: boolean): Promise<void> {
  const sound = await loadSound('chime', followSilentSwitch).catch(ignore);
  if (!sound) return;
  // A finished sound holds the audio focus until it is unloaded.
  const release = (): void => void sound.unloadAsync().catch(ignore);
  sound.setOnPlaybackStatusUpdate((status) => {
    if (status.isLoaded && status.didJustFinish) release();
  });
  await sound.playAsync().catch(release);
}
