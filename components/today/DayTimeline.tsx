import { useTranslation } from 'react-i18next';

import { SectionHeader } from '~/components/common/SectionHeader';
import { TimelineSlot } from '~/components/planner/TimelineSlot';
import { buildTimeline } from '~/domain/timeline';
import { useRecords } from '~/hooks/useCollection';
import { useToday } from '~/hooks/useToday';
import { habitStore } from '~/stores/habits';
import { routineBlockStore } from '~/stores/planner';

import { BlockTimelineRow } from './BlockTimelineRow';
import { HabitTimelineRow } from './HabitTimelineRow';
import { TimelineTotals } from './TimelineTotals';
import { TodayGoals } from './TodayGoals';

export function DayTimeline() {
  const { t } = useTranslation();
  const today = useToday();
  const sections = buildTimeline(useRecords(routineBlockStore), useRecords(habitStore), today);

  return (
    <>
      <SectionHeader title={t('today.timeline.title')}>
        <TimelineTotals items={sections.flatMap(({ items }) => items)} />
      </SectionHeader>
      {sections.map(({ slot, items }, index) => (
        <TimelineSlot key={slot} slot={slot} isLast={index === sections.length - 1}>
          {items.map((item) =>
            item.kind === 'block' ? (
              <BlockTimelineRow key={item.block.id} block={item.block} />
            ) : (
              <HabitTimelineRow key={item.habit.id} habit={item.habit} />
            ),
          )}
        </TimelineSlot>
      ))}
      <TodayGoals isTimelineEmpty={sections.length === 0} />
    </>
  );
}
