import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '~/components/common/InlineNotice';
import { LoadingState } from '~/components/common/LoadingState';
import { MAX_GOAL_PHOTO_COUNT } from '~/domain/goals';
import type { GoalPhotos } from '~/hooks/useGoalPhotos';
import { useOpenSettingsAction } from '~/hooks/useOpenSettingsAction';

import { GoalSection } from './GoalSection';
import { PhotoGrid } from './PhotoGrid';
import { RemovalDialog } from './RemovalDialog';

export function PhotoSection({ photos }: { photos: GoalPhotos }) {
  const { t } = useTranslation();
  const openSettingsAction = useOpenSettingsAction();
  const { names, errorCode, isAdding, addPhotos, removePhoto } = photos;
  const [removedName, setRemovedName] = useState<string>();

  return (
    <>
      <GoalSection
        name="photos"
        icon={ImagePlus}
        isEmpty={names.length === 0 && !isAdding && !errorCode}
        onAdd={addPhotos}
      >
        {errorCode && (
          <InlineNotice
            tone="warning"
            message={t(`goals.photos.problems.${errorCode}`, { limit: MAX_GOAL_PHOTO_COUNT })}
            action={errorCode === 'denied' ? openSettingsAction : undefined}
          />
        )}
        <PhotoGrid names={names} onRemove={setRemovedName} />
        {isAdding && <LoadingState />}
      </GoalSection>
      {removedName !== undefined && (
        <RemovalDialog
          onRemove={() => removePhoto(removedName)}
          onClose={() => setRemovedName(undefined)}
        />
      )}
    </>
  );
}
