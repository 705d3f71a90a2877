import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GroupLabel } from '~/components/common/GroupLabel';
import { ListGroup } from '~/components/common/ListGroup';
import { ListRow } from '~/components/common/ListRow';
import { LoadingState } from '~/components/common/LoadingState';
import { RequestErrorNotice } from '~/components/common/RequestErrorNotice';
import { useServices } from '~/context/ServicesContext';
import { useFunctionQuery } from '~/hooks/useFunctionQuery';
import { useRequest } from '~/hooks/useRequest';
import { useSignInMethods } from '~/hooks/useSignInMethods';
import { showToast } from '~/utils/toast';

import { PasskeyRow } from './PasskeyRow';
import { ProgressDialog } from './ProgressDialog';

/** Lists the account's passkeys, also on a phone that cannot add one. */
export function PasskeySection({ isEmailUnverified }: { isEmailUnverified: boolean }) {
  const { t } = useTranslation();
  const { functionClient, passkeyAuthenticator } = useServices();
  const methodQuery = useSignInMethods();
  const passkeyQuery = useFunctionQuery('listPasskeys');
  const registration = useRequest();

  const passkeys = passkeyQuery.data?.passkeys ?? [];
  const canAdd = methodQuery.methods?.includes('passkey');
  const hasRows = canAdd || passkeys.length > 0;
  const isLoaded = methodQuery.methods && passkeyQuery.data;
  const queryErrorCode = passkeyQuery.errorCode ?? methodQuery.errorCode;

  async function registerPasskey(signal: AbortSignal) {
    const { callFunction } = functionClient;
    const { challengeId, options } = await callFunction('startPasskeyRegistration', {}, signal);
    const credential = await passkeyAuthenticator.createCredential(options);
    await callFunction('finishPasskeyRegistration', { challengeId, credential }, signal);
    showToast(t('account.passkeys.added'));
    passkeyQuery.reload();
  }

  function reloadQueries() {
    methodQuery.reload();
    passkeyQuery.reload();
  }

  if (isLoaded && !hasRows) return null;
  return (
    <>
      <GroupLabel title={t('account.passkeys.title')} />
      {isLoaded && (
        <ListGroup>
          {passkeys.map((passkey) => (
            <PasskeyRow key={passkey.passkeyId} passkey={passkey} onRemoved={passkeyQuery.reload} />
          ))}
          {canAdd && (
            <ListRow
              icon={Plus}
              tone="primary"
              title={t('account.passkeys.add')}
              subtitle={t(`account.passkeys.${isEmailUnverified ? 'unverifiedHint' : 'addHint'}`)}
              trailingIcon={null}
              isDisabled={isEmailUnverified}
              onPress={() => registration.run(registerPasskey)}
            />
          )}
        </ListGroup>
      )}
      {!isLoaded && !queryErrorCode && (
        <View>
          <LoadingState />
        </View>
      )}
      <RequestErrorNotice errorCode={queryErrorCode} onRetry={reloadQueries} />
      <RequestErrorNotice errorCode={registration.errorCode} />
      <ProgressDialog isOpen={registration.isPending} onCancel={registration.cancel} />
    </>
  );
}
