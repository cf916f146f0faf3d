import type { Page } from '@playwright/test';

import type { TestServer } from '../test-server';

/** The time of the server and of every open device. It keeps running between changes. */
export class SharedClock {
  offsetMs = 0;
  readonly pages = new Set<Page>();

  constructor(private readonly server: TestServer) {}

  getNowMs(): number {
    return Date.now() + this.offsetMs;
  }

  /** Each device reacts as if it had returned from the background at `nowMs`. */
  async setNowMs(nowMs: number): Promise<void> {
    this.offsetMs = nowMs - Date.now();
    await this.server.setNowMs(nowMs);
    for (const page of this.pages) {
      await page.evaluate((offsetMs) => window.tane.standIns.clock.state.setState({ offsetMs }), this.offsetMs);
    }
  }

  advanceByMs(durationMs: number): Promise<void> {
    return this.setNowMs(this.getNowMs() + durationMs);
  }
}
