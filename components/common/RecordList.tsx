import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { FLOATING_CLEARANCE, PAGE_GUTTER } from '~/constants/theme';

const CONTENT_STYLE = { paddingHorizontal: PAGE_GUTTER, paddingBottom: FLOATING_CLEARANCE };
const EMPTY_PAGE_STYLE = { ...CONTENT_STYLE, flexGrow: 1, paddingBottom: PAGE_GUTTER };

interface RecordListProps<Item> extends FlashListProps<Item> {
  /** Fills the height below the header while `data` is empty. */
  emptyPage?: ReactElement;
}

/**
 * Sends layout events to the current `onLayout` only. FlashList throws "index out of bounds" when
 * an event that was queued before `data` shrank reaches the handler of a removed index.
 */
function Cell({ index: _index, onLayout, ...props }: ViewProps & { index: number }) {
  const onLayoutRef = useRef(onLayout);

  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);

  return <View {...props} onLayout={(event) => onLayoutRef.current?.(event)} />;
}

/** A virtualised list with the page gutter, for a Screen with `layout="fixed"`. */
export function RecordList<Item extends { id: string }>({
  emptyPage,
  ...props
}: RecordListProps<Item>) {
  const isEmptyPageVisible = emptyPage !== undefined && props.data?.length === 0;

  return (
    <FlashList
      keyExtractor={(item) => item.id}
      CellRendererComponent={Cell}
      ListEmptyComponent={emptyPage}
      contentContainerStyle={isEmptyPageVisible ? EMPTY_PAGE_STYLE : CONTENT_STYLE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // The default keeps the scroll position, which hides a record inserted at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
