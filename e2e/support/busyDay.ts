import type { StopInput, Task } from '../../src/store/api/generated';
import type { User } from './api';
import type { TestCompany } from './company';
import type { Driver } from './driver';

const MILLISECONDS_PER_MINUTE = 60_000;

export const LONG_NAMES = {
  company: 'Rocky Mountain Front Range Couriers & Logistics',
  driver: 'Maximilian Oluwaseun Featherstonehaugh',
  customer: 'Saint Bartholomew’s Veterinary Pharmacy & Supply',
  recipient: 'Anastasia Wolfeschlegelstein-Montgomery',
  ref: 'NORTHWEST-METRO-2041',
  street: '12840 West Martin Luther King Junior Boulevard',
  code: 'PK-106141411234567897',
};

export type BusyDay = { driver: Driver; customer: User; task: Task };

function buildStops(customerId: string): StopInput[] {
  const stops: StopInput[] = [
    { expected_codes: ['PK-88190', 'PK-88191'] },
    { expected_codes: ['PK-88201'] },
    { expected_codes: ['PK-88205', 'PK-88206'] },
    {
      address: `${LONG_NAMES.street}, Building C, Suite 1400, Arvada, CO 80004`,
      recipient_name: LONG_NAMES.recipient,
      order_reference: 'SO-2027-000058210-WEST',
      contact_phone: '+13035550112',
      expected_codes: ['PK-88213', LONG_NAMES.code],
      allowed_receipt_modes: ['signature', 'photo_slip', 'code'],
      notes: 'The loading door is at the back, off the alley. Ring twice and ask for the shift manager.',
      window_start: '11:00',
      window_end: '15:00',
    },
    { expected_codes: ['PK-88302'], window_end: '16:00' },
    { recipient_name: null },
  ];
  return stops.map((stop) => ({ ...stop, customer_id: customerId }));
}

/** Leaves the first three stops delivered, failed and partial, and the fourth underway. */
async function workStops(driver: Driver, { stops }: Task): Promise<void> {
  const delivery = await driver.arrive(stops[0], { lat: 39.8148, lng: -105.0915 });
  await driver.scan(delivery, 'PK-88190');
  await driver.scan(delivery, 'PK-88302');
  await driver.saveReceipt(delivery, { receiver_name: LONG_NAMES.recipient, remark: 'The outer box is dented.' });
  await driver.sendEvent(delivery, 'completed');

  await driver.fail(stops[1], { note: 'Shutter down, no answer by phone.', photo_keys: [await driver.uploadImage()] });

  const partialDelivery = await driver.arrive(stops[2]);
  const feedback = { category: 'damaged', outcome: 'partial', undelivered_codes: ['PK-88206'] };
  await driver.sendEvent(partialDelivery, 'feedback', { feedback });
  await driver.saveReceipt(partialDelivery);
  await driver.sendEvent(partialDelivery, 'completed');

  await driver.goToStop(stops[3]);
  const eta = new Date(Date.now() + 25 * MILLISECONDS_PER_MINUTE).toISOString();
  await driver.sendPosition(stops[3], { lat: 39.8245, lng: -105.0965 }, { etas: [{ stop_id: stops[3].id, eta }] });
}

/** Gives the company a task in each open status, a past task and a stop with each outcome, all under long names. */
export async function createBusyDay(company: TestCompany): Promise<BusyDay> {
  const driver = await company.addDriver(LONG_NAMES.driver);
  const contact = { phone: '+13035550110', email: 'goods.inwards@saint-bartholomew.example', account_number: 'C-1041' };
  const customerId = await company.addCustomer(LONG_NAMES.customer, contact);
  const customer = await company.addMember('customer', LONG_NAMES.recipient, { customerId });

  const pastTask = await company.createAcceptedTask({ driver, date: company.getDate(-1) });
  await driver.deliver(pastTask.stops[0]);
  const task = await company.createAcceptedTask({ driver, ref: LONG_NAMES.ref, stops: buildStops(customerId) });
  await workStops(driver, task);

  await company.createTask({ driver, date: company.getDate(1), stops: [{ customer_id: customerId }, {}] });
  await company.createAcceptedTask({ driver, date: company.getDate(3) });
  await company.driver.decline(await company.createTask(), 'My van is in the workshop until the afternoon.');
  await company.createTask({ stops: 2 });
  await company.createTask({ driver: null, stops: 3, publish: false });
  return { driver, customer, task };
}
