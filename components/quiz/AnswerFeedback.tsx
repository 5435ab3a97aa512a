import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { RADIUS, SPACING } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePalette } from '@/providers/PaletteProvider';
import { type Answer, isAnswerCorrect } from '@/services/learning/answers';

import { AnswerExplanation } from './AnswerExplanation';

export function AnswerFeedback({ answer }: { answer: Answer }): ReactNode {
  const { t } = useTranslation();
  const isCorrect = isAnswerCorrect(answer);
  const tone = isCorrect ? 'success' : 'danger';
  const backgroundColor = usePalette()[`${tone}Fill`];
  const message = t(isCorrect ? 'quiz.correct' : 'quiz.wrong');
  useAnnouncement(message);

  return (
    <View testID="quiz-feedback" role="alert" style={[styles.feedback, { backgroundColor }]}>
      <View style={styles.heading}>
        <Icon name={isCorrect ? 'check' : 'close'} color={tone} />
        <AppText variant="headline" color={tone}>
          {message}
        </AppText>
      </View>
      <AnswerExplanation answer={answer} />
    </View>
  );
}

const styles = StyleSheet.create({
  feedback: { gap: SPACING.xs, padding: SPACING.md, borderRadius: RADIUS.control },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
