import { router, Stack, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useRef, useState } from 'react';
import { type ScrollView, StyleSheet } from 'react-native';

import { CharacterFacts } from '@/components/characters/CharacterFacts';
import { LessonCard } from '@/components/learning/LessonCard';
import { LevelRoute } from '@/components/learning/LevelRoute';
import { StudyControls } from '@/components/learning/StudyControls';
import { Pager } from '@/components/ui/Pager';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { StepProgress } from '@/components/ui/StepProgress';
import { useLevelTitle } from '@/hooks/useLevelTitle';
import { getLevelItems } from '@/services/content/levels';
import type { Level } from '@/services/content/schemas';

function LevelScreen({ level }: { level: Level }): ReactNode {
  const title = useLevelTitle(level);
  const scrollViewRef = useRef<ScrollView>(null);
  const [cardIndex, setCardIndex] = useState(0);
  const cardCount = level.lessonIds.length + level.itemIds.length;
  const lessonId = level.lessonIds[cardIndex];
  const item = getLevelItems(level)[cardIndex - level.lessonIds.length];

  function showCard(nextIndex: number): void {
    setCardIndex(nextIndex);
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <>
      <Stack.Screen options={{ title, fullScreenGestureEnabled: false }} />
      <StepProgress current={cardIndex + 1} total={cardCount} color={level.section} />
      <ScrollScreen ref={scrollViewRef} contentContainerStyle={styles.content}>
        <Pager pageCount={cardCount} pageIndex={cardIndex} onPageChange={showCard}>
          {lessonId && <LessonCard lessonId={lessonId} />}
          {item && <CharacterFacts key={item.id} item={item} />}
        </Pager>
      </ScrollScreen>
      <StudyControls
        cardIndex={cardIndex}
        cardCount={cardCount}
        onCardChange={showCard}
        onStartQuiz={() => router.replace(`/learn/quiz/${level.id}`)}
      />
    </>
  );
}

export default function StudyRoute(): ReactNode {
  return <LevelRoute levelId={useLocalSearchParams<{ id: string }>().id} screen={LevelScreen} />;
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
