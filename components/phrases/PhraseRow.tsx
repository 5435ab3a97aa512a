import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlayIconButton } from '@/components/audio/PlayButton';
import { getPhraseHref } from '@/components/navigation/routes';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { JapaneseText } from '@/components/ui/JapaneseText';
import { Tag } from '@/components/ui/Tag';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/layout';
import { useProGate } from '@/hooks/useProGate';
import { useContentText } from '@/providers/LanguageProvider';
import type { Phrase } from '@/services/content/schemas';
import { createUtterance } from '@/services/content/utterance';

interface PhraseRowProps {
  phrase: Phrase;
  numberValue?: number;
  testID?: string;
  /** Extra lines below the romaji. */
  children?: ReactNode;
}

export function PhraseRow({ phrase, numberValue, testID, children }: PhraseRowProps): ReactNode {
  const { t } = useTranslation();
  const { isLocked, openRoute } = useProGate(phrase);
  const utterance = createUtterance(phrase, numberValue);
  const translation = useContentText().getPhraseTranslation(phrase.id, utterance.numberValue);
  const textColor = isLocked ? 'secondaryText' : 'text';
  const openPhrase = (): void => openRoute(getPhraseHref('phrase', phrase.id, numberValue));

  return (
    <View testID={testID} style={styles.row}>
      <Touchable onPress={openPhrase} style={styles.body}>
        {phrase.replyIds && <Tag icon="ear" tone="warning" label={t('phrases.youMayHear')} />}
        {phrase.numberSlot && <Tag label={t('phrases.adjustable')} />}
        <AppText variant="headline" color={textColor}>
          {translation}
        </AppText>
        <JapaneseText testID="japanese" color={textColor}>
          {utterance.japanese}
        </JapaneseText>
        <AppText variant="detail" color="secondaryText">
          {utterance.romaji}
        </AppText>
        {children}
      </Touchable>
      {isLocked ? (
        <IconButton
          icon="lock"
          color="secondaryText"
          label={t('common.needsPro')}
          onPress={openPhrase}
        />
      ) : (
        <PlayIconButton sound={utterance} soundName={translation} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.md },
  body: {
    flex: 1,
    alignItems: 'flex-start',
    gap: 2,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
  },
});
