import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Grid } from '@/components/ui/Grid';
import { Panel } from '@/components/ui/Panel';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SPACING } from '@/constants/layout';
import { hasJapaneseOptions } from '@/services/learning/answers';
import { hasLongWord } from '@/services/localization/wordLength';
import type { Question } from '@/services/quiz/types';

import { OptionButton } from './OptionButton';
import { OptionText } from './OptionText';
import { QuestionPrompt } from './QuestionPrompt';

interface QuestionViewProps {
  question: Question;
  /** When set, the options are disabled and show the result. */
  selectedIndex?: number;
  onSelect: (optionIndex: number) => void;
  onSkipListening?: () => void;
}

export function QuestionView({
  question,
  selectedIndex,
  onSelect,
  onSkipListening,
}: QuestionViewProps): ReactNode {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);
  const isAnswered = selectedIndex !== undefined;
  const hasLongOption = question.options.some((option) => hasLongWord(option.text));

  function getOptionTone(optionIndex: number): 'success' | 'danger' | undefined {
    if (isAnswered && optionIndex === question.correctIndex) return 'success';
    return optionIndex === selectedIndex ? 'danger' : undefined;
  }

  // Feedback shortens the scroll view, which on a small phone would hide the marked options.
  function scrollForFeedback(): void {
    if (isAnswered) scrollViewRef.current?.scrollToEnd({ animated: false });
    else scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <ScrollScreen
      ref={scrollViewRef}
      onLayout={scrollForFeedback}
      isRefreshable={false}
      contentContainerStyle={styles.content}
    >
      <Panel style={styles.prompt}>
        <AppText role="heading" color="secondaryText" centered>
          {t(`quiz.instructions.${question.type}`)}
        </AppText>
        <QuestionPrompt
          question={question}
          onSkipListening={isAnswered ? undefined : onSkipListening}
        />
      </Panel>
      <Grid minCellWidth={hasLongOption ? 170 : 140} maxColumnCount={2}>
        {question.options.map((option, optionIndex) => (
          <OptionButton
            key={optionIndex}
            tone={getOptionTone(optionIndex)}
            isJapanese={hasJapaneseOptions(question.type)}
            disabled={isAnswered}
            onPress={() => onSelect(optionIndex)}
          >
            <OptionText testID="quiz-option" questionType={question.type} text={option.text} />
          </OptionButton>
        ))}
      </Grid>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg },
  prompt: { minHeight: 212, alignItems: 'center', justifyContent: 'center', gap: 0 },
});
