import { expect, type Page } from '@playwright/test';

import { createEmailAddress, type TestCompany } from './company';
import { listEmails } from './mailbox';

/** Delivers a stop to a new recipient, and shows the e-mail that they get in `page`. */
export async function openDeliveryEmail(page: Page, company: TestCompany): Promise<void> {
  const recipient = createEmailAddress();
  await company.admin.send('PATCH', '/company', { email_on_delivered: true });
  const task = await company.createAcceptedTask({ stops: [{ recipient_email: recipient }] });
  await company.driver.deliver(task.stops[0]);
  await expect.poll(() => listEmails(recipient), { timeout: 60_000 }).toHaveLength(1);
  await page.setContent((await listEmails(recipient))[0].html);
}
