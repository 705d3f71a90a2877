import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { Button } from '~/components/common/Button';
import { CircleBackdrop } from '~/components/common/CircleBackdrop';
import { Mascot } from '~/components/common/Mascot';
import { Screen } from '~/components/common/Screen';
import { DisclaimerCard } from '~/components/onboarding/DisclaimerCard';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useIsShortScreen } from '~/hooks/useIsShortScreen';
import { useNavigateWhenFocused } from '~/hooks/useNavigateWhenFocused';
import { acceptDisclaimer } from '~/stores/profile';

export default function WelcomeRoute() {
  const { t } = useTranslation();
  const { inviteCode } = useLocalSearchParams<{ inviteCode?: string }>();
  const navigateWhenFocused = useNavigateWhenFocused();
  const isShortScreen = useIsShortScreen();
  const [isAccepted, setIsAccepted] = useState(false);

  const onboarding = useAsyncAction(async ({ shouldSignIn }: { shouldSignIn: boolean }) => {
    await acceptDisclaimer();
    navigateWhenFocused(() => {
      router.dismissTo('/');
      if (inviteCode) router.navigate({ pathname: '/together/join', params: { code: inviteCode } });
      if (shouldSignIn) router.navigate('/sign-in');
    });
  });

  return (
    <Screen exit="none" backdrop={<CircleBackdrop height={isShortScreen ? 130 : 290} />}>
      <View className={`grow items-center ${isShortScreen ? '-mt-4' : 'pt-2'}`}>
        <Mascot size={isShortScreen ? 100 : 204} />
        <AppText role="heading" variant="display" className={isShortScreen ? '-mt-2' : 'mt-4'}>
          {t('common.appName')}
        </AppText>
        <AppText color="textMuted" className="text-center">
          {t('onboarding.tagline')}
        </AppText>
      </View>
      <DisclaimerCard isAccepted={isAccepted} onChange={setIsAccepted} />
      <Button
        label={t('onboarding.continueAnonymously')}
        isDisabled={!isAccepted}
        onPress={() => onboarding.run({ shouldSignIn: false })}
      />
      <Button
        label={t('common.signIn')}
        variant="outlined"
        isDisabled={!isAccepted}
        onPress={() => onboarding.run({ shouldSignIn: true })}
      />
      <AppText variant="secondary" color="textMuted" className="text-center">
        {t('onboarding.promise')}
      </AppText>
    </Screen>
  );
}
