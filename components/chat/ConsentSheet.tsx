import MessageSquare from 'lucide-react-native/icons/message-square';
import Server from 'lucide-react-native/icons/server';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import { AppText } from '~/components/common/AppText';
import { Button } from '~/components/common/Button';
import { FactList, type Fact } from '~/components/common/FactList';
import { LoadingState } from '~/components/common/LoadingState';
import { Mascot } from '~/components/common/Mascot';
import { RequestErrorNotice } from '~/components/common/RequestErrorNotice';
import { Sheet } from '~/components/common/Sheet';
import { listEnabledCategories } from '~/domain/aiConsent';
import { useAiConsent, useAiConsentActions } from '~/hooks/useAiConsent';
import { useFunctionQuery } from '~/hooks/useFunctionQuery';
import { useIsShortScreen } from '~/hooks/useIsShortScreen';
import { useRequest } from '~/hooks/useRequest';

interface ConsentSheetProps {
  uid: string;
  /** Selects the title and the button labels. */
  origin: 'send' | 'settings';
  onGranted(): void;
  onDecline(): void;
}

export function ConsentSheet({ uid, origin, onGranted, onDecline }: ConsentSheetProps) {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  const { grantConsent } = useAiConsentActions(uid);
  const configuration = useFunctionQuery('getConfiguration');
  const request = useRequest();

  const providerName = configuration.data?.aiProviderName;
  const configurationErrorCode = providerName === null ? 'notConfigured' : configuration.errorCode;
  const categories = listEnabledCategories(useAiConsent())
    .map((category) => t(`chat.categories.${category}.title`))
    .join(', ');

  const facts: Fact[] = [
    {
      icon: MessageSquare,
      tone: 'primary',
      title: t('chat.consent.content.title'),
      subtitle: categories
        ? t('chat.consent.content.subtitleWithContext', { categories })
        : t('chat.consent.content.subtitle'),
    },
    {
      icon: Server,
      tone: 'info',
      title: t('chat.consent.recipient.title'),
      subtitle: t('chat.consent.recipient.subtitle', { providerName }),
    },
    { icon: Undo2, tone: 'success', ...t('chat.consent.revocation', { returnObjects: true }) },
  ];

  async function acceptConsent(signal: AbortSignal) {
    if (!providerName) return;
    await grantConsent(providerName, signal);
    if (!signal.aborted) onGranted();
  }

  const footer = (
    <>
      <RequestErrorNotice errorCode={request.errorCode} />
      <Button
        label={t(`chat.consent.${origin}.accept`)}
        isDisabled={!providerName}
        isPending={request.isPending}
        onPress={() => request.run(acceptConsent)}
      />
      <Button label={t(`chat.consent.${origin}.decline`)} variant="outlined" onPress={onDecline} />
    </>
  );

  return (
    <Sheet
      isOpen
      title={t(`chat.consent.${origin}.title`)}
      illustration={!isShortScreen && <Mascot size={88} />}
      footer={footer}
      onClose={onDecline}
    >
      <AppText color="textMuted" className="-mt-2 text-center">
        {t('chat.consent.message')}
      </AppText>
      {providerName ? <FactList facts={facts} /> : !configurationErrorCode && <LoadingState />}
      <RequestErrorNotice errorCode={configurationErrorCode} onRetry={configuration.reload} />
    </Sheet>
  );
}
