import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { LinkRow } from '~/components/common/LinkRow';
import { TextLink } from '~/components/common/TextLink';
import { formatSchedule } from '~/components/habits/habitLabels';
import { DAY_PERIODS, type DayPeriod } from '~/domain/dayPeriod';
import { sortHabits } from '~/domain/habits';
import { isHabitActive } from '~/domain/habitSchedule';
import { listSlotBlocks } from '~/domain/planner';
import { useRecords } from '~/hooks/useCollection';
import { habitStore } from '~/stores/habits';
import { routineBlockStore } from '~/stores/planner';
import { joinDetails } from '~/utils/text';

import { RoutineBlockRow } from './RoutineBlockRow';
import { TimelineSlot } from './TimelineSlot';

/** The editable blocks of `slot`, followed by links to its habits. */
export function RoutineSlotEditor({ slot }: { slot: DayPeriod }) {
  const { t } = useTranslation();
  const blocks = listSlotBlocks(useRecords(routineBlockStore), slot);
  const habits = sortHabits(useRecords(habitStore)).filter(
    (habit) => habit.routineSlot === slot && isHabitActive(habit),
  );

  return (
    <TimelineSlot slot={slot} isLast={slot === DAY_PERIODS.at(-1)}>
      <View className="flex-row flex-wrap items-center justify-between">
        <AppText
          role="heading"
          variant="label"
          color="textMuted"
          className="uppercase tracking-[0.5px]"
        >
          {t(`planner.slots.${slot}`)}
        </AppText>
        <TextLink
          icon={Plus}
          label={t('common.add')}
          accessibilityLabel={t(`planner.routines.add.${slot}`)}
          onPress={() => router.navigate({ pathname: '/planner/block', params: { slot } })}
        />
      </View>
      {blocks.map((block, index) => (
        <RoutineBlockRow
          key={block.id}
          block={block}
          isFirst={index === 0}
          isLast={index === blocks.length - 1}
        />
      ))}
      {habits.map(({ id, title, days }) => (
        <LinkRow
          key={id}
          title={title}
          subtitle={joinDetails(t('habits.detailTitle'), formatSchedule(days))}
          href={`/habits/${id}`}
        />
      ))}
    </TimelineSlot>
  );
}
