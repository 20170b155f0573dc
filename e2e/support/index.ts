import { test as baseTest, type BrowserContext, type BrowserContextOptions, type Page } from '@playwright/test';

import type { User } from './api';
import { openPreview } from './browser';
import { TestCompany } from './company';
import { DEPOT, type Coordinates } from './stops';

export { expect } from '@playwright/test';
export type { User } from './api';
export { setLocation } from './browser';
export { createEmailAddress, TestCompany } from './company';
export type { Driver } from './driver';
export { listEmails, readSignInCode } from './mailbox';
export { DEPOT } from './stops';

type AppOptions = BrowserContextOptions & { location?: Coordinates | null };

type Fixtures = {
  company: TestCompany;
  /** Opens the app in a browser context of its own: one phone. `null` opens it signed out. */
  openApp: (user: User | null, options?: AppOptions) => Promise<Page>;
};

export const test = baseTest.extend<Fixtures>({
  company: async ({}, provide) => provide(await TestCompany.create()),

  openApp: async ({ browser, company }, provide) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];
    await provide(async (user, { location = DEPOT, ...options } = {}) => {
      const context = await browser.newContext({ timezoneId: company.timeZone, ...options });
      contexts.push(context);
      context.on('weberror', (event) => uncaughtErrors.push(event.error()));
      return openPreview(context, user, location);
    });
    await Promise.all(contexts.map((context) => context.close()));
    baseTest.expect(uncaughtErrors, 'uncaught errors in the app').toEqual([]);
  },
});
