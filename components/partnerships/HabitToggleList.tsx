import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { LinkRow } from '~/components/common/LinkRow';
import { ListGroup } from '~/components/common/ListGroup';
import { sortHabits, type Habit } from '~/domain/habits';
import { useRecords } from '~/hooks/useCollection';
import { habitStore } from '~/stores/habits';

import { HabitToggleRow } from './HabitToggleRow';

interface HabitToggleListProps {
  isOn(habit: Habit): boolean;
  onChange(habit: Habit, isOn: boolean): Promise<void>;
}

/** A switch for each habit. An archived habit is listed only while its switch is on. */
export function HabitToggleList({ isOn, onChange }: HabitToggleListProps) {
  const { t } = useTranslation();
  const habits = sortHabits(useRecords(habitStore)).filter(
    (habit) => !habit.isArchived || isOn(habit),
  );

  return (
    <ListGroup>
      {habits.map((habit) => (
        <HabitToggleRow key={habit.id} habit={habit} isOn={isOn(habit)} onChange={onChange} />
      ))}
      {habits.length === 0 && (
        <LinkRow
          icon={Plus}
          tone="primary"
          title={t('together.sharing.addHabit')}
          subtitle={t('together.sharing.noHabits')}
          href="/habits/edit"
        />
      )}
    </ListGroup>
  );
}
