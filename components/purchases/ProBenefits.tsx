import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconBadge } from '@/components/ui/IconBadge';
import { RowGroup } from '@/components/ui/RowGroup';
import { rowStyles } from '@/components/ui/rowStyles';
import { RowText } from '@/components/ui/RowText';

const BENEFITS = [
  { name: 'phrases', icon: 'phrases' },
  { name: 'characters', icon: 'learn' },
  { name: 'exams', icon: 'exam' },
  { name: 'family', icon: 'family' },
] as const;

export function ProBenefits(): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {BENEFITS.map(({ name, icon }) => (
        <View key={name} style={rowStyles.row}>
          <IconBadge name={icon} />
          <RowText title={t(`paywall.${name}`)} subtitle={t(`paywall.${name}Detail`)} />
        </View>
      ))}
    </RowGroup>
  );
}
