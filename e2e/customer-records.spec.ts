import type { Page } from '@playwright/test';

import { expect, test } from './support';
import { getButton, getVisibleText } from './support/driverApp';
import { getField } from './support/editorApp';

async function openCustomerList(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'People' }).click();
  await getButton(page, /^Customer records/).click();
}

test('a customer is found by the account number that was just given to them', async ({ company, openApp }) => {
  await company.addCustomer('Oak Hardware');
  const page = await openApp(company.dispatcher);
  await openCustomerList(page);

  await getButton(page, /^Oak Hardware/).click();
  await getButton(page, 'Edit customer').click();
  await getField(page, 'Account number').fill('C-1042');
  await getButton(page, 'Save customer').click();
  await expect(page.getByText('Account C-1042')).toBeVisible();
  await getButton(page, 'Back').click();
  await page.getByRole('searchbox').fill('C-1042');

  await expect(getButton(page, /^Corner Pharmacy/)).toBeHidden();
  await expect(getButton(page, /^Oak Hardware/)).toContainText('C-1042');
});

test('a customer’s page lists their deliveries and nobody else’s', async ({ company, openApp }) => {
  const otherCustomerId = await company.addCustomer('Oak Hardware');
  const { stops } = await company.createAcceptedTask({ stops: [{}, { customer_id: otherCustomerId }] });
  await company.driver.deliver(stops[0]!);
  const page = await openApp(company.dispatcher);
  await openCustomerList(page);

  await getButton(page, /^Corner Pharmacy/).click();

  await expect(page.getByRole('button').filter({ hasText: stops[0]!.address })).toContainText('Delivered');
  await expect(getVisibleText(page, stops[1]!.address)).toBeHidden();
});
