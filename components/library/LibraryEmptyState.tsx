import { useTranslation } from 'react-i18next';

import { EmptyState } from '~/components/common/EmptyState';
import { LoadingState } from '~/components/common/LoadingState';
import { useIsEmpty, useIsLoaded } from '~/hooks/useCollection';
import { libraryBookmarkStore } from '~/stores/library';

interface LibraryEmptyStateProps {
  isBookmarkedOnly?: boolean;
  onReset(): void;
}

export function LibraryEmptyState({ isBookmarkedOnly, onReset }: LibraryEmptyStateProps) {
  const { t } = useTranslation();
  const areBookmarksLoaded = useIsLoaded(libraryBookmarkStore);
  const hasNoBookmarks = useIsEmpty(libraryBookmarkStore);
  const reason = isBookmarkedOnly && hasNoBookmarks ? 'noBookmarks' : 'noResults';

  if (isBookmarkedOnly && !areBookmarksLoaded) return <LoadingState />;
  return (
    <EmptyState
      expression={reason === 'noResults' ? 3 : 'default'}
      title={t(`library.${reason}.title`)}
      message={t(`library.${reason}.message`)}
      action={{ label: t(`library.${reason}.action`), onPress: onReset }}
    />
  );
}
