import type { TrackingLink } from '../src/store/api/generated';
import { DEPOT, expect, test } from './support';
import { openDeliveryEmail } from './support/deliveryEmail';
import { expectImageToLoad } from './support/images';

test('acceptance check 10: a customer sees only their own stops, with status, times and receipt', async ({
  company,
  openApp,
}) => {
  const otherCustomerId = await company.addCustomer('Harbor Café');
  const task = await company.createAcceptedTask({
    stops: [{ address: '18 Alder Street' }, { address: '9 Quay Lane', customer_id: otherCustomerId }],
  });
  for (const stop of task.stops) await company.driver.deliver(stop);
  const [deliveredStop] = (await company.getTask(task)).stops;
  const clockOptions = { timeZone: company.timeZone, timeStyle: 'short' } as const;
  const completionTime = new Date(deliveredStop.completed_at ?? '').toLocaleTimeString('en-US', clockOptions);

  const page = await openApp(company.customer);
  const row = page.getByRole('button', { name: /18 Alder Street/ });
  await expect(row).toContainText('Delivered');
  await expect(row).toContainText(completionTime);
  await expect(page.getByText(/9 Quay Lane/)).toHaveCount(0);

  await row.click();
  const receipt = page.getByRole('button', { name: 'Enlarge the receipt' });
  await expectImageToLoad(receipt.locator('img'));
  await expect(page.getByText('Signed by Grace Liu').filter({ visible: true })).toBeVisible();
});

test('an open delivery follows the driver live, until the receipt', async ({ company, openApp }) => {
  const [stop] = (await company.createAcceptedTask()).stops;
  const page = await openApp(company.customer);
  await page.getByRole('button', { name: /T-101/ }).click();
  const driverMarker = page.getByLabel('Your driver’s position');

  const attempt = await company.driver.goToStop(stop);
  const eta = new Date(Date.now() + 40 * 60_000).toISOString();
  await company.driver.sendPosition(stop, DEPOT, { etas: [{ stop_id: stop.id, eta }] });
  await expect(page.getByRole('heading', { name: /^About \d+ min$/ })).toBeVisible();
  await expect(driverMarker).toBeVisible();

  await company.driver.sendEvent(attempt, 'arrived');
  await company.driver.saveReceipt(attempt);
  await company.driver.sendEvent(attempt, 'completed');
  await expect(page.getByRole('heading', { name: 'Delivered' })).toBeVisible();
  await expect(driverMarker).toHaveCount(0);
});

test('a shared link updates itself, and stops working once turned off', async ({
  company,
  openApp,
  page: linkPage,
}) => {
  const [stop] = (await company.createAcceptedTask()).stops;
  const page = await openApp(company.customer);
  await page.getByRole('button', { name: /T-101/ }).click();
  await page.getByRole('button', { name: 'Tracking link' }).click();
  await page.getByRole('button', { name: 'Share link' }).click();
  await expect(page.getByTestId('system-notice')).toContainText('/track/');
  const { url } = await company.customer.send<TrackingLink>('GET', `/stops/${stop.id}/tracking-link`);

  await linkPage.clock.install();
  await linkPage.goto(url ?? '');
  await company.driver.deliver(stop);
  await linkPage.clock.fastForward('00:15');
  await expect(linkPage.getByRole('heading', { name: 'Delivered' })).toBeVisible();
  await expectImageToLoad(linkPage.getByRole('img', { name: 'The receiver’s signature' }));

  await page.getByRole('button', { name: 'Turn off' }).click();
  await page.getByTestId('modal-surface').getByRole('button', { name: 'Turn off' }).click();
  await expect(page.getByText('The link is off.')).toBeVisible();
  await linkPage.reload();
  await expect(linkPage.getByRole('heading', { name: 'This link does not work' })).toBeVisible();
});

test('the recipient is e-mailed the delivery, and can stop such e-mails', async ({ company, page }) => {
  await openDeliveryEmail(page, company);

  await page.getByRole('link', { name: 'Stop these e-mails' }).click();
  await page.getByRole('button', { name: 'Stop these e-mails' }).click();
  await expect(page.getByRole('heading', { name: 'You are unsubscribed' })).toBeVisible();
});
