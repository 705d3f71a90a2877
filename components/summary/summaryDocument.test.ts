import { collectSummaryData, SUMMARY_SECTION_IDS } from '~/domain/appointmentSummary';
import { convertTextToHtml } from '~/domain/journalHtml';
import { createMoodEntry } from '~/tests/support/moodFactories';
import { createHabit, createHabitLogs } from '~/tests/support/planningFactories';
import { createAssessmentResult, createJournalEntry } from '~/tests/support/reflectionFactories';

import { buildSummaryDocument } from './summaryDocument';
import { renderSummaryHtml } from './summaryHtml';

const NO_RECORDS = {
  moodEntries: [],
  habits: [],
  habitLogs: [],
  healthSummaries: [],
  assessmentResults: [],
  journalEntries: [],
  note: '',
};

/** The period is 22 May to 4 June 2026. */
function buildDocument(records, sectionIds = SUMMARY_SECTION_IDS) {
  const data = collectSummaryData({ ...NO_RECORDS, ...records }, 14, '2026-06-04');
  return buildSummaryDocument(data, sectionIds);
}

const buildSection = (sectionId, records) => buildDocument(records, [sectionId]).sections[0];

it('averages the daily means inside the period', () => {
  const moodEntries = [
    createMoodEntry({ localDate: '2026-05-21', score: 5 }),
    createMoodEntry({ localDate: '2026-05-22', score: 1 }),
    createMoodEntry({ localDate: '2026-06-04', score: 4 }),
    createMoodEntry({ localDate: '2026-06-04', localTime: '20:00', score: 4 }),
  ];

  expect(buildSection('mood', { moodEntries }).text).toBe(
    'Daily average 2.5 out of 5 (5 is best), from 3 check-ins on 2 of 14 days.',
  );
});

it('compares a score with a result from before the period', () => {
  const assessmentResults = [
    createAssessmentResult({ localDate: '2026-04-01', answers: [2, 2, 2, 2, 1, 1, 1] }),
    createAssessmentResult(),
  ];

  expect(buildSection('assessments', { assessmentResults }).rows).toEqual([
    {
      label: 'GAD-7 · June 1',
      value: '7 of 21',
      detail: 'Mild anxiety symptoms. 4 lower than on April 1, 2026.',
    },
  ]);
});

it('prints a self-harm answer before the range "minimal"', () => {
  const answers = [0, 0, 0, 0, 0, 0, 0, 0, 1];
  const assessmentResults = [createAssessmentResult({ instrument: 'PHQ9', answers })];

  expect(renderSummaryHtml(buildDocument({ assessmentResults }))).toMatch(
    /Reported thoughts of death or self-harm.*Minimal depression symptoms/,
  );
});

it('counts a habit over its due dates', () => {
  const habit = createHabit();
  const records = { habits: [habit], habitLogs: createHabitLogs(habit, ['2026-06-02']) };

  expect(buildSection('habits', records).rows[0].value).toBe('1 of 3 days');
});

it('averages a health total over the days that have it', () => {
  const healthSummaries = [
    { date: '2026-06-01', steps: 4000 },
    { date: '2026-06-02' },
    { date: '2026-06-03', steps: 6000 },
  ];

  expect(buildSection('health', { healthSummaries }).rows).toEqual([
    { label: 'Steps', value: '5,000', detail: 'Daily average over 2 days · 10,000 in total' },
  ]);
});

it('says that it is not a diagnosis', () => {
  expect(renderSummaryHtml(buildDocument({}))).toContain('not a diagnosis');
});

it('escapes each of the five texts that a user writes', () => {
  const text = '<img src=x> & more';
  const document = buildDocument({
    note: text,
    moodEntries: [createMoodEntry({ feelings: [text] })],
    habits: [createHabit({ title: text })],
    journalEntries: [createJournalEntry({ title: text, bodyHtml: convertTextToHtml(text) })],
  });

  expect(renderSummaryHtml(document).match(/&lt;img src=x&gt; &amp; more/g)).toHaveLength(5);
});
