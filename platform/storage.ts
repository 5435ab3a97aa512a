import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStorage } from '@/store/persistence/storedKind';

export const deviceStorage: KeyValueStorage = createMMKV({
  id: 'mmkv.default',
  // By default, one checksum error discards the whole file.
  recoveryStrategy: 'recover-on-error',
});
