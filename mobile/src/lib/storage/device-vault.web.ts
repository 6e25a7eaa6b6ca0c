import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Vault } from '../sync/ports';

const KEY = 'dock/tokens';

/** A browser has no keychain, so the tokens stay in this origin's local storage. */
export const deviceVault: Vault = {
  read: () => AsyncStorage.getItem(KEY),
  write: (secret) => AsyncStorage.setItem(KEY, secret),
  remove: () => AsyncStorage.removeItem(KEY),
};
