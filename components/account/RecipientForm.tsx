import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/common/Button';
import { RequestErrorNotice } from '~/components/common/RequestErrorNotice';
import { TextField } from '~/components/common/TextField';
import type { RequestErrorCode } from '~/domain/requestErrors';
import { emailSchema, phoneNumberSchema } from '~/functions/src/contracts/signIn';

import { EmailField } from './EmailField';

interface RecipientFormProps {
  type: 'email' | 'phone';
  value: string;
  submitLabel: string;
  errorCode: RequestErrorCode | undefined;
  onChangeText(value: string): void;
  /** Receives the normalised address or number. */
  onSubmit(recipient: string): void;
}

/** Asks for the address or number that a code or a link is sent to. */
export function RecipientForm({
  type,
  submitLabel,
  errorCode,
  onSubmit,
  ...inputProps
}: RecipientFormProps) {
  const { t } = useTranslation();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const schema = type === 'email' ? emailSchema : phoneNumberSchema;
  const recipient = schema.safeParse(inputProps.value).data;
  const isInvalid = isSubmitted && !recipient;

  function handleSubmit() {
    setIsSubmitted(true);
    if (recipient) onSubmit(recipient);
  }

  return (
    <>
      {type === 'email' ? (
        <EmailField
          isInvalid={isInvalid}
          returnKeyType="send"
          onSubmitEditing={handleSubmit}
          {...inputProps}
        />
      ) : (
        <TextField
          label={t('account.fields.phone')}
          hint={t('account.fields.phoneHint')}
          error={isInvalid ? t('account.fields.invalidPhone') : undefined}
          inputMode="tel"
          autoComplete="tel"
          returnKeyType="send"
          onSubmitEditing={handleSubmit}
          {...inputProps}
        />
      )}
      <RequestErrorNotice errorCode={errorCode} />
      <Button label={submitLabel} onPress={handleSubmit} />
    </>
  );
}
