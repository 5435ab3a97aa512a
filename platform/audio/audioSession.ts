import { debounce, noop } from 'es-toolkit/function';
import { setIsAudioActiveAsync } from 'expo-audio';
import { Platform } from 'react-native';

const RELEASE_DELAY_MS = 500;

/** Ends the ducking of other apps' audio on iOS. On Android the same call would disable playback. */
export const releaseAudioSession = debounce(() => {
  if (Platform.OS === 'ios') setIsAudioActiveAsync(false).catch(noop);
}, RELEASE_DELAY_MS);
