import type { Route } from '@playwright/test';

import { DEPOT } from '../support';
import type { Coordinates } from '../support/stops';
import { LONG_NAMES, test } from './support';

const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

/** Returns points on a spiral around the depot, which is densest at its centre. */
function buildScatteredPoints(count: number): Coordinates[] {
  return Array.from({ length: count }, (_, index) => {
    const radius = 0.05 * ((index + 1) / count) ** 0.7;
    const angle = index * GOLDEN_ANGLE;
    return { lat: DEPOT.lat + radius * Math.sin(angle), lng: DEPOT.lng + 1.5 * radius * Math.cos(angle) };
  });
}

/** Lets the server save the request, and fails it in the browser. */
async function loseResponse(route: Route): Promise<void> {
  await route.fetch();
  await route.abort();
}

test('office with no tasks', async ({ company, openPhone }) => {
  const phone = await openPhone(company.dispatcher);
  await phone.capture('tasks-empty');
  await phone.captureAfter('live-empty', 'device:tabs.Live');
  await phone.captureAfter('reports-empty', 'device:tabs.Reports');
});

test('task list', async ({ company, day, openPhone }) => {
  const phone = await openPhone(company.dispatcher, { isLoading: true });
  await phone.captureLoadStates('tasks');
  await phone.captureOffline('tasks');
  await phone.captureSheet('tasks-driver-filter', 'common:role.driver');
  await phone.captureAfter('tasks-date-picker', 'dispatcher:list.chooseDay');
  await phone.tap('common:actions.cancel');
  await phone.page.getByRole('radio').last().click();
  await phone.capture('tasks-no-match');
  await phone.tap('dispatcher:list.clearFilters');
  await phone.captureSheet('reassign', 'dispatcher:actions.reassign');
  await phone.captureLoadStates('attention', () => phone.tap('dispatcher:attention.banner'));
  await phone.captureOffline('attention');
  await phone.goBack();
  await phone.captureAfter('tasks-empty-day', 'dispatcher:list.nextDay', 'dispatcher:list.nextDay');
  await phone.captureAfter('search', 'common:actions.search');
  await phone.search(LONG_NAMES.customer);
  await phone.page.getByText(day.task.stops[5].address).waitFor();
  await phone.capture('search-results');
  await phone.network.setMode('fail');
  await phone.search(LONG_NAMES.ref);
  await phone.find('common:actions.retry').waitFor();
  await phone.capture('search-error');
  await phone.network.setMode('pass');
  await phone.captureAfter('search-tasks', 'common:actions.retry');
  await phone.search('Nowhere Lane');
  await phone.find('dispatcher:search.noMatchMessage').waitFor();
  await phone.capture('search-empty');
});

test('task monitor', async ({ company, day, openPhone }) => {
  const phone = await openPhone(company.dispatcher);
  await phone.captureLoadStates('monitor', () => phone.tapText(day.task.ref));
  await phone.captureOffline('monitor');
  await phone.captureAfter('monitor-timeline', 'dispatcher:monitor.timeline');
  await phone.captureAfter('monitor-menu', 'common:actions.more');
  await phone.captureAfter('move-stops', 'dispatcher:actions.moveStops');
  await phone.capture('move-stops-end', { atEnd: true });
  await phone.captureAfter('move-stops-invalid', 'dispatcher:move.submit');
  await phone.tap('dispatcher:list.newTask', 'editor:driver.label');
  await phone.tapText(company.driver.name);
  await phone.capture('move-stops-new-task');

  await phone.page.route('**/move', loseResponse, { times: 1 });
  await phone.tap('dispatcher:move.submit');
  await phone.find('errors:network_error').waitFor();
  await phone.fill('dispatcher:target.ref', 'R-2042');
  await phone.captureAfter('move-stops-earlier-save', 'dispatcher:move.submit');
});

test('tasks that have not started', async ({ company, openPhone }) => {
  const declinedTask = await company.createTask({ stops: 3 });
  await company.driver.decline(declinedTask, 'My van is in the workshop until the afternoon.');
  const phone = await openPhone(company.dispatcher);
  await phone.tapText(declinedTask.ref);
  await phone.capture('monitor-declined');
  await phone.tap('dispatcher:actions.reassign', 'editor:driver.label');
  await phone.page.getByRole('radio', { name: company.driver.name }).click();
  await phone.captureSaveStates('reassign', 'dispatcher:reassign.submit');
  await phone.captureAfter('monitor-assigned', 'dispatcher:reassign.submit');
  await phone.captureAfter('monitor-cancel', 'common:actions.more', 'dispatcher:cancel.action');
  await phone.captureAfter('monitor-cancelled', 'dispatcher:cancel.action');
});

test('attention with nothing left', async ({ company, openPhone }) => {
  await company.createTask();
  const phone = await openPhone(company.dispatcher);
  await phone.captureAfter('attention-empty', 'dispatcher:attention.banner', 'dispatcher:actions.dismiss');
});

test('crowded map', async ({ company, openPhone }) => {
  const task = await company.createAcceptedTask({ stops: buildScatteredPoints(500) });
  for (const stop of task.stops.slice(0, 24)) await company.driver.deliver(stop);
  await company.driver.fail(task.stops[24]);
  await company.driver.goToStop(task.stops[25]);
  const phone = await openPhone(company.dispatcher);
  await phone.tapText(task.ref);
  await phone.capture('monitor-crowded');
  await phone.captureAfter('monitor-crowded-zoomed', 'dispatcher:map.cluster.stop');
  await phone.captureAfter('editor-crowded', 'common:actions.more', 'dispatcher:menu.edit');
});

test('crowded live map', async ({ company, openPhone }) => {
  for (const [index, position] of buildScatteredPoints(40).entries()) {
    const driver = await company.addDriver(`Driver ${index + 1}`);
    const [stop] = (await company.createAcceptedTask({ driver, stops: 3 })).stops;
    await driver.goToStop(stop);
    await driver.sendPosition(stop, position);
  }
  const phone = await openPhone(company.dispatcher);
  await phone.captureAfter('live-crowded', 'device:tabs.Live');
});

test('maps with no tiles', async ({ company, day, openPhone }) => {
  const phone = await openPhone(company.dispatcher);
  await phone.page.evaluate(() => localStorage.setItem('dropslip.mapTiles', 'off'));
  await phone.page.reload();
  await phone.tapText(day.task.ref);
  await phone.capture('monitor-no-tiles');
  await phone.tap('common:actions.more', 'dispatcher:menu.edit');
  await phone.tapText(day.task.stops[4].address);
  await phone.capture('editor-stop-no-tiles');
});

test('stop detail', async ({ company, day, openPhone }) => {
  const phone = await openPhone(company.dispatcher);
  const [deliveredStop, failedStop, , underwayStop] = day.task.stops;
  await phone.tapText(day.task.ref);
  await phone.captureLoadStates('stop-delivered', () => phone.tapText(deliveredStop.address));
  await phone.capture('stop-delivered-end', { atEnd: true });
  await phone.closeSheet();
  await phone.tapText(underwayStop.address);
  await phone.captureSheet('stop-underway');
  await phone.tapText(failedStop.address);
  await phone.capture('stop-failed');
  await phone.captureAfter('reschedule', 'dispatcher:actions.reschedule');
  await phone.captureSaveStates('reschedule', 'dispatcher:actions.reschedule');
  await phone.goBack();
  await phone.captureAfter('record-outcome', 'dispatcher:outcome.correct');
  await phone.captureAfter('record-outcome-invalid', 'common:status.partial', 'dispatcher:outcome.save');
  await phone.fill('dispatcher:outcome.reason', 'The customer called to say that nothing came.');
  await phone.captureAfter('record-outcome-failed', 'common:status.failed');
  await phone.captureSaveStates('record-outcome', 'dispatcher:outcome.save');
});

test('live map and reports', async ({ company, day, openPhone }) => {
  const phone = await openPhone(company.dispatcher);
  await phone.page.getByText(day.task.ref).waitFor();
  await phone.captureAfter('live', 'device:tabs.Live');
  await phone.captureOffline('live');
  await phone.captureLoadStates('reports', () => phone.tap('device:tabs.Reports'));
  await phone.capture('reports-end', { atEnd: true });
  await phone.captureSheet('reports-export', 'reports:export.title');
  await phone.captureAfter('reports-dates', 'reports:range.custom');
});
