import { z } from 'zod';

import { findPartitionPoint } from '~/utils/arrays';
import type { LocalDate } from '~/utils/dates';

export const instantSchema = z.iso.datetime({ precision: 3 });
export const localDateSchema = z.iso.date();
export const localTimeSchema = z.iso.time({ precision: -1 });

/** Fields of every stored record. Of two records with one `id`, the later `updatedAt` is kept. */
export const recordSchema = z.object({ id: z.string().min(1), updatedAt: instantSchema });

export type StoredRecord = z.infer<typeof recordSchema>;

/** A record before it is saved: the collection sets `updatedAt`. */
export type Unsaved<Item extends StoredRecord> = Omit<Item, 'updatedAt'>;

/** Returns the records from `startDate` to `endDate` inclusive. `records` must ascend by date. */
export function sliceByDateRange<Item extends { localDate: LocalDate }>(
  records: readonly Item[],
  startDate: LocalDate,
  endDate: LocalDate,
): Item[] {
  return records.slice(
    findPartitionPoint(records, (record) => record.localDate >= startDate),
    findPartitionPoint(records, (record) => record.localDate > endDate),
  );
}
