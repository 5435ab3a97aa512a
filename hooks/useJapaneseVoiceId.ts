import { findJapaneseVoiceId } from '@/platform/speech';

import { useAsyncValue } from './useAsyncValue';

/** Undefined while the voices load, and on a device with no Japanese voice. */
export function useJapaneseVoiceId(): string | undefined {
  return useAsyncValue(findJapaneseVoiceId, undefined);
}
