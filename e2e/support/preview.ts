import type { Page } from '@playwright/test';
import { STORE_KEY } from '../../dev/browserStorage';
import { AUTOSAVE_DELAY_MS } from '../../src/store/autosave';
import { createSeededStore, type StoreSeed } from '../../test/support/seedStore';

/** Opens `path` with the seed in browser storage. A reload keeps what the app has saved since. */
export async function openPreview(
  page: Page,
  { path = '/', ...seed }: StoreSeed & { path?: string } = {},
): Promise<void> {
  await page.addInitScript(({ key, json }) => localStorage.setItem(key, localStorage.getItem(key) ?? json), {
    key: STORE_KEY,
    json: createSeededStore(seed).tinybaseStore.getJson(),
  });
  await page.goto(path);
  await page.getByTestId('app-root').waitFor({ timeout: 120_000 });
}

/** Reports a change of connectivity to the page. Bundled assets stay reachable, as they do on a phone. */
export async function setConnectivity(page: Page, isOnline: boolean): Promise<void> {
  await page.evaluate((value) => {
    Object.defineProperty(navigator, 'onLine', { value, configurable: true });
    window.dispatchEvent(new Event(value ? 'online' : 'offline'));
  }, isOnline);
}

/** Timers fire in order, so this one follows every shorter timer of the app, however busy the page is. */
export async function waitForPageTimer(page: Page, delayMs: number): Promise<void> {
  await page.evaluate((timeoutMs) => new Promise((resolve) => setTimeout(resolve, timeoutMs)), delayMs);
}

export function waitForAutosave(page: Page): Promise<void> {
  return waitForPageTimer(page, 3 * AUTOSAVE_DELAY_MS);
}
