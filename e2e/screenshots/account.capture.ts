import { createEmailAddress, readSignInCode, TestCompany } from '../support';
import { getInstallationUrls } from '../support/installation';
import { LONG_NAMES, test } from './support';
import type { Phone } from './support/phone';

async function signIn(phone: Phone, email: string): Promise<void> {
  await phone.fill('common:form.email', email);
  await phone.tap('auth:email.send');
  await phone.find('auth:code.title').waitFor();
  await phone.fill('auth:code.label', await readSignInCode(email));
}

test('sign-in', async ({ openPhone }) => {
  const phone = await openPhone(null);
  await phone.capture('sign-in');
  await phone.captureAfter('sign-in-invalid', 'auth:email.send');
  await phone.fill('common:form.email', `anastasia.wolfeschlegelstein.${createEmailAddress()}`);
  await phone.captureSaveStates('sign-in', 'auth:email.send');
  await phone.captureAfter('sign-in-code', 'auth:email.send');
  await phone.fill('auth:code.label', '000000');
  await phone.capture('sign-in-code-wrong');
});

test('revoked session', async ({ company, openPhone }) => {
  const phone = await openPhone(company.driver);
  await phone.waitUntilSettled();
  await company.driver.send('POST', '/auth/signout');
  await phone.page.reload();
  await phone.find('auth:signedOut.title').waitFor();
  await phone.capture('sign-in-signed-out');
});

test('memberships', async ({ company, openPhone }) => {
  const { email } = company.dispatcher;
  await (await TestCompany.create()).addMember('driver', 'Dana Reyes', { email });
  const phone = await openPhone(null);
  await signIn(phone, createEmailAddress());
  await phone.capture('membership-none');
  await phone.tap('auth:useAnotherEmail');
  await signIn(phone, email);
  await phone.capture('membership-choice');
  await phone.tapText(LONG_NAMES.company);
  await phone.captureAfter('settings-switch-company', 'device:tabs.Settings', 'settings:switchCompany.title');

  await phone.page.route(`${getInstallationUrls().api}/me`, (route) => route.abort());
  await phone.page.addInitScript(() => localStorage.removeItem('session.profile'));
  await phone.page.reload();
  await phone.capture('session-error');
});

test('error boundary', async ({ company, openPhone }) => {
  const phone = await openPhone(company.dispatcher);
  await phone.waitUntilSettled();
  // An object in place of a name makes the row throw while it renders.
  await phone.page.route(
    (url) => url.pathname === '/members',
    (route) =>
      route.fulfill({ json: { items: [{ id: 'invalid', role: 'driver', display_name: {} }], next_cursor: null } }),
  );
  await phone.tap('device:tabs.People');
  await phone.find('common:crash.title').waitFor();
  await phone.capture('error-boundary');
});

test('settings', async ({ company, openPhone }) => {
  const phone = await openPhone(await company.addMember('admin', LONG_NAMES.driver));
  await phone.captureAfter('settings', 'device:tabs.Settings');
  await phone.captureSheet('settings-profile', 'settings:profile.edit');
  await phone.captureSheet('settings-appearance', 'settings:appearance.title');
  await phone.captureSheet('settings-language', 'settings:language');
  await phone.captureAfter('settings-sign-out', 'settings:signOut.action');
  await phone.captureAfter('settings-deletion', 'common:actions.cancel', 'settings:deletion.title');
  await phone.goBack();
  await phone.captureAfter('company', 'settings:company.title');
  await phone.captureSheet('company-time-zone', 'settings:company.timeZone');
  await phone.capture('company-end', { atEnd: true });
});

test('notifications', async ({ company, day, openPhone }) => {
  const phone = await openPhone(company.dispatcher, { isLoading: true });
  await phone.captureLoadStates('notifications', () => phone.tap('notifications:title'));
  await company.createAcceptedTask({ driver: day.driver });
  await phone.find('notifications:dismiss').waitFor();
  await phone.capture('notification-banner');
});

test('people', async ({ company, day, openPhone }) => {
  const phone = await openPhone(company.admin);
  await phone.captureLoadStates('people', () => phone.tap('device:tabs.People'));
  await phone.tapText(day.driver.name);
  await phone.capture('member');
  await phone.captureSheet('member-role', 'people:changeRole.title');
  await phone.captureSheet('member-deactivate', 'people:deactivate.action');
  await phone.goBack();
  await phone.captureAfter('people-empty', 'people:filter.deactivated');
  await phone.captureAfter('invite', 'people:invite.action');
  await phone.captureAfter('invite-invalid', 'people:invite.send');
});
