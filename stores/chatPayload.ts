import { union } from 'es-toolkit/array/union';

import { listEnabledCategories, type ContextCategory } from '~/domain/aiConsent';
import { buildAiContext } from '~/domain/aiContext';
import type { ContextRecords } from '~/domain/aiContextSummaries';
import { selectHistory } from '~/domain/chat';
import type { ChatTurn } from '~/functions/src/contracts/chat';
import { toLocalDate } from '~/utils/dates';

import { getAiConsent } from './aiConsent';
import { assessmentResultStore } from './assessmentResults';
import { listThreadMessages } from './chat';
import { focusSessionStore } from './focusSessions';
import { goalStore } from './goals';
import { habitLogStore, habitStore } from './habits';
import { journalEntryStore } from './journalEntries';
import { libraryNoteStore } from './library';
import { moodEntryStore } from './moodEntries';
import { lifeItemStore, routineBlockStore } from './planner';

/** What accompanies a message. Sending and "See what's sent" both use it. */
export interface ChatPayload {
  context: string;
  history: ChatTurn[];
  /** The categories in `context`, and those that a reply in `history` can quote. */
  contextCategories: ContextCategory[];
}

async function loadContextRecords(): Promise<ContextRecords> {
  return {
    moodEntries: await moodEntryStore.loadRecords(),
    assessmentResults: await assessmentResultStore.loadRecords(),
    goals: await goalStore.loadRecords(),
    habits: await habitStore.loadRecords(),
    habitLogs: await habitLogStore.loadRecords(),
    journalEntries: await journalEntryStore.loadRecords(),
    libraryNotes: await libraryNoteStore.loadRecords(),
    routineBlocks: await routineBlockStore.loadRecords(),
    lifeItems: await lifeItemStore.loadRecords(),
    focusSessions: await focusSessionStore.loadRecords(),
  };
}

/** Uses the categories that `uid` has enabled once every record is loaded. */
export async function loadChatPayload(
  uid: string | undefined,
  threadId: string | undefined,
  now = new Date(),
): Promise<ChatPayload> {
  const records = await loadContextRecords();
  const enabledCategories = listEnabledCategories(getAiConsent(uid));
  const context = buildAiContext(records, enabledCategories, toLocalDate(now));
  const history = threadId ? selectHistory(listThreadMessages(threadId), enabledCategories) : [];
  const quotedCategories = history.flatMap((message) => message.contextCategories);

  return {
    context: context.text,
    history: history.map(({ role, text }) => ({ role, text })),
    contextCategories: union(context.categories, quotedCategories),
  };
}
