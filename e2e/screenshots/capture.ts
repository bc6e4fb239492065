import type { Page } from '@playwright/test';
import { test as baseTest } from '../support/test';

const IPHONE_SAFE_AREAS: Record<string, object> = {
  iphone: { top: 59, bottom: 34 },
  iphoneLandscape: { left: 59, right: 59, bottom: 21 },
};
const IPAD_SAFE_AREA = { top: 24, bottom: 20 };
const STABILITY_INTERVAL_MS = 500;
const MAX_CAPTURE_ATTEMPT_COUNT = 12;

/** Playwright's `test`, with the safe area of the project's device. */
export const test = baseTest.extend({
  page: async ({ page }, runTest, testInfo) => {
    const session = await page.context().newCDPSession(page);
    const [deviceName = ''] = testInfo.project.name.split('-');
    const insets = IPHONE_SAFE_AREAS[deviceName] ?? IPAD_SAFE_AREA;
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await runTest(page);
  },
});

/** Writes screenshots/<project>/<name>.png once two captures in a row are equal, so tiles and thumbnails are drawn. */
export async function captureScreenshot(page: Page, name: string): Promise<void> {
  const path = `screenshots/${test.info().project.name}/${name}.png`;
  let previousImage = await page.screenshot({ path });
  for (let attempt = 0; attempt < MAX_CAPTURE_ATTEMPT_COUNT; attempt += 1) {
    await page.waitForTimeout(STABILITY_INTERVAL_MS);
    const image = await page.screenshot({ path });
    if (image.equals(previousImage)) return;
    previousImage = image;
  }
}
