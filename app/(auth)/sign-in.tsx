import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeRequestStep } from '~/components/account/CodeRequestStep';
import { MethodStep, type StepName } from '~/components/account/MethodStep';
import { PasswordResetStep } from '~/components/account/PasswordResetStep';
import { ProgressDialog } from '~/components/account/ProgressDialog';
import { SignUpStep } from '~/components/account/SignUpStep';
import { useSignIn } from '~/hooks/useSignIn';
import { navigateBack } from '~/utils/navigation';
import { showToast } from '~/utils/toast';

/** The steps share one route, so that no address is in a URL and one pop returns to the caller. */
export default function SignInRoute() {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const flow = useSignIn();
  const [stepName, setStepName] = useState<StepName>('methods');
  const [email, setEmail] = useState('');

  // The route waits for focus, so that it never pops Crisis.
  useEffect(() => {
    if (!flow.isComplete || !isFocused) return;
    showToast(t('account.signIn.done'));
    navigateBack();
  }, [flow.isComplete, isFocused, t]);

  function openStep(name: StepName) {
    flow.cancel();
    setStepName(name);
  }

  const stepProps = { flow, email, onChangeEmail: setEmail, onBack: () => openStep('methods') };

  return (
    <>
      {stepName === 'methods' && (
        <MethodStep {...stepProps} onBack={navigateBack} onOpenStep={openStep} />
      )}
      {stepName === 'signUp' && <SignUpStep {...stepProps} />}
      {stepName === 'passwordReset' && <PasswordResetStep {...stepProps} />}
      {(stepName === 'emailCode' || stepName === 'phoneCode') && (
        <CodeRequestStep method={stepName} {...stepProps} />
      )}
      <ProgressDialog isOpen={flow.isPending} onCancel={flow.cancel} />
    </>
  );
}
