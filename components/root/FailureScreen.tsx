import { useTranslation } from 'react-i18next';

import { PageState } from '~/components/common/PageState';
import { Screen } from '~/components/common/Screen';
import { InlineHelpHost } from '~/components/crisis/InlineHelpHost';

interface FailureScreenProps {
  cause: 'readFailed' | 'unsupportedFormat' | 'renderFailed';
  onRetry(): void;
}

/** Replaces the navigator when the app cannot run. Crisis help still works. */
export function FailureScreen({ cause, onRetry }: FailureScreenProps) {
  const { t } = useTranslation();

  return (
    <InlineHelpHost>
      <Screen exit="none" title={t('common.appName')}>
        <PageState
          expression={2}
          title={t(`errors.${cause}.title`)}
          message={t(`errors.${cause}.message`)}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      </Screen>
    </InlineHelpHost>
  );
}
