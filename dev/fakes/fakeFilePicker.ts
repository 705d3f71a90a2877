import type { FilePicker } from '~/services/filePicker';
import type { ReadableFile } from '~/utils/readableFile';

export function createFakeFile(content: string | Uint8Array, name = 'file'): ReadableFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return {
    name,
    byteCount: bytes.length,
    readBytes: async (offset, length) => bytes.subarray(offset, offset + length),
  };
}

/** Each opening returns the next of `queuedFiles`, or is cancelled if there is none. */
export function createFakeFilePicker(): FilePicker & { queuedFiles: ReadableFile[] } {
  const queuedFiles: ReadableFile[] = [];
  return { queuedFiles, pickFile: async () => queuedFiles.shift() };
}
