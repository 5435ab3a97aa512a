import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { MixedText } from '@/components/ui/MixedText';
import { Panel } from '@/components/ui/Panel';
import { StampAnimation } from '@/components/ui/StampAnimation';
import { SPACING } from '@/constants/layout';
import { useAppSelector } from '@/hooks/useAppStore';
import { useContentText } from '@/providers/LanguageProvider';
import type { Tip } from '@/services/content/schemas';
import { formatDate } from '@/services/localization/formatting';
import { selectStamps } from '@/store/stamps';

import { StampImage } from './StampImage';

export function TipCard({ tip }: { tip: Tip }): ReactNode {
  const { t } = useTranslation();
  const { language, getTip, getStationName } = useContentText();
  const collectedStamp = useAppSelector(selectStamps)[tip.stampId];
  const { title, text } = getTip(tip.id);
  return (
    <Panel>
      <View style={styles.stamp}>
        <StampAnimation key={tip.id}>
          <StampImage stampId={tip.stampId} size={150} />
        </StampAnimation>
        <AppText variant="label" color="vermilion" centered style={styles.stationName}>
          {getStationName(tip.stampId)}
        </AppText>
        {collectedStamp && (
          <AppText variant="caption" color="secondaryText" centered>
            {t('tips.collectedOn', {
              date: formatDate(parseISO(collectedStamp.collectedAt), language),
            })}
          </AppText>
        )}
      </View>
      <View>
        <AppText variant="tag" color="accent">
          {t(`tips.topics.${tip.topic}`)}
        </AppText>
        <AppText role="heading" variant="subtitle">
          {title}
        </AppText>
      </View>
      <MixedText markup={text} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  stamp: { alignItems: 'center' },
  stationName: { paddingTop: SPACING.sm },
});
