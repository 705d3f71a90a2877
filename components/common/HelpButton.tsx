import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { MAX_CHROME_FONT_SCALE } from '~/constants/theme';
import { HelpContext } from '~/context/HelpContext';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { PressableScale } from './PressableScale';

export function HelpButton() {
  const { t } = useTranslation();
  const openHelp = use(HelpContext);

  function handlePress() {
    Keyboard.dismiss();
    openHelp();
  }

  return (
    <PressableScale onPress={handlePress} className="py-1">
      <View className="min-h-9 flex-row items-center gap-1.5 rounded-full bg-dangerTint px-3">
        <AppIcon icon={LifeBuoy} color="danger" size={16} />
        <AppText
          variant="secondary"
          font="medium"
          color="danger"
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        >
          {t('common.getHelp')}
        </AppText>
      </View>
    </PressableScale>
  );
}
