import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStore } from '../services/Services';

export function createKeyValueStore(): KeyValueStore {
  const mmkv = createMMKV();
  return {
    getAllKeys: () => mmkv.getAllKeys(),
    getString: (key) => mmkv.getString(key),
    setString: (key, value) => mmkv.set(key, value),
    remove: (key) => void mmkv.remove(key),
  };
}
