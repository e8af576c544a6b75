/** An in-memory key-value store. A hook that throws makes that operation fail. */
export function createMemoryStorage(initialRows = {}) {
  const storage = {
    rows: { ...initialRows },
    beforeRead() {},
    beforeWrite() {},
    getAllKeys: async () => Object.keys(storage.rows),
    async getItem(key) {
      await storage.beforeRead(key);
      return storage.rows[key] ?? null;
    },
    async setItem(key, value) {
      await storage.beforeWrite(key, value);
      storage.rows[key] = value;
    },
    async removeItem(key) {
      await storage.beforeWrite(key, null);
      delete storage.rows[key];
    },
  };
  return storage;
}

export function throwStorageError() {
  throw new Error('Injected storage failure.');
}

/** redux-persist logs each failed write, and React logs each render error. */
export function silenceConsoleErrors() {
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
  afterEach(() => console.error.mockRestore());
}
