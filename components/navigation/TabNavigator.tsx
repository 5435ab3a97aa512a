import { NativeTabs } from 'expo-router/unstable-native-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ICONS } from '@/components/ui/iconDefinitions';
import { usePalette } from '@/providers/PaletteProvider';

import { TAB_NAMES } from './routes';

export function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <NativeTabs
      tintColor={palette.accent}
      iconColor={{ default: palette.secondaryText, selected: palette.accent }}
      labelStyle={{
        default: { color: palette.secondaryText },
        selected: { color: palette.accent },
      }}
      backgroundColor={palette.surface}
      indicatorColor={palette.accentFill}
      labelVisibilityMode="labeled"
      disableTransparentOnScrollEdge
    >
      {TAB_NAMES.map((name) => (
        <NativeTabs.Trigger key={name} name={name}>
          <NativeTabs.Trigger.Icon sf={ICONS[name].ios} md={ICONS[name].material} />
          <NativeTabs.Trigger.Label>{t(`tabs.${name}`)}</NativeTabs.Trigger.Label>
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  );
}
