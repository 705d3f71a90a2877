import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';

import { Button } from '~/components/common/Button';
import { RequestErrorNotice } from '~/components/common/RequestErrorNotice';
import { TextField } from '~/components/common/TextField';
import { TextLink } from '~/components/common/TextLink';
import { emailSchema } from '~/functions/src/contracts/signIn';

import { EmailField } from './EmailField';
import type { StepProps } from './SignInStep';

const MIN_NEW_PASSWORD_LENGTH = 8;

interface PasswordFormProps extends Omit<StepProps, 'onBack'> {
  type: 'password' | 'newAccount';
  onForgotPassword?(): void;
}

export function PasswordForm({
  type,
  flow,
  email,
  onChangeEmail,
  onForgotPassword,
}: PasswordFormProps) {
  const { t } = useTranslation();
  const passwordRef = useRef<TextInput>(null);
  const [password, setPassword] = useState('');
  const [isPasswordShown, setIsPasswordShown] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);

  const isNewAccount = type === 'newAccount';
  const validEmail = emailSchema.safeParse(email).data;
  const isPasswordValid = password.length >= (isNewAccount ? MIN_NEW_PASSWORD_LENGTH : 1);
  const passwordRule = isNewAccount
    ? t('account.fields.passwordRule', { count: MIN_NEW_PASSWORD_LENGTH })
    : t('account.fields.missingPassword');

  function handleSubmit() {
    setIsSubmitted(true);
    if (validEmail && isPasswordValid) void flow.submitPassword(type, validEmail, password);
  }

  return (
    <>
      <EmailField
        value={email}
        isInvalid={isSubmitted && !validEmail}
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={onChangeEmail}
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <View className="-mb-2">
        <TextField
          ref={passwordRef}
          label={t('account.fields.password')}
          value={password}
          hint={isNewAccount ? passwordRule : undefined}
          error={isSubmitted && !isPasswordValid ? passwordRule : undefined}
          secureTextEntry={!isPasswordShown}
          autoComplete={isNewAccount ? 'new-password' : 'current-password'}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="go"
          onChangeText={setPassword}
          onSubmitEditing={handleSubmit}
        />
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <TextLink
            label={t(`account.fields.${isPasswordShown ? 'hidePassword' : 'showPassword'}`)}
            icon={isPasswordShown ? EyeOff : Eye}
            color="textMuted"
            onPress={() => setIsPasswordShown(!isPasswordShown)}
          />
          {onForgotPassword && (
            <TextLink
              label={t('account.signIn.forgotPassword')}
              accessibilityLabel={t('account.signIn.forgotPasswordLabel')}
              onPress={onForgotPassword}
            />
          )}
        </View>
      </View>
      <RequestErrorNotice errorCode={flow.errorCode} />
      <Button
        label={isNewAccount ? t('account.signUp.submit') : t('common.signIn')}
        onPress={handleSubmit}
      />
    </>
  );
}
