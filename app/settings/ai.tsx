import { useTranslation } from 'react-i18next';

import { AiSettings } from '~/components/chat/AiSettings';
import { ChatSignInPrompt } from '~/components/chat/ChatSignInPrompt';
import { Screen } from '~/components/common/Screen';
import { useSession } from '~/hooks/useSession';

export default function AiSettingsRoute() {
  const { t } = useTranslation();
  const { uid } = useSession();

  return (
    <Screen title={t('chat.settings.title')}>
      {uid ? <AiSettings uid={uid} /> : <ChatSignInPrompt />}
    </Screen>
  );
}
