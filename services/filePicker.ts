import { delay } from 'es-toolkit/promise/delay';
import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';

import type { ReadableFile } from '~/utils/readableFile';

export interface FilePicker {
  /** Resolves to undefined if the picker is cancelled. */
  pickFile(): Promise<ReadableFile | undefined>;
}

async function readBytes(file: File, offset: number, length: number): Promise<Uint8Array> {
  // A handle reads synchronously. The timer lets React render and handle taps between reads.
  await delay(1);
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

export const filePicker: FilePicker = {
  async pickFile() {
    // No `type` filter: Android providers report CSV and JSON files under many MIME types.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return undefined;

    const file = new File(asset.uri);
    return {
      name: asset.name,
      byteCount: file.size,
      readBytes: (offset, length) => readBytes(file, offset, length),
    };
  },
};
