import type { PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useIsTextLarge } from '~/hooks/useIsTextLarge';

import { PressableScale } from './PressableScale';
import { RowContent, type RowContentProps } from './RowContent';

const MIN_TEXT_WIDTH = 84;
/** An IconBadge and the gap after it. */
const BADGE_WIDTH = 52;

interface SplitRowProps extends PropsWithChildren<RowContentProps> {
  onPress(): void;
}

/**
 * A row whose text is one control and whose `children` are separate controls. They wrap onto their
 * own line when they would leave the text too narrow.
 */
export function SplitRow({ onPress, children, ...content }: SplitRowProps) {
  const { fontScale } = useWindowDimensions();
  const isTextLarge = useIsTextLarge();
  const flexBasis = MIN_TEXT_WIDTH * fontScale + (content.icon ? BADGE_WIDTH : 0);

  return (
    <View className="-mr-1.5 flex-row flex-wrap items-center justify-end gap-x-1.5">
      <PressableScale onPress={onPress} className="shrink grow" style={{ flexBasis }}>
        <RowContent {...content} />
      </PressableScale>
      <View className={`max-w-full flex-row items-center gap-1 ${isTextLarge ? 'py-2' : 'py-0'}`}>
        {children}
      </View>
    </View>
  );
}
