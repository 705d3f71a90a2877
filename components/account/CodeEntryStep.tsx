import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/common/Button';
import { RequestErrorNotice } from '~/components/common/RequestErrorNotice';
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_VALIDITY_MINUTES,
} from '~/functions/src/contracts/signIn';
import type { CodeMethod } from '~/hooks/useSignIn';
import { showToast } from '~/utils/toast';

import { CodeField } from './CodeField';
import { SignInStep, type StepProps } from './SignInStep';

interface CodeEntryStepProps extends Pick<StepProps, 'flow' | 'onBack'> {
  method: CodeMethod;
  recipient: string;
}

export function CodeEntryStep({ flow, method, recipient, onBack }: CodeEntryStepProps) {
  const { t } = useTranslation();
  const [code, setCode] = useState('');

  function handleChange(newCode: string) {
    setCode(newCode);
    if (newCode.length === SIGN_IN_CODE_LENGTH && newCode !== code) {
      void flow.submitCode(method, recipient, newCode);
    }
  }

  function handleResent() {
    setCode('');
    showToast(t('account.code.resent'));
  }

  return (
    <SignInStep
      title={t('account.code.title')}
      message={t('account.code.message', { recipient, minutes: SIGN_IN_CODE_VALIDITY_MINUTES })}
      onBack={onBack}
    >
      <CodeField code={code} onChange={handleChange} />
      <RequestErrorNotice errorCode={flow.errorCode} />
      <Button
        label={t('account.code.submit')}
        isDisabled={code.length < SIGN_IN_CODE_LENGTH}
        onPress={() => flow.submitCode(method, recipient, code)}
      />
      <Button
        label={t('account.code.resend')}
        variant="text"
        size="compact"
        onPress={() => flow.sendCode(method, recipient, handleResent)}
      />
    </SignInStep>
  );
}
