import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { IconBadge } from '~/components/common/IconBadge';
import { ListGroup } from '~/components/common/ListGroup';
import type { RoutineSlot } from '~/domain/habits';
import { useIsTextLarge } from '~/hooks/useIsTextLarge';

import { SLOT_BADGES } from './slotBadges';

interface TimelineSlotProps extends PropsWithChildren {
  slot: RoutineSlot;
  isLast: boolean;
}

/** An icon disc beside a group of rows. Its line crosses the Screen's gap to the next slot. */
export function TimelineSlot({ slot, isLast, children }: TimelineSlotProps) {
  const isTextLarge = useIsTextLarge();

  if (isTextLarge) return <ListGroup>{children}</ListGroup>;
  return (
    <View className="flex-row gap-3">
      <View className="items-center">
        <IconBadge {...SLOT_BADGES[slot]} isRound />
        {!isLast && <View className="-mb-3 w-0.5 flex-1 bg-border" />}
      </View>
      <View className="flex-1">
        <ListGroup>{children}</ListGroup>
      </View>
    </View>
  );
}
