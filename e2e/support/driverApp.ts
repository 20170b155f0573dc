import { expect, type Locator, type Page } from '@playwright/test';

import type { Stop } from '../../src/store/api/generated';
import { setLocation } from './browser';

export function getButton(parent: Page | Locator, name: string | RegExp): Locator {
  return parent.getByRole('button', { name, exact: true });
}

/** Screens under the current one stay mounted, so text is looked for among the visible elements only. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

function getStreet(stop: Pick<Stop, 'address'>): string {
  return stop.address.replace(/,.*/, '');
}

export function getGoButton(parent: Page | Locator, stop: Stop): Locator {
  return getButton(parent, `Go to this stop, ${getStreet(stop)}`);
}

/** Opens the run of the only task that is due, from the driver's task list. */
export async function openRun(page: Page): Promise<void> {
  await getButton(page, /^(Start|Continue)$/).click();
}

/** From the run: goes to the stop, drives there and arrives, which opens the stop's screen. */
export async function arriveAtStop(page: Page, stop: Stop): Promise<void> {
  await getGoButton(page, stop).click();
  await setLocation(page, stop);
  await getButton(page, 'Arrive').click();
  await expect(getButton(page, 'Complete')).toBeVisible();
}

/** From the task list: opens the screen of the stop at which the driver has already arrived. */
export async function openArrivedStop(page: Page): Promise<void> {
  await openRun(page);
  await getButton(page, 'Continue delivery').click();
}

export async function drawSignature(page: Page): Promise<void> {
  const pad = page.getByTestId('signature-pad');
  await pad.hover({ position: { x: 40, y: 120 } });
  await page.mouse.down();
  for (const position of [
    { x: 90, y: 50 },
    { x: 110, y: 140 },
    { x: 170, y: 80 },
    { x: 240, y: 120 },
  ]) {
    await pad.hover({ position });
  }
  await page.mouse.up();
}

/** From the stop's screen: fills in the signature form, and leaves it unsaved. */
export async function fillSignature(page: Page, receiverName: string): Promise<void> {
  await getButton(page, 'Signature').click();
  await page.getByRole('textbox', { name: 'Receiver’s name' }).fill(receiverName);
  await drawSignature(page);
}

/** From the stop's screen: saves a signature and completes the stop. */
export async function completeWithSignature(page: Page, receiverName: string): Promise<void> {
  await fillSignature(page, receiverName);
  await getButton(page, 'Save').click();
  await getButton(page, 'Complete').click();
}

export async function scanCode(page: Page, code: string): Promise<void> {
  const input = page.getByTestId('scanner-input');
  await input.fill(code);
  await input.press('Enter');
}

/** From the stop's screen. */
export async function reportIssue(page: Page, category: string, outcome: string, note = ''): Promise<void> {
  await getButton(page, 'Report issue').click();
  await page.getByRole('radiogroup', { name: 'What happened?' }).getByRole('radio', { name: category }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill(note);
  await page.getByRole('radiogroup', { name: 'What next?' }).getByRole('radio', { name: outcome }).click();
  await getButton(page, 'Send report').click();
}
