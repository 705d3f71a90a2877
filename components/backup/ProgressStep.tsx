import { useTranslation } from 'react-i18next';

import { PageState } from '~/components/common/PageState';
import { ProgressBar } from '~/components/common/ProgressBar';
import { Screen } from '~/components/common/Screen';

interface ProgressStepProps {
  header: string;
  title: string;
  progress: number;
}

/** Leaving this screen does not stop the write. */
export function ProgressStep({ header, title, progress }: ProgressStepProps) {
  const { t } = useTranslation();

  return (
    <Screen title={header} exit="none">
      <PageState expression="resting" title={title} message={t('backup.flow.progress')}>
        <ProgressBar progress={progress} label={title} />
      </PageState>
    </Screen>
  );
}
