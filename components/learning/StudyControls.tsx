import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/constants/layout';

interface StudyControlsProps {
  cardIndex: number;
  cardCount: number;
  onCardChange: (cardIndex: number) => void;
  onStartQuiz: () => void;
}

export function StudyControls({
  cardIndex,
  cardCount,
  onCardChange,
  onStartQuiz,
}: StudyControlsProps): ReactNode {
  const { t } = useTranslation();
  const isLastCard = cardIndex === cardCount - 1;
  return (
    <Footer>
      <View style={styles.row}>
        <IconButton
          icon="chevronLeft"
          variant="secondary"
          size={52}
          label={t('common.previous')}
          disabled={cardIndex === 0}
          onPress={() => onCardChange(cardIndex - 1)}
        />
        <Button
          testID="quiz-start"
          variant={isLastCard ? 'primary' : 'secondary'}
          label={t('learn.startQuiz')}
          onPress={onStartQuiz}
          style={styles.quizButton}
        />
        <IconButton
          icon="chevronRight"
          variant={isLastCard ? 'secondary' : 'primary'}
          size={52}
          label={t('common.next')}
          disabled={isLastCard}
          onPress={() => onCardChange(cardIndex + 1)}
        />
      </View>
    </Footer>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  quizButton: { flex: 1 },
});
