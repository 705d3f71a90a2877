import { groupBy } from 'es-toolkit/array/groupBy';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupLabel } from '~/components/common/GroupLabel';
import { PageState } from '~/components/common/PageState';
import { Screen } from '~/components/common/Screen';
import { UnreadableDataNotice } from '~/components/common/UnreadableDataNotice';
import { HABIT_BADGES } from '~/components/habits/habitBadges';
import { HabitCard } from '~/components/habits/HabitCard';
import { sortHabits } from '~/domain/habits';
import { getHabitGroup, HABIT_GROUPS } from '~/domain/habitSchedule';
import { useIsEmpty, useRecords } from '~/hooks/useCollection';
import { habitStore } from '~/stores/habits';

const openEditor = () => router.navigate('/habits/edit');

export default function HabitListRoute() {
  const { t } = useTranslation();
  const habitsByGroup = groupBy(sortHabits(useRecords(habitStore)), getHabitGroup);
  const isEmpty = useIsEmpty(habitStore);

  return (
    <Screen
      title={t('habits.title')}
      floatingAction={
        isEmpty ? undefined : { label: t('habits.new'), icon: Plus, onPress: openEditor }
      }
    >
      <UnreadableDataNotice />
      {isEmpty && (
        <PageState
          badges={[HABIT_BADGES.footprints, HABIT_BADGES.water, HABIT_BADGES.dumbbell]}
          title={t('habits.empty.title')}
          message={t('habits.empty.message')}
          action={{ label: t('habits.empty.action'), onPress: openEditor }}
        />
      )}
      {HABIT_GROUPS.filter((group) => group in habitsByGroup).map((group) => (
        <Fragment key={group}>
          <GroupLabel title={t(`habits.groups.${group}`)} />
          {habitsByGroup[group].map((habit) => (
            <HabitCard key={habit.id} habit={habit} />
          ))}
        </Fragment>
      ))}
    </Screen>
  );
}
