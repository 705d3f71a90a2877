import { retry } from 'es-toolkit/function/retry';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '~/components/common/ConfirmDialog';
import { ListRow } from '~/components/common/ListRow';
import { useServices } from '~/context/ServicesContext';
import type { Partnership } from '~/domain/partnerships';
import { useRequest } from '~/hooks/useRequest';
import { partnershipStore } from '~/stores/partnerships';

import { PartnerErrorNotice } from './PartnerErrorNotice';

const RETRY_OPTIONS = { retries: 3, delay: 1000 };

export function EndPartnershipRow({ partnership }: { partnership: Partnership }) {
  const { t } = useTranslation();
  const { functionClient } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const request = useRequest();

  // It takes no abort signal: this row unmounts when access ends, which is before the server has
  // deleted the events, and a failed deletion must still be retried.
  async function endPartnership() {
    await retry(
      () => functionClient.callFunction('endPartnership', { partnershipId: partnership.id }),
      RETRY_OPTIONS,
    );
    await partnershipStore.remove([partnership.id]);
  }

  return (
    <>
      <ListRow
        isDestructive
        icon={UserRoundMinus}
        tone="danger"
        title={t('together.end.action')}
        trailingIcon={null}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        isDestructive
        title={t('together.end.title', { name: partnership.partnerName })}
        message={t('together.end.message')}
        confirmLabel={t(request.errorCode ? 'common.retry' : 'together.end.action')}
        cancelLabel={t(request.isPending ? 'common.close' : 'common.cancel')}
        isPending={request.isPending}
        onConfirm={() => request.run(endPartnership)}
        onClose={() => setIsConfirming(false)}
      >
        <PartnerErrorNotice errorCode={request.errorCode} />
      </ConfirmDialog>
    </>
  );
}
