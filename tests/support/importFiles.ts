import { strToU8, zipSync } from 'fflate';

/** A row has the fields `date`, `time`, `mood`, `activities` and `note`, all optional. */
export function createDaylioCsv(rows) {
  const lines = rows.map(
    ({ date = '2026-06-01', time = '20:39', mood = 'rad', activities = '', note = '' }) =>
      `${date},,,${time},${mood},${activities},"${note}"`,
  );
  return ['full_date,date,weekday,time,mood,activities,note', ...lines].join('\n');
}

/** Returns an archive of the habit "Swim". `checkmarks` has Loop's value for each date. */
export function createLoopZip(checkmarks, { frequency = '1,1', isArchived = false } = {}) {
  return zipSync({
    'Habits.csv': strToU8(
      `Position,Name,NumRepetitions,Interval,Archived?\n001,Swim,${frequency},${isArchived}`,
    ),
    '001 Swim/Checkmarks.csv': strToU8(Object.entries(checkmarks).join('\n')),
  });
}
