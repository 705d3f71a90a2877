import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '~/hooks/useAsyncAction';
import { showToast } from '~/utils/toast';

import { Button } from './Button';
import { ConfirmDialog } from './ConfirmDialog';

interface DeleteButtonProps {
  label: string;
  dialogTitle: string;
  dialogMessage: string;
  onDelete(): Promise<unknown>;
}

/** Asks for confirmation, runs `onDelete`, and reports a failure. */
export function DeleteButton({ label, dialogTitle, dialogMessage, onDelete }: DeleteButtonProps) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useAsyncAction(
    async () => {
      await onDelete();
      setIsConfirming(false);
    },
    () => showToast(t('common.deleteFailed'), 'danger'),
  );

  return (
    <>
      <Button
        label={label}
        icon={Trash}
        variant="dangerText"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        isDestructive
        isPending={deletion.isPending}
        title={dialogTitle}
        message={dialogMessage}
        confirmLabel={t('common.delete')}
        onConfirm={deletion.run}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
