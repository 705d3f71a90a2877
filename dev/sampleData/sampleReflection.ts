import { buildAssessmentResult, type AssessmentResult } from '~/domain/assessments';
import type { FocusSession } from '~/domain/focusSessions';
import { INSTRUMENT_IDS, INSTRUMENTS } from '~/domain/instruments';
import type { SafetyPlanItem } from '~/domain/safetyPlan';
import { customAffirmationStore, favoriteAffirmationStore } from '~/stores/affirmations';
import { assessmentResultStore } from '~/stores/assessmentResults';
import { focusSessionStore } from '~/stores/focusSessions';
import { journalEntryStore } from '~/stores/journalEntries';
import { personalBestStore } from '~/stores/personalBests';
import { safetyPlanItemStore } from '~/stores/safetyPlan';
import { toInstant } from '~/utils/dates';

import type { SampleContext } from './sampleContext';
import { createSampleJournalEntries } from './sampleJournalEntries';

const ASSESSMENT_INTERVAL_DAYS = 14;

// The numbers 555-0100 to 555-0199 are reserved for fiction.
const SAFETY_PLAN_ITEMS: Pick<SafetyPlanItem, 'section' | 'text' | 'phoneNumber'>[] = [
  { section: 'warningSigns', text: 'I stop answering messages' },
  { section: 'warningSigns', text: 'Three bad nights in a row' },
  { section: 'soloCoping', text: 'Make soup with the radio on' },
  { section: 'distractions', text: 'The library reading room' },
  { section: 'supporters', text: 'My sister', phoneNumber: '202-555-0142' },
  { section: 'professionals', text: 'My doctor', phoneNumber: '202-555-0177' },
  { section: 'surroundings', text: 'Stay with someone overnight' },
  { section: 'reasons', text: 'Long lunches with everyone' },
  { section: 'reasons', text: 'Seeing the garden in spring' },
];

function createSampleResults({ dates, getRandom, createId }: SampleContext): AssessmentResult[] {
  const assessmentDates = dates
    .slice(0, -1)
    .reverse()
    .filter((_, index) => index % ASSESSMENT_INTERVAL_DAYS === 0);

  return assessmentDates.flatMap((date, dateIndex) =>
    INSTRUMENT_IDS.map((instrument) => {
      const { items, options, selfHarmItemIndex } = INSTRUMENTS[instrument];
      const values = options.map(({ value }) => value).sort((first, second) => first - second);
      const severity = 0.15 + 0.06 * (dateIndex % 7);
      const answers = items.map((_, index) =>
        index === selfHarmItemIndex
          ? 0
          : values[Math.floor((severity + 0.4 * getRandom()) * values.length)]!,
      );
      const result = buildAssessmentResult(
        createId(),
        instrument,
        answers,
        toInstant(date, '19:00'),
      );
      return { ...result, updatedAt: result.takenAt };
    }),
  );
}

function createSampleSessions({
  dates,
  isDense,
  getRandom,
  pickItem,
  createId,
}: SampleContext): FocusSession[] {
  return dates.slice(0, -1).flatMap((localDate) =>
    ['10:00', '14:30']
      .filter(() => isDense || getRandom() < 0.3)
      .map((time) => {
        const startedAt = toInstant(localDate, time).toISOString();
        const completed = getRandom() < 0.8;
        const minutes = pickItem(completed ? [15, 25, 25, 50] : [9, 18]);
        return { id: createId(), startedAt, localDate, minutes, completed, updatedAt: startedAt };
      }),
  );
}

export async function addSampleReflection(context: SampleContext): Promise<void> {
  const updatedAt = context.now.toISOString();
  const createIdentity = () => ({ id: context.createId(), createdAt: updatedAt, updatedAt });

  await journalEntryStore.merge(createSampleJournalEntries(context));
  await assessmentResultStore.merge(createSampleResults(context));
  await focusSessionStore.merge(createSampleSessions(context));
  await safetyPlanItemStore.merge(
    SAFETY_PLAN_ITEMS.map((item) => ({ ...createIdentity(), ...item })),
  );
  await customAffirmationStore.merge([
    { ...createIdentity(), text: 'Things usually look smaller after a walk.' },
  ]);
  await favoriteAffirmationStore.merge([{ id: 'hardDays.weather', updatedAt }]);
  await personalBestStore.merge([
    { id: 'memory-1', score: 4, updatedAt },
    { id: 'sequence', score: 6, updatedAt },
  ]);
}
