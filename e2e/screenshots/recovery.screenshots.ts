import { BACKUP_KEY, STORE_KEY } from '../../dev/browserStorage';
import { createSeededStore } from '../../test/support/seedStore';
import { buildVirginIslandsWeek } from '../../test/support/voyageBuilders';
import { openPreview } from '../support/preview';
import { captureScreenshot, test } from './capture';

const backupJson = createSeededStore({ voyages: [buildVirginIslandsWeek()] }).tinybaseStore.getJson();

const storageByScreenshotName = {
  recovery: {
    [STORE_KEY]: '[{',
    [BACKUP_KEY]: JSON.stringify({ savedAt: new Date().toISOString(), json: backupJson }),
  },
  'recovery-no-backup': { [STORE_KEY]: '[{' },
  'recovery-newer-format': { [STORE_KEY]: '[{},{"formatVersion":99}]' },
};

for (const [name, entries] of Object.entries(storageByScreenshotName)) {
  test(name, async ({ page }) => {
    await page.addInitScript((storedEntries) => Object.assign(localStorage, storedEntries), entries);
    await openPreview(page);
    await captureScreenshot(page, name);
  });
}
