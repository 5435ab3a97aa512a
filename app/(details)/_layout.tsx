import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { CloseButton } from '@/components/navigation/CloseButton';
import { STACK_OPTIONS } from '@/components/navigation/stackOptions';

/** Details share one sheet and this stack, so links between them never pile sheets up. */
export default function DetailsLayout(): ReactNode {
  return (
    <Stack
      screenOptions={({ navigation, route }) => {
        const isFirstScreen = navigation.getState().routes[0]?.key === route.key;
        return {
          ...STACK_OPTIONS,
          title: '',
          headerLeft: isFirstScreen ? () => <CloseButton /> : undefined,
        };
      }}
    />
  );
}
