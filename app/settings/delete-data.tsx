import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/common/Button';
import { InlineNotice } from '~/components/common/InlineNotice';
import { ListGroup } from '~/components/common/ListGroup';
import { PageHeading } from '~/components/common/PageHeading';
import { RowContent } from '~/components/common/RowContent';
import { Screen } from '~/components/common/Screen';
import { TextField } from '~/components/common/TextField';
import { ExportRow } from '~/components/settings/ExportRow';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useDeleteAllData } from '~/hooks/useDeleteAllData';
import { useSession } from '~/hooks/useSession';
import { showToast } from '~/utils/toast';

/** OnboardingGate leaves this screen once the profile is deleted. */
export default function DeleteDataRoute() {
  const { t } = useTranslation();
  const session = useSession();
  const [typedText, setTypedText] = useState('');
  const word = t('backup.deletion.confirmationWord');
  const deletion = useAsyncAction(useDeleteAllData(), () =>
    showToast(t('backup.deletion.failed'), 'danger'),
  );

  return (
    <Screen
      title={t('backup.export.header')}
      footer={
        <Button
          variant="danger"
          label={t('backup.deletion.action')}
          isDisabled={typedText.trim().toUpperCase() !== word}
          isPending={deletion.isPending}
          onPress={deletion.run}
        />
      }
    >
      <PageHeading title={t('backup.deletion.title')} message={t('backup.deletion.message')} />
      <ListGroup>
        <RowContent
          icon={Trash}
          tone="danger"
          title={t('backup.deletion.records.title')}
          subtitle={t('backup.deletion.records.subtitle')}
        />
        <ExportRow tone="primary" title={t('backup.deletion.exportFirst')} />
      </ListGroup>
      {session.status !== 'signedOut' && (
        <InlineNotice
          title={t('backup.deletion.account.title')}
          message={t('backup.deletion.account.message')}
          action={{
            label: t('backup.deletion.account.action'),
            onPress: () => router.navigate('/settings/account'),
          }}
        />
      )}
      <TextField
        label={t('backup.deletion.confirmationLabel', { word })}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        value={typedText}
        onChangeText={setTypedText}
      />
    </Screen>
  );
}
