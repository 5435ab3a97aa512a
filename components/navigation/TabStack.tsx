import { Stack, useIsFocused } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TAB_NAMES } from './routes';
import { STACK_OPTIONS } from './stackOptions';

interface TabStackProps {
  tabName: (typeof TAB_NAMES)[number];
}

/** The stack of one tab, whose first screen has the tab's name as a large title. */
export function TabStack({ tabName }: TabStackProps): ReactNode {
  const { t } = useTranslation();
  // Native tabs mount every tab at launch, so each but the first renders on its first focus.
  const isFocused = useIsFocused();
  const [shouldRender, setShouldRender] = useState(tabName === TAB_NAMES[0]);
  if (isFocused && !shouldRender) setShouldRender(true);
  if (!shouldRender) return null;

  return (
    <Stack screenOptions={{ ...STACK_OPTIONS, title: '' }}>
      <Stack.Screen
        name="index"
        options={{ title: t(`tabs.${tabName}`), headerLargeTitleEnabled: true }}
      />
    </Stack>
  );
}
