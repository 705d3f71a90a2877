import { IMPORTED_UPDATED_AT } from '~/domain/import/importedRecord';
import { createMoodEntry } from '~/tests/support/moodFactories';
import { listDatesEndingOn } from '~/utils/dates';

import { isExportReminderDue } from './exportStatus';

const ENTRIES = listDatesEndingOn('2026-06-30', 30).map((localDate) =>
  createMoodEntry({ localDate }),
);
const AFTER_FIRST_ENTRY = '2026-06-01T20:00:00.000Z';

it('is due with 30 dates of records', () => {
  expect(isExportReminderDue([ENTRIES], {})).toBe(true);
});

it('counts a date once across collections', () => {
  expect(isExportReminderDue([ENTRIES.slice(1), ENTRIES.slice(1)], {})).toBe(false);
});

it.each([
  ['export', { lastExport: { exportedAt: AFTER_FIRST_ENTRY, isComplete: true } }],
  ['dismissal', { reminderDismissedAt: AFTER_FIRST_ENTRY }],
])('ignores the records saved before the last %s', (_, status) => {
  expect(isExportReminderDue([ENTRIES], status)).toBe(false);
});

it('counts the records of an import that followed the last export', () => {
  const entries = ENTRIES.map((entry) => ({ ...entry, updatedAt: IMPORTED_UPDATED_AT }));
  const status = {
    lastExport: { exportedAt: '2026-07-01T12:00:00.000Z', isComplete: true },
    lastImportedAt: '2026-07-02T12:00:00.000Z',
  };

  expect(isExportReminderDue([entries], status)).toBe(true);
});
