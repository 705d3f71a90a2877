import { useTranslation } from 'react-i18next';

import { navigateBack } from '~/utils/navigation';

import { LoadingState } from './LoadingState';
import { PageState } from './PageState';
import { Screen } from './Screen';

/** For a route whose id has no record: a spinner until `isLoaded`, then "not found". */
export function MissingRecordScreen({ title, isLoaded }: { title: string; isLoaded: boolean }) {
  const { t } = useTranslation();

  return (
    <Screen title={title}>
      {isLoaded ? (
        <PageState
          expression={3}
          title={t('common.missingRecord.title')}
          message={t('common.missingRecord.message')}
          action={{ label: t('common.goBack'), onPress: navigateBack }}
        />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
