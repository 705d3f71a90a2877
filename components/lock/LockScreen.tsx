import { noop } from 'es-toolkit/function/noop';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';

import { AppText } from '~/components/common/AppText';
import { Button } from '~/components/common/Button';
import { CircleBackdrop } from '~/components/common/CircleBackdrop';
import { InlineNotice } from '~/components/common/InlineNotice';
import { Mascot } from '~/components/common/Mascot';
import { Screen } from '~/components/common/Screen';
import { useServices } from '~/context/ServicesContext';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useHardwareBack } from '~/hooks/useHardwareBack';
import { useIsShortScreen } from '~/hooks/useIsShortScreen';
import type { AuthenticationResult } from '~/services/deviceLock';

/** The system prompt opens only on a press, because it would cover "Get help now". */
export function LockScreen({ onUnlock }: { onUnlock(result: AuthenticationResult): void }) {
  const { t } = useTranslation();
  const { deviceLock } = useServices();
  const isShortScreen = useIsShortScreen();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [hasFailed, setHasFailed] = useState(false);

  // The hidden navigator must receive neither back actions nor typed text.
  useHardwareBack(noop);
  useEffect(() => {
    if (isKeyboardVisible) void KeyboardController.dismiss();
  }, [isKeyboardVisible]);

  const authentication = useAsyncAction(
    async () => {
      const result = await deviceLock.authenticate(t('lock.unlockPrompt'));
      setHasFailed(result === 'failed');
      // Only the owner can remove the phone's passcode, and doing so must not lock them out.
      if (result === 'authenticated' || result === 'noPasscode') onUnlock(result);
    },
    () => setHasFailed(true),
  );

  return (
    <Screen
      exit="none"
      backdrop={<CircleBackdrop height={isShortScreen ? 190 : 350} />}
      footer={
        <>
          {hasFailed && <InlineNotice tone="danger" message={t('lock.unlockFailed')} />}
          <Button
            icon={LockOpen}
            label={t('lock.unlock')}
            isPending={authentication.isPending}
            onPress={authentication.run}
          />
        </>
      }
    >
      <View className={`items-center gap-1 ${isShortScreen ? '' : 'pt-12'}`}>
        <Mascot expression="resting" size={isShortScreen ? 120 : 204} />
        <AppText
          role="heading"
          variant="question"
          font="semibold"
          className={`text-center ${isShortScreen ? 'mt-6' : 'mt-20'}`}
        >
          {t('lock.title')}
        </AppText>
        <AppText color="textMuted" className="max-w-[240px] text-center">
          {t('lock.message')}
        </AppText>
      </View>
    </Screen>
  );
}
