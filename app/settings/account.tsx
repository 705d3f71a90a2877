import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountPrompt } from '~/components/account/AccountPrompt';
import { AccountSummary } from '~/components/account/AccountSummary';
import { DeleteAccountRow } from '~/components/account/DeleteAccountRow';
import { EmailVerificationNotice } from '~/components/account/EmailVerificationNotice';
import { PasskeySection } from '~/components/account/PasskeySection';
import { SignOutRow } from '~/components/account/SignOutRow';
import { GroupLabel } from '~/components/common/GroupLabel';
import { ListGroup } from '~/components/common/ListGroup';
import { LoadingState } from '~/components/common/LoadingState';
import { Screen } from '~/components/common/Screen';
import { useSession } from '~/hooks/useSession';

export default function AccountRoute() {
  const { t } = useTranslation();
  const { status, user } = useSession();
  const unverifiedEmail = user?.isEmailVerified ? undefined : user?.email;

  return (
    <Screen title={t('account.title')}>
      {status === 'loading' && <LoadingState />}
      {status === 'signedOut' && <AccountPrompt />}
      {user && (
        // The key closes an open confirmation if another account signs in from it.
        <Fragment key={user.uid}>
          <AccountSummary />
          {unverifiedEmail ? <EmailVerificationNotice email={unverifiedEmail} /> : null}
          <PasskeySection isEmailUnverified={Boolean(unverifiedEmail)} />
          <GroupLabel title={t('account.manage')} />
          <ListGroup>
            <SignOutRow />
            <DeleteAccountRow uid={user.uid} />
          </ListGroup>
        </Fragment>
      )}
    </Screen>
  );
}
