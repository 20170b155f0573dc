import type { Stop, StopDetail } from '../src/store/api/generated';
import { expect, test, type TestCompany } from './support';
import { arriveAtStop, fillSignature, getButton, getVisibleText, openArrivedStop, openRun } from './support/driverApp';
import { moveStop } from './support/office';

const FORM_HINT = /What you save here still goes to the office/;

async function getAttempts(company: TestCompany, stop: Stop): Promise<StopDetail['attempts']> {
  return (await company.dispatcher.send<StopDetail>('GET', `/office/stops/${stop.id}`)).attempts;
}

test('a signature that is unsaved when its stop is moved becomes a sync conflict', async ({ company, openApp }) => {
  const stop = (await company.createAcceptedTask({ stops: 2 })).stops[0]!;
  await company.driver.arrive(stop);
  const page = await openApp(company.driver);
  await openArrivedStop(page);
  await fillSignature(page, 'Grace Liu');
  await moveStop(company, stop);
  await expect(getVisibleText(page, FORM_HINT)).toBeVisible();

  await getButton(page, 'Save').click();

  await expect(getButton(page, /^Sent to the office/)).toBeVisible();
  expect(await getAttempts(company, stop)).toMatchObject([
    { conflict_status: 'open', receipt: { receiver_name: 'Grace Liu', image_key: expect.any(String) } },
  ]);
});

test('a report that is unsaved when its task is cancelled becomes a sync conflict', async ({ company, openApp }) => {
  const task = await company.createAcceptedTask();
  const stop = task.stops[0]!;
  const page = await openApp(company.driver);
  await openRun(page);
  // The office can cancel only a task that it has not seen start.
  await page.context().setOffline(true);
  await arriveAtStop(page, stop);
  await getButton(page, 'Report issue').click();
  await page.getByRole('radio', { name: 'Refused' }).click();
  await company.dispatcher.send('POST', `/tasks/${task.id}/cancel`);
  await page.context().setOffline(false);
  await expect(getVisibleText(page, FORM_HINT)).toBeVisible();

  await getButton(page, 'Send report').click();

  await expect(getButton(page, /^Sent to the office/)).toBeVisible();
  expect(await getAttempts(company, stop)).toMatchObject([
    { conflict_status: 'open', feedback: { category: 'refused' } },
  ]);
});
