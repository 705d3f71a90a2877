import ChevronRight from 'lucide-react-native/icons/chevron-right';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { AppIcon } from '~/components/common/AppIcon';
import { AppText } from '~/components/common/AppText';
import { PressableScale } from '~/components/common/PressableScale';
import { MAX_CHROME_FONT_SCALE } from '~/constants/theme';
import { HelpContext } from '~/context/HelpContext';
import { useAnnouncement } from '~/hooks/useAnnouncement';

const TEXT_PROPS = { color: 'danger', maxFontSizeMultiplier: MAX_CHROME_FONT_SCALE } as const;

export function CrisisBanner() {
  const { t } = useTranslation();
  const openHelp = use(HelpContext);
  useAnnouncement(t('chat.crisis.title'));

  function handlePress() {
    Keyboard.dismiss();
    openHelp();
  }

  return (
    <PressableScale
      onPress={handlePress}
      className="flex-row items-center gap-3 rounded-2xl bg-dangerTint px-4 py-3"
    >
      <AppIcon icon={LifeBuoy} color="danger" />
      <View className="flex-1">
        <AppText variant="compact" font="semibold" {...TEXT_PROPS}>
          {t('chat.crisis.title')}
        </AppText>
        <AppText variant="compact" {...TEXT_PROPS}>
          {t('chat.crisis.action')}
        </AppText>
      </View>
      <AppIcon icon={ChevronRight} color="danger" size={18} />
    </PressableScale>
  );
}
