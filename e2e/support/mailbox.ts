import { sendRequest } from './api';
import { getInstallationUrls } from './installation';

export type Email = { subject: string; text: string; html: string };

function getMailboxUrl(path: string, recipient: string): string {
  return `${getInstallationUrls().tools}${path}?${new URLSearchParams({ email: recipient })}`;
}

/** Returns the recipient's e-mails, newest first. Use `expect.poll` for one that the worker sends. */
export function listEmails(recipient: string): Promise<Email[]> {
  return sendRequest('GET', getMailboxUrl('/messages', recipient));
}

export async function readSignInCode(recipient: string): Promise<string> {
  const { code } = await sendRequest<{ code: string }>('GET', getMailboxUrl('/sign-in-code', recipient));
  return code;
}
