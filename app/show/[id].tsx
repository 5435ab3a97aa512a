import { useKeepAwake } from 'expo-keep-awake';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { PlayButton } from '@/components/audio/PlayButton';
import { FittedJapanese } from '@/components/phrases/FittedJapanese';
import { PhraseRoute, type PhraseScreenProps } from '@/components/phrases/PhraseRoute';
import { AppText } from '@/components/ui/AppText';
import { Footer } from '@/components/ui/Footer';
import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/constants/layout';
import { DURATION_MS } from '@/constants/motion';
import { useContentText } from '@/providers/LanguageProvider';
import { createUtterance } from '@/services/content/utterance';

function ShowScreen({ phrase, requestedValue }: PhraseScreenProps): ReactNode {
  const { t } = useTranslation();
  const { getPhraseTranslation } = useContentText();
  const [isRotated, setIsRotated] = useState(false);
  const utterance = createUtterance(phrase, requestedValue);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [
      { rotate: withTiming(isRotated ? '180deg' : '0deg', { duration: DURATION_MS.rotation }) },
    ],
  }));
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <>
      <Animated.View style={[styles.display, rotationStyle]}>
        <FittedJapanese utterance={utterance} />
      </Animated.View>
      <Footer>
        <AppText color="secondaryText" centered>
          {getPhraseTranslation(phrase.id, utterance.numberValue)}
        </AppText>
        <View style={styles.controls}>
          <IconButton
            icon="rotate"
            size={52}
            variant={isRotated ? 'primary' : 'secondary'}
            label={t('phrases.rotate')}
            onPress={() => setIsRotated(!isRotated)}
          />
          <View style={styles.play}>
            <PlayButton sound={utterance} />
          </View>
        </View>
      </Footer>
    </>
  );
}

export default function ShowRoute(): ReactNode {
  return <PhraseRoute screen={ShowScreen} />;
}

const styles = StyleSheet.create({
  display: { flex: 1, paddingHorizontal: SPACING.lg },
  controls: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  play: { flex: 1 },
});
