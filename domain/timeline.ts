import type { LocalDate, LocalTime } from '~/utils/dates';

import { ROUTINE_SLOTS, sortHabits, type Habit, type RoutineSlot } from './habits';
import { isDueToday } from './habitSchedule';
import { listSlotBlocks, type RoutineBlock } from './planner';

export type TimelineItem = { kind: 'block'; block: RoutineBlock } | { kind: 'habit'; habit: Habit };

interface TimelineSection {
  slot: RoutineSlot;
  items: TimelineItem[];
}

function isLaterThan(item: TimelineItem, time: LocalTime | undefined): boolean {
  const itemTime = item.kind === 'block' ? item.block.time : item.habit.reminderAt;
  return time !== undefined && itemTime !== undefined && itemTime > time;
}

/**
 * Returns the slots that have a block or a due habit. Blocks keep their order. A habit precedes
 * the first item with a later time than its reminder, and is last without one.
 */
export function buildTimeline(
  blocks: readonly RoutineBlock[],
  habits: readonly Habit[],
  today: LocalDate,
): TimelineSection[] {
  const dueHabits = sortHabits(habits).filter((habit) => isDueToday(habit, today));

  return ROUTINE_SLOTS.map((slot) => {
    const slotBlocks = slot === 'any' ? [] : listSlotBlocks(blocks, slot);
    const items = slotBlocks.map((block): TimelineItem => ({ kind: 'block', block }));
    for (const habit of dueHabits.filter(({ routineSlot }) => routineSlot === slot)) {
      const laterIndex = items.findIndex((item) => isLaterThan(item, habit.reminderAt));
      items.splice(laterIndex === -1 ? items.length : laterIndex, 0, { kind: 'habit', habit });
    }
    return { slot, items };
  }).filter(({ items }) => items.length > 0);
}
