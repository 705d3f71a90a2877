import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '~/components/common/EmptyState';

export function MoodEmptyState() {
  const { t } = useTranslation();

  return (
    <EmptyState
      expression={4}
      title={t('mood.empty.title')}
      message={t('mood.empty.message')}
      action={{ label: t('mood.checkIn.title'), onPress: () => router.navigate('/mood/check-in') }}
    />
  );
}
