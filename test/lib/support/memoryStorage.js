/** Implements the methods of AsyncStorage and of the snapshot storage over the Map `rows`. */
export function createMemoryStorage(initialRows = []) {
  const rows = new Map(initialRows);
  return {
    rows,
    getItem: async (key) => rows.get(key) ?? null,
    setItem: async (key, text) => void rows.set(key, text),
    removeItem: async (key) => void rows.delete(key),
    getAllKeys: async () => [...rows.keys()].sort(),
    multiGet: async (keys) => keys.map((key) => [key, rows.get(key) ?? null]),
    multiRemove: async (keys) => keys.forEach((key) => rows.delete(key)),
    clear: async () => rows.clear(),
  };
}
