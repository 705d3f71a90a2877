import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '~/components/common/Button';
import { useServices } from '~/context/ServicesContext';

import { ContactButton } from './ContactButton';

export function WebsiteButton({ url, ...button }: Omit<ButtonProps, 'onPress'> & { url: string }) {
  const { t } = useTranslation();
  const { linkOpener } = useServices();

  return (
    <ContactButton
      icon={ExternalLink}
      variant="outlined"
      size="compact"
      fallback={{ instruction: t('crisis.fallback.website'), address: url }}
      onOpen={() => linkOpener.openUrl(url)}
      {...button}
    />
  );
}
