import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '~/components/common/InlineNotice';
import { SectionHeader } from '~/components/common/SectionHeader';
import { listRecentFeedItems, type Partnership } from '~/domain/partnerships';

import { FeedList } from './FeedList';
import { PartnerCard } from './PartnerCard';

const RECENT_ITEM_COUNT = 3;

/** A card for each partner, and the latest events of all of them. */
export function PartnerOverview({ partnerships }: { partnerships: readonly Partnership[] }) {
  const { t } = useTranslation();

  return (
    <>
      {partnerships.map((partnership) => (
        <PartnerCard
          key={partnership.id}
          partnership={partnership}
          onOpen={() => router.navigate(`/together/${partnership.id}`)}
        />
      ))}
      <InlineNotice tone="success" icon={Lock} message={t('together.privacy')} />
      <SectionHeader title={t('together.feed.recent')} />
      <FeedList
        items={listRecentFeedItems(partnerships, RECENT_ITEM_COUNT)}
        isRecipientShown={partnerships.length > 1}
      />
    </>
  );
}
