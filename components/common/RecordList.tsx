import { FlashList, type FlashListProps } from '@shopify/flash-list';

import { FLOATING_CLEARANCE, PAGE_GUTTER } from '~/constants/theme';

const CONTENT_STYLE = { paddingHorizontal: PAGE_GUTTER, paddingBottom: FLOATING_CLEARANCE };

/** A virtualised list with the page gutter, for a Screen with `layout="fixed"`. */
export function RecordList<Item extends { id: string }>(props: FlashListProps<Item>) {
  return (
    <FlashList
      keyExtractor={(item) => item.id}
      contentContainerStyle={CONTENT_STYLE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // The default keeps the scroll position, which hides a record inserted at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
