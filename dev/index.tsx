import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { Root } from '@/Root';

import { devBilling } from './devBilling';
import { devRateSource } from './devRateSource';
import { installStoreControl } from './storeControl';

function DevApp(): ReactNode {
  return <Root billing={devBilling} rateSource={devRateSource} />;
}

installStoreControl();
registerRootComponent(DevApp);
