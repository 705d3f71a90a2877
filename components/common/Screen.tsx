import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FLOATING_CLEARANCE, PAGE_GUTTER } from '~/constants/theme';

import { Button, type ButtonProps } from './Button';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

const CONTENT_GAP = 12;

export interface ScreenProps extends ScreenHeaderProps, PropsWithChildren {
  /** `scroll` adds the gutter and gaps. `fixed` adds neither: it is for a list or an editor. */
  layout?: 'scroll' | 'fixed';
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  floatingAction?: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>;
  /** Drawn behind the header and the content. */
  backdrop?: ReactNode;
}

export function Screen({
  layout = 'scroll',
  footer,
  floatingAction,
  backdrop,
  children,
  ...headerProps
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const isInTab = use(BottomTabBarHeightContext) !== undefined;
  const [footerHeight, setFooterHeight] = useState(0);
  // The tab bar covers the bottom inset itself.
  const bottomInset = isInTab ? 0 : insets.bottom;

  const footerView = footer ? (
    <View
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      className="gap-2.5 px-5 pb-4 pt-3"
    >
      <FooterBackground />
      {footer}
    </View>
  ) : null;

  return (
    <View className="flex-1 overflow-hidden bg-background" style={{ paddingBottom: bottomInset }}>
      {backdrop}
      <ScreenHeader {...headerProps} />
      {layout === 'scroll' ? (
        <>
          <KeyboardAwareScrollView
            bottomOffset={footerHeight + 2 * CONTENT_GAP}
            keyboardShouldPersistTaps="handled"
            tabIndex={0}
            style={{ flex: 1 }}
            contentContainerStyle={{
              flexGrow: 1,
              gap: CONTENT_GAP,
              paddingHorizontal: PAGE_GUTTER,
              paddingBottom: isInTab || floatingAction ? FLOATING_CLEARANCE : PAGE_GUTTER,
            }}
          >
            {children}
          </KeyboardAwareScrollView>
          <KeyboardStickyView offset={{ opened: bottomInset }}>{footerView}</KeyboardStickyView>
        </>
      ) : (
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <View className="flex-1">{children}</View>
          {footerView}
        </KeyboardAvoidingView>
      )}
      {floatingAction && (
        <View className="absolute right-5" style={{ bottom: bottomInset + PAGE_GUTTER }}>
          <Button variant="floating" {...floatingAction} />
        </View>
      )}
    </View>
  );
}

/** Hides the content that the footer covers while the keyboard lifts it. */
function FooterBackground() {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return isKeyboardVisible ? <View className="absolute inset-0 bg-background" /> : null;
}
