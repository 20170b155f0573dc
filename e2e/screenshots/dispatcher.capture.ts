import { LONG_NAMES, test } from './support';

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
  await phone.captureSheet('reassign', 'dispatcher:actions.reassign');
  await phone.captureLoadStates('attention', () => phone.tap('dispatcher:attention.banner'));
  await phone.goBack();
  await phone.captureAfter('tasks-empty-day', 'dispatcher:list.nextDay', 'dispatcher:list.nextDay');
  await phone.captureAfter('search', 'common:actions.search');
  await phone.search(LONG_NAMES.customer);
  await phone.page.getByText(day.task.stops[5].address).waitFor();
  await phone.capture('search-results');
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
