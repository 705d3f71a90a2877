import MessageSquare from 'lucide-react-native/icons/message-square';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '~/components/common/Button';
import { useServices } from '~/context/ServicesContext';

import { ContactButton } from './ContactButton';

interface SmsButtonProps extends Partial<Omit<ButtonProps, 'onPress'>> {
  phoneNumber: string;
  keyword?: string;
}

export function SmsButton({ phoneNumber, keyword, ...button }: SmsButtonProps) {
  const { t } = useTranslation();
  const { linkOpener } = useServices();
  const key = keyword ? 'textKeyword' : 'text';

  return (
    <ContactButton
      icon={MessageSquare}
      variant="outlined"
      label={t(`crisis.${key}`, { number: phoneNumber, keyword })}
      fallback={{ instruction: t(`crisis.fallback.${key}`, { keyword }), address: phoneNumber }}
      onOpen={() => linkOpener.composeSms(phoneNumber, keyword)}
      {...button}
    />
  );
}
