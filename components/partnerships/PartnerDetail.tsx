import Eye from 'lucide-react-native/icons/eye';
import { useTranslation } from 'react-i18next';

import { LinkRow } from '~/components/common/LinkRow';
import { ListGroup } from '~/components/common/ListGroup';
import { SectionHeader } from '~/components/common/SectionHeader';
import type { Partnership } from '~/domain/partnerships';

import { CommitmentSection } from './CommitmentSection';
import { EndPartnershipRow } from './EndPartnershipRow';
import { FeedSection } from './FeedSection';
import { PartnerCard } from './PartnerCard';

export function PartnerDetail({ partnership }: { partnership: Partnership }) {
  const { t } = useTranslation();
  const count = partnership.sharedHabitIds.length;

  return (
    <>
      <PartnerCard partnership={partnership} />
      <CommitmentSection partnership={partnership} />
      <SectionHeader title={t('together.sharing.title')} />
      <ListGroup>
        <LinkRow
          icon={Eye}
          tone="info"
          title={t('together.sharing.row')}
          subtitle={
            count > 0 ? t('together.sharing.summary', { count }) : t('together.sharing.none')
          }
          href={{ pathname: '/together/sharing', params: { id: partnership.id } }}
        />
        <EndPartnershipRow partnership={partnership} />
      </ListGroup>
      <FeedSection partnership={partnership} />
    </>
  );
}
