import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/common/Button';

import { RecipientForm } from './RecipientForm';
import { SignInStep, type StepProps } from './SignInStep';

export function PasswordResetStep({ flow, email, onChangeEmail, onBack }: StepProps) {
  const { t } = useTranslation();
  const [isSent, setIsSent] = useState(false);

  if (isSent) {
    return (
      <SignInStep
        title={t('account.reset.sentTitle')}
        message={t('account.reset.sentMessage', { email: email.trim() })}
        onBack={onBack}
      >
        <Button label={t('account.reset.back')} className="mt-2" onPress={onBack} />
      </SignInStep>
    );
  }
  return (
    <SignInStep
      title={t('account.reset.title')}
      message={t('account.reset.message')}
      onBack={onBack}
    >
      <RecipientForm
        type="email"
        value={email}
        submitLabel={t('account.reset.submit')}
        errorCode={flow.errorCode}
        onChangeText={onChangeEmail}
        onSubmit={(address) => flow.sendPasswordReset(address, () => setIsSent(true))}
      />
    </SignInStep>
  );
}
