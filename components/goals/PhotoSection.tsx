import { noop } from 'es-toolkit/function/noop';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '~/components/common/InlineNotice';
import { LoadingState } from '~/components/common/LoadingState';
import { useServices } from '~/context/ServicesContext';
import { MAX_GOAL_PHOTO_COUNT } from '~/domain/goals';
import type { GoalPhotos } from '~/hooks/useGoalPhotos';

import { GoalSection } from './GoalSection';
import { PhotoGrid } from './PhotoGrid';
import { RemovalDialog } from './RemovalDialog';

export function PhotoSection({ photos }: { photos: GoalPhotos }) {
  const { t } = useTranslation();
  const { linkOpener } = useServices();
  const { names, problem, isAdding, addPhotos, removePhoto } = photos;
  const [removedName, setRemovedName] = useState<string>();
  const settingsAction = {
    label: t('common.openSettings'),
    onPress: () => linkOpener.openSystemSettings().catch(noop),
  };

  return (
    <>
      <GoalSection
        name="photos"
        icon={ImagePlus}
        isEmpty={names.length === 0 && !isAdding && !problem}
        onAdd={addPhotos}
      >
        {problem && (
          <InlineNotice
            tone="warning"
            message={t(`goals.photos.problems.${problem}`, { limit: MAX_GOAL_PHOTO_COUNT })}
            action={problem === 'denied' ? settingsAction : undefined}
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
