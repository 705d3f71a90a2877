import { useTranslation } from 'react-i18next';

import { AppText } from '~/components/common/AppText';

export function LibraryDisclaimer() {
  const { t } = useTranslation();

  return (
    <AppText variant="label" color="textMuted" className="px-2 pt-3 text-center">
      {t('library.disclaimer')}
    </AppText>
  );
}
