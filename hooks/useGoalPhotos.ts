import { noop } from 'es-toolkit/function/noop';
import { useEffect, useState } from 'react';

import { useServices } from '~/context/ServicesContext';
import { MAX_GOAL_PHOTO_COUNT, type GoalUpdater } from '~/domain/goals';
import { listUnattachedPhotos } from '~/stores/goals';
import { createTaskQueue } from '~/utils/taskQueue';

import { useAsyncAction } from './useAsyncAction';

export interface GoalPhotos {
  names: readonly string[];
  errorCode?: 'limit' | 'denied' | 'failed';
  isAdding: boolean;
  addPhotos(): Promise<void>;
  removePhoto(name: string): Promise<void>;
}

/**
 * Adds and removes the attachments of a stored goal or a draft. On unmount, it deletes each file
 * that it added or removed and that no stored goal has, so a discarded draft changes no file.
 */
export function useGoalPhotos(names: readonly string[], updateGoal: GoalUpdater): GoalPhotos {
  const { photoPicker, photoStore } = useServices();
  const [errorCode, setErrorCode] = useState<GoalPhotos['errorCode']>();
  const [changedNames] = useState(() => new Set<string>());
  const [enqueueTask] = useState(createTaskQueue);

  useEffect(() => {
    const deleteUnattached = () => photoStore.deletePhotos(listUnattachedPhotos([...changedNames]));
    // The queue waits for an import in progress. After a failure, the next start deletes the files.
    return () => void enqueueTask(deleteUnattached).catch(noop);
  }, [changedNames, enqueueTask, photoStore]);

  async function importSelection() {
    const remainingPhotoCount = MAX_GOAL_PHOTO_COUNT - names.length;
    if (remainingPhotoCount === 0) return setErrorCode('limit');
    const selection = await photoPicker.pickPhotos(remainingPhotoCount);
    if (selection.status === 'denied') return setErrorCode('denied');

    setErrorCode(selection.uris.length > remainingPhotoCount ? 'limit' : undefined);
    for (const uri of selection.uris.slice(0, remainingPhotoCount)) {
      const name = await photoStore.importPhoto(uri);
      changedNames.add(name);
      await updateGoal((goal) => ({ attachments: [...goal.attachments, name] }));
    }
  }

  async function removePhoto(name: string) {
    changedNames.add(name);
    await updateGoal((goal) => ({
      attachments: goal.attachments.filter((other) => other !== name),
    }));
    setErrorCode(undefined);
  }

  const addition = useAsyncAction(
    () => enqueueTask(importSelection),
    () => setErrorCode('failed'),
  );
  return { names, errorCode, isAdding: addition.isPending, addPhotos: addition.run, removePhoto };
}
