import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SpeechButton } from '@/components/audio/SpeechButton';
import { AppText } from '@/components/ui/AppText';
import { rowStyles } from '@/components/ui/rowStyles';
import { RubyText } from '@/components/ui/RubyText';
import { useContentText } from '@/providers/LanguageProvider';
import { getKanaReading } from '@/services/content/furigana';

interface WordRowProps {
  word: string;
  /** Omitted for a word written in kana. */
  furigana?: string;
  romaji?: string;
}

export function WordRow({ word, furigana = word, romaji }: WordRowProps): ReactNode {
  const meaning = useContentText().getWordMeaning(word);
  return (
    <View style={rowStyles.row}>
      <View style={rowStyles.body}>
        <RubyText markup={furigana} size={22} />
        <AppText variant="detail" color="secondaryText">
          {romaji ? `${romaji} · ${meaning}` : meaning}
        </AppText>
      </View>
      <SpeechButton reading={getKanaReading(furigana)} />
    </View>
  );
}
