import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Tag } from '@/components/ui/Tag';
import { useQuestionContext } from '@/hooks/useQuestionContext';
import type { LearningItem } from '@/services/content/schemas';
import { isAnswerCorrect } from '@/services/learning/answers';
import { createPracticeQuestion } from '@/services/quiz/sessions';

import { FeedbackQuestion } from './FeedbackQuestion';

export function PracticeSession({ items }: { items: readonly LearningItem[] }): ReactNode {
  const { t } = useTranslation();
  const getQuestionContext = useQuestionContext();
  const [question, setQuestion] = useState(() =>
    createPracticeQuestion(items, undefined, getQuestionContext()),
  );
  const [streak, setStreak] = useState(0);
  return (
    <>
      <View style={styles.streak}>
        <Tag icon="streak" tone="warning" label={t('practice.streak', { streak })} />
      </View>
      <FeedbackQuestion
        question={question}
        onAnswer={(answer) => setStreak(isAnswerCorrect(answer) ? streak + 1 : 0)}
        onContinue={() =>
          setQuestion(createPracticeQuestion(items, question.itemId, getQuestionContext()))
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ streak: { alignItems: 'center', paddingVertical: 2 } });
