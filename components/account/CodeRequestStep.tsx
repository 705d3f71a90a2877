import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CodeMethod } from '~/hooks/useSignIn';

import { CodeEntryStep } from './CodeEntryStep';
import { RecipientForm } from './RecipientForm';
import { SignInStep, type StepProps } from './SignInStep';

/** Asks where to send a code, then continues to CodeEntryStep. */
export function CodeRequestStep({
  method,
  flow,
  email,
  onChangeEmail,
  onBack,
}: StepProps & { method: CodeMethod }) {
  const { t } = useTranslation();
  const [phoneNumber, setPhoneNumber] = useState('');
  const [recipient, setRecipient] = useState<string>();
  const isEmail = method === 'emailCode';

  function closeCodeEntry() {
    flow.cancel();
    setRecipient(undefined);
  }

  if (recipient) {
    return (
      <CodeEntryStep flow={flow} method={method} recipient={recipient} onBack={closeCodeEntry} />
    );
  }
  return (
    <SignInStep
      title={t(`account.code.${method}.title`)}
      message={t(`account.code.${method}.message`)}
      onBack={onBack}
    >
      <RecipientForm
        type={isEmail ? 'email' : 'phone'}
        value={isEmail ? email : phoneNumber}
        submitLabel={t('account.code.send')}
        errorCode={flow.errorCode}
        onChangeText={isEmail ? onChangeEmail : setPhoneNumber}
        onSubmit={(value) => flow.sendCode(method, value, () => setRecipient(value))}
      />
    </SignInStep>
  );
}
