import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '~/components/common/InlineNotice';
import { RequestErrorNotice } from '~/components/common/RequestErrorNotice';
import type { RequestErrorCode } from '~/domain/requestErrors';
import { useAnnouncement } from '~/hooks/useAnnouncement';

/** A RequestErrorNotice that also explains the errors of invites, partnerships and commitments. */
export function PartnerErrorNotice({ errorCode }: { errorCode: RequestErrorCode | undefined }) {
  const { t } = useTranslation();
  const messages: Partial<Record<RequestErrorCode, string>> = t('together.errors', {
    returnObjects: true,
  });
  const message = errorCode && messages[errorCode];
  useAnnouncement(message);

  if (!message) return <RequestErrorNotice errorCode={errorCode} />;
  return <InlineNotice tone="warning" icon={CircleAlert} message={message} />;
}
