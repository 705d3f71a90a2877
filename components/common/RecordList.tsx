import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

import { FLOATING_CLEARANCE, PAGE_GUTTER } from '~/constants/theme';

const CONTENT_STYLE = { paddingHorizontal: PAGE_GUTTER, paddingBottom: FLOATING_CLEARANCE };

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
export function RecordList<Item extends { id: string }>(props: FlashListProps<Item>) {
  return (
    <FlashList
      keyExtractor={(item) => item.id}
      CellRendererComponent={Cell}
      contentContainerStyle={CONTENT_STYLE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // The default keeps the scroll position, which hides a record inserted at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
