import { clamp } from 'es-toolkit/math/clamp';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions, View, type ListRenderItemInfo } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { AppText } from '~/components/common/AppText';
import { IconButton } from '~/components/common/IconButton';
import { PageState } from '~/components/common/PageState';
import { ANIMATION_DURATION_MS, PAGE_GUTTER } from '~/constants/theme';
import type { Affirmation, AffirmationFilter } from '~/domain/affirmations';
import { useAffirmations } from '~/hooks/useAffirmations';

import { AffirmationCard } from './AffirmationCard';

const SIDE_INSET = 40;
const NEIGHBOR_SCALE = 0.9;

export function AffirmationCarousel({ filter }: { filter: AffirmationFilter }) {
  const { t } = useTranslation();
  const affirmations = useAffirmations(filter);
  const isMotionReduced = useReducedMotion();
  const cardWidth = useWindowDimensions().width - 2 * SIDE_INSET;
  const listRef = useRef<FlatList<Affirmation>>(null);
  const [currentIndex, setCurrentIndex] = useState(0);
  const lastIndex = affirmations.length - 1;

  function scrollToCard(index: number) {
    listRef.current?.scrollToOffset({ offset: index * cardWidth, animated: !isMotionReduced });
  }

  function renderCard({ item, index }: ListRenderItemInfo<Affirmation>) {
    return (
      <Animated.View
        style={{
          width: cardWidth,
          transform: [{ scale: index === currentIndex ? 1 : NEIGHBOR_SCALE }],
          transitionProperty: 'transform',
          transitionDuration: isMotionReduced ? 0 : ANIMATION_DURATION_MS,
        }}
      >
        <AffirmationCard affirmation={item} />
      </Animated.View>
    );
  }

  if (affirmations.length === 0) {
    const key = filter === 'favorites' ? 'favorites' : 'custom';
    return (
      <PageState
        title={t(`affirmations.empty.${key}.title`)}
        message={t(`affirmations.empty.${key}.message`)}
      />
    );
  }
  return (
    <>
      <FlatList
        ref={listRef}
        horizontal
        data={affirmations}
        renderItem={renderCard}
        getItemLayout={(_, index) => ({
          index,
          length: cardWidth,
          offset: SIDE_INSET + index * cardWidth,
        })}
        initialNumToRender={2}
        windowSize={5}
        snapToInterval={cardWidth}
        decelerationRate="fast"
        disableIntervalMomentum
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setCurrentIndex(clamp(Math.round(nativeEvent.contentOffset.x / cardWidth), 0, lastIndex))
        }
        style={{ marginHorizontal: -PAGE_GUTTER }}
        contentContainerStyle={{ paddingHorizontal: SIDE_INSET }}
      />
      <View className="-mb-4 flex-row items-center justify-center gap-4">
        <IconButton
          icon={ChevronLeft}
          color="accent"
          label={t('affirmations.previous')}
          isDisabled={currentIndex === 0}
          onPress={() => scrollToCard(currentIndex - 1)}
        />
        <AppText aria-live="polite" variant="secondary" color="textMuted">
          {t('affirmations.position', { number: currentIndex + 1, total: affirmations.length })}
        </AppText>
        <IconButton
          icon={ChevronRight}
          color="accent"
          label={t('affirmations.next')}
          isDisabled={currentIndex === lastIndex}
          onPress={() => scrollToCard(currentIndex + 1)}
        />
      </View>
    </>
  );
}
