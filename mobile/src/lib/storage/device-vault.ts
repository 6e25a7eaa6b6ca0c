import * as SecureStore from 'expo-secure-store';

import type { Vault } from '../sync/ports';

const KEY = 'dock.tokens';

export const deviceVault: Vault = {
  read: () => SecureStore.getItemAsync(KEY),
  write: (secret) => SecureStore.setItemAsync(KEY, secret),
  remove: () => SecureStore.deleteItemAsync(KEY),
};
