import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { chooseMenuItem, moveSheet } from './planner';

/** Exports the active voyage's passage plan, which the preview downloads as HTML, and returns that HTML. */
export async function exportPassagePlanHtml(page: Page): Promise<string> {
  await moveSheet(page, 'Full height');
  const download = page.waitForEvent('download', { timeout: 180_000 });
  await chooseMenuItem(page, 'Voyage menu', 'Passage plan (PDF)');
  return readFileSync(await (await download).path(), 'utf8');
}
