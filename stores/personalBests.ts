import { isBetterScore, personalBestSchema, type PersonalBestId } from '~/domain/personalBests';

import { Collection } from './persistence/Collection';

export const personalBestStore = new Collection({
  name: 'personalBests',
  schema: personalBestSchema,
  portability: 'restorable',
  getPartitionKey: () => 'all',
});

/** Saves `score` if it beats the stored one. */
export async function recordGameScore(id: PersonalBestId, score: number): Promise<void> {
  await personalBestStore.loadRecords();
  const bestScore = personalBestStore.findRecord(id)?.score;
  if (isBetterScore(id, score, bestScore)) await personalBestStore.save({ id, score });
}
