import { expect, type BrowserContext, type Request, type Route } from '@playwright/test';

import { getInstallationUrls } from '../../support/installation';

/** Stands between one phone and the API, to put its screens in their loading, saving and error states. */
export class Network {
  private mode: 'pass' | 'hold' | 'fail' = 'pass';
  private heldRoutes: Route[] = [];
  private readonly sentRequests = new Set<Request>();

  static async attach(context: BrowserContext): Promise<Network> {
    const network = new Network();
    const { api } = getInstallationUrls();
    // No screen opens without /me, and the app reads a failing /health as being offline.
    const isIntercepted = (url: URL) => url.origin === api && !['/me', '/health'].includes(url.pathname);
    await context.route(isIntercepted, (route) => network.handleRoute(route));
    context.on('requestfinished', (request) => network.sentRequests.delete(request));
    context.on('requestfailed', (request) => network.sentRequests.delete(request));
    return network;
  }

  /** `hold` leaves requests unanswered until the next mode, and `fail` answers them with 500. */
  async setMode(mode: Network['mode']): Promise<void> {
    this.mode = mode;
    await Promise.all(this.heldRoutes.splice(0).map((route) => this.handleRoute(route)));
  }

  async waitUntilIdle(): Promise<void> {
    await expect.poll(() => this.sentRequests.size, { intervals: [50] }).toBe(0);
  }

  private async handleRoute(route: Route): Promise<void> {
    if (this.mode === 'hold') {
      this.heldRoutes.push(route);
    } else if (this.mode === 'fail') {
      await route.fulfill({ status: 500 });
    } else {
      this.sentRequests.add(route.request());
      await route.continue();
    }
  }
}
