import { z } from 'zod';

import type { ReadableFile } from '~/utils/readableFile';

import {
  assertRecordTextLength,
  BACKUP_FORMAT_NAME,
  BackupError,
  backupHeaderSchema,
  backupSchema,
  MAX_BACKUP_BYTES,
  type Backup,
} from './backupFormat';
import { scanBackup } from './backupScanner';

const NON_BASE64_CHARACTER = /[^A-Za-z0-9+/=]/;
const NON_OBJECT_START = /^\s*[^\s{]/;

/** `photoNames` is in the order in which `scanBackup` visits the photos. */
export type BackupIndex = Omit<Backup, 'photos'> & { photoNames: string[] };

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new BackupError('damaged', 'text must be valid JSON');
  }
}

/** Returns the base64 of a photo that `scanBackup` visited. Some JSON tools escape its slashes. */
export function parsePhotoText(escapedText: string): string {
  const base64 = String(parseJson(`"${escapedText}"`));
  if (base64.length % 4 !== 0 || NON_BASE64_CHARACTER.test(base64)) {
    throw new BackupError('damaged', 'jpegBase64 must be valid base64');
  }
  return base64;
}

/** An engine may keep a whole chunk, with its photos, alive for as long as a slice of it. */
function copyText(text: string): string {
  return JSON.parse(JSON.stringify(text));
}

async function readRecordText(file: ReadableFile): Promise<string> {
  const parts: string[] = [];
  let textLength = 0;
  await scanBackup(file, {
    onPhoto: parsePhotoText,
    onRecordText(text) {
      // A video or an archive is refused at its first chunk.
      if (textLength === 0 && NON_OBJECT_START.test(text)) {
        throw new BackupError('unrecognizedFormat', 'file must contain a JSON object');
      }
      textLength += text.length;
      assertRecordTextLength(textLength);
      parts.push(copyText(text));
    },
  });
  return parts.join('');
}

/** Validates `file` and returns everything but the photo data. Rejects with `BackupError`. */
export async function readBackup(file: ReadableFile, maxVersion: number): Promise<BackupIndex> {
  if (file.byteCount > MAX_BACKUP_BYTES) {
    throw new BackupError(
      'tooLarge',
      `byteCount must be at most ${MAX_BACKUP_BYTES}, received ${file.byteCount}`,
    );
  }
  const text = await readRecordText(file);
  // Only a file that names the format is reported as damaged.
  const document = text.includes(BACKUP_FORMAT_NAME) ? parseJson(text) : undefined;

  const header = backupHeaderSchema.safeParse(document);
  if (header.error) throw new BackupError('unrecognizedFormat', z.prettifyError(header.error));
  if (header.data.formatVersion > maxVersion) {
    throw new BackupError(
      'newerVersion',
      `formatVersion must be at most ${maxVersion}, received ${header.data.formatVersion}`,
    );
  }

  const backup = backupSchema.safeParse(document);
  if (backup.error) throw new BackupError('damaged', z.prettifyError(backup.error));
  const { photos, ...fields } = backup.data;
  return { ...fields, photoNames: photos.map(({ name }) => name) };
}
