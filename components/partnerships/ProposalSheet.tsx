import { useTranslation } from 'react-i18next';

import { AppText } from '~/components/common/AppText';
import { Button } from '~/components/common/Button';
import { Mascot } from '~/components/common/Mascot';
import { Sheet } from '~/components/common/Sheet';
import type { Commitment, Partnership } from '~/domain/partnerships';
import { useCommitmentRequest } from '~/hooks/useCommitmentRequest';

import { PartnerErrorNotice } from './PartnerErrorNotice';
import { formatCommitment } from './partnerLabels';

export interface CommitmentSheetProps {
  partnership: Partnership;
  commitment: Commitment;
  onClose(): void;
}

/** Accepts or declines the partner's proposal, or withdraws the user's own. */
export function ProposalSheet({ partnership, commitment, onClose }: CommitmentSheetProps) {
  const { t } = useTranslation();
  const ids = { partnershipId: partnership.id, commitmentId: commitment.id };
  const acceptance = useCommitmentRequest('acceptCommitment', ids);
  const removal = useCommitmentRequest('endCommitment', ids);
  const isOwn = commitment.proposerUid === partnership.ownUid;

  return (
    <Sheet
      isOpen
      title={formatCommitment(commitment)}
      illustration={<Mascot size={96} />}
      onClose={onClose}
      footer={
        <>
          <PartnerErrorNotice errorCode={acceptance.errorCode ?? removal.errorCode} />
          {!isOwn && (
            <Button
              label={t('together.commitments.accept')}
              isDisabled={removal.isPending}
              isPending={acceptance.isPending}
              onPress={acceptance.run}
            />
          )}
          <Button
            variant="outlined"
            label={t(isOwn ? 'together.commitments.withdraw' : 'together.commitments.decline')}
            isDisabled={acceptance.isPending}
            isPending={removal.isPending}
            onPress={removal.run}
          />
        </>
      }
    >
      <AppText color="textMuted" className="text-center">
        {t('together.commitments.proposalMessage')}
      </AppText>
    </Sheet>
  );
}
