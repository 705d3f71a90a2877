import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { Button } from '~/components/common/Button';
import type { SignInMethod } from '~/functions/src/contracts/signIn';

import { AppleIcon, GoogleIcon } from './brandIcons';

const BUTTONS = [
  { method: 'emailCode', icon: Mail },
  { method: 'phoneCode', icon: Smartphone },
  { method: 'apple', icon: AppleIcon },
  { method: 'google', icon: GoogleIcon },
  { method: 'passkey', icon: KeyRound },
] as const;

interface MethodButtonsProps {
  methods: readonly SignInMethod[];
  onSelect(method: Exclude<SignInMethod, 'password'>): void;
}

/** A button for each of `methods` other than the password. */
export function MethodButtons({ methods, onSelect }: MethodButtonsProps) {
  const { t } = useTranslation();
  const buttons = BUTTONS.filter(({ method }) => methods.includes(method));

  if (buttons.length === 0) return null;
  return (
    <>
      <View className="flex-row items-center gap-3">
        <View className="h-px grow bg-border" />
        <AppText variant="secondary" color="textMuted" className="shrink">
          {t(`account.signIn.${methods.includes('password') ? 'otherMethods' : 'onlyMethods'}`)}
        </AppText>
        <View className="h-px grow bg-border" />
      </View>
      <View className="flex-row flex-wrap gap-2.5">
        {buttons.map(({ method, icon }) => {
          const label = t(`account.signIn.methods.${method}`);
          return (
            <Button
              key={method}
              label={label}
              accessibilityLabel={t('account.signIn.methodLabel', { method: label })}
              icon={icon}
              variant="outlined"
              size="compact"
              className="max-w-full grow"
              onPress={() => onSelect(method)}
            />
          );
        })}
      </View>
    </>
  );
}
