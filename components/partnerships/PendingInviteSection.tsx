import QrCode from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '~/components/common/ListGroup';
import { ListRow } from '~/components/common/ListRow';
import { SectionHeader } from '~/components/common/SectionHeader';
import { formatInviteCode, type PendingInvite } from '~/functions/src/contracts/invites';

import { formatExpiryDate } from './partnerLabels';

interface PendingInviteSectionProps {
  invites: readonly PendingInvite[];
  onSelect(invite: PendingInvite): void;
}

export function PendingInviteSection({ invites, onSelect }: PendingInviteSectionProps) {
  const { t } = useTranslation();

  if (invites.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('together.invite.pending')} />
      <ListGroup>
        {invites.map((invite) => (
          <ListRow
            key={invite.code}
            icon={QrCode}
            tone="primary"
            title={formatInviteCode(invite.code)}
            subtitle={t('together.invite.validity', { date: formatExpiryDate(invite) })}
            onPress={() => onSelect(invite)}
          />
        ))}
      </ListGroup>
    </>
  );
}
