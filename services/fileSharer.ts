import { delay } from 'es-toolkit/promise/delay';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { SUMMARY_PAGE } from '~/constants/summaryPage';

const OUTPUT_DIRECTORY_NAME = 'Shared';
/** The others are created by the Expo libraries of the same names. */
const CACHE_DIRECTORY_NAMES = [
  OUTPUT_DIRECTORY_NAME,
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
  'Print',
];

interface OutputFile {
  appendText(text: string): Promise<void>;
  /** Resolves when the share sheet closes. Neither platform reports whether the file was sent. */
  share(): Promise<void>;
}

/** Creates cached files for the share sheet. They stay until `clearCache`. */
export interface FileSharer {
  createJsonFile(fileName: string): OutputFile;
  sharePdf(fileName: string, html: string): Promise<void>;
  /** Deletes every cached copy of a shared or picked file. */
  clearCache(): Promise<void>;
}

/** Each file has its own directory, because another app may still be reading an earlier one. */
function createOutputDirectory(): Directory {
  const directory = new Directory(Paths.cache, OUTPUT_DIRECTORY_NAME, String(Date.now()));
  directory.create({ intermediates: true, idempotent: true });
  return directory;
}

export const fileSharer: FileSharer = {
  createJsonFile(fileName) {
    const file = new File(createOutputDirectory(), fileName);
    file.create();
    return {
      async appendText(text) {
        file.write(text, { append: true });
        // `write` is synchronous. The timer lets React render and handle taps between writes.
        await delay(1);
      },
      share: () => shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' }),
    };
  },

  async sharePdf(fileName, html) {
    const { width, height, margin } = SUMMARY_PAGE;
    // `margins` applies on iOS. Android reads the @page rule of `html`.
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    const { uri } = await printToFileAsync({ html, width, height, margins });
    const file = new File(createOutputDirectory(), fileName);
    await new File(uri).move(file);
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  async clearCache() {
    for (const name of CACHE_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
