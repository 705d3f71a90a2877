import { useWindowDimensions, View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import type { LibraryItem } from '~/domain/library';
import { joinDetails } from '~/utils/text';

import { LibraryCover } from './LibraryCover';
import { formatByline, formatLength } from './libraryLabels';

/** With less width than this at the current text size, the text wraps below the cover. */
const MIN_TEXT_WIDTH = 144;

interface ItemBannerProps {
  item: LibraryItem;
  /** Shown in upper case above the title. */
  label: string;
  titleRole?: 'heading';
}

export function ItemBanner({ item, label, titleRole }: ItemBannerProps) {
  const { fontScale } = useWindowDimensions();

  return (
    <View className="flex-row flex-wrap items-center gap-4 rounded-3xl bg-primaryContainer p-4">
      <LibraryCover item={item} size="large" />
      <View className="shrink grow gap-0.5" style={{ flexBasis: MIN_TEXT_WIDTH * fontScale }}>
        <AppText variant="label" className="uppercase tracking-[0.5px]">
          {label}
        </AppText>
        <AppText role={titleRole} variant="heading" font="serif">
          {item.title}
        </AppText>
        <AppText variant="secondary">{joinDetails(formatByline(item), formatLength(item))}</AppText>
      </View>
    </View>
  );
}
