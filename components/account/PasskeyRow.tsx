import KeyRound from 'lucide-react-native/icons/key-round';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '~/components/common/ConfirmDialog';
import { IconButton } from '~/components/common/IconButton';
import { RequestErrorNotice } from '~/components/common/RequestErrorNotice';
import { RowContent } from '~/components/common/RowContent';
import { useServices } from '~/context/ServicesContext';
import type { PasskeySummary } from '~/functions/src/contracts/passkeys';
import { useRequest } from '~/hooks/useRequest';
import { useToday } from '~/hooks/useToday';
import { formatRelativeInstant } from '~/utils/dateFormats';

export function PasskeyRow({ passkey, onRemoved }: { passkey: PasskeySummary; onRemoved(): void }) {
  const { t } = useTranslation();
  const { functionClient } = useServices();
  const today = useToday();
  const removal = useRequest();
  const [isConfirming, setIsConfirming] = useState(false);

  const { passkeyId, createdAt, lastUsedAt } = passkey;
  const creationDate = formatRelativeInstant(createdAt, today);
  const details = [
    t('account.passkeys.created', { date: creationDate }),
    lastUsedAt &&
      t('account.passkeys.lastUsed', { date: formatRelativeInstant(lastUsedAt, today) }),
  ];

  async function removePasskey(signal: AbortSignal) {
    await functionClient.callFunction('removePasskey', { passkeyId }, signal);
    setIsConfirming(false);
    onRemoved();
  }

  return (
    <>
      <RowContent
        icon={KeyRound}
        tone="success"
        title={t('account.passkeys.name')}
        subtitle={details.filter(Boolean).join('\n')}
      >
        <IconButton
          icon={Trash}
          color="danger"
          label={t('account.passkeys.removeLabel', { date: creationDate })}
          className="-mr-2.5"
          onPress={() => setIsConfirming(true)}
        />
      </RowContent>
      <ConfirmDialog
        isOpen={isConfirming}
        isDestructive
        isPending={removal.isPending}
        title={t('account.passkeys.removeTitle')}
        message={t('account.passkeys.removeMessage')}
        confirmLabel={t('account.passkeys.remove')}
        onConfirm={() => removal.run(removePasskey)}
        onClose={() => setIsConfirming(false)}
      >
        <RequestErrorNotice errorCode={removal.errorCode} />
      </ConfirmDialog>
    </>
  );
}
