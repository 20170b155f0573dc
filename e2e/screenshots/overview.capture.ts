import { test } from './support';
import type { Phone } from './support/phone';

const OVERVIEW_PATH = 'docs/images/overview.png';
const OVERVIEW_CSS = `
  body { margin: 0; background: #dde1e4; }
  main { display: flex; gap: 24px; width: max-content; padding: 24px; }
  img { border-radius: 24px; }
`;

async function takePicture(phone: Phone): Promise<string> {
  await phone.waitUntilSettled();
  return `<img src="data:image/png;base64,${(await phone.page.screenshot()).toString('base64')}">`;
}

test('README overview of the demo', async ({ openPhone, page }) => {
  const pictures: string[] = [];

  const dispatcher = await openPhone(null);
  await dispatcher.page.getByRole('button', { name: 'Dispatcher' }).click();
  await dispatcher.find('dispatcher:attention.banner').waitFor();
  pictures.push(await takePicture(dispatcher));
  await dispatcher.tapText('Lena Fischer');
  pictures.push(await takePicture(dispatcher));
  await dispatcher.page
    .getByRole('button')
    .filter({ hasText: /Delivered.*Arvada/ })
    .first()
    .click();
  const proofPicture = await takePicture(dispatcher);

  const driver = await openPhone(null);
  await driver.page.getByRole('button', { name: 'Driver' }).click();
  await driver.tap('driver:tasks.continue');
  pictures.push(await takePicture(driver), proofPicture);

  const customer = await openPhone(null);
  await customer.page.getByRole('button', { name: 'Customer' }).click();
  await customer.tap('customer:status.underway');
  pictures.push(await takePicture(customer));

  await page.setContent(`<style>${OVERVIEW_CSS}</style><main>${pictures.join('')}</main>`);
  await page.getByRole('main').screenshot({ path: OVERVIEW_PATH });
});
