import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CHROME_FONT_SCALE } from '~/constants/theme';
import { navigateBack } from '~/utils/navigation';

import { AppText } from './AppText';
import { HelpButton } from './HelpButton';
import { IconButton } from './IconButton';

const NARROW_SCREEN_WIDTH = 360;

export interface ScreenHeaderProps {
  title?: string;
  /** `none` is for tabs and gives the large title. */
  exit?: 'back' | 'close' | 'none';
  onExit?(): void;
  /** Only the Crisis screen hides the help button. */
  isHelpHidden?: boolean;
}

export function ScreenHeader({
  title,
  exit = 'back',
  onExit = navigateBack,
  isHelpHidden,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const pageTitleVariant = useWindowDimensions().width < NARROW_SCREEN_WIDTH ? 'body' : 'section';

  return (
    <View className="min-h-16 flex-row items-center px-5 py-2.5" style={{ marginTop: insets.top }}>
      {exit !== 'none' && (
        <IconButton
          icon={exit === 'back' ? ChevronLeft : X}
          label={t(`common.${exit}`)}
          onPress={onExit}
          className="-ml-3"
        />
      )}
      <View className="flex-1 pr-2">
        {title ? (
          <AppText
            role="heading"
            variant={exit === 'none' ? 'title' : pageTitleVariant}
            font={exit === 'none' ? 'semibold' : 'medium'}
            numberOfLines={1}
            adjustsFontSizeToFit
            minimumFontScale={0.75}
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          >
            {title}
          </AppText>
        ) : null}
      </View>
      {!isHelpHidden && <HelpButton />}
    </View>
  );
}
