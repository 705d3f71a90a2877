import type { FilePicker } from '~/services/filePicker';
import type { FileSharer } from '~/services/fileSharer';

import { selectFiles } from './fileInput';

export const browserFilePicker: FilePicker = {
  async pickFile() {
    const [file] = await selectFiles();
    if (!file) return undefined;
    return {
      name: file.name,
      byteCount: file.size,
      readBytes: async (offset, length) =>
        new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    };
  },
};

/** Sharing is a download. A page cannot create a PDF, so it downloads the printable HTML. */
export function createBrowserFileSharer(): FileSharer {
  const objectUrls: string[] = [];

  async function downloadFile(fileName: string, parts: string[], type: string) {
    const href = URL.createObjectURL(new Blob(parts, { type }));
    objectUrls.push(href);
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  }

  return {
    createJsonFile(fileName) {
      const parts: string[] = [];
      return {
        appendText: async (text) => void parts.push(text),
        share: () => downloadFile(fileName, parts, 'application/json'),
      };
    },
    sharePdf: (fileName, html) => downloadFile(`${fileName}.html`, [html], 'text/html'),
    clearCache: async () => objectUrls.splice(0).forEach((url) => URL.revokeObjectURL(url)),
  };
}
