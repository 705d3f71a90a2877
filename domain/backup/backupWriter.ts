import { chunk } from 'es-toolkit/array/chunk';

import {
  assertRecordTextLength,
  BACKUP_FORMAT_NAME,
  MAX_BACKUP_BYTES,
  type Backup,
} from './backupFormat';

const RECORDS_PER_WRITE = 200;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;
/** Upper bound of the text around one photo's data, and of the text that ends the document. */
const MAX_WRAPPER_LENGTH = 100;

export type AppendText = (text: string) => Promise<void>;

export interface BackupSource extends Pick<Backup, 'formatVersion' | 'exportedAt'> {
  collections: { name: string; records: readonly unknown[] }[];
  hasUnreadableRecords: boolean;
  photoNames: readonly string[];
  /** Resolves to undefined if the photo cannot be read. */
  readPhoto(name: string): Promise<string | undefined>;
}

/** Returns the length of the text that it wrote. */
async function writeRecords(source: BackupSource, appendText: AppendText): Promise<number> {
  let textLength = 0;

  function appendRecordText(text: string) {
    textLength += text.length;
    return appendText(text);
  }

  await appendRecordText(
    `{"format":"${BACKUP_FORMAT_NAME}","formatVersion":${source.formatVersion},` +
      `"exportedAt":"${source.exportedAt}",\n"collections":{`,
  );
  for (const [collectionIndex, { name, records }] of source.collections.entries()) {
    await appendRecordText(`${collectionIndex > 0 ? ',' : ''}\n${JSON.stringify(name)}:[`);
    for (const [batchIndex, batch] of chunk(records, RECORDS_PER_WRITE).entries()) {
      const lines = batch.map((record) => `\n${JSON.stringify(record)}`);
      await appendRecordText(`${batchIndex > 0 ? ',' : ''}${lines.join(',')}`);
    }
    await appendRecordText(']');
  }
  await appendRecordText('}');
  return textLength;
}

/** Writes the readable photos that fit in `maxByteCount`, and returns their number. */
async function writePhotos(
  source: BackupSource,
  appendText: AppendText,
  maxByteCount: number,
): Promise<number> {
  let photoCount = 0;
  let byteCount = 0;
  await appendText(',\n"photos":[');
  for (const name of source.photoNames) {
    const jpegBase64 = await source.readPhoto(name);
    const line = `${photoCount > 0 ? ',' : ''}\n${JSON.stringify({ name, jpegBase64 })}`;
    if (!jpegBase64 || byteCount + line.length > maxByteCount) continue;
    await appendText(line);
    photoCount += 1;
    byteCount += line.length;
  }
  await appendText(']');
  return photoCount;
}

/** Writes one JSON document within the limits of `readBackup`, holding one photo at a time. */
export async function writeBackup(
  source: BackupSource,
  appendText: AppendText,
): Promise<Pick<Backup, 'exportedAt' | 'isComplete'>> {
  const wrapperLength = (source.photoNames.length + 1) * MAX_WRAPPER_LENGTH;
  const recordTextLength = (await writeRecords(source, appendText)) + wrapperLength;
  assertRecordTextLength(recordTextLength);
  const freeByteCount = MAX_BACKUP_BYTES - recordTextLength * MAX_UTF8_BYTES_PER_CODE_UNIT;
  const photoCount = await writePhotos(source, appendText, freeByteCount);
  const isComplete = !source.hasUnreadableRecords && photoCount === source.photoNames.length;
  await appendText(`,\n"isComplete":${isComplete}}\n`);
  return { exportedAt: source.exportedAt, isComplete };
}
