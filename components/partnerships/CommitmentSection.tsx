import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '~/components/common/ListGroup';
import { ListRow } from '~/components/common/ListRow';
import { SectionHeader } from '~/components/common/SectionHeader';
import type { Commitment, Partnership } from '~/domain/partnerships';
import { MAX_COMMITMENTS } from '~/functions/src/contracts/commitments';

import { ActiveCommitmentSheet } from './ActiveCommitmentSheet';
import { NewCommitmentSheet } from './NewCommitmentSheet';
import { formatCommitment } from './partnerLabels';
import { ProposalSheet } from './ProposalSheet';
import { COMMITMENT_ICONS } from './templateIcons';

export function CommitmentSection({ partnership }: { partnership: Partnership }) {
  const { t } = useTranslation();
  const [isProposing, setIsProposing] = useState(false);
  const [selectedId, setSelectedId] = useState<string>();
  const { commitments, habitLinks, ownUid, partnerName: name } = partnership;
  const selectedCommitment = commitments.find(({ id }) => id === selectedId);
  const CommitmentSheet =
    selectedCommitment?.status === 'active' ? ActiveCommitmentSheet : ProposalSheet;

  function formatStatus({ id, status, proposerUid }: Commitment): string {
    if (status === 'proposed') {
      const key = proposerUid === ownUid ? 'proposedByUser' : 'proposedByPartner';
      return t(`together.commitments.${key}`, { name });
    }
    const count = habitLinks.filter(({ commitmentId }) => commitmentId === id).length;
    if (count === 0) return t('together.commitments.unlinked');
    return t('together.commitments.linked', { count });
  }

  return (
    <>
      <SectionHeader title={t('together.commitments.title')} />
      <ListGroup>
        {commitments.map((commitment) => (
          <ListRow
            key={commitment.id}
            icon={COMMITMENT_ICONS[commitment.templateId]}
            tone={commitment.status === 'active' ? 'success' : 'warning'}
            title={formatCommitment(commitment)}
            subtitle={formatStatus(commitment)}
            onPress={() => setSelectedId(commitment.id)}
          />
        ))}
        {commitments.length < MAX_COMMITMENTS && (
          <ListRow
            icon={Plus}
            tone="primary"
            title={t('together.commitments.propose')}
            subtitle={t('together.commitments.proposeHint')}
            onPress={() => setIsProposing(true)}
          />
        )}
      </ListGroup>
      {isProposing && (
        <NewCommitmentSheet partnership={partnership} onClose={() => setIsProposing(false)} />
      )}
      {selectedCommitment && (
        <CommitmentSheet
          partnership={partnership}
          commitment={selectedCommitment}
          onClose={() => setSelectedId(undefined)}
        />
      )}
    </>
  );
}
