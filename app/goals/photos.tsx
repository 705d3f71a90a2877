import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { MissingRecordScreen } from '~/components/common/MissingRecordScreen';
import { PhotoViewer } from '~/components/goals/PhotoViewer';
import { isPhotoName } from '~/domain/photoNames';

/** Takes photo names instead of a goal id, so that it can show the photos of an unsaved draft. */
export default function GoalPhotosRoute() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ names?: string; name?: string }>();
  const names = String(params.names).split(',').filter(isPhotoName);
  const initialName = names.find((name) => name === params.name);

  if (!initialName) return <MissingRecordScreen title={t('goals.photos.title')} isLoaded />;
  return <PhotoViewer names={names} initialName={initialName} />;
}
