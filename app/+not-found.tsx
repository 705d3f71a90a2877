import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PageState } from '~/components/common/PageState';
import { Screen } from '~/components/common/Screen';

export default function NotFoundRoute() {
  const { t } = useTranslation();

  return (
    <Screen title={t('errors.notFound.header')}>
      <PageState
        expression={3}
        title={t('errors.notFound.title')}
        message={t('errors.notFound.message')}
        action={{ label: t('errors.notFound.action'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
