import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStorage } from '@/store/persistence/storedKind';

export const deviceStorage: KeyValueStorage = createMMKV();
