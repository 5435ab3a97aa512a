import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlayIconButton } from '@/components/audio/PlayButton';
import { ShareButton } from '@/components/share/ShareButton';
import { AppText } from '@/components/ui/AppText';
import { JapaneseText } from '@/components/ui/JapaneseText';
import { SPACING } from '@/constants/layout';
import { useItemGlosses } from '@/hooks/useItemGlosses';
import { useContentText } from '@/providers/LanguageProvider';
import { getKanaClipId } from '@/services/content/clips';
import { isKanji } from '@/services/content/learningItems';
import { getMainReadings, romanizeReading } from '@/services/content/readings';
import type { LearningItem } from '@/services/content/schemas';
import { formatList } from '@/services/localization/formatting';
import { hasLongWord } from '@/services/localization/wordLength';

export function CharacterHeading({ item }: { item: LearningItem }): ReactNode {
  const { t } = useTranslation();
  const glossText = formatList(useItemGlosses(item), useContentText().language);
  const meaningVariant = hasLongWord(glossText) ? 'headline' : 'subtitle';
  return (
    <View style={styles.heading}>
      <JapaneseText testID="character" font="textbook" size={52}>
        {item.char}
      </JapaneseText>
      <View style={styles.gloss}>
        <AppText role="heading" variant={isKanji(item) ? meaningVariant : 'title'}>
          {glossText}
        </AppText>
        {isKanji(item) && (
          <AppText variant="detail" color="secondaryText">
            {t('reference.strokeCount', { count: item.strokeCount })}
          </AppText>
        )}
      </View>
      {isKanji(item) ? (
        <ShareButton
          card={{
            japanese: item.char,
            romaji: getMainReadings(item).map(romanizeReading).join(', '),
            translation: glossText,
          }}
        />
      ) : (
        <PlayIconButton
          sound={{ clipIds: [getKanaClipId(item.soundId)] }}
          soundName={item.romaji}
          size={56}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  gloss: { flex: 1 },
});
