import Bookmark from 'lucide-react-native/icons/bookmark';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import { Chip } from '~/components/common/Chip';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useRecord } from '~/hooks/useCollection';
import { libraryBookmarkStore, setLibraryBookmark } from '~/stores/library';

export function BookmarkChip({ itemId }: { itemId: string }) {
  const { t } = useTranslation();
  const isBookmarked = useRecord(libraryBookmarkStore, itemId) !== undefined;
  const bookmarkToggle = useAsyncAction(() => setLibraryBookmark(itemId, !isBookmarked));

  return (
    <Chip
      role="checkbox"
      icon={isBookmarked ? Check : Bookmark}
      label={t(isBookmarked ? 'library.item.saved' : 'library.item.save')}
      isSelected={isBookmarked}
      onPress={bookmarkToggle.run}
    />
  );
}
