import type { FileSharer } from '~/services/fileSharer';

interface FakeFileSharer extends FileSharer {
  /** What the share sheet received, in order. The `text` of a PDF is its HTML. */
  sharedFiles: { fileName: string; text: string }[];
  cachedFileNames: Set<string>;
}

export function createFakeFileSharer(): FakeFileSharer {
  const sharedFiles: FakeFileSharer['sharedFiles'] = [];
  const cachedFileNames = new Set<string>();

  return {
    sharedFiles,
    cachedFileNames,
    createJsonFile(fileName) {
      const parts: string[] = [];
      cachedFileNames.add(fileName);
      return {
        appendText: async (text) => void parts.push(text),
        share: async () => void sharedFiles.push({ fileName, text: parts.join('') }),
      };
    },
    async sharePdf(fileName, html) {
      cachedFileNames.add(fileName);
      sharedFiles.push({ fileName, text: html });
    },
    clearCache: async () => cachedFileNames.clear(),
  };
}
