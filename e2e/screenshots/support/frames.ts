import type { Page } from '@playwright/test';

type Frame = { elapsedMs: number; data: string };

const FRAME_COUNT = 12;
const SHEET_CSS = `
  body { margin: 0; background: #dde1e4; font: 16px sans-serif; }
  main { display: grid; grid-template-columns: repeat(${FRAME_COUNT / 2}, max-content); gap: 8px; width: max-content; }
  figure { margin: 0; text-align: center; }
  img { display: block; }
`;

/** Returns each frame that the browser paints from the start of `action` until `durationMs` after its end. */
async function recordFrames(page: Page, action: () => Promise<unknown>, durationMs: number): Promise<Frame[]> {
  const session = await page.context().newCDPSession(page);
  const frames: Frame[] = [];
  let startMs = Date.now();
  session.on('Page.screencastFrame', ({ data, metadata, sessionId }) => {
    frames.push({ elapsedMs: Math.max(0, Math.round((metadata.timestamp ?? 0) * 1000 - startMs)), data });
    // The last acknowledgement can arrive after the session has ended.
    session.send('Page.screencastFrameAck', { sessionId }).catch(() => undefined);
  });
  await session.send('Page.startScreencast', { format: 'jpeg', quality: 85 });
  startMs = Date.now();
  await action();
  await page.waitForTimeout(durationMs);
  await session.detach();
  return frames.filter((frame, index) => frame.data !== frames[index - 1]?.data);
}

function sampleFrames(frames: Frame[]): Frame[] {
  if (frames.length <= FRAME_COUNT) return frames;
  const step = (frames.length - 1) / (FRAME_COUNT - 1);
  return Array.from({ length: FRAME_COUNT }, (_, index) => frames[Math.round(index * step)]);
}

/** Saves up to `FRAME_COUNT` of the distinct frames of `action` as one picture. A still screen gives one frame. */
export async function captureFrames(
  page: Page,
  path: string,
  action: () => Promise<unknown>,
  durationMs = 1000,
): Promise<void> {
  const figures = sampleFrames(await recordFrames(page, action, durationMs)).map(
    ({ elapsedMs, data }) => `<figure><img src="data:image/jpeg;base64,${data}">${elapsedMs} ms</figure>`,
  );
  const sheetPage = await page.context().newPage();
  await sheetPage.setContent(`<style>${SHEET_CSS}</style><main>${figures.join('')}</main>`);
  await sheetPage.locator('main').screenshot({ path });
  await sheetPage.close();
}
