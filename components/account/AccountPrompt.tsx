import Lock from 'lucide-react-native/icons/lock';
import Server from 'lucide-react-native/icons/server';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import { SignInPrompt } from './SignInPrompt';

export function AccountPrompt() {
  const { t } = useTranslation();
  const texts = t('account.prompt', { returnObjects: true });

  return (
    <SignInPrompt
      title={texts.title}
      message={texts.message}
      facts={[
        { icon: Lock, tone: 'primary', ...texts.records },
        { icon: Server, tone: 'info', ...texts.server },
        { icon: Undo2, tone: 'success', ...texts.deletion },
      ]}
    />
  );
}
