import { z } from 'zod';

import type { LocalDate } from '~/utils/dates';

import { DAY_PERIODS, type DayPeriod } from './dayPeriod';
import { localDateSchema, localTimeSchema, recordSchema } from './records';

export const LIFE_ITEM_KINDS = ['dream', 'priority'] as const;
export const LIFE_AREAS = [
  'health',
  'relationships',
  'work',
  'growth',
  'home',
  'money',
  'leisure',
  'meaning',
] as const;
export const MAX_LIFE_ITEM_LENGTH = 200;

export const routineBlockSchema = recordSchema.extend({
  slot: z.enum(DAY_PERIODS),
  title: z.string().min(1),
  time: localTimeSchema.optional(),
  /** Ascending position within `slot`. Values can have gaps. */
  order: z.int(),
});

export const routineCompletionSchema = recordSchema.extend({
  blockId: z.string(),
  date: localDateSchema,
});

export const lifeItemSchema = recordSchema.extend({
  kind: z.enum(LIFE_ITEM_KINDS),
  area: z.enum(LIFE_AREAS),
  text: z.string().min(1),
  /** Ascending position within `area`. Values can have gaps. */
  rank: z.int(),
});

export type RoutineBlock = z.infer<typeof routineBlockSchema>;
export type RoutineBlockDraft = Omit<RoutineBlock, 'order' | 'updatedAt'>;
export type LifeItem = z.infer<typeof lifeItemSchema>;
export type LifeItemDraft = Omit<LifeItem, 'rank' | 'updatedAt'>;
export type LifeArea = LifeItem['area'];

export function getRoutineCompletionId(blockId: string, date: LocalDate): string {
  return `${blockId}:${date}`;
}

export function listSlotBlocks(blocks: readonly RoutineBlock[], slot: DayPeriod): RoutineBlock[] {
  return blocks
    .filter((block) => block.slot === slot)
    .sort((first, second) => first.order - second.order);
}

export function listAreaItems(items: readonly LifeItem[], area: LifeArea): LifeItem[] {
  return items
    .filter((item) => item.area === area)
    .sort((first, second) => first.rank - second.rank);
}
