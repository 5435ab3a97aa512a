import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/colors';

import { AppText } from './AppText';
import { rowStyles } from './rowStyles';

export function RowText({
  title,
  subtitle,
  color,
}: {
  title: string;
  subtitle?: string;
  color?: ColorName;
}): ReactNode {
  return (
    <View style={rowStyles.body}>
      <AppText color={color}>{title}</AppText>
      {subtitle && (
        <AppText variant="caption" color="secondaryText">
          {subtitle}
        </AppText>
      )}
    </View>
  );
}
