import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { PressableScale } from '~/components/common/PressableScale';
import { RowContent, type RowContentProps } from '~/components/common/RowContent';

interface SplitRowProps extends PropsWithChildren<RowContentProps> {
  onPress(): void;
}

/** A row whose text is one control and whose `children` are separate controls. */
export function SplitRow({ onPress, children, ...content }: SplitRowProps) {
  return (
    <View className="-mr-1.5 flex-row flex-wrap items-center justify-end gap-x-1.5">
      {/* The controls wrap onto their own line when they would leave the text less than its basis. */}
      <PressableScale
        onPress={onPress}
        className={`grow ${content.icon ? 'basis-36' : 'basis-[88px]'}`}
      >
        <RowContent {...content} />
      </PressableScale>
      <View className="flex-row items-center gap-1">{children}</View>
    </View>
  );
}
