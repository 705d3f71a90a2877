import { useTranslation } from 'react-i18next';

import { LoadingState } from '~/components/common/LoadingState';
import { PageState } from '~/components/common/PageState';
import { RequestErrorNotice } from '~/components/common/RequestErrorNotice';
import { useIsOnline } from '~/hooks/useIsOnline';
import type { PartnershipSync } from '~/hooks/usePartnershipSync';

/** The content of a screen that has neither a stored partnership nor the server's response. */
export function UnsyncedState({ sync }: { sync: PartnershipSync }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (!isOnline || sync.errorCode === 'unreachable') {
    return (
      <PageState
        expression="resting"
        title={t('together.unavailable.title')}
        message={t('together.unavailable.message')}
        action={{ label: t('common.retry'), onPress: sync.retry }}
      />
    );
  }
  if (sync.errorCode) return <RequestErrorNotice errorCode={sync.errorCode} onRetry={sync.retry} />;
  return <LoadingState />;
}
