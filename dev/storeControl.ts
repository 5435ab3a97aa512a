import { DevSettings } from 'react-native';

import { DEV_STORE_COMMANDS } from './devBilling';

/** Adds the store commands to React Native's developer menu. */
export function installStoreControl(): void {
  for (const [label, runCommand] of Object.entries(DEV_STORE_COMMANDS)) {
    DevSettings.addMenuItem(`Dev store: ${label}`, runCommand);
  }
}
