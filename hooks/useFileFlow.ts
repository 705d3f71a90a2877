import { useState } from 'react';

import { useServices } from '~/context/ServicesContext';
import type { ProgressListener } from '~/stores/bulkOperations';
import type { ReadableFile } from '~/utils/readableFile';

import { useAsyncAction } from './useAsyncAction';

/** The steps of a restore or an import: select a file, preview its plan, and write it. */
export function useFileFlow<Plan, Options>(
  createPlan: (file: ReadableFile, options?: Options) => Promise<Plan>,
) {
  const { filePicker } = useServices();
  const [state, setState] = useState<{
    file?: ReadableFile;
    plan?: Plan;
    readError?: unknown;
    writeStatus?: 'failed' | 'complete';
  }>({});
  const [progress, setProgress] = useState(0);

  const reading = useAsyncAction(
    async (previousFile?: ReadableFile, options?: Options) => {
      const file = previousFile ?? (await filePicker.pickFile());
      if (!file) return;
      await createPlan(file, options).then(
        (plan) => setState({ file, plan }),
        (readError: unknown) => setState({ file, readError }),
      );
    },
    (readError) => setState({ readError }),
  );

  const writing = useAsyncAction(
    async (write: (onProgress: ProgressListener) => Promise<void>) => {
      setProgress(0);
      await write(setProgress);
      setState({ ...state, writeStatus: 'complete' });
    },
    () => setState({ ...state, writeStatus: 'failed' }),
  );

  return {
    ...state,
    progress,
    isReading: reading.isPending,
    isWriting: writing.isPending,
    selectFile: () => reading.run(),
    rereadFile: (options: Options) => reading.run(state.file, options),
    writePlan: writing.run,
    clearFile: () => setState({}),
  };
}
