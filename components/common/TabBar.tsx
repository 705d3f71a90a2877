import type { BottomTabBarProps } from 'expo-router/js-tabs';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Smile from 'lucide-react-native/icons/smile';
import Sun from 'lucide-react-native/icons/sun';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS, MAX_CHROME_FONT_SCALE, SHADOWS } from '~/constants/theme';
import { playSelectionHaptic } from '~/utils/haptics';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { PressableScale } from './PressableScale';

const TABS = [
  { routeName: 'index', labelKey: 'today', icon: Sun },
  { routeName: 'mood', labelKey: 'mood', icon: Smile },
  { routeName: 'talk', labelKey: 'talk', icon: MessageCircle },
  { routeName: 'tools', labelKey: 'tools', icon: LayoutGrid },
  { routeName: 'you', labelKey: 'you', icon: UserRound },
] as const;

const TAB_WIDTH_PERCENTAGE = 100 / TABS.length;
/** The top of the iOS inset is empty, but Android's navigation buttons fill theirs. */
const INSET_OVERLAP = Platform.OS === 'ios' ? 8 : 0;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const selectedIndex = TABS.findIndex((tab) => tab.routeName === state.routes[state.index]?.name);

  function handleSelect(routeName: string) {
    playSelectionHaptic();
    navigation.navigate(routeName);
  }

  // The negative margin lets the screen show behind the rounded corners.
  return (
    <View
      className="-mt-7 rounded-t-[30px] bg-surface px-3"
      style={[SHADOWS.tabBar, { paddingBottom: Math.max(insets.bottom - INSET_OVERLAP, 10) }]}
    >
      <View role="tablist" className="flex-row items-end">
        {TABS.map(({ routeName, labelKey, icon }, index) => {
          const isSelected = index === selectedIndex;
          const isRaised = routeName === 'talk';
          const color = isSelected ? 'accent' : 'textMuted';
          return (
            <PressableScale
              key={routeName}
              role="tab"
              aria-selected={isSelected}
              onPress={() => handleSelect(routeName)}
              className={`flex-1 items-center gap-0.5 pb-1 ${isRaised ? '-mt-5' : 'pt-3'}`}
            >
              {isRaised ? (
                <View
                  className="h-14 w-14 items-center justify-center rounded-[22px] bg-primary"
                  style={SHADOWS.primary}
                >
                  <AppIcon icon={icon} color="onPrimary" size={24} />
                </View>
              ) : (
                <AppIcon icon={icon} color={color} size={24} />
              )}
              <AppText
                variant="label"
                font={isSelected ? 'medium' : 'regular'}
                color={color}
                maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
              >
                {t(`common.tabs.${labelKey}`)}
              </AppText>
            </PressableScale>
          );
        })}
      </View>
      <View>
        <Animated.View
          style={{
            alignItems: 'center',
            width: `${TAB_WIDTH_PERCENTAGE}%`,
            left: `${selectedIndex * TAB_WIDTH_PERCENTAGE}%`,
            transitionProperty: 'left',
            transitionDuration: isMotionReduced ? 0 : ANIMATION_DURATION_MS,
          }}
        >
          <View className="h-[5px] w-[5px] rounded-full bg-accent" />
        </Animated.View>
      </View>
    </View>
  );
}
