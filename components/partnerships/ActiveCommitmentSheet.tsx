import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '~/components/common/AppText';
import { Button } from '~/components/common/Button';
import { ConfirmDialog } from '~/components/common/ConfirmDialog';
import { Sheet } from '~/components/common/Sheet';
import { isHabitLinked } from '~/domain/partnerSharing';
import { useCommitmentRequest } from '~/hooks/useCommitmentRequest';
import { setHabitLinked } from '~/stores/habitSharing';

import { HabitToggleList } from './HabitToggleList';
import { PartnerErrorNotice } from './PartnerErrorNotice';
import { formatCommitment } from './partnerLabels';
import type { CommitmentSheetProps } from './ProposalSheet';

/** Links the user's habits to a commitment, or ends it. */
export function ActiveCommitmentSheet({ partnership, commitment, onClose }: CommitmentSheetProps) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const ids = { partnershipId: partnership.id, commitmentId: commitment.id };
  const removal = useCommitmentRequest('endCommitment', ids);

  if (isConfirming) {
    return (
      <ConfirmDialog
        isOpen
        isDestructive
        title={t('together.commitments.endTitle')}
        message={t('together.commitments.endMessage')}
        confirmLabel={t('together.commitments.end')}
        isPending={removal.isPending}
        onConfirm={removal.run}
        onClose={() => setIsConfirming(false)}
      >
        <PartnerErrorNotice errorCode={removal.errorCode} />
      </ConfirmDialog>
    );
  }

  return (
    <Sheet
      isOpen
      title={formatCommitment(commitment)}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <AppText color="textMuted" className="text-center">
        {t('together.commitments.linkMessage', { name: partnership.partnerName })}
      </AppText>
      <HabitToggleList
        isOn={({ id }) => isHabitLinked(partnership, { habitId: id, commitmentId: commitment.id })}
        onChange={(habit, isOn) => setHabitLinked(habit, ids, isOn)}
      />
      <Button
        variant="dangerText"
        size="compact"
        label={t('together.commitments.end')}
        onPress={() => setIsConfirming(true)}
      />
    </Sheet>
  );
}
