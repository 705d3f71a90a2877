import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppIcon } from '~/components/common/AppIcon';
import { AppText } from '~/components/common/AppText';
import { useServices } from '~/context/ServicesContext';

interface StoredPhotoProps {
  name: string;
  contentFit: 'cover' | 'contain';
}

/** Fills its parent with a photo from the photo store. Its `key` must change with `name`. */
export function StoredPhoto({ name, contentFit }: StoredPhotoProps) {
  const { t } = useTranslation();
  const services = useServices();
  const [uri, setUri] = useState<string>();
  const [isMissing, setIsMissing] = useState(false);

  useEffect(() => {
    services.photoStore.findUri(name).then(
      (foundUri) => (foundUri ? setUri(foundUri) : setIsMissing(true)),
      () => setIsMissing(true),
    );
  }, [services, name]);

  if (isMissing) {
    return (
      <View className="flex-1 items-center justify-center gap-1 p-1">
        <AppIcon icon={ImageOff} color="textMuted" />
        <AppText variant="label" color="textMuted" className="text-center">
          {t('goals.photos.missing')}
        </AppText>
      </View>
    );
  }
  // A copy in the disk cache would outlive the deletion of the photo.
  return (
    <Image
      source={uri}
      accessibilityLabel=""
      cachePolicy="memory"
      contentFit={contentFit}
      style={{ flex: 1 }}
    />
  );
}
