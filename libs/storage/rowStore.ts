import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import { createPersistoid, getStoredState } from 'redux-persist';
import { FORMAT_VERSION, isObsoleteKey } from './format';
import { isObject, type UnknownObject } from './validation';

export type KeyValueStorage = Pick<
  AsyncStorage,
  'getItem' | 'setItem' | 'removeItem' | 'getAllKeys'
>;

export type RowStore = ReturnType<typeof createRowStore>;

function parseJson(json: string | null): unknown {
  try {
    return JSON.parse(json ?? 'null');
  } catch {
    return null;
  }
}

/**
 * Reads and writes JSON rows through redux-persist's lower-level API.
 * `persistReducer` is unsuitable: it hides write failures, and overwrites
 * stored data after a failed read.
 */
export function createRowStore(storage: KeyValueStorage) {
  // Encoding here keeps a parse error distinct from a read error, and avoids
  // redux-persist's double JSON encoding.
  const config = {
    keyPrefix: '',
    serialize: false,
    deserialize: false,
    storage: {
      getItem: async (key: string) => parseJson(await storage.getItem(key)),
      setItem: (key: string, row: object) =>
        storage.setItem(key, JSON.stringify(row)),
      removeItem: (key: string) => storage.removeItem(key),
    },
  };

  return {
    listKeys: () => storage.getAllKeys(),

    /** Returns `{}` if the row is not a JSON object. Rejects if the read fails. */
    async readRow(key: string): Promise<UnknownObject> {
      const row = await getStoredState({ ...config, key });
      return isObject(row) ? row : {};
    },

    writeRow(key: string, fields: object): Promise<void> {
      return new Promise((resolve, reject) => {
        // A reused persistoid skips unchanged fields, which would drop a retry.
        const persistoid = createPersistoid({
          ...config,
          key,
          writeFailHandler: reject,
        });
        persistoid.update({ formatVersion: FORMAT_VERSION, ...fields });
        persistoid.flush().then(resolve);
      });
    },

    async copyRow(sourceKey: string, targetKey: string): Promise<void> {
      await storage.setItem(
        targetKey,
        (await storage.getItem(sourceKey)) ?? '',
      );
    },

    async purgeObsoleteRows(firstPageIndex: number): Promise<void> {
      try {
        for (const key of await storage.getAllKeys()) {
          if (isObsoleteKey(key, firstPageIndex)) {
            await storage.removeItem(key);
          }
        }
      } catch {
        // Obsolete rows are never read, and the next launch purges them again.
      }
    },
  };
}
