import {
  getRoutineCompletionId,
  lifeItemSchema,
  listAreaItems,
  listSlotBlocks,
  routineBlockSchema,
  routineCompletionSchema,
  type LifeItem,
  type LifeItemDraft,
  type RoutineBlock,
  type RoutineBlockDraft,
} from '~/domain/planner';
import { getMonthKey, type LocalDate } from '~/utils/dates';
import { moveItem } from '~/utils/itemLists';

import { Collection } from './persistence/Collection';

export const routineBlockStore = new Collection({
  name: 'routineBlocks',
  schema: routineBlockSchema,
  portability: 'restorable',
  getPartitionKey: () => 'all',
  startupPartitionCount: Infinity,
});

export const routineCompletionStore = new Collection({
  name: 'routineCompletions',
  schema: routineCompletionSchema,
  portability: 'restorable',
  getPartitionKey: (completion) => getMonthKey(completion.date),
  startupPartitionCount: 1,
});

export const lifeItemStore = new Collection({
  name: 'lifeItems',
  schema: lifeItemSchema,
  portability: 'restorable',
  getPartitionKey: () => 'all',
});

/** A block that is new to its slot becomes the last. */
export function saveRoutineBlock(draft: RoutineBlockDraft): Promise<void> {
  const blocks = listSlotBlocks(routineBlockStore.getRecords(), draft.slot);
  const order = blocks.find(({ id }) => id === draft.id)?.order ?? (blocks.at(-1)?.order ?? 0) + 1;
  return routineBlockStore.save({ ...draft, title: draft.title.trim(), order });
}

export function moveRoutineBlock({ id, slot }: RoutineBlock, offset: number): Promise<void> {
  const blocks = moveItem(listSlotBlocks(routineBlockStore.getRecords(), slot), id, offset);
  return routineBlockStore.save(...blocks.map((block, index) => ({ ...block, order: index + 1 })));
}

/** The block is removed last, so an interrupted deletion can be repeated. */
export async function deleteRoutineBlock(blockId: string): Promise<void> {
  const completions = await routineCompletionStore.loadRecords();
  await routineCompletionStore.remove(
    completions.filter((completion) => completion.blockId === blockId).map(({ id }) => id),
  );
  await routineBlockStore.remove([blockId]);
}

export function toggleRoutineCompletion(blockId: string, date: LocalDate): Promise<void> {
  const id = getRoutineCompletionId(blockId, date);
  if (routineCompletionStore.findRecord(id)) return routineCompletionStore.remove([id]);
  return routineCompletionStore.save({ id, blockId, date });
}

/** An item that is new to its area becomes the last. */
export function saveLifeItem(draft: LifeItemDraft): Promise<void> {
  const items = listAreaItems(lifeItemStore.getRecords(), draft.area);
  const rank = items.find(({ id }) => id === draft.id)?.rank ?? (items.at(-1)?.rank ?? 0) + 1;
  return lifeItemStore.save({ ...draft, text: draft.text.trim(), rank });
}

export function moveLifeItem({ id, area }: LifeItem, offset: number): Promise<void> {
  const items = moveItem(listAreaItems(lifeItemStore.getRecords(), area), id, offset);
  return lifeItemStore.save(...items.map((item, index) => ({ ...item, rank: index + 1 })));
}
