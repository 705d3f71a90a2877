import { z } from 'zod';

import { photoNameSchema } from '~/domain/photoNames';
import { instantSchema } from '~/domain/records';

export const BACKUP_FORMAT_NAME = 'cirro-export';
export const MAX_BACKUP_BYTES = 2_000_000_000;
/** Limit on the text outside photos, which is parsed as one string. */
const MAX_RECORD_TEXT_LENGTH = 256_000_000;

/** The fields that every format version has. */
export const backupHeaderSchema = z.object({
  format: z.literal(BACKUP_FORMAT_NAME),
  formatVersion: z.int().positive(),
});

export const backupSchema = backupHeaderSchema.extend({
  exportedAt: instantSchema,
  /** False if a stored value or a photo could not be included. */
  isComplete: z.boolean(),
  /** Records by collection name. Each collection validates its own. */
  collections: z.record(z.string(), z.array(z.unknown())),
  photos: z.array(z.object({ name: photoNameSchema, jpegBase64: z.string() })),
});

export type Backup = z.infer<typeof backupSchema>;
type BackupErrorCode = 'damaged' | 'newerVersion' | 'tooLarge' | 'unrecognizedFormat';

/** A failure of the whole file. The UI translates `code`; `message` is for developers. */
export class BackupError extends Error {
  constructor(
    readonly code: BackupErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'BackupError';
  }
}

export function assertRecordTextLength(textLength: number): void {
  if (textLength > MAX_RECORD_TEXT_LENGTH) {
    throw new BackupError(
      'tooLarge',
      `textLength must be at most ${MAX_RECORD_TEXT_LENGTH}, received ${textLength}`,
    );
  }
}
