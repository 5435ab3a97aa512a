import { router, Stack } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AudioSettings } from '@/components/audio/AudioSettings';
import { PlayButton } from '@/components/audio/PlayButton';
import { CharacterSection } from '@/components/characters/CharacterSection';
import { FavoriteButton } from '@/components/favorites/FavoriteButton';
import { getPhraseHref } from '@/components/navigation/routes';
import { NumberStepper } from '@/components/phrases/NumberStepper';
import { PhraseCard } from '@/components/phrases/PhraseCard';
import { PhraseRoute, type PhraseScreenProps } from '@/components/phrases/PhraseRoute';
import { PhraseSection } from '@/components/phrases/PhraseSection';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Footer } from '@/components/ui/Footer';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { getPhrase } from '@/services/content/phrases';
import { getKanjiInText } from '@/services/content/relatedItems';
import { createUtterance } from '@/services/content/utterance';

function PhraseDetailScreen({ phrase, requestedValue }: PhraseScreenProps): ReactNode {
  const { t } = useTranslation();
  const [selectedValue, setSelectedValue] = useState(requestedValue);
  const utterance = createUtterance(phrase, selectedValue);
  const { numberValue } = utterance;

  return (
    <>
      <Stack.Screen
        options={{
          title: t(`categories.${phrase.categoryId}`),
          headerRight: () => <FavoriteButton itemType="phrase" itemId={phrase.id} />,
        }}
      />
      <ScrollScreen>
        {/* The stepper comes first, so that it does not move when the phrase wraps differently. */}
        {phrase.numberSlot && numberValue !== undefined && (
          <NumberStepper slot={phrase.numberSlot} value={numberValue} onChange={setSelectedValue} />
        )}
        <PhraseCard phrase={phrase} utterance={utterance} />
        <PhraseSection
          title={t('phrases.replies')}
          phrases={phrase.replyIds?.map(getPhrase) ?? []}
        />
        <AudioSettings />
        <CharacterSection title={t('phrases.kanji')} items={getKanjiInText(utterance.japanese)} />
      </ScrollScreen>
      <Footer>
        <ButtonRow>
          <Button
            variant="secondary"
            icon="expand"
            label={t('phrases.show')}
            onPress={() => router.navigate(getPhraseHref('show', phrase.id, numberValue))}
          />
          <PlayButton sound={utterance} />
        </ButtonRow>
      </Footer>
    </>
  );
}

export default function PhraseDetailRoute(): ReactNode {
  return <PhraseRoute screen={PhraseDetailScreen} />;
}
