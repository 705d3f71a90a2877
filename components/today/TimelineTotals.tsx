import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { AppText } from '~/components/common/AppText';
import { getHabitLogId } from '~/domain/habits';
import { getRoutineCompletionId } from '~/domain/planner';
import type { StoredRecord } from '~/domain/records';
import type { TimelineItem } from '~/domain/timeline';
import { useToday } from '~/hooks/useToday';
import { habitLogStore } from '~/stores/habits';
import type { Collection } from '~/stores/persistence/Collection';
import { routineCompletionStore } from '~/stores/planner';

function useDoneCount<Item extends StoredRecord>(
  collection: Collection<Item>,
  ids: string[],
  isDone: (record: Item | undefined) => boolean,
): number {
  return useStore(
    collection.store,
    () => ids.filter((id) => isDone(collection.findRecord(id))).length,
  );
}

/** Counts the items that can have a completion. A reduce habit cannot. */
export function TimelineTotals({ items }: { items: readonly TimelineItem[] }) {
  const { t } = useTranslation();
  const today = useToday();
  const completionIds = items.flatMap((item) =>
    item.kind === 'block' ? getRoutineCompletionId(item.block.id, today) : [],
  );
  const logIds = items.flatMap((item) =>
    item.kind === 'habit' && item.habit.direction === 'build'
      ? getHabitLogId(item.habit.id, today)
      : [],
  );
  const doneCount =
    useDoneCount(routineCompletionStore, completionIds, Boolean) +
    useDoneCount(habitLogStore, logIds, (log) => log?.done === true);
  const totalCount = completionIds.length + logIds.length;

  if (totalCount === 0) return null;
  return (
    <AppText variant="compact" font="medium" color="accent">
      {t('today.timeline.progress', { doneCount, totalCount })}
    </AppText>
  );
}
