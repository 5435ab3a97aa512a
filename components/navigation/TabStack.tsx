import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TAB_NAMES } from './routes';
import { STACK_OPTIONS } from './stackOptions';

interface TabStackProps {
  tabName: (typeof TAB_NAMES)[number];
}

/** The stack of one tab, whose first screen has the tab's name as a large title. */
export function TabStack({ tabName }: TabStackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack screenOptions={{ ...STACK_OPTIONS, title: '' }}>
      <Stack.Screen
        name="index"
        options={{ title: t(`tabs.${tabName}`), headerLargeTitleEnabled: true }}
      />
    </Stack>
  );
}
