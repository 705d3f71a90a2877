import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Checkbox } from '~/components/common/Checkbox';
import { SplitRow } from '~/components/common/SplitRow';
import { getRoutineCompletionId, type RoutineBlock } from '~/domain/planner';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useRecord } from '~/hooks/useCollection';
import { useToday } from '~/hooks/useToday';
import { routineCompletionStore, toggleRoutineCompletion } from '~/stores/planner';
import { formatTime } from '~/utils/dateFormats';
import { joinDetails } from '~/utils/text';

export function BlockTimelineRow({ block }: { block: RoutineBlock }) {
  const { t } = useTranslation();
  const today = useToday();
  const completion = useRecord(routineCompletionStore, getRoutineCompletionId(block.id, today));
  const toggle = useAsyncAction(() => toggleRoutineCompletion(block.id, today));

  return (
    <SplitRow
      title={block.title}
      subtitle={joinDetails(t(`planner.slots.${block.slot}`), block.time && formatTime(block.time))}
      onPress={() => router.navigate({ pathname: '/planner/block', params: { id: block.id } })}
    >
      <Checkbox label={block.title} isChecked={completion !== undefined} onToggle={toggle.run} />
    </SplitRow>
  );
}
