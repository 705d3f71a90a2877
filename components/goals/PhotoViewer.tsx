import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '~/components/common/AppText';
import { IconButton } from '~/components/common/IconButton';
import { NightScreen } from '~/components/common/NightScreen';

import { StoredPhoto } from './StoredPhoto';

interface PhotoViewerProps {
  names: readonly string[];
  initialName: string;
}

export function PhotoViewer({ names, initialName }: PhotoViewerProps) {
  const { t } = useTranslation();
  const [name, setName] = useState(initialName);
  const index = names.indexOf(name);
  const showAdjacent = (offset: number) => setName(names[index + offset] ?? name);
  const createSwipe = (direction: number, offset: number) =>
    Gesture.Fling()
      .direction(direction)
      .runOnJS(true)
      .onStart(() => showAdjacent(offset));

  return (
    <NightScreen
      title={t('goals.photos.title')}
      layout="fixed"
      footer={
        <View className="flex-row items-center">
          <IconButton
            icon={ChevronLeft}
            label={t('goals.photos.previous')}
            isDisabled={index === 0}
            onPress={() => showAdjacent(-1)}
            className="bg-highlight"
          />
          <AppText aria-live="polite" className="flex-1 text-center">
            {t('goals.photos.position', { number: index + 1, total: names.length })}
          </AppText>
          <IconButton
            icon={ChevronRight}
            label={t('goals.photos.next')}
            isDisabled={index === names.length - 1}
            onPress={() => showAdjacent(1)}
            className="bg-highlight"
          />
        </View>
      }
    >
      <GestureDetector
        gesture={Gesture.Race(createSwipe(Directions.LEFT, 1), createSwipe(Directions.RIGHT, -1))}
      >
        <View collapsable={false} className="flex-1">
          <StoredPhoto key={name} name={name} contentFit="contain" />
        </View>
      </GestureDetector>
    </NightScreen>
  );
}
