import { useTranslation } from 'react-i18next';

import { Button } from '~/components/common/Button';
import { SectionHeader } from '~/components/common/SectionHeader';
import type { Partnership } from '~/domain/partnerships';
import { usePartnerFeed } from '~/hooks/usePartnerFeed';

import { FeedList } from './FeedList';
import { PartnerErrorNotice } from './PartnerErrorNotice';

export function FeedSection({ partnership }: { partnership: Partnership }) {
  const { t } = useTranslation();
  const feed = usePartnerFeed(partnership);

  return (
    <>
      <SectionHeader title={t('together.feed.title')} />
      <FeedList items={feed.events.map((event) => ({ partnership, event }))} />
      <PartnerErrorNotice errorCode={feed.errorCode} />
      {feed.hasNextPage && (
        <Button
          variant="text"
          label={t('together.feed.more')}
          isPending={feed.isLoading}
          onPress={feed.loadNextPage}
        />
      )}
    </>
  );
}
