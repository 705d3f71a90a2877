import { useTranslation } from 'react-i18next';

import { AppText } from '~/components/common/AppText';
import { TimerScreen } from '~/components/timers/TimerScreen';

export default function MeditationRoute() {
  const { t } = useTranslation();

  return (
    <TimerScreen
      kind="meditation"
      footerAccessory={
        <AppText variant="secondary" color="lavender" className="text-center">
          {t('timers.meditation.bellNote')}
        </AppText>
      }
    />
  );
}
