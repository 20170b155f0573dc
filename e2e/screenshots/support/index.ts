import { test as appTest, DEPOT, TestCompany, type User } from '../../support';
import { openPreview } from '../../support/browser';
import { createBusyDay, LONG_NAMES, type BusyDay } from '../../support/busyDay';
import type { Coordinates } from '../../support/stops';
import { Network } from './network';
import { Phone } from './phone';

export { LONG_NAMES };

type PhoneOptions = {
  /** `null` denies the location permission. */
  location?: Coordinates | null;
  /** Holds the first screen's requests, for `captureLoadStates`. */
  isLoading?: boolean;
  reducedMotion?: 'reduce' | 'no-preference';
};

type Fixtures = {
  day: BusyDay;
  /** Opens the app in the project's language. */
  openPhone: (user: User | null, options?: PhoneOptions) => Promise<Phone>;
};

export const test = appTest.extend<Fixtures>({
  company: async ({}, provide) => provide(await TestCompany.create(LONG_NAMES.company)),
  day: async ({ company }, provide) => provide(await createBusyDay(company)),

  openPhone: async ({ browser, company, locale }, provide) => {
    await provide(async (user, { location = DEPOT, isLoading = false, reducedMotion = 'reduce' } = {}) => {
      const context = await browser.newContext({ timezoneId: company.timeZone, reducedMotion });
      const network = await Network.attach(context);
      if (isLoading) await network.setMode('hold');
      return new Phone(await openPreview(context, user, location), network, (locale ?? 'en').slice(0, 2));
    });
    await Promise.all(browser.contexts().map((context) => context.close()));
  },
});
