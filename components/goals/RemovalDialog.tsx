import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '~/components/common/ConfirmDialog';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { showToast } from '~/utils/toast';

interface RemovalDialogProps {
  onRemove(): Promise<void>;
  onClose(): void;
}

/** Confirms the removal of a milestone, a key result or a photo. */
export function RemovalDialog({ onRemove, onClose }: RemovalDialogProps) {
  const { t } = useTranslation();
  const removal = useAsyncAction(
    () => onRemove().then(onClose),
    () => showToast(t('common.deleteFailed'), 'danger'),
  );

  return (
    <ConfirmDialog
      isOpen
      isDestructive
      isPending={removal.isPending}
      title={t('goals.removal.title')}
      message={t('goals.removal.message')}
      confirmLabel={t('goals.removal.confirm')}
      onConfirm={removal.run}
      onClose={onClose}
    />
  );
}
