import type { Locator, Page } from '@playwright/test';

const SHEET_ANIMATION_MS = 700;

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export async function chooseMenuItem(
  page: Page,
  menuName: 'Voyage menu' | 'Day menu',
  itemName: string,
): Promise<void> {
  await getButton(page, menuName).click();
  await page.getByRole('menuitem', { name: itemName }).click();
}

/** Taps the sheet's handle until it rests at `detent`. A wide window has no sheet, and nothing happens there. */
export async function moveSheet(page: Page, detent: 'Collapsed' | 'Half height' | 'Full height'): Promise<void> {
  const handle = page.getByRole('slider', { name: 'Voyage panel' });
  await handle.or(page.getByTestId('side-panel')).waitFor();
  while ((await handle.count()) > 0 && (await handle.getAttribute('aria-valuetext')) !== detent) {
    await handle.click();
    await page.waitForTimeout(SHEET_ANIMATION_MS);
  }
}

export async function swipeRowLeft(page: Page, row: Locator): Promise<void> {
  await row.hover();
  const box = await row.boundingBox();
  if (!box) throw new Error('row has no bounding box');
  await page.mouse.down();
  await page.mouse.move(box.x + box.width / 2 - 130, box.y + box.height / 2, { steps: 8 });
  await page.mouse.up();
}
