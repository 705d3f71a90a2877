import { useTranslation } from 'react-i18next';

import type { LeaveGuard } from '~/hooks/useLeaveGuard';

import { ConfirmDialog } from './ConfirmDialog';

export function DiscardDialog({ guard }: { guard: LeaveGuard }) {
  const { t } = useTranslation();

  return (
    <ConfirmDialog
      isOpen={guard.isConfirming}
      isDestructive
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={guard.confirmLeaving}
      onClose={guard.cancelLeaving}
    />
  );
}
