import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '~/components/common/Button';
import { useServices } from '~/context/ServicesContext';

import { ContactButton } from './ContactButton';

interface CallButtonProps extends Partial<Omit<ButtonProps, 'onPress'>> {
  phoneNumber: string;
  displayNumber?: string;
}

export function CallButton({
  phoneNumber,
  displayNumber = phoneNumber,
  ...button
}: CallButtonProps) {
  const { t } = useTranslation();
  const { linkOpener } = useServices();

  return (
    <ContactButton
      icon={Phone}
      label={t('crisis.call', { number: displayNumber })}
      fallback={{ instruction: t('crisis.fallback.call'), address: displayNumber }}
      onOpen={() => linkOpener.dialNumber(phoneNumber)}
      {...button}
    />
  );
}
