import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlayIconButton } from '@/components/audio/PlayButton';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { JapaneseText } from '@/components/ui/JapaneseText';
import { SPACING } from '@/constants/layout';
import { usePlayback } from '@/providers/PlaybackProvider';
import { getKanaClipId } from '@/services/content/clips';
import { getItem, isKanji } from '@/services/content/learningItems';
import type { Kana } from '@/services/content/schemas';
import type { Question } from '@/services/quiz/types';

function ListeningPrompt({ kana, onSkip }: { kana: Kana; onSkip?: () => void }): ReactNode {
  const { t } = useTranslation();
  const { playSound } = usePlayback();
  const sound = { clipIds: [getKanaClipId(kana.soundId)] };
  const playPrompt = useEffectEvent(() => void playSound(sound));
  useEffect(() => playPrompt(), [kana]);

  return (
    <View testID="quiz-prompt" style={styles.listening}>
      <PlayIconButton sound={sound} soundName={t('quiz.instructions.listening')} size={80} />
      {onSkip && <Button variant="plain" label={t('quiz.skipListening')} onPress={onSkip} />}
    </View>
  );
}

export function QuestionPrompt({
  question,
  onSkipListening,
}: {
  question: Question;
  onSkipListening?: () => void;
}): ReactNode {
  const item = getItem(question.itemId);
  if (question.type === 'listening' && !isKanji(item))
    return <ListeningPrompt kana={item} onSkip={onSkipListening} />;
  if (question.type === 'soundToKana') {
    return (
      <AppText testID="quiz-prompt" variant="title" maxFontSizeMultiplier={1} style={styles.romaji}>
        {question.prompt}
      </AppText>
    );
  }
  return (
    <JapaneseText testID="quiz-prompt" font="textbook" size={104}>
      {question.prompt}
    </JapaneseText>
  );
}

const styles = StyleSheet.create({
  listening: { alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.lg },
  romaji: { fontSize: 80, lineHeight: 150 },
});
