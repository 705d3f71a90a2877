import { router } from 'expo-router';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Sun from 'lucide-react-native/icons/sun';
import Wind from 'lucide-react-native/icons/wind';
import { useTranslation } from 'react-i18next';

import { PageState } from '~/components/common/PageState';

const EMPTY_STATE_BADGES = [
  { icon: CloudRain, tone: 'info' },
  { icon: Wind, tone: 'success' },
  { icon: Sun, tone: 'warning' },
] as const;

export function MoodEmptyState() {
  const { t } = useTranslation();

  return (
    <PageState
      badges={EMPTY_STATE_BADGES}
      expression={4}
      title={t('mood.empty.title')}
      message={t('mood.empty.message')}
      action={{ label: t('mood.checkIn.title'), onPress: () => router.navigate('/mood/check-in') }}
    />
  );
}
