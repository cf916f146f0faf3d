import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Language, ThemeName } from '@/lib/records';

import { decodeValue, type KeyValueStorage } from './key-value-storage';
import type { WriteQueue } from './write-queue';

const DEVICE_KEY = 'tane/device';

export type DeviceSettings = {
  account: { id: string; email: string } | null;
  /** The language and theme apply while no profile is available. */
  language: Language;
  theme: ThemeName;
};

/** The settings that belong to the device and outlive a sign-out. */
export class DeviceStore {
  readonly settings: StoreApi<DeviceSettings>;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly writeQueue: WriteQueue,
    deviceLanguageTag: string,
  ) {
    const language = deviceLanguageTag.startsWith('tr') ? 'tr' : 'en';
    this.settings = createStore<DeviceSettings>(() => ({ account: null, language, theme: 'playful' }));
  }

  async loadSettings(): Promise<void> {
    const json = await this.storage.getItem(DEVICE_KEY);
    if (json !== null) this.settings.setState(decodeValue(DEVICE_KEY, json) as DeviceSettings);
  }

  updateSettings(changes: Partial<DeviceSettings>): void {
    this.writeQueue.enqueue(DEVICE_KEY, { ...this.settings.getState(), ...changes });
    this.settings.setState(changes);
  }
}
