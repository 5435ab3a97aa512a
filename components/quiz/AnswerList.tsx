import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getItemHref } from '@/components/navigation/routes';
import { Icon } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import { RowGroup } from '@/components/ui/RowGroup';
import { rowStyles } from '@/components/ui/rowStyles';
import { Section } from '@/components/ui/Section';
import { Touchable } from '@/components/ui/Touchable';
import { getItem } from '@/services/content/learningItems';
import { type Answer, isAnswerCorrect } from '@/services/learning/answers';

import { AnswerExplanation } from './AnswerExplanation';

function AnswerRow({ answer }: { answer: Answer }): ReactNode {
  const { t } = useTranslation();
  const isCorrect = isAnswerCorrect(answer);
  return (
    <Touchable
      testID="answer-row"
      accessibilityHint={t(isCorrect ? 'quiz.correct' : 'quiz.wrong')}
      onPress={() => router.navigate(getItemHref(getItem(answer.question.itemId)))}
      style={rowStyles.row}
    >
      <IconBadge
        name={isCorrect ? 'check' : 'close'}
        tone={isCorrect ? 'success' : 'danger'}
        size={28}
      />
      <View style={rowStyles.body}>
        <AnswerExplanation answer={answer} />
      </View>
      <Icon name="chevronRight" color="secondaryText" size={18} />
    </Touchable>
  );
}

/** Renders nothing when `answers` is empty. */
export function AnswerList({
  title,
  answers,
}: {
  title: string;
  answers: readonly Answer[];
}): ReactNode {
  if (answers.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>
        {answers.map((answer, index) => (
          <AnswerRow key={index} answer={answer} />
        ))}
      </RowGroup>
    </Section>
  );
}
