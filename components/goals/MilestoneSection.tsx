import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';

import { ListGroup } from '~/components/common/ListGroup';
import type { Milestone } from '~/domain/goals';
import { createId } from '~/utils/ids';

import { GoalSection, type GoalEditingProps } from './GoalSection';
import { MilestoneRow } from './MilestoneRow';
import { MilestoneSheet } from './MilestoneSheet';

export function MilestoneSection({ goal, onUpdate }: GoalEditingProps) {
  const [editedMilestone, setEditedMilestone] = useState<Milestone>();

  return (
    <>
      <GoalSection
        name="milestones"
        icon={Flag}
        isEmpty={goal.milestones.length === 0}
        onAdd={() =>
          setEditedMilestone({ id: createId(), goalId: goal.id, title: '', done: false })
        }
      >
        <ListGroup>
          {goal.milestones.map((milestone) => (
            <MilestoneRow
              key={milestone.id}
              milestone={milestone}
              onUpdate={onUpdate}
              onPress={() => setEditedMilestone(milestone)}
            />
          ))}
        </ListGroup>
      </GoalSection>
      {editedMilestone && (
        <MilestoneSheet
          milestone={editedMilestone}
          onUpdate={onUpdate}
          onClose={() => setEditedMilestone(undefined)}
        />
      )}
    </>
  );
}
