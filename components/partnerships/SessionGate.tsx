import { Fragment, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { SignInPrompt } from '~/components/account/SignInPrompt';
import { Screen } from '~/components/common/Screen';
import { useSession } from '~/hooks/useSession';

import { listPartnerFacts } from './partnerFacts';

/** Shows the sign-in prompt on the current route, so that its parameters survive signing in. */
export function SessionGate({
  promptTitle,
  children,
}: PropsWithChildren<{ promptTitle?: string }>) {
  const { t } = useTranslation();
  const { uid } = useSession();

  if (uid) return <Fragment key={uid}>{children}</Fragment>;
  return (
    <Screen title={t('together.title')}>
      <SignInPrompt
        title={promptTitle ?? t('together.intro.title')}
        message={t('together.intro.signInMessage')}
        facts={listPartnerFacts()}
      />
    </Screen>
  );
}
