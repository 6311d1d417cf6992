import type { KeyValueStorage } from '@/services/keyValueStorage';

/** Makes each read of a key that matches `keyPattern` reject, until the result is called. */
export function failReads(storage: KeyValueStorage, keyPattern: RegExp): () => void {
  const getItem = storage.getItem.bind(storage);
  storage.getItem = (key) =>
    keyPattern.test(key) ? Promise.reject(new Error('disk I/O error')) : getItem(key);
  return () => {
    storage.getItem = getItem;
  };
}
