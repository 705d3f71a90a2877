import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '~/components/common/ChoiceRow';
import { ConfirmDialog } from '~/components/common/ConfirmDialog';
import { ListGroup } from '~/components/common/ListGroup';
import { ListRow } from '~/components/common/ListRow';
import { RequestErrorNotice } from '~/components/common/RequestErrorNotice';
import { useServices } from '~/context/ServicesContext';
import { useNavigateWhenFocused } from '~/hooks/useNavigateWhenFocused';
import { useRequest } from '~/hooks/useRequest';
import { useSignOut } from '~/hooks/useSignOut';
import { pendingRevocationStore } from '~/stores/aiConsent';
import { navigateBack } from '~/utils/navigation';
import { showToast } from '~/utils/toast';

export function DeleteAccountRow({ uid }: { uid: string }) {
  const { t } = useTranslation();
  const { functionClient } = useServices();
  const navigateWhenFocused = useNavigateWhenFocused();
  const signOut = useSignOut();
  const deletion = useRequest();
  const [isConfirming, setIsConfirming] = useState(false);
  const [shouldDeleteLocalData, setShouldDeleteLocalData] = useState(false);

  // It takes no signal: the server finishes a deletion that it has started.
  async function deleteAccount() {
    await functionClient.callFunction('deleteAccount', {});
    await signOut();
    await pendingRevocationStore.remove([uid]);
    showToast(t('account.deletion.done'));
    navigateWhenFocused(
      shouldDeleteLocalData ? () => router.replace('/settings/delete-data') : navigateBack,
    );
  }

  return (
    <>
      <ListRow
        icon={Trash}
        title={t('account.deletion.label')}
        trailingIcon={null}
        isDestructive
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        isDestructive
        isPending={deletion.isPending}
        title={t('account.deletion.title')}
        message={t('account.deletion.message')}
        confirmLabel={t('account.deletion.confirm')}
        cancelLabel={deletion.isPending ? t('common.close') : undefined}
        onConfirm={() => deletion.run(deleteAccount)}
        onClose={() => setIsConfirming(false)}
      >
        <ListGroup>
          <ChoiceRow
            role="checkbox"
            title={t('account.deletion.localData')}
            subtitle={t('account.deletion.localDataHint')}
            isSelected={shouldDeleteLocalData}
            onPress={() => setShouldDeleteLocalData(!shouldDeleteLocalData)}
          />
        </ListGroup>
        <RequestErrorNotice errorCode={deletion.errorCode} />
      </ConfirmDialog>
    </>
  );
}
