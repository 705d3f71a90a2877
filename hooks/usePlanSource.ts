import { useEffect } from 'react';
import { useStore } from 'zustand';

import { convertHtmlToText } from '~/domain/journalHtml';
import { findLibraryItem } from '~/domain/libraryContent';
import type { StoredRecord } from '~/domain/records';
import { convertToTitle } from '~/domain/titles';
import { journalEntryStore } from '~/stores/journalEntries';
import type { Collection } from '~/stores/persistence/Collection';
import { lifeItemStore } from '~/stores/planner';

import { useRecord } from './useCollection';

export interface PlanSource {
  sourceId: string;
  title: string;
  isTruncated: boolean;
}

/** Without an `id`, it neither loads `collection` nor waits for it. */
function useSourceRecord<Item extends StoredRecord>(collection: Collection<Item>, id?: string) {
  const record = useRecord(collection, id);
  const isLoading = useStore(collection.store, ({ isLoaded }) => id !== undefined && !isLoaded);

  useEffect(() => {
    if (isLoading) void collection.loadRecords();
  }, [collection, isLoading]);
  return { record, isLoading };
}

function findLibraryActionTitle(reference: string): string | undefined {
  const [itemId = '', actionIndex] = reference.split(':');
  return findLibraryItem(itemId)?.actions[Number(actionIndex)]?.title;
}

/**
 * Resolves `lifeItem:<id>`, `journal:<id>` or `library:<itemId>:<actionIndex>` to the title of a
 * new habit or goal. Any other `sourceId`, or one without a record, gives no source.
 */
export function usePlanSource(sourceId = ''): { isLoading: boolean; source?: PlanSource } {
  const [, kind, reference = ''] = /^(\w+):(.+)$/.exec(sourceId) ?? [];
  const lifeItem = useSourceRecord(lifeItemStore, kind === 'lifeItem' ? reference : undefined);
  const entry = useSourceRecord(journalEntryStore, kind === 'journal' ? reference : undefined);

  function findText(): string | undefined {
    if (kind === 'library') return findLibraryActionTitle(reference);
    if (entry.record) return entry.record.title?.trim() || convertHtmlToText(entry.record.bodyHtml);
    return lifeItem.record?.text;
  }

  const text = findText();
  if (text === undefined) return { isLoading: lifeItem.isLoading || entry.isLoading };
  return { isLoading: false, source: { sourceId, ...convertToTitle(text) } };
}
