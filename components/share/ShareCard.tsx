import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { AppText } from '@/components/ui/AppText';
import { JapaneseText } from '@/components/ui/JapaneseText';
import { PALETTES } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { ColorSchemeContext } from '@/providers/PaletteProvider';

export interface ShareCardContent {
  japanese: string;
  romaji: string;
  translation: string;
}

export const SHARE_CARD_WIDTH = 400;
const QR_CODE_SIZE = 220;

/** Always in the light palette, since scanners expect a dark code on a light background. */
export function ShareCard({ japanese, romaji, translation }: ShareCardContent): ReactNode {
  const { t } = useTranslation();
  const isSingleCharacter = japanese.length === 1;
  return (
    <ColorSchemeContext value="light">
      <View style={styles.body}>
        <JapaneseText
          centered
          font={isSingleCharacter ? 'textbook' : 'bold'}
          size={isSingleCharacter ? 120 : 30}
        >
          {japanese}
        </JapaneseText>
        <AppText color="accent" centered>
          {romaji}
        </AppText>
        <AppText variant="subtitle" centered>
          {translation}
        </AppText>
        <View style={styles.code}>
          <QRCode value={`${japanese}\n${romaji}`} size={QR_CODE_SIZE} ecl="L" />
        </View>
      </View>
      <View style={styles.brand}>
        <AppText variant="subtitle" color="onAccent" centered>
          Kotoeki
        </AppText>
        <AppText variant="caption" color="onAccent" centered>
          {t('share.tagline')}
        </AppText>
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACING.sm, padding: SPACING.xxl, backgroundColor: PALETTES.light.surface },
  code: { alignItems: 'center', paddingTop: SPACING.xl },
  brand: {
    padding: SPACING.lg,
    backgroundColor: PALETTES.light.accent,
    borderTopWidth: 6,
    borderColor: PALETTES.light.vermilion,
  },
});
