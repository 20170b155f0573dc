import type { Locator, Page } from '@playwright/test';

import { getButton, getVisibleText } from './driverApp';

export function getField(page: Page, label: string): Locator {
  return page.getByRole('textbox', { name: label, exact: true });
}

/** From the task form. Opens the stop form with `customerName` chosen. */
export async function startStop(page: Page, customerName = 'Corner Pharmacy'): Promise<void> {
  await getButton(page, 'Add stop').click();
  await getButton(page, /^Customer, /).click();
  await page.getByRole('radio', { name: customerName }).click();
}

/** From the stop form. `precision` is the caption of the suggestion to take. */
export async function chooseAddress(page: Page, text: string, precision: string): Promise<void> {
  await getField(page, 'Address').fill(text);
  await getVisibleText(page, precision).first().click();
}

/** Fills in the date or time field whose label is `label`. */
export async function pickDateTime(page: Page, label: string, value: string): Promise<void> {
  await getButton(page, new RegExp(`^${label}, `)).click();
  await page.getByTestId('date-time-input').fill(value);
  await getButton(page, 'Done').click();
}

export async function confirmDialog(page: Page, buttonName: string): Promise<void> {
  await page.getByRole('alertdialog').getByRole('button', { name: buttonName, exact: true }).click();
}
