import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

export type KeyValueStorage = Pick<
  AsyncStorageStatic,
  'getAllKeys' | 'getItem' | 'multiGet' | 'setItem' | 'multiRemove'
>;

const FORMAT_VERSION = 1;

type StoredValue = { formatVersion: number; data: unknown };

export function encodeValue(data: unknown): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, data } satisfies StoredValue);
}

/** Throws on an unknown format version, so that a newer release's data is never overwritten. */
export function decodeValue(key: string, json: string): unknown {
  const { formatVersion, data } = JSON.parse(json) as StoredValue;
  if (formatVersion !== FORMAT_VERSION) {
    throw new Error(`formatVersion of key ${key} is ${formatVersion}, expected ${FORMAT_VERSION}`);
  }
  return data;
}
