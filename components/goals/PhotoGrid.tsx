import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppIcon } from '~/components/common/AppIcon';
import { PressableScale } from '~/components/common/PressableScale';

import { StoredPhoto } from './StoredPhoto';

interface PhotoGridProps {
  names: readonly string[];
  onRemove(name: string): void;
}

export function PhotoGrid({ names, onRemove }: PhotoGridProps) {
  const { t } = useTranslation();

  return (
    <View className="-m-1 flex-row flex-wrap">
      {names.map((name, index) => (
        <View key={name} className="w-[33.3%] p-1">
          <PressableScale
            aria-label={t('goals.photos.position', { number: index + 1, total: names.length })}
            onPress={() =>
              router.navigate({ pathname: '/goals/photos', params: { names: names.join(), name } })
            }
            className="aspect-square overflow-hidden rounded-2xl bg-primaryTint"
          >
            <StoredPhoto name={name} contentFit="cover" />
          </PressableScale>
          <PressableScale
            aria-label={t('goals.photos.remove', { number: index + 1 })}
            onPress={() => onRemove(name)}
            className="absolute right-0 top-0 h-11 w-11 items-center justify-center"
          >
            <View className="rounded-full bg-scrim p-1">
              <AppIcon icon={X} color="onPrimary" size={16} />
            </View>
          </PressableScale>
        </View>
      ))}
    </View>
  );
}
