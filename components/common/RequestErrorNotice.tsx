import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';

import type { RequestErrorCode } from '~/domain/requestErrors';
import { useAnnouncement } from '~/hooks/useAnnouncement';

import { InlineNotice } from './InlineNotice';

interface RequestErrorNoticeProps {
  /** Nothing is rendered while it is undefined. */
  errorCode: RequestErrorCode | undefined;
  onRetry?(): void;
}

/** Explains a failed request. An expired session offers sign-in in place of `onRetry`. */
export function RequestErrorNotice({ errorCode, onRetry }: RequestErrorNoticeProps) {
  const { t } = useTranslation();
  const messages: Partial<Record<RequestErrorCode, string>> = t('account.errors', {
    returnObjects: true,
  });
  const message = errorCode && (messages[errorCode] ?? messages.internal);
  useAnnouncement(message);

  if (!message) return null;
  const action =
    errorCode === 'unauthenticated'
      ? { label: t('account.signInAgain'), onPress: () => router.navigate('/sign-in') }
      : onRetry && { label: t('common.retry'), onPress: onRetry };
  return <InlineNotice tone="warning" icon={CircleAlert} message={message} action={action} />;
}
