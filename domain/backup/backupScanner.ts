import type { ReadableFile } from '~/utils/readableFile';

const CHUNK_BYTES = 512 * 1024;
// A quote inside a JSON string is escaped, so the text of a record cannot match.
const PHOTO_START = /"jpegBase64"\s*:\s*"/;
/** Characters held back at the end of a chunk, where a match of PHOTO_START may be incomplete. */
const OVERLAP_LENGTH = 256;

interface BackupVisitor {
  /** Receives consecutive parts of the document, with every `jpegBase64` value left empty. */
  onRecordText?(text: string): void;
  /** Receives each `jpegBase64` value as the file spells it, without its quotes. */
  onPhoto(escapedText: string, photoIndex: number): unknown;
  /** Receives the fraction of the file that was read. */
  onProgress?(progress: number): void;
}

/** Separates the photos of `file` from the rest, holding one chunk and one photo at a time. */
export async function scanBackup(
  file: ReadableFile,
  { onRecordText, onPhoto, onProgress }: BackupVisitor,
  chunkByteCount = CHUNK_BYTES,
): Promise<void> {
  const decoder = new TextDecoder();
  let pendingText = '';
  let isInPhoto = false;
  let photoIndex = 0;

  function takeText(length: number): string {
    const text = pendingText.slice(0, length);
    pendingText = pendingText.slice(length);
    return text;
  }

  /** Returns the index in `pendingText` at which a photo starts or ends, or -1. */
  function findBoundary(): number {
    if (isInPhoto) return pendingText.indexOf('"');
    const match = PHOTO_START.exec(pendingText);
    return match ? match.index + match[0].length : -1;
  }

  for (let offset = 0; offset < file.byteCount; offset += chunkByteCount) {
    onProgress?.(offset / file.byteCount);
    pendingText += decoder.decode(await file.readBytes(offset, chunkByteCount), { stream: true });

    for (let index = findBoundary(); index !== -1; index = findBoundary()) {
      const text = takeText(index);
      if (isInPhoto) await onPhoto(text, photoIndex++);
      else onRecordText?.(text);
      isInPhoto = !isInPhoto;
    }
    if (!isInPhoto && pendingText.length > OVERLAP_LENGTH) {
      const text = takeText(pendingText.length - OVERLAP_LENGTH);
      onRecordText?.(text);
    }
  }
  onRecordText?.(pendingText);
}
