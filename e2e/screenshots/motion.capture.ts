import { drawSignature } from '../support/driverApp';
import { LONG_NAMES, test } from './support';
import { captureFrames } from './support/frames';
import { HIDE_PREVIEW_CSS, type Phone } from './support/phone';

/** Longer than any animation that the previous step can have started. */
const SETTLE_MS = 500;

for (const reducedMotion of ['no-preference', 'reduce'] as const) {
  async function captureMotion(phone: Phone, name: string, action: () => Promise<unknown>): Promise<void> {
    await phone.page.addStyleTag({ content: HIDE_PREVIEW_CSS });
    await phone.waitUntilSettled();
    await phone.page.waitForTimeout(SETTLE_MS);
    const suffix = reducedMotion === 'reduce' ? 'reduced' : 'full';
    await captureFrames(phone.page, `screenshots/motion-${name}.${suffix}.png`, action);
  }

  test.describe(`reducedMotion=${reducedMotion}`, () => {
    test('sheets and dialogs', async ({ company, openPhone }) => {
      const phone = await openPhone(company.admin, { reducedMotion });
      await phone.tap('device:tabs.Settings');
      await captureMotion(phone, 'sheet-open', () => phone.tap('settings:language'));
      await captureMotion(phone, 'sheet-dismiss', () => phone.closeSheet());
      await phone.tap('settings:appearance.title');
      await captureMotion(phone, 'sheet-select', () => phone.tap('settings:appearance.light'));
      await captureMotion(phone, 'dialog-open', () => phone.tap('settings:signOut.action'));
      await captureMotion(phone, 'dialog-close', () => phone.tap('common:actions.cancel'));
    });

    test('status change and banner', async ({ company, openPhone }) => {
      const task = await company.createTask();
      const phone = await openPhone(company.dispatcher, { reducedMotion });
      await phone.page.getByText(task.ref).waitFor();
      await captureMotion(phone, 'status-change', async () => {
        await company.driver.accept(task);
        await phone.find('notifications:dismiss').waitFor();
      });
      await captureMotion(phone, 'banner-dismiss', () => phone.tap('notifications:dismiss'));
    });

    test('current step', async ({ day, openPhone }) => {
      const phone = await openPhone(day.customer, { reducedMotion });
      await phone.tapText(LONG_NAMES.street);
      await captureMotion(phone, 'current-step', () => phone.page.waitForTimeout(1000));
    });

    test('completed stop', async ({ company, openPhone }) => {
      await company.createAcceptedTask({ stops: [{}, {}] });
      const phone = await openPhone(company.driver, { location: null, reducedMotion });
      await phone.tap('driver:tasks.start');
      for (const name of ['stop-completed', 'task-completed']) {
        await phone.tap('driver:run.goToStop', 'driver:arrive.action', 'common:receiptMode.signature');
        await phone.fill('driver:receipt.receiverName', 'Grace Liu');
        await drawSignature(phone.page);
        await phone.tap('common:actions.save');
        await captureMotion(phone, name, () => phone.tap('driver:complete.action'));
      }
    });
  });
}
