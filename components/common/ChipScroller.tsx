import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';

/** One row of chips that scrolls from screen edge to screen edge. It cancels the page gutter. */
export function ChipScroller({ children }: PropsWithChildren) {
  return (
    <View className="-mx-5">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-5"
      >
        {children}
      </ScrollView>
    </View>
  );
}
