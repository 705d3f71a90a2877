import { noop } from 'es-toolkit/function/noop';
import Mail from 'lucide-react-native/icons/mail';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '~/components/common/InlineNotice';
import { RequestErrorNotice } from '~/components/common/RequestErrorNotice';
import { useServices } from '~/context/ServicesContext';
import { useForegroundCount } from '~/hooks/useForegroundCount';
import { useRequest } from '~/hooks/useRequest';
import { showToast } from '~/utils/toast';

export function EmailVerificationNotice({ email }: { email: string }) {
  const { t } = useTranslation();
  const { authClient } = useServices();
  const request = useRequest();
  const foregroundCount = useForegroundCount();
  const [isSent, setIsSent] = useState(false);

  // The link is opened in another app, and Firebase does not report that.
  useEffect(() => {
    authClient.reloadUser().catch(noop);
  }, [authClient, foregroundCount]);

  async function sendLink() {
    await authClient.sendEmailVerification();
    setIsSent(true);
    showToast(t('account.verification.sent'));
  }

  return (
    <>
      <InlineNotice
        icon={Mail}
        title={t('account.verification.title')}
        message={t(`account.verification.${isSent ? 'sentMessage' : 'message'}`, { email })}
        action={{
          label: t(`account.verification.${isSent ? 'resend' : 'send'}`),
          onPress: () => request.run(sendLink),
        }}
      />
      <RequestErrorNotice errorCode={request.errorCode} />
    </>
  );
}
