import type { Locator, Page } from '@playwright/test';

import type { Stop, Task } from '../../src/store/api/generated';
import { getButton, getVisibleText } from './driverApp';

/** From the task list of the task's day. */
export async function openMonitor(page: Page, task: Task): Promise<void> {
  await getVisibleText(page, task.ref).click();
}

/** From the monitor. */
export async function openTimeline(page: Page): Promise<void> {
  await page.getByRole('radio', { name: 'Timeline' }).click();
}

export function getStopRow(page: Page, stop: Stop): Locator {
  return page.getByRole('button').filter({ hasText: stop.address });
}

export function getStopSheet(page: Page, stop: Stop): Locator {
  return page.getByRole('dialog', { name: stop.name ?? stop.address });
}

/** From the monitor's list of stops. Returns the stop's sheet. */
export async function openStop(page: Page, stop: Stop): Promise<Locator> {
  await getStopRow(page, stop).click();
  return getStopSheet(page, stop);
}

/** From the monitor. */
export async function chooseTaskAction(page: Page, label: string): Promise<void> {
  await getButton(page, 'More actions').click();
  await page.getByRole('dialog').getByText(label, { exact: true }).click();
}

/** Fills in the driver field that is in view. */
export async function chooseDriver(page: Page, name: string): Promise<void> {
  await getButton(page, /^Driver, /).click();
  await page.getByRole('radio', { name }).click();
}

/** From the task list. */
export async function openAttention(page: Page): Promise<void> {
  await getButton(page, /your attention$/).click();
}
