import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

/** A section title. `children` is an optional TextLink or SegmentedControl at its right. */
export function SectionHeader({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View className="-mb-1.5 min-h-11 flex-row flex-wrap items-center justify-between gap-x-3">
      <AppText role="heading" variant="section" className="shrink py-2">
        {title}
      </AppText>
      {children}
    </View>
  );
}
