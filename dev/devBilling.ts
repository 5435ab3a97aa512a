import { delay } from 'es-toolkit/promise';
import { createMMKV } from 'react-native-mmkv';

import type { Billing, PurchaseResult } from '@/services/purchases/billing';

const STORE_LATENCY_MS = 200;

/** The simulated store's own record. It is separate from the app's data, so it survives a reinstall. */
const storeRecord = createMMKV({ id: 'kotoeki-dev-store' });

function getConfiguredResult(): PurchaseResult {
  return (storeRecord.getString('result') ?? 'success') as PurchaseResult;
}

export const devBilling: Billing = {
  getPrice: async () => '$9.99',
  buy: async () => {
    await delay(STORE_LATENCY_MS);
    const result = getConfiguredResult();
    if (result === 'success' || result === 'pending') storeRecord.set('purchase', result);
    return result;
  },
  restore: async () => {
    await delay(STORE_LATENCY_MS);
    if (getConfiguredResult() === 'failed') return 'failed';
    return (storeRecord.getString('purchase') as PurchaseResult | undefined) ?? 'notFound';
  },
  getFamilyEntitlement: async () => storeRecord.getBoolean('family') ?? false,
};

/** The commands of the dev store control, by label. */
export const DEV_STORE_COMMANDS: Record<string, () => void> = {
  'Return success': () => storeRecord.set('result', 'success'),
  'Return cancelled': () => storeRecord.set('result', 'cancelled'),
  'Return pending': () => storeRecord.set('result', 'pending'),
  'Return failed': () => storeRecord.set('result', 'failed'),
  'Approve the purchase': () => storeRecord.set('purchase', 'success'),
  'Grant family entitlement': () => storeRecord.set('family', true),
  'Clear the store record': () => storeRecord.clearAll(),
};
