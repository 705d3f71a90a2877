import { View } from 'react-native';

import { useIsShortScreen } from '~/hooks/useIsShortScreen';

import { AppText } from './AppText';
import { Button } from './Button';
import type { EmptyStateProps } from './EmptyState';
import { MascotScene, type MascotSceneProps } from './MascotScene';

/** Fills a page that is empty, finished or failed. `action` is at the bottom of the page. */
export function PageState({
  title,
  message,
  action,
  children,
  ...sceneProps
}: EmptyStateProps & MascotSceneProps) {
  const isShortScreen = useIsShortScreen();

  return (
    <View className="grow gap-3">
      <View className="grow justify-center gap-6 py-3">
        <View className="items-center gap-1.5">
          <MascotScene {...sceneProps} size={isShortScreen ? 144 : 224} />
          <AppText
            role="heading"
            variant={isShortScreen ? 'heading' : 'question'}
            className="mt-5 max-w-full text-center"
          >
            {title}
          </AppText>
          <AppText color="textMuted" className="w-full max-w-72 text-center">
            {message}
          </AppText>
        </View>
        {children}
      </View>
      {action && <Button {...action} />}
    </View>
  );
}
