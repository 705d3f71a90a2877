import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import type { LibraryItem } from '~/domain/library';

import { LibraryItemRow } from './LibraryItemRow';

interface LibraryResultRowProps {
  item: LibraryItem;
  isFirst: boolean;
  isLast: boolean;
}

/** One segment of a card that looks like a ListGroup, for a virtualised list. */
export function LibraryResultRow({ item, isFirst, isLast }: LibraryResultRowProps) {
  const topClassName = isFirst ? 'rounded-t-2xl border-t' : '';
  const bottomClassName = isLast ? 'rounded-b-2xl border-b' : '';

  return (
    <View className={`border-x border-border bg-surface px-4 ${topClassName} ${bottomClassName}`}>
      {!isFirst && <Divider bold />}
      <LibraryItemRow item={item} />
    </View>
  );
}
