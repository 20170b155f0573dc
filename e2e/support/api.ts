import { getInstallationUrls } from './installation';

/** Sends a request from the test process, and throws if the server refuses it. */
export async function sendRequest<Result>(
  method: string,
  url: string,
  body?: unknown,
  token?: string,
): Promise<Result> {
  const isForm = body instanceof FormData;
  const response = await fetch(url, {
    method,
    body: isForm ? body : JSON.stringify(body),
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(!isForm && { 'Content-Type': 'application/json' }),
    },
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${url} answered ${response.status}: ${text}`);
  }
  return (text ? JSON.parse(text) : undefined) as Result;
}

/** A signed-in member, who can call the API directly or be passed to `openApp`. */
export class User {
  constructor(
    readonly id: string,
    readonly name: string,
    readonly email: string,
    readonly token: string,
  ) {}

  send<Result = void>(method: string, path: string, body?: unknown): Promise<Result> {
    return sendRequest(method, getInstallationUrls().api + path, body, this.token);
  }
}
