import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getItemHref } from '@/components/navigation/routes';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { JapaneseText } from '@/components/ui/JapaneseText';
import { rowStyles } from '@/components/ui/rowStyles';
import { Touchable } from '@/components/ui/Touchable';
import { useItemGlosses } from '@/hooks/useItemGlosses';
import { useProGate } from '@/hooks/useProGate';
import { useContentText } from '@/providers/LanguageProvider';
import { isKanji } from '@/services/content/learningItems';
import { formatReading, getMainReadings } from '@/services/content/readings';
import type { LearningItem } from '@/services/content/schemas';
import { formatList } from '@/services/localization/formatting';

interface CharacterRowProps {
  item: LearningItem;
  testID?: string;
  /** Extra lines below the readings. */
  children?: ReactNode;
}

export function CharacterRow({ item, testID, children }: CharacterRowProps): ReactNode {
  const { t } = useTranslation();
  const { isLocked, openRoute } = useProGate(item);
  const glossText = formatList(useItemGlosses(item), useContentText().language);
  const textColor = isLocked ? 'secondaryText' : 'text';
  return (
    <Touchable
      testID={testID}
      accessibilityHint={isLocked ? t('common.needsPro') : undefined}
      onPress={() => openRoute(getItemHref(item))}
      style={rowStyles.row}
    >
      <JapaneseText testID="japanese" font="textbook" size={36} color={textColor}>
        {item.char}
      </JapaneseText>
      <View style={rowStyles.body}>
        <AppText variant="headline" color={textColor}>
          {glossText}
        </AppText>
        {isKanji(item) && (
          <JapaneseText size={15} color="secondaryText">
            {getMainReadings(item).map(formatReading).join('、')}
          </JapaneseText>
        )}
        {children}
      </View>
      <Icon name={isLocked ? 'lock' : 'chevronRight'} color="secondaryText" size={20} />
    </Touchable>
  );
}
