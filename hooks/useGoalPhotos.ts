import { noop } from 'es-toolkit/function/noop';
import { useEffect, useState } from 'react';

import { useServices } from '~/context/ServicesContext';
import { MAX_GOAL_PHOTO_COUNT, type GoalUpdater } from '~/domain/goals';
import { listUnattachedPhotos } from '~/stores/goals';
import { createTaskQueue } from '~/utils/taskQueue';

import { useAsyncAction } from './useAsyncAction';

export interface GoalPhotos {
  names: readonly string[];
  problem?: 'limit' | 'denied' | 'failed';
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
  const [problem, setProblem] = useState<GoalPhotos['problem']>();
  const [changedNames] = useState(() => new Set<string>());
  const [enqueueTask] = useState(createTaskQueue);

  useEffect(() => {
    const deleteUnattached = () => photoStore.deletePhotos(listUnattachedPhotos([...changedNames]));
    // The queue waits for an import in progress. After a failure, the next start deletes the files.
    return () => void enqueueTask(deleteUnattached).catch(noop);
  }, [changedNames, enqueueTask, photoStore]);

  async function importSelection() {
    const freeCount = MAX_GOAL_PHOTO_COUNT - names.length;
    if (freeCount === 0) return setProblem('limit');
    const selection = await photoPicker.pickPhotos(freeCount);
    if (selection.status === 'denied') return setProblem('denied');

    setProblem(selection.uris.length > freeCount ? 'limit' : undefined);
    for (const uri of selection.uris.slice(0, freeCount)) {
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
    setProblem(undefined);
  }

  const addition = useAsyncAction(
    () => enqueueTask(importSelection),
    () => setProblem('failed'),
  );
  return { names, problem, isAdding: addition.isPending, addPhotos: addition.run, removePhoto };
}
