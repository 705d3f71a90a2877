import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { Button } from '~/components/common/Button';
import { GroupLabel } from '~/components/common/GroupLabel';
import { IconButton } from '~/components/common/IconButton';
import { RadioChips } from '~/components/common/RadioChips';
import { Sheet } from '~/components/common/Sheet';
import { useServices } from '~/context/ServicesContext';
import type { Partnership } from '~/domain/partnerships';
import { COMMITMENT_TEMPLATE_IDS, MAX_WEEKLY_TARGET } from '~/functions/src/contracts/commitments';
import { useRequest } from '~/hooks/useRequest';
import { getFirstWeekday } from '~/utils/deviceLocale';

import { PartnerErrorNotice } from './PartnerErrorNotice';
import { formatCommitment } from './partnerLabels';
import { COMMITMENT_ICONS } from './templateIcons';

const DEFAULT_WEEKLY_TARGET = 3;

interface NewCommitmentSheetProps {
  partnership: Partnership;
  onClose(): void;
}

export function NewCommitmentSheet({ partnership, onClose }: NewCommitmentSheetProps) {
  const { t } = useTranslation();
  const { functionClient } = useServices();
  const request = useRequest();
  const unusedTemplateIds = COMMITMENT_TEMPLATE_IDS.filter((id) =>
    partnership.commitments.every((commitment) => commitment.templateId !== id),
  );
  const [templateId, setTemplateId] = useState(unusedTemplateIds[0] ?? 'keepHabit');
  const [weeklyTarget, setWeeklyTarget] = useState(DEFAULT_WEEKLY_TARGET);

  async function proposeCommitment(signal: AbortSignal) {
    await functionClient.callFunction(
      'proposeCommitment',
      { partnershipId: partnership.id, templateId, weeklyTarget, weekStartsOn: getFirstWeekday() },
      signal,
    );
    onClose();
  }

  return (
    <Sheet
      isOpen
      title={t('together.commitments.propose')}
      onClose={onClose}
      footer={
        <>
          <PartnerErrorNotice errorCode={request.errorCode} />
          <Button
            label={t('together.commitments.send')}
            isPending={request.isPending}
            onPress={() => request.run(proposeCommitment)}
          />
        </>
      }
    >
      <GroupLabel title={t('together.commitments.activity')} />
      <RadioChips
        label={t('together.commitments.activity')}
        options={unusedTemplateIds.map((value) => ({
          value,
          label: t(`together.commitments.names.${value}`),
          icon: COMMITMENT_ICONS[value],
        }))}
        value={templateId}
        onChange={setTemplateId}
      />
      <GroupLabel title={t('together.commitments.target')} />
      <View className="flex-row items-center gap-2 rounded-2xl bg-primaryTint p-3">
        <IconButton
          icon={Minus}
          label={t('together.commitments.decrease')}
          isDisabled={weeklyTarget === 1}
          onPress={() => setWeeklyTarget(weeklyTarget - 1)}
          className="bg-surface"
        />
        <AppText aria-live="polite" font="medium" className="flex-1 text-center">
          {formatCommitment({ templateId, weeklyTarget })}
        </AppText>
        <IconButton
          icon={Plus}
          label={t('together.commitments.increase')}
          isDisabled={weeklyTarget === MAX_WEEKLY_TARGET}
          onPress={() => setWeeklyTarget(weeklyTarget + 1)}
          className="bg-surface"
        />
      </View>
    </Sheet>
  );
}
