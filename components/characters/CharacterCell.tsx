import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getItemHref } from '@/components/navigation/routes';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { JapaneseText } from '@/components/ui/JapaneseText';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { useItemGlosses } from '@/hooks/useItemGlosses';
import { useMastery } from '@/hooks/useMastery';
import { useProGate } from '@/hooks/useProGate';
import { usePalette } from '@/providers/PaletteProvider';
import { isKanji } from '@/services/content/learningItems';
import type { LearningItem } from '@/services/content/schemas';
import { hasLongWord } from '@/services/localization/wordLength';

import { MasteryBar } from './MasteryBar';

interface CharacterCellProps {
  item: LearningItem;
  isGlossHidden?: boolean;
  isHighlighted?: boolean;
  /** Replaces opening the detail screen. A locked item opens the Paywall regardless. */
  onPress?: () => void;
}

export function CharacterCell({
  item,
  isGlossHidden,
  isHighlighted,
  onPress,
}: CharacterCellProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { isLocked, openRoute } = useProGate(item);
  const [gloss = ''] = useItemGlosses(item);
  const mastery = useMastery(item);

  return (
    <Touchable
      testID="character-cell"
      accessibilityHint={t(isLocked ? 'common.needsPro' : `reference.mastery.${mastery}`)}
      onPress={onPress && !isLocked ? onPress : () => openRoute(getItemHref(item))}
      style={[
        styles.cell,
        { backgroundColor: isHighlighted ? palette.accentFill : palette.surface },
      ]}
    >
      <JapaneseText
        font="textbook"
        size={item.char.length > 1 ? 22 : 30}
        maxFontSizeMultiplier={isKanji(item) ? 2 : 1}
        color={isLocked ? 'secondaryText' : 'text'}
      >
        {item.char}
      </JapaneseText>
      {!isGlossHidden && (
        <AppText
          variant={isKanji(item) ? 'micro' : 'caption'}
          color="secondaryText"
          centered
          android_hyphenationFrequency="normal"
          style={[styles.gloss, hasLongWord(gloss) && styles.condensed]}
        >
          {gloss}
        </AppText>
      )}
      {mastery !== 'new' && (
        <View style={styles.mastery}>
          <MasteryBar mastery={mastery} />
        </View>
      )}
      {isLocked && (
        <View style={styles.lock}>
          <Icon name="lock" color="secondaryText" size={11} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
    paddingHorizontal: 2,
    borderRadius: RADIUS.cell,
  },
  gloss: { alignSelf: 'stretch' },
  condensed: { fontSize: 10, letterSpacing: -0.4, marginHorizontal: -2 },
  mastery: { position: 'absolute', bottom: 5 },
  lock: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
});
