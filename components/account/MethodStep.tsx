import { useTranslation } from 'react-i18next';

import { Button } from '~/components/common/Button';
import { LoadingState } from '~/components/common/LoadingState';
import { RequestErrorNotice } from '~/components/common/RequestErrorNotice';
import type { SignInMethod } from '~/functions/src/contracts/signIn';
import type { CodeMethod } from '~/hooks/useSignIn';

import { MethodButtons } from './MethodButtons';
import { PasswordForm } from './PasswordForm';
import { SignInStep, type StepProps } from './SignInStep';

export type StepName = 'methods' | 'signUp' | 'passwordReset' | CodeMethod;

/** The first step: the password form and the other methods that are offered. */
export function MethodStep({
  onOpenStep,
  onBack,
  ...formProps
}: StepProps & { onOpenStep(name: StepName): void }) {
  const { t } = useTranslation();
  const { flow } = formProps;
  const { methods, errorCode, reload } = flow.methodQuery;

  function handleSelect(method: Exclude<SignInMethod, 'password'>) {
    if (method === 'emailCode' || method === 'phoneCode') onOpenStep(method);
    else void flow.startExternalMethod(method);
  }

  return (
    <SignInStep
      title={t('account.signIn.title')}
      message={t('account.signIn.message')}
      onBack={onBack}
    >
      {!methods && !errorCode && <LoadingState />}
      {!methods && errorCode && (
        <>
          <RequestErrorNotice errorCode={errorCode} />
          <Button label={t('common.retry')} onPress={reload} className="mt-auto" />
        </>
      )}
      {methods?.includes('password') ? (
        <>
          <PasswordForm
            type="password"
            onForgotPassword={() => onOpenStep('passwordReset')}
            {...formProps}
          />
          <Button
            label={t('account.signIn.createAccount')}
            variant="text"
            size="compact"
            className="-my-2"
            onPress={() => onOpenStep('signUp')}
          />
        </>
      ) : (
        <RequestErrorNotice errorCode={methods?.length === 0 ? 'notConfigured' : flow.errorCode} />
      )}
      {methods && <MethodButtons methods={methods} onSelect={handleSelect} />}
    </SignInStep>
  );
}
