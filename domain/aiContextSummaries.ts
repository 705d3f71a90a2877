import { countBy } from 'es-toolkit/array/countBy';
import { meanBy } from 'es-toolkit/math/meanBy';
import { sumBy } from 'es-toolkit/math/sumBy';

import { compareStrings } from '~/utils/arrays';
import { toLocalDate, type LocalDate } from '~/utils/dates';

import type { ContextCategory } from './aiConsent';
import { roundAssessmentScore, type AssessmentResult } from './assessments';
import type { FocusSession } from './focusSessions';
import { calculateGoalProgress } from './goalProgress';
import type { Goal } from './goals';
import type { Habit, HabitLog } from './habits';
import { isHabitActive } from './habitSchedule';
import { sortJournalEntries, type JournalEntry } from './journal';
import { convertHtmlToText } from './journalHtml';
import type { LibraryNote } from './library';
import { findLibraryItem } from './libraryContent';
import type { MoodEntry } from './mood';
import { countFeelings } from './moodStatistics';
import type { LifeItem, RoutineBlock } from './planner';
import type { StoredRecord } from './records';

const MAX_ENTRY_COUNT = 7;
const MAX_FEELING_COUNT = 5;

/** Everything that can reach the AI. Dated records other than journal entries must ascend. */
export interface ContextRecords {
  moodEntries: readonly MoodEntry[];
  assessmentResults: readonly AssessmentResult[];
  goals: readonly Goal[];
  habits: readonly Habit[];
  habitLogs: readonly HabitLog[];
  journalEntries: readonly JournalEntry[];
  libraryNotes: readonly LibraryNote[];
  routineBlocks: readonly RoutineBlock[];
  lifeItems: readonly LifeItem[];
  focusSessions: readonly FocusSession[];
}

type DatePredicate = (date: LocalDate) => boolean;
/** Returns lines in descending order of importance, because the last ones are cut first. */
type Summarizer = (records: ContextRecords, isRecent: DatePredicate) => string[];

function joinFields(...fields: (string | false | undefined)[]): string {
  return fields.filter(Boolean).join('; ');
}

/** Returns the records whose last change is recent, the latest first. */
function listRecentlyUpdated<Item extends StoredRecord>(
  records: readonly Item[],
  isRecent: DatePredicate,
): Item[] {
  return records
    .filter(({ updatedAt }) => isRecent(toLocalDate(new Date(updatedAt))))
    .sort((first, second) => compareStrings(second.updatedAt, first.updatedAt));
}

const summarizeMood: Summarizer = ({ moodEntries }, isRecent) => {
  const entries = moodEntries.filter(({ localDate }) => isRecent(localDate)).reverse();
  if (entries.length === 0) return [];
  const frequentFeelings = countFeelings(entries)
    .slice(0, MAX_FEELING_COUNT)
    .map(({ feeling }) => feeling)
    .join(', ');

  return [
    joinFields(
      `check-ins: ${entries.length}`,
      `average ${meanBy(entries, ({ score }) => score).toFixed(1)} of 5`,
      frequentFeelings && `often ${frequentFeelings}`,
    ),
    ...entries
      .slice(0, MAX_ENTRY_COUNT)
      .map(({ localDate, score, feelings, note }) =>
        joinFields(`${localDate}: ${score} of 5`, feelings.join(', '), note),
      ),
  ];
};

const summarizeAssessments: Summarizer = ({ assessmentResults }, isRecent) =>
  assessmentResults
    .filter(({ localDate }) => isRecent(localDate))
    .reverse()
    .map(
      ({ localDate, instrument, total, rangeLabel }) =>
        `${localDate}: ${instrument} total ${roundAssessmentScore(total)} (${rangeLabel})`,
    );

const summarizeGoals: Summarizer = ({ goals }, isRecent) =>
  listRecentlyUpdated(goals, isRecent)
    .filter(({ status }) => status !== 'archived')
    .map((goal) => {
      const progress = calculateGoalProgress(goal);
      return joinFields(
        `${goal.title}: ${goal.status}`,
        progress !== undefined && `${Math.round(progress * 100)}%`,
        goal.dueDate && `due ${goal.dueDate}`,
      );
    });

const summarizeHabits: Summarizer = ({ habits, habitLogs }, isRecent) => {
  const logCounts = countBy(
    habitLogs.filter(({ date }) => isRecent(date)),
    ({ habitId, done }) => `${habitId}:${done}`,
  );
  return habits
    .filter(isHabitActive)
    .map(({ id, title, direction }) =>
      direction === 'build'
        ? `${title}: building; days done: ${logCounts[`${id}:true`] ?? 0}`
        : `${title}: cutting down; slips: ${logCounts[`${id}:false`] ?? 0}`,
    );
};

const summarizeJournal: Summarizer = ({ journalEntries }, isRecent) =>
  sortJournalEntries(journalEntries.filter(({ localDate }) => isRecent(localDate)))
    .slice(0, MAX_ENTRY_COUNT)
    .map(
      ({ localDate, title, bodyHtml }) =>
        `${localDate}: ${joinFields(title, convertHtmlToText(bodyHtml))}`,
    );

const summarizeLibraryNotes: Summarizer = ({ libraryNotes }, isRecent) =>
  listRecentlyUpdated(libraryNotes, isRecent).map(({ itemId, text }) =>
    joinFields(findLibraryItem(itemId)?.title, text),
  );

const summarizePlanner: Summarizer = ({ lifeItems, routineBlocks }, isRecent) => [
  ...listRecentlyUpdated(lifeItems, isRecent).map(({ kind, text }) => `${kind}: ${text}`),
  ...listRecentlyUpdated(routineBlocks, isRecent).map(
    ({ slot, title }) => `${slot} routine: ${title}`,
  ),
];

const summarizeFocus: Summarizer = ({ focusSessions }, isRecent) => {
  const sessions = focusSessions.filter(({ localDate }) => isRecent(localDate));
  if (sessions.length === 0) return [];
  return [
    joinFields(
      `sessions: ${sessions.length}`,
      `completed: ${sessions.filter(({ completed }) => completed).length}`,
      `minutes: ${sumBy(sessions, ({ minutes }) => minutes)}`,
    ),
  ];
};

/** The text is addressed to the AI provider, so it is not translated. */
export const CONTEXT_SECTIONS: Record<ContextCategory, { title: string; summarize: Summarizer }> = {
  mood: { title: 'Mood', summarize: summarizeMood },
  assessments: { title: 'Assessments', summarize: summarizeAssessments },
  goals: { title: 'Goals', summarize: summarizeGoals },
  habits: { title: 'Habits', summarize: summarizeHabits },
  journal: { title: 'Journal', summarize: summarizeJournal },
  libraryNotes: { title: 'Library notes', summarize: summarizeLibraryNotes },
  planner: { title: 'Planner', summarize: summarizePlanner },
  focus: { title: 'Focus', summarize: summarizeFocus },
};
