import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import { TextField } from '~/components/common/TextField';

interface EmailFieldProps extends Pick<
  TextInputProps,
  'onChangeText' | 'onSubmitEditing' | 'returnKeyType' | 'submitBehavior'
> {
  value: string;
  isInvalid: boolean;
}

export function EmailField({ isInvalid, ...inputProps }: EmailFieldProps) {
  const { t } = useTranslation();

  return (
    <TextField
      label={t('account.fields.email')}
      error={isInvalid ? t('account.fields.invalidEmail') : undefined}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...inputProps}
    />
  );
}
