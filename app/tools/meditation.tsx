import { useTranslation } from 'react-i18next';

import { AppText } from '~/components/common/AppText';
import { TimerScreen } from '~/components/timers/TimerScreen';
import { MAX_CHROME_FONT_SCALE } from '~/constants/theme';

export default function MeditationRoute() {
  const { t } = useTranslation();

  return (
    <TimerScreen
      kind="meditation"
      footerAccessory={
        <AppText
          variant="secondary"
          color="lavender"
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          className="text-center"
        >
          {t('timers.meditation.bellNote')}
        </AppText>
      }
    />
  );
}
