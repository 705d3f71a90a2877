import { useTranslation } from 'react-i18next';

import { LinkRow } from '~/components/common/LinkRow';
import type { LibraryItem } from '~/domain/library';
import { joinDetails } from '~/utils/text';

import { LibraryCover } from './LibraryCover';
import { formatByline } from './libraryLabels';

export function LibraryItemRow({ item }: { item: LibraryItem }) {
  const { t } = useTranslation();

  return (
    <LinkRow
      href={`/library/${item.id}`}
      leading={<LibraryCover item={item} size="small" />}
      title={item.title}
      subtitle={joinDetails(t(`library.types.${item.type}`), formatByline(item))}
    />
  );
}
