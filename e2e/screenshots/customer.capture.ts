import { rescheduleStop } from '../support/office';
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

test('customer deliveries that changed', async ({ company, openPhone }) => {
  const packages = { expected_codes: ['PK-88205', LONG_NAMES.code] };
  const { stops } = await company.createAcceptedTask({
    stops: [
      { ...packages, order_reference: 'SO-1' },
      { order_reference: 'SO-2', allowed_receipt_modes: ['code'] },
    ],
  });
  await company.driver.fail(stops[0]);
  await rescheduleStop(company, stops[0]);
  await company.driver.arrive(stops[1]);
  await company.createTask({ date: company.getDate(-1), stops: [{ order_reference: 'SO-3' }] });
  const cancelledTask = await company.createTask({ stops: [{ order_reference: 'SO-4' }] });
  await company.dispatcher.send('POST', `/tasks/${cancelledTask.id}/cancel`);
  await company.customer.send('PUT', `/stops/${stops[1].id}/tracking-link`);

  const phone = await openPhone(company.customer);
  await phone.capture('deliveries-changed');
  const references = { rescheduled: 'SO-1', delayed: 'SO-3', cancelled: 'SO-4' };
  for (const [state, reference] of Object.entries(references)) {
    await phone.tapText(reference);
    await phone.capture(`delivery-${state}`);
    await phone.goBack();
  }
  await phone.tapText('SO-2');
  await phone.capture('delivery-arrived');
  await phone.captureAfter('tracking-link-active', 'customer:link.title');
  await phone.captureAfter('tracking-link-revoke', 'customer:link.revoke.confirm');
  await phone.captureAfter('tracking-link-revoked', 'customer:link.revoke.confirm');
});
