import { AxiosError, getAdapter } from 'axios';

import { createServices } from '@/services/create-services';

import { createFakeAdapters } from '../../support/fake-adapters';
import { TEST_START_MS } from '../../support/test-time';

/** Device clocks run from `TEST_START_MS`, as the server's does, so the real date adds no skew. */
const TEST_CLOCK_OFFSET_MS = TEST_START_MS - Date.now();

/** The app's real services on a network that can drop messages and a process that can stop between two writes. */
export class SimulatedDevice {
  services;
  clockSkewMs = 0;
  private adapters = createFakeAdapters();
  private process = { remainingWriteCount: Infinity };
  private networkFault = 'none';

  /** `onStoredValue` receives the JSON of each value that reaches storage. */
  constructor(
    private apiUrl,
    private onStoredValue,
  ) {}

  async launchApp() {
    const { storage } = this.adapters;
    const process = { remainingWriteCount: Infinity };
    const setItem = (key, json) => {
      if (process.remainingWriteCount <= 0) return Promise.resolve();
      process.remainingWriteCount -= 1;
      this.onStoredValue(json);
      return storage.setItem(key, json);
    };
    const sendRequest = async (config) => {
      const networkError = new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      if (this.networkFault === 'dropRequest' || process.remainingWriteCount <= 0) throw networkError;
      const response = await getAdapter('http')(config);
      if (this.networkFault === 'dropResponse') throw networkError;
      return response;
    };

    const clock = { getNowMs: () => Date.now() + TEST_CLOCK_OFFSET_MS + this.clockSkewMs };
    this.process = process;
    this.services = createServices({ ...this.adapters, clock, storage: { ...storage, setItem } }, this.apiUrl);
    this.services.client.setConfig({ adapter: sendRequest });
    await this.services.account.restoreSession();
  }

  /** `networkFault` is `none`, `dropRequest` or `dropResponse`. Any other failure rejects. */
  async syncWithFault(networkFault) {
    this.networkFault = networkFault;
    await this.services.sync.syncNow().catch((error) => {
      if (error.code !== AxiosError.ERR_NETWORK) throw error;
    });
  }

  /** Runs `action` in a process that stops after `writeCount` storage writes, then starts the app again. */
  async crashDuring(writeCount, action) {
    await this.services.writeQueue.flush();
    this.process.remainingWriteCount = writeCount;
    await action();
    this.process.remainingWriteCount = 0;
    await this.launchApp();
  }
}
