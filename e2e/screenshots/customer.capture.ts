import { LONG_NAMES, test } from './support';

test('customer with no deliveries', async ({ company, openPhone }) => {
  const phone = await openPhone(company.customer);
  await phone.capture('deliveries-empty');
  await phone.captureAfter('notifications-empty', 'notifications:title');
});

test('customer deliveries', async ({ day, openPhone }) => {
  const phone = await openPhone(day.customer, { isLoading: true });
  await phone.captureLoadStates('deliveries');
  await phone.captureOffline('deliveries');
  await phone.capture('deliveries-end', { atEnd: true });
  await phone.captureAfter('deliveries-search', 'common:actions.search');
  await phone.search('Nowhere Lane');
  await phone.find('common:states.noMatches').waitFor();
  await phone.capture('deliveries-search-empty');
});

test('customer delivery detail', async ({ day, openPhone }) => {
  const phone = await openPhone(day.customer);
  await phone.captureLoadStates('delivery-underway', () => phone.tapText(LONG_NAMES.street));
  await phone.captureOffline('delivery-underway');
  await phone.captureSheet('tracking-link', 'customer:link.title');
  for (const status of ['scheduled', 'failed', 'partial', 'delivered']) {
    await phone.goBack();
    await phone.captureAfter(`delivery-${status}`, `customer:status.${status}`);
  }
  await phone.captureAfter('image-viewer', 'customer:receipt.enlarge');
});
