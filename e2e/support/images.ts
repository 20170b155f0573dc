import { expect, type Locator } from '@playwright/test';

export async function expectImageToLoad(image: Locator): Promise<void> {
  await expect.poll(() => image.evaluate((element: HTMLImageElement) => element.naturalWidth)).toBeGreaterThan(0);
}
