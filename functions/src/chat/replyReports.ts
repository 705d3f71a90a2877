import { MS_PER_DAY } from '../contracts/localDates.ts';
import { createExpiryTimestamp, getReplyReports } from '../database.ts';
import { readEnvironment } from '../environment.ts';
import { defineUserOperation } from '../http/operations.ts';
import { enforceRateLimit } from '../http/rateLimit.ts';

const REPORT_LIFETIME_MS = 90 * MS_PER_DAY;

/** Stores the reason and the model, without the reporter's uid. */
export const reportReply = defineUserOperation('reportReply', async ({ reason }, uid) => {
  await enforceRateLimit('replyReports', uid);
  await getReplyReports().add({
    reason,
    model: readEnvironment('ai').AI_MODEL,
    createdAt: new Date().toISOString(),
    deleteAt: createExpiryTimestamp(REPORT_LIFETIME_MS),
  });
  return {};
});
