import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InlineNotice } from '~/components/common/InlineNotice';
import { Tag } from '~/components/common/Tag';
import { WebsiteButton } from '~/components/crisis/WebsiteButton';
import { isOriginalVideo, isTalk, type LibraryItem } from '~/domain/library';
import { formatHostname } from '~/domain/libraryCitations';

import { BookmarkChip } from './BookmarkChip';
import { ItemBanner } from './ItemBanner';
import { OriginalVideoCard } from './OriginalVideoCard';

export function ItemHeader({ item }: { item: LibraryItem }) {
  const { t } = useTranslation();

  return (
    <>
      <ItemBanner item={item} label={t(`library.types.${item.type}`)} titleRole="heading" />
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1.5">
        <View className="shrink flex-row flex-wrap gap-1.5">
          {item.topics.map((topic) => (
            <Tag key={topic} label={t(`library.topics.${topic}`)} />
          ))}
        </View>
        <BookmarkChip itemId={item.id} />
      </View>
      {item.contentNote ? (
        <InlineNotice
          tone="warning"
          title={t('library.item.contentNote')}
          message={item.contentNote}
        />
      ) : null}
      {isOriginalVideo(item) && <OriginalVideoCard video={item} />}
      {isTalk(item) && (
        <WebsiteButton
          url={item.url}
          variant="primary"
          size="regular"
          label={t('library.item.watch', { hostname: formatHostname(item.url) })}
        />
      )}
    </>
  );
}
