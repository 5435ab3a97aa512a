import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ShareButton } from '@/components/share/ShareButton';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { MixedText } from '@/components/ui/MixedText';
import { Panel } from '@/components/ui/Panel';
import { RubyText } from '@/components/ui/RubyText';
import { Tag } from '@/components/ui/Tag';
import { SPACING } from '@/constants/layout';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useContentText } from '@/providers/LanguageProvider';
import type { Phrase } from '@/services/content/schemas';
import type { Utterance } from '@/services/content/utterance';
import { showNotice } from '@/store/notice';

export function PhraseCard({
  phrase,
  utterance,
}: {
  phrase: Phrase;
  utterance: Utterance;
}): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { getPhraseTranslation, getPhraseNote } = useContentText();
  const { japanese, furigana, romaji, pronunciation, numberValue } = utterance;
  const translation = getPhraseTranslation(phrase.id, numberValue);
  const note = getPhraseNote(phrase.id);

  async function copyJapanese(): Promise<void> {
    if (await setStringAsync(japanese)) dispatch(showNotice('copied'));
  }

  return (
    <Panel style={styles.card}>
      {phrase.replyIds && (
        <View style={styles.row}>
          <Tag icon="ear" tone="warning" label={t('phrases.youMayHear')} />
        </View>
      )}
      <View>
        <RubyText markup={furigana} pronunciation={pronunciation} size={28} font="bold" />
        <AppText color="accent">{romaji}</AppText>
      </View>
      <AppText variant="subtitle">{translation}</AppText>
      {note && <MixedText markup={note} variant="detail" color="secondaryText" />}
      <View style={[styles.row, styles.actions]}>
        <IconButton icon="copy" label={t('phrases.copy')} onPress={copyJapanese} />
        <ShareButton card={{ japanese, romaji, translation }} />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.sm },
  row: { flexDirection: 'row' },
  actions: { justifyContent: 'flex-end', marginTop: -SPACING.sm, marginRight: -SPACING.sm },
});
