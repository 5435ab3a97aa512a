import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactNode, useState } from 'react';

import { getLaunchLocation } from '@/platform/launchLocation';
import { isOnline } from '@/platform/network';
import { deviceStorage } from '@/platform/storage';
import { AppProviders } from '@/providers/AppProviders';
import type { AppDependencies, ExternalServices } from '@/store/types';

const routeContext = require.context('./app');

void preventAutoHideAsync();

export function Root({ billing, rateSource }: ExternalServices): ReactNode {
  const [dependencies] = useState<AppDependencies>({
    billing,
    rateSource,
    storage: deviceStorage,
    getNow: () => new Date(),
    isOnline,
  });
  return (
    <AppProviders dependencies={dependencies}>
      <ExpoRoot context={routeContext} location={getLaunchLocation()} />
    </AppProviders>
  );
}
