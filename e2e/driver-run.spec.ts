import { expect, setLocation, test } from './support';
import { openMonitor, openTimeline } from './support/dispatcherApp';
import { completeWithSignature, getButton, getGoButton, getVisibleText, openRun, scanCode } from './support/driverApp';

const FORTY_METERS_IN_DEGREES = 0.00036;

test('the load check names the stop, and the office sees what was not loaded', async ({ company, openApp }) => {
  const task = await company.createAcceptedTask({
    stops: [{ expected_codes: ['PK-1'] }, { expected_codes: ['PK-2'] }],
  });
  const driverPage = await openApp(company.driver);
  await openRun(driverPage);
  await getButton(driverPage, /^Load check/).click();
  await getButton(driverPage, 'Allow camera').click();

  await scanCode(driverPage, 'PK-2');

  await expect(getVisibleText(driverPage, 'Stop 2')).toBeVisible();
  const officePage = await openApp(company.dispatcher);
  await openMonitor(officePage, task);
  await getButton(officePage, /1 of 2 packages loaded/).click();
  await expect(officePage.getByRole('dialog')).toContainText('PK-1');
  await expect(officePage.getByRole('dialog')).not.toContainText('PK-2');
});

test('a failed stop is reopened and delivered, and the history keeps both', async ({ company, openApp }) => {
  const task = await company.createAcceptedTask({ stops: 2 });
  await company.driver.fail(task.stops[0]);
  const driverPage = await openApp(company.driver);
  await openRun(driverPage);

  await getButton(driverPage, /100 Everett Street/).click();
  await getButton(driverPage, 'Reopen stop').click();
  await getGoButton(driverPage.getByRole('dialog'), task.stops[0]).click();
  await setLocation(driverPage, task.stops[0]);
  await getButton(driverPage, 'Arrive').click();
  await completeWithSignature(driverPage, 'Grace Liu');

  const officePage = await openApp(company.dispatcher);
  await openMonitor(officePage, task);
  await openTimeline(officePage);
  await expect(getVisibleText(officePage, 'Delivered to Harbor Café')).toBeVisible();
  await expect(getVisibleText(officePage, 'Failed at Harbor Café')).toBeVisible();
});

test('"End route" closes the remaining stops, and the task moves to History', async ({ company, openApp }) => {
  const task = await company.createAcceptedTask({ stops: 2 });
  await company.driver.deliver(task.stops[0]);
  const page = await openApp(company.driver);
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(getVisibleText(page, 'No past tasks yet')).toBeVisible();
  await page.getByRole('tab', { name: 'Tasks' }).click();
  await openRun(page);

  await getButton(page, 'More actions').click();
  await getButton(page, /^End route/).click();
  await getButton(page.getByRole('alertdialog'), 'End route').click();

  await expect(getVisibleText(page, 'Task completed')).toBeVisible();
  await expect
    .poll(() => company.getTask(task))
    .toMatchObject({ status: 'completed', stops: [{ status: 'delivered' }, { close_reason: 'not_attempted' }] });
  await getButton(page, 'Done').click();
  await page.getByRole('tab', { name: 'History' }).click();
  await getButton(page, /1 delivered · 1 failed/).click();
  await expect(getVisibleText(page, 'Not attempted')).toBeVisible();
});

test('a released stop lets the driver go to another', async ({ company, openApp }) => {
  const task = await company.createAcceptedTask({ stops: 2 });
  const page = await openApp(company.driver);
  await openRun(page);
  await getGoButton(page, task.stops[0]).click();

  await getButton(page, 'Choose another stop').click();
  await getGoButton(page, task.stops[1]).click();

  await expect
    .poll(() => company.getTask(task))
    .toMatchObject({ stops: [{ status: 'pending' }, { status: 'underway' }] });
});

test('in French, the maps link has the moved pin, with decimal points', async ({ company, openApp }) => {
  const [stop] = (await company.createAcceptedTask({ stops: [{ lat: 39.81, lng: -105.09 }] })).stops;
  await company.driver.goToStop(stop);
  await company.dispatcher.send('PUT', `/office/stops/${stop.id}/pin`, {
    lat: 39.81 + FORTY_METERS_IN_DEGREES,
    lng: -105.09,
  });
  const page = await openApp(company.driver, { locale: 'fr-FR' });
  await getButton(page, 'Continuer').click();

  await getButton(page, 'Itinéraire').click();

  await expect(page.getByTestId('system-notice')).toContainText('geo:39.810360,-105.090000');
});
