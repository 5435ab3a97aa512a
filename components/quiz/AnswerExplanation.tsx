import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { JapaneseText } from '@/components/ui/JapaneseText';
import { SPACING } from '@/constants/layout';
import { useItemGlosses } from '@/hooks/useItemGlosses';
import { getItem } from '@/services/content/learningItems';
import { formatReading } from '@/services/content/readings';
import { type Answer, getOption, isAnswerCorrect } from '@/services/learning/answers';
import type { Question } from '@/services/quiz/types';

interface OptionFactsProps {
  label: string;
  question: Question;
  optionIndex: number;
}

function OptionFacts({ label, question, optionIndex }: OptionFactsProps): ReactNode {
  const option = getOption(question, optionIndex);
  const item = getItem(option.itemId);
  const [gloss] = useItemGlosses(item);
  return (
    <View accessible style={styles.column}>
      <AppText variant="caption" color="secondaryText">
        {label}
      </AppText>
      <View style={styles.facts}>
        <JapaneseText font="textbook" size={30}>
          {item.char}
        </JapaneseText>
        <View style={styles.gloss}>
          {question.type === 'reading' && (
            <JapaneseText size={15}>{formatReading(option.text)}</JapaneseText>
          )}
          <AppText variant="label">{question.type === 'meaning' ? option.text : gloss}</AppText>
        </View>
      </View>
    </View>
  );
}

/** Shows the right answer and, after a miss, the character that the selected option belongs to. */
export function AnswerExplanation({ answer }: { answer: Answer }): ReactNode {
  const { t } = useTranslation();
  const { question, selectedIndex } = answer;
  return (
    <View style={styles.columns}>
      <OptionFacts
        label={t('quiz.rightAnswer')}
        question={question}
        optionIndex={question.correctIndex}
      />
      {!isAnswerCorrect(answer) && (
        <OptionFacts label={t('quiz.yourAnswer')} question={question} optionIndex={selectedIndex} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  column: { minWidth: '46%', maxWidth: '100%' },
  facts: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  gloss: { flexShrink: 1 },
});
