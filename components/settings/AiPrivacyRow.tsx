import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';

import { LinkRow } from '~/components/common/LinkRow';
import { useAiConsent } from '~/hooks/useAiConsent';

export function AiPrivacyRow() {
  const { t } = useTranslation();
  const { granted } = useAiConsent();

  return (
    <LinkRow
      icon={Sparkles}
      title={t('chat.settings.title')}
      value={t(`chat.settings.${granted ? 'on' : 'off'}`)}
      href="/settings/ai"
    />
  );
}
