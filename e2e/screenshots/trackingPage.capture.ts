/** The pages that the server renders for a recipient with no account. */
import type { Page } from '@playwright/test';

import type { Stop, TrackingLink } from '../../src/store/api/generated';
import type { TestCompany } from '../support';
import { openDeliveryEmail } from '../support/deliveryEmail';
import { rescheduleStop } from '../support/office';
import { test } from './support';
import { getVariants } from './support/variants';

async function issueLink(company: TestCompany, stop: Stop): Promise<string> {
  const { url } = await company.dispatcher.send<TrackingLink>('PUT', `/stops/${stop.id}/tracking-link`);
  if (!url) throw new Error(`stop_id=${stop.id} got no tracking link.`);
  return url;
}

async function captureCurrentPage(page: Page, name: string): Promise<void> {
  const language = test.info().project.name;
  // The large variants emulate a phone's font scale in the app's preview only.
  const variants = getVariants(language).filter(({ fontScale }) => fontScale === 1);
  for (const { name: variantName, colorScheme, viewport } of variants) {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await page.screenshot({ path: `screenshots/page-${name}.${language}-${variantName}.png`, fullPage: true });
  }
}

async function capturePage(page: Page, name: string, url: string): Promise<void> {
  await page.goto(url);
  await captureCurrentPage(page, name);
}

test('tracking page', async ({ company, day, page }) => {
  const [delivered, failed, partial, underway, scheduled] = day.task.stops;
  const delayed = (await company.createTask({ date: company.getDate(-1) })).stops[0];
  for (const [name, stop] of Object.entries({ delivered, failed, partial, underway, scheduled, delayed })) {
    await capturePage(page, name, await issueLink(company, stop));
  }
  await rescheduleStop(company, partial);
  const url = await issueLink(company, partial);
  await capturePage(page, 'rescheduled', url);
  await capturePage(page, 'invalid', url.slice(0, -1));
});

test('unsubscribe page', async ({ company, page }) => {
  await openDeliveryEmail(page, company);

  await page.locator('a[href*="/unsubscribe/"]').click();
  const unsubscribeButton = page.locator('button[name="unsubscribe"]');
  await unsubscribeButton.waitFor();
  await captureCurrentPage(page, 'unsubscribe');
  await unsubscribeButton.click();
  await page.locator('button[name="resubscribe"]').waitFor();
  await captureCurrentPage(page, 'unsubscribed');
});
