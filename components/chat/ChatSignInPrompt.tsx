import Hand from 'lucide-react-native/icons/hand';
import Lock from 'lucide-react-native/icons/lock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';

import { SignInPrompt } from '~/components/account/SignInPrompt';

export function ChatSignInPrompt() {
  const { t } = useTranslation();
  const texts = t('chat.prompt', { returnObjects: true });

  return (
    <SignInPrompt
      title={texts.title}
      message={texts.message}
      facts={[
        { icon: Sparkles, tone: 'primary', ...texts.purpose },
        { icon: Hand, tone: 'info', ...texts.consent },
        { icon: Lock, tone: 'success', ...texts.records },
      ]}
    />
  );
}
