import type { Page } from '@playwright/test';

import { expect, test } from './support';

async function openSetting(page: Page, name: RegExp): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name }).click();
}

test('a member changes their name', async ({ company, openApp }) => {
  const page = await openApp(company.customer);
  await openSetting(page, /Edit profile/);

  await page.getByLabel('Your name').fill('Mei Chen-Ortiz');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: 'Edit profile, Mei Chen-Ortiz' })).toBeVisible();
});

test('Arabic lays the tabs out from right to left', async ({ company, openApp }) => {
  const page = await openApp(company.customer);
  await openSetting(page, /Language/);

  await page.getByRole('radio', { name: 'العربية' }).click();

  const lastTab = page.getByRole('tab', { name: 'الإعدادات' });
  await expect.poll(async () => (await lastTab.boundingBox())?.x).toBe(0);
});

test('signing out revokes the token', async ({ company, openApp }) => {
  const page = await openApp(company.dispatcher);
  await openSetting(page, /Sign out/);

  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByText('Sign in to Dropslip')).toBeVisible();
  await expect.poll(() => company.dispatcher.send('GET', '/me').catch(String)).toContain('answered 401');
});

test('data deletion signs out and leaves "Former user" on the records', async ({ company, openApp }) => {
  const task = await company.createTask();
  const page = await openApp(company.driver);
  await openSetting(page, /Delete my data/);

  await page.getByRole('button', { name: 'Delete my data', exact: true }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText('Sign in to Dropslip')).toBeVisible();
  expect((await company.getTask(task)).driver?.display_name).toBe('Former user');
});

test('an admin changes the company settings', async ({ company, openApp }) => {
  const page = await openApp(company.admin);
  await openSetting(page, /Company settings/);

  await page.getByRole('button', { name: /^Time zone/ }).click();
  await page.getByRole('dialog').getByRole('searchbox').fill('paris');
  await page.getByRole('radio', { name: 'Paris' }).click();
  await page.getByRole('switch', { name: 'Delivered' }).check();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Company settings saved')).toBeVisible();
  expect(await company.admin.send('GET', '/company')).toMatchObject({
    time_zone: 'Europe/Paris',
    email_on_delivered: true,
  });
});
