import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '~/components/common/ConfirmDialog';
import { ListRow } from '~/components/common/ListRow';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useNavigateWhenFocused } from '~/hooks/useNavigateWhenFocused';
import { useSignOut } from '~/hooks/useSignOut';
import { navigateBack } from '~/utils/navigation';
import { showToast } from '~/utils/toast';

export function SignOutRow() {
  const { t } = useTranslation();
  const navigateWhenFocused = useNavigateWhenFocused();
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);
  const label = t('account.signOut.label');

  const { run, isPending } = useAsyncAction(
    async () => {
      await signOut();
      showToast(t('account.signOut.done'));
      navigateWhenFocused(navigateBack);
    },
    () => showToast(t('account.signOut.failed'), 'danger'),
  );

  return (
    <>
      <ListRow
        icon={LogOut}
        title={label}
        trailingIcon={null}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        isPending={isPending}
        title={t('account.signOut.title')}
        message={t('account.signOut.message')}
        confirmLabel={label}
        onConfirm={run}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
