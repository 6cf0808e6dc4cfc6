import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '@quietword/client/storage/collection';

export const deviceStorage: KeyValueStorage = AsyncStorage;
