import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '../sync/ports';

export const deviceStorage: KeyValueStore = {
  keys: () => AsyncStorage.getAllKeys(),
  read: (keys) => AsyncStorage.multiGet(keys),
  write: (key, value) => AsyncStorage.setItem(key, value),
  remove: (key) => AsyncStorage.removeItem(key),
};
