import { useIsFocused } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { CircleBackdrop } from '~/components/common/CircleBackdrop';
import { Mascot } from '~/components/common/Mascot';
import { Screen } from '~/components/common/Screen';
import { useHardwareBack } from '~/hooks/useHardwareBack';
import { useIsShortScreen } from '~/hooks/useIsShortScreen';
import type { SignInFlow } from '~/hooks/useSignIn';

/** What each step of the sign-in route receives. */
export interface StepProps {
  flow: SignInFlow;
  /** Shared, so that an address is typed once. */
  email: string;
  onChangeEmail(email: string): void;
  onBack(): void;
}

interface SignInStepProps extends PropsWithChildren {
  title: string;
  message: string;
  onBack(): void;
}

function HardwareBackHandler({ onBack }: { onBack(): void }) {
  useHardwareBack(onBack);
  return null;
}

/** The frame of one step of signing in. */
export function SignInStep({ title, message, onBack, children }: SignInStepProps) {
  const isFocused = useIsFocused();
  const isShortScreen = useIsShortScreen();

  return (
    <Screen onExit={onBack} backdrop={!isShortScreen && <CircleBackdrop height={176} />}>
      {isFocused && <HardwareBackHandler onBack={onBack} />}
      <View className="mb-1 items-center gap-1">
        {!isShortScreen && <Mascot size={112} />}
        <AppText role="heading" variant="question" className="text-center">
          {title}
        </AppText>
        <AppText color="textMuted" className="max-w-full text-center">
          {message}
        </AppText>
      </View>
      {children}
    </Screen>
  );
}
