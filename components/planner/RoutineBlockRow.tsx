import { router } from 'expo-router';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';

import { IconButton } from '~/components/common/IconButton';
import { ListRow } from '~/components/common/ListRow';
import { SplitRow } from '~/components/common/SplitRow';
import type { RoutineBlock } from '~/domain/planner';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { moveRoutineBlock } from '~/stores/planner';
import { formatTime } from '~/utils/dateFormats';
import { playSelectionHaptic } from '~/utils/haptics';

interface RoutineBlockRowProps {
  block: RoutineBlock;
  isFirst: boolean;
  isLast: boolean;
}

export function RoutineBlockRow({ block, isFirst, isLast }: RoutineBlockRowProps) {
  const { t } = useTranslation();
  const { id, title, time } = block;
  const move = useAsyncAction((offset: number) => {
    playSelectionHaptic();
    return moveRoutineBlock(block, offset);
  });
  const rowProps = {
    title,
    subtitle: time && formatTime(time),
    onPress: () => router.navigate({ pathname: '/planner/block', params: { id } }),
  };

  if (isFirst && isLast) return <ListRow {...rowProps} />;
  return (
    <SplitRow {...rowProps}>
      <IconButton
        icon={ArrowUp}
        color="textMuted"
        label={t('planner.routines.moveUp', { title })}
        isDisabled={isFirst}
        onPress={() => move.run(-1)}
      />
      <IconButton
        icon={ArrowDown}
        color="textMuted"
        label={t('planner.routines.moveDown', { title })}
        isDisabled={isLast}
        onPress={() => move.run(1)}
      />
    </SplitRow>
  );
}
