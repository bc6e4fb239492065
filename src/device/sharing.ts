import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { Sharing } from '../services/Services';
import type { Anchor } from '../ui/Touchable';

const A4_SIZE_POINTS = { width: 595, height: 842 };

async function presentShareSheet(file: File, anchor: Anchor): Promise<void> {
  const frame = anchor?.getBoundingClientRect();
  await shareAsync(file.uri, { anchor: frame && { x: frame.x, y: frame.y, width: frame.width, height: frame.height } });
}

export const sharing: Sharing = {
  async shareFile({ fileName, contents }, anchor) {
    const file = new File(Paths.cache, fileName);
    file.write(contents);
    await presentShareSheet(file, anchor);
  },
  async sharePdf({ fileName, html }, anchor) {
    const { uri } = await printToFileAsync({ html, ...A4_SIZE_POINTS });
    const file = new File(Paths.cache, fileName);
    await new File(uri).move(file, { overwrite: true });
    await presentShareSheet(file, anchor);
  },
};
