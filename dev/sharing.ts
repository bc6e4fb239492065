import type { Sharing } from '../src/services/Services';

function downloadFile(fileName: string, contents: Uint8Array | string): void {
  const url = URL.createObjectURL(new Blob([contents.slice()]));
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
  URL.revokeObjectURL(url);
}

/** Downloads the file in place of the share sheet. A PDF is downloaded as the HTML that the phone would print. */
export const sharing: Sharing = {
  shareFile: async ({ fileName, contents }) => downloadFile(fileName, contents),
  sharePdf: async ({ fileName, html }) => downloadFile(fileName.replace(/\.pdf$/, '.html'), html),
};
