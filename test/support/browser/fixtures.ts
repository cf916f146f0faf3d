import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';

import type { Translate } from '@/i18n/translate';
import { getTranslator } from '@/i18n/translator';
import type { Role } from '@/lib/records';
import { getProfile } from '@/services/api/generated/sdk.gen';

import type { StandInStates } from '../../../dev/stand-ins/create-stand-ins';
import type { AccountOptions } from '../record-builders';
import { createServerAccount, signInThroughApi, uploadRecords, type TestAccount } from '../server-accounts';
import { startTestServer, type TestServer } from '../test-server';
import { TEST_START_MS, TEST_TIME_ZONE } from '../test-time';
import { recordConsoleProblems } from './console-problems';
import { buildLocalStorage } from './device-storage';
import { checkAccessibility, saveStableScreenshot } from './screen-capture';
import { SharedClock } from './shared-clock';
import { DEVICE_LOCALES, LONGEST_NAMES, type Variant } from './variant';

type TestFixtures = {
  variant: Variant;
  t: Translate;
  clock: SharedClock;
  /** Must be empty when the test ends. A test that provokes a message takes it out with `splice`. */
  consoleProblems: string[];
  createAccount: (options?: AccountOptions) => Promise<TestAccount>;
  /** The tests of one worker share the seeded logins, so a test that changes data creates its own account. */
  getSeededAccount: (role: Role) => Promise<TestAccount>;
  /** Opens `url` on a new device: signed out if `account` is null, and otherwise after its first sync. */
  openDevice: (account: TestAccount | null, url?: string, standInStates?: StandInStates) => Promise<Page>;
  /** Saves `screenshots/<variant>/<name>.png` and runs axe. `page` defaults to the device that was opened last. */
  captureScreen: (name: string, page?: Page) => Promise<void>;
};

async function waitForFirstSync(page: Page): Promise<void> {
  await page.evaluate(async () => {
    const { account, sync, writeQueue } = window.tane.services;
    await account.restoreSession();
    await sync.syncNow();
    await writeQueue.flush();
  });
  await page.waitForURL(({ pathname }) => !['/', '/auth/first-sync'].includes(pathname));
}

export const test = baseTest.extend<TestFixtures, { server: TestServer }>({
  variant: [{ theme: 'playful', language: 'en', hasLongNames: false }, { option: true }],

  server: [
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.stopServer();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  t: ({ variant: { language } }, provide) => provide(getTranslator(language, DEVICE_LOCALES[language], null).t),

  clock: [
    async ({ server }, provide) => {
      const clock = new SharedClock(server);
      await clock.setNowMs(TEST_START_MS);
      await provide(clock);
    },
    { auto: true },
  ],

  consoleProblems: async ({}, provide) => {
    const problems: string[] = [];
    await provide(problems);
    expect(problems, 'errors and warnings of the app').toEqual([]);
  },

  createAccount: ({ server, variant: { theme, language, hasLongNames } }, provide) =>
    provide(({ profile = {}, ...options } = {}) => {
      const defaults = { theme, language, ...(hasLongNames && { displayName: LONGEST_NAMES.person }) };
      return createServerAccount(server, { ...options, profile: profile && { ...defaults, ...profile } });
    }),

  getSeededAccount: ({ server, variant: { theme, language } }, provide) =>
    provide(async (role) => {
      await server.controls.post('/seed');
      const account = await signInThroughApi(server, `${role}@tane.test`);
      const { data: profile } = await getProfile({ client: account.client });
      const updatedAt = new Date(Date.parse(profile.updatedAt) + 1).toISOString();
      await uploadRecords(account, { profiles: [{ ...profile, theme, language, updatedAt }] });
      return account;
    }),

  openDevice: async ({ browser, server, clock, consoleProblems, variant: { theme, language } }, provide) => {
    const { origin } = new URL(process.env.PREVIEW_URL ?? '');
    const contexts: BrowserContext[] = [];

    await provide(async (account, url = '/', standInStates = {}) => {
      const session = account && (await signInThroughApi(server, account.email));
      const localStorage = await buildLocalStorage(
        server.apiUrl,
        { theme, language, account: session && { id: session.accountId, email: session.email } },
        { clock: { offsetMs: clock.offsetMs }, tokenStorage: { token: session?.token ?? null }, ...standInStates },
      );
      const context = await browser.newContext({
        baseURL: origin,
        locale: DEVICE_LOCALES[language],
        timezoneId: TEST_TIME_ZONE,
        reducedMotion: 'reduce',
        permissions: ['clipboard-read', 'clipboard-write'],
        storageState: { cookies: [], origins: [{ origin, localStorage }] },
      });
      contexts.push(context);

      const page = await context.newPage();
      recordConsoleProblems(page, consoleProblems);
      await page.goto(session ? '/' : url);
      if (session) await waitForFirstSync(page);
      if (session && url !== '/') await page.evaluate((route) => window.tane.openRoute(route), url);
      clock.pages.add(page);
      page.on('close', () => clock.pages.delete(page));
      return page;
    });

    for (const context of contexts) await context.close();
  },

  captureScreen: ({ clock }, provide, { project }) =>
    provide(async (name, page = [...clock.pages].at(-1)) => {
      if (!page) throw new Error(`captureScreen("${name}") was called before openDevice`);
      await saveStableScreenshot(page, `screenshots/${project.name}/${name}.png`);
      await checkAccessibility(page, name);
    }),
});

export { expect };
