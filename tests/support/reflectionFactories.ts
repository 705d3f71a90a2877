import { buildAssessmentResult } from '~/domain/assessments';
import { createJournalDraft } from '~/domain/journal';
import { toInstant } from '~/utils/dates';

export function createJournalEntry({
  localDate = '2026-06-01',
  id = `journal-${localDate}`,
  ...overrides
} = {}) {
  const draft = createJournalDraft(id, toInstant(localDate));
  return { ...draft, bodyHtml: '<p>A quiet day.</p>', updatedAt: draft.createdAt, ...overrides };
}

export function createAssessmentResult({
  instrument = 'GAD7',
  answers = [1, 1, 1, 1, 1, 1, 1],
  localDate = '2026-06-01',
  id = `${instrument}-${localDate}`,
} = {}) {
  const result = buildAssessmentResult(id, instrument, answers, toInstant(localDate));
  return { ...result, updatedAt: result.takenAt };
}
