import { DeviceStore, type DeviceSettings } from '@/services/storage/device-store';
import { WriteQueue } from '@/services/storage/write-queue';

import { API_URL_KEY, getStandInKey } from '../../../dev/preview/preview-api';
import type { StandInStates } from '../../../dev/stand-ins/create-stand-ins';
import { createMemoryStorage } from '../memory-storage';

/** Returns the localStorage entries with which a new browser device starts. */
export async function buildLocalStorage(apiUrl: string, settings: DeviceSettings, standInStates: StandInStates) {
  const storage = createMemoryStorage([[API_URL_KEY, apiUrl]]);
  const writeQueue = new WriteQueue(storage);
  new DeviceStore(storage, writeQueue, settings.language).updateSettings(settings);
  await writeQueue.flush();
  for (const [name, state] of Object.entries(standInStates)) {
    storage.values.set(getStandInKey(name), JSON.stringify(state));
  }
  return [...storage.values].map(([name, value]) => ({ name, value }));
}
