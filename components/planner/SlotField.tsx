import { useTranslation } from 'react-i18next';

import { GroupLabel } from '~/components/common/GroupLabel';
import { RadioTiles } from '~/components/common/RadioTiles';
import type { RoutineSlot } from '~/domain/habits';

import { SLOT_BADGES } from './slotBadges';

interface SlotFieldProps<Slot> {
  slots: readonly Slot[];
  value: Slot;
  onChange: NoInfer<(slot: Slot) => void>;
}

export function SlotField<Slot extends RoutineSlot>({
  slots,
  value,
  onChange,
}: SlotFieldProps<Slot>) {
  const { t } = useTranslation();
  const getLabel = (slot: RoutineSlot) => t(`planner.slots.${slot}`);

  return (
    <>
      <GroupLabel title={t('planner.slot')} />
      <RadioTiles<Slot>
        label={t('planner.slot')}
        options={slots.map((slot) => ({
          value: slot,
          label: getLabel(slot),
          ...SLOT_BADGES[slot],
        }))}
        minColumnWidth={80}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
