import { useTranslation } from 'react-i18next';

import { PasswordForm } from './PasswordForm';
import { SignInStep, type StepProps } from './SignInStep';

export function SignUpStep({ onBack, ...formProps }: StepProps) {
  const { t } = useTranslation();

  return (
    <SignInStep
      title={t('account.signUp.title')}
      message={t('account.signUp.message')}
      onBack={onBack}
    >
      <PasswordForm type="newAccount" {...formProps} />
    </SignInStep>
  );
}
