import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect, test } from './support';
import { createBusyDay, LONG_NAMES } from './support/busyDay';
import { openAttention, openMonitor, openStop } from './support/dispatcherApp';
import { getButton, getVisibleText, openArrivedStop } from './support/driverApp';

// Contrast cannot be measured while something fades in.
const OPTIONS = { reducedMotion: 'reduce' } as const;

/** Waits for `loadedText`, then fails on any serious or critical finding of axe. */
async function expectNoViolations(page: Page, loadedText: string | RegExp): Promise<void> {
  await expect(getVisibleText(page, loadedText).first()).toBeVisible();
  // Legacy mode saves axe a second page per scan, which only cross-origin frames need.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(findings, `findings on the screen with "${loadedText}"`).toEqual([]);
}

async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

test('sign-in has no serious accessibility finding', async ({ openApp }) => {
  await expectNoViolations(await openApp(null, OPTIONS), 'Sign in to Dropslip');
});

test('the office’s tabs have no serious accessibility finding', async ({ company, openApp }) => {
  await createBusyDay(company);
  const page = await openApp(company.admin, OPTIONS);

  await expectNoViolations(page, LONG_NAMES.ref);
  await openTab(page, 'Live');
  await expectNoViolations(page, '1 driver on the road');
  await openTab(page, 'Reports');
  await expectNoViolations(page, 'Why stops went wrong');
  await openTab(page, 'People');
  await expectNoViolations(page, 'Dana Reyes');
  await openTab(page, 'Settings');
  await expectNoViolations(page, 'Sign out');
});

test('the dispatcher’s dark screens have no serious accessibility finding', async ({ company, openApp }) => {
  const { task } = await createBusyDay(company);
  const page = await openApp(company.dispatcher, { ...OPTIONS, colorScheme: 'dark' });

  await openAttention(page);
  await expectNoViolations(page, 'Failed at Priya Nair');
  await getButton(page, 'Back').click();
  await getButton(page, 'New task').click();
  await getButton(page, 'Add stop').click();
  await expectNoViolations(page, 'Save stop');
  await page.reload();
  await openMonitor(page, task);
  await expectNoViolations(page, 'Timeline');
  await openStop(page, task.stops[0]);
  await expectNoViolations(page, 'On site');
});

test('the driver’s screens have no serious accessibility finding', async ({ company, openApp }) => {
  const task = await company.createAcceptedTask({ stops: [{ expected_codes: ['PK-1'] }, {}] });
  await company.createTask({ date: company.getDate(1) });
  await company.driver.arrive(task.stops[0]);
  const page = await openApp(company.driver, OPTIONS);

  await expectNoViolations(page, task.ref);
  await openArrivedStop(page);
  await expectNoViolations(page, 'Complete');
  await getButton(page, 'Report issue').click();
  await expectNoViolations(page, 'Send report');
  await getButton(page, 'Back').click();
  await getButton(page, 'Signature').click();
  await expectNoViolations(page, 'Sign here');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await expectNoViolations(page, 'Continue delivery');
});

test('the customer’s screens have no serious accessibility finding', async ({ company, openApp }) => {
  const { customer } = await createBusyDay(company);
  const page = await openApp(customer, OPTIONS);

  await expectNoViolations(page, 'On the way');
  await getVisibleText(page, 'On the way').click();
  await expectNoViolations(page, 'Give the driver this code');
});
