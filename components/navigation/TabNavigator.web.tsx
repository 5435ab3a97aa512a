import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { usePalette } from '@/providers/PaletteProvider';

import { TAB_NAMES } from './routes';

export function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Tabs
      backBehavior="fullHistory"
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: [styles.bar, { backgroundColor: palette.surface }],
      }}
    >
      {TAB_NAMES.map((name) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            tabBarIcon: ({ focused }) => (
              <Icon name={name} size={24} color={focused ? 'accent' : 'secondaryText'} />
            ),
            tabBarLabel: ({ focused }) => (
              <AppText
                variant="micro"
                color={focused ? 'accent' : 'secondaryText'}
                style={focused && styles.focusedLabel}
              >
                {t(`tabs.${name}`)}
              </AppText>
            ),
          }}
        />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({ bar: { height: 58 }, focusedLabel: { fontWeight: '600' } });
