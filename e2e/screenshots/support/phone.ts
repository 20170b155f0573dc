import type { Locator, Page } from '@playwright/test';

import { getMessagePattern } from './messages';
import type { Network } from './network';
import { getVariants } from './variants';

/** Lists and sheets measure themselves over several frames, and nothing signals the last one. */
const LAYOUT_FRAME_COUNT = 8;

/** The demo bar and the dev server's reload indicator are not part of the app. */
export const HIDE_PREVIEW_CSS = '[data-testid="demo-sign-in-bar"], .__expo_fast_refresh { display: none !important; }';

/** Drives the app in any language: a `key` is a message of src/i18n, such as `driver:arrive.action`. */
export class Phone {
  constructor(
    readonly page: Page,
    readonly network: Network,
    private readonly language: string,
  ) {}

  /** Returns the last match, because a sheet or a dialog comes after the screen that it covers. */
  find(key: string): Locator {
    const pattern = getMessagePattern(this.language, key);
    return this.filterReachable(this.page.getByLabel(pattern).or(this.page.getByText(pattern))).last();
  }

  async tap(...keys: string[]): Promise<void> {
    for (const key of keys) await this.find(key).click();
  }

  /** Taps the first element that contains `text`, which is data and so has no translation. */
  tapText(text: string): Promise<void> {
    return this.filterReachable(this.page.getByText(text)).first().click();
  }

  fill(key: string, value: string): Promise<void> {
    return this.page.getByRole('textbox', { name: getMessagePattern(this.language, key) }).fill(value);
  }

  search(text: string): Promise<void> {
    return this.page.getByRole('searchbox').last().fill(text);
  }

  goBack(): Promise<void> {
    return this.tap('common:actions.back');
  }

  async closeSheet(): Promise<void> {
    const sheet = this.page.getByRole('dialog').last();
    await sheet.click({ position: { x: 8, y: 8 } });
    await this.waitUntilSettled();
  }

  async waitUntilSettled(): Promise<void> {
    await this.page.getByRole('button').first().waitFor();
    await this.waitForLayout();
    await this.network.waitUntilIdle();
    await this.waitForLayout();
  }

  /** Saves the screen in each variant, as screenshots/<name>.<language>-<variant>.png. */
  async capture(name: string, { atEnd = false } = {}): Promise<void> {
    await this.waitUntilSettled();
    for (const { name: variantName, colorScheme, viewport, fontScale } of getVariants(this.language)) {
      await this.page.setViewportSize(viewport);
      await this.page.emulateMedia({ colorScheme });
      await this.setFontScale(fontScale);
      await this.waitForLayout();
      await this.scrollAll(atEnd);
      const path = `screenshots/${name}.${this.language}-${variantName}.png`;
      await this.page.screenshot({ path, style: HIDE_PREVIEW_CSS });
    }
  }

  /** Taps `keys`, then captures. */
  async captureAfter(name: string, ...keys: string[]): Promise<void> {
    await this.tap(...keys);
    await this.capture(name);
  }

  /** Captures the sheet that the key opens, and closes it. */
  async captureSheet(name: string, ...keys: string[]): Promise<void> {
    await this.captureAfter(name, ...keys);
    await this.closeSheet();
  }

  /** Captures a screen while it loads, after its request fails, and after a retry. Omit `openScreen` at launch. */
  async captureLoadStates(name: string, openScreen?: () => Promise<void>): Promise<void> {
    if (openScreen) {
      await this.waitUntilSettled();
      await this.network.setMode('hold');
      await openScreen();
    }
    await this.capture(`${name}-loading`);
    await this.network.setMode('fail');
    await this.find('common:actions.retry').waitFor();
    await this.capture(`${name}-error`);
    // Held, so that a poll cannot remove the button before it is tapped.
    await this.network.setMode('hold');
    await this.tap('common:actions.retry');
    await this.network.setMode('pass');
    await this.capture(name);
  }

  /** Captures a form while it saves, and after the save fails. */
  async captureSaveStates(name: string, submitKey: string): Promise<void> {
    await this.network.setMode('hold');
    await this.captureAfter(`${name}-saving`, submitKey);
    await this.network.setMode('fail');
    await this.capture(`${name}-save-error`);
    await this.network.setMode('pass');
  }

  async captureOffline(name: string): Promise<void> {
    await this.page.context().setOffline(true);
    await this.capture(`${name}-offline`);
    await this.page.context().setOffline(false);
  }

  /** An inactive tab stays visible behind the active one, and only `aria-hidden` tells them apart. */
  private filterReachable(locator: Locator): Locator {
    return locator.filter({ visible: true }).and(this.page.locator(':not([aria-hidden="true"] *)'));
  }

  /** The preview reads the root font size on a resize. */
  private setFontScale(fontScale: number): Promise<void> {
    return this.page.evaluate((percent) => {
      document.documentElement.style.fontSize = `${percent}%`;
      visualViewport?.dispatchEvent(new Event('resize'));
    }, fontScale * 100);
  }

  private waitForLayout(): Promise<void> {
    return this.page.evaluate(async (frameCount) => {
      for (let index = 0; index < frameCount; index += 1) await new Promise(requestAnimationFrame);
    }, LAYOUT_FRAME_COUNT);
  }

  /** Scrolling to the start undoes what a tap scrolled into view. */
  private async scrollAll(toEnd: boolean): Promise<void> {
    const hasScrolled = await this.page.evaluate((isEnd) => {
      const scrollViews = [...document.querySelectorAll('div')].filter((element) =>
        isEnd ? getComputedStyle(element).overflowY === 'auto' : element.scrollTop > 0,
      );
      scrollViews.forEach((element) => (element.scrollTop = isEnd ? element.scrollHeight : 0));
      return scrollViews.length > 0;
    }, toEnd);
    if (hasScrolled) await this.waitForLayout();
  }
}
