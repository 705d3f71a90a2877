import {
  getRoutineCompletionId,
  type LifeItemDraft,
  type RoutineBlockDraft,
} from '~/domain/planner';
import { lifeItemStore, routineBlockStore, routineCompletionStore } from '~/stores/planner';

import type { SampleContext } from './sampleContext';

const ROUTINE_BLOCKS: Omit<RoutineBlockDraft, 'id'>[] = [
  { slot: 'afternoon', title: 'Lunch away from desk', time: '12:30' },
  { slot: 'evening', title: 'Tidy for five minutes' },
  { slot: 'evening', title: 'Dim the lights', time: '21:30' },
];

const LIFE_ITEMS: Omit<LifeItemDraft, 'id'>[] = [
  { area: 'health', kind: 'priority', text: 'Get to bed at a steady time' },
  { area: 'health', kind: 'dream', text: 'Feel fit enough to run for fun' },
  { area: 'relationships', kind: 'priority', text: 'Call home every week' },
  { area: 'work', kind: 'priority', text: 'Finish on time most days' },
  { area: 'work', kind: 'dream', text: 'Work four days a week' },
  {
    area: 'leisure',
    kind: 'dream',
    text: 'Walk a long coastal path in one go, with a small tent, a sketchbook and no plans for the evenings',
  },
];

export async function addSamplePlanner(context: SampleContext): Promise<void> {
  const { dates, now, getRandom } = context;
  const updatedAt = now.toISOString();
  const blocks = ROUTINE_BLOCKS.map((block, order) => ({
    ...block,
    id: `sample-block-${order}`,
    order,
    updatedAt,
  }));
  const completions = dates
    .slice(0, -1)
    .flatMap((date) =>
      blocks
        .filter(() => getRandom() < 0.7)
        .map(({ id }) => ({ id: getRoutineCompletionId(id, date), blockId: id, date, updatedAt })),
    );

  await routineBlockStore.merge(blocks);
  await routineCompletionStore.merge(completions);
  await lifeItemStore.merge(
    LIFE_ITEMS.map((item, rank) => ({ ...item, id: `sample-life-${rank}`, rank, updatedAt })),
  );
}
