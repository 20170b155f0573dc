import type { BrowserContext, Page } from '@playwright/test';

import type { User } from './api';
import { getInstallationUrls } from './installation';
import type { Coordinates } from './stops';

/** The first load from `npm run dev` waits for Metro to build the bundle. */
const LOAD_TIMEOUT_MS = 100_000;

export function setLocation(page: Page, { lat, lng }: { lat: number | null; lng: number | null }): Promise<void> {
  if (lat === null || lng === null) {
    throw new Error(`Cannot move the browser to lat=${lat}, lng=${lng}.`);
  }
  return page.context().setGeolocation({ latitude: lat, longitude: lng });
}

/** Opens the preview, signed in as `user` or signed out. With no `location`, the location permission is denied. */
export async function openPreview(context: BrowserContext, user: User | null, location: Coordinates | null) {
  const urls = getInstallationUrls();
  const page = await context.newPage();
  await context.grantPermissions(location ? ['geolocation'] : []);
  if (location) {
    await setLocation(page, location);
  }
  await page.addInitScript(
    ({ config, token }) => {
      Object.assign(window, { dropslipConfig: config });
      // Only the first load stores the token, so that a sign-out survives a reload.
      if (token && !localStorage.getItem('e2e.hasLoaded')) {
        localStorage.setItem('dropslip.token', token);
        localStorage.setItem('e2e.hasLoaded', 'true');
      }
    },
    { config: { apiUrl: urls.api, mailboxUrl: urls.tools }, token: user?.token },
  );
  await page.goto(urls.preview, { timeout: LOAD_TIMEOUT_MS });
  return page;
}
