import { View } from 'react-native';

import { Checkbox } from '~/components/common/Checkbox';
import { PressableScale } from '~/components/common/PressableScale';
import { RowContent } from '~/components/common/RowContent';
import { toggleMilestone, type Milestone, type GoalUpdater } from '~/domain/goals';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useToday } from '~/hooks/useToday';

import { formatDueDate } from './goalLabels';

interface MilestoneRowProps {
  milestone: Milestone;
  onUpdate: GoalUpdater;
  onPress(): void;
}

export function MilestoneRow({ milestone, onUpdate, onPress }: MilestoneRowProps) {
  const today = useToday();
  const { id, title, done, dueDate } = milestone;
  const toggle = useAsyncAction(() => onUpdate((goal) => toggleMilestone(goal, id, today)));

  return (
    <View className="-ml-0.5 flex-row items-center gap-2.5 py-0.5">
      <Checkbox label={title} isChecked={done} onToggle={toggle.run} />
      <PressableScale onPress={onPress} className="flex-1">
        <RowContent title={title} subtitle={dueDate && formatDueDate(dueDate, today)} />
      </PressableScale>
    </View>
  );
}
