import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { Root } from './Root';

/** The release entry. docs/phones.md shows how to hand in a `billing` and a `rateSource`. */
function ReleaseApp(): ReactNode {
  return <Root />;
}

registerRootComponent(ReleaseApp);
