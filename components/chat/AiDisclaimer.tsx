import { useTranslation } from 'react-i18next';

import { AppText } from '~/components/common/AppText';
import { MAX_CHROME_FONT_SCALE } from '~/constants/theme';

export function AiDisclaimer() {
  const { t } = useTranslation();

  return (
    <AppText
      variant="secondary"
      color="textMuted"
      maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      className="text-center"
    >
      {t('chat.disclaimer')}
    </AppText>
  );
}
