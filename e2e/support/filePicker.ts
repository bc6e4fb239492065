import type { Page } from '@playwright/test';

/** Clicks the button `buttonName`, which opens the file picker, and picks a file with the given name and text. */
export async function pickTextFile(
  page: Page,
  buttonName: string,
  file: { name: string; text: string },
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await fileChooser).setFiles({ name: file.name, mimeType: 'text/plain', buffer: Buffer.from(file.text) });
}
