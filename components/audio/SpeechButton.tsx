import type { ReactNode } from 'react';
import { toKatakana } from 'wanakana';

import { useJapaneseVoiceId } from '@/hooks/useJapaneseVoiceId';

import { PlayIconButton } from './PlayButton';

/** Speaks the kana in `reading` with the device's Japanese voice. Renders nothing without one. */
export function SpeechButton({ reading }: { reading: string }): ReactNode {
  const voiceId = useJapaneseVoiceId();
  if (!voiceId) return null;
  // A speech engine reads a lone は or へ as a particle, but not its katakana form.
  const speechText = reading.length === 1 ? toKatakana(reading) : reading;
  return <PlayIconButton sound={{ speechText, voiceId }} soundName={reading} />;
}
