import type { KeyValueStorage } from '@/services/storage/key-value-storage';

export type MemoryStorage = KeyValueStorage & { values: Map<string, string> };

export function createMemoryStorage(initialValues: Iterable<[string, string]> = []): MemoryStorage {
  const values = new Map(initialValues);
  return {
    values,
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    async setItem(key, value) {
      values.set(key, value);
    },
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}
