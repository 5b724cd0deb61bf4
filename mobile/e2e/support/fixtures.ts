import { test as baseTest, type BrowserContext, expect, type Page } from '@playwright/test';
import type { Credentials } from '../../dev/previewControls';
import { openApp } from './app';
import { DEVICE_TIME_ZONE } from './dates';

interface Fixtures {
  /** Uncaught errors on every device. A test fails unless this is empty at its end. */
  pageErrors: Error[];
  /** Opens the app in a browser context with its own storage. */
  openSecondDevice(account?: Credentials, options?: { timeZone?: string }): Promise<Page>;
}

function collectErrors(context: BrowserContext, pageErrors: Error[]) {
  context.on('weberror', webError => pageErrors.push(webError.error()));
}

export const test = baseTest.extend<Fixtures>({
  timezoneId: DEVICE_TIME_ZONE,

  pageErrors: [
    async ({ context }, provideFixture) => {
      const pageErrors: Error[] = [];
      collectErrors(context, pageErrors);
      await provideFixture(pageErrors);
      expect(
        pageErrors.map(error => error.stack || error.message),
        'uncaught page errors',
      ).toEqual([]);
    },
    { auto: true },
  ],

  async openSecondDevice({ browser, pageErrors }, provideFixture) {
    const contexts: BrowserContext[] = [];
    await provideFixture(async (account, { timeZone = DEVICE_TIME_ZONE } = {}) => {
      const context = await browser.newContext({ timezoneId: timeZone });
      contexts.push(context);
      collectErrors(context, pageErrors);
      const page = await context.newPage();
      await openApp(page, account);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});
