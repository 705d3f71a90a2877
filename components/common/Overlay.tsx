import { useIsFocused } from 'expo-router';
import { use, useEffect, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import Animated from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '~/constants/theme';
import { HelpContext } from '~/context/HelpContext';
import { OverlayContext } from '~/context/OverlayContext';
import { useHardwareBack } from '~/hooks/useHardwareBack';

import { ScreenHeader } from './ScreenHeader';

const FADE_IN = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDuration: ANIMATION_DURATION_MS,
};

export interface OverlayProps extends PropsWithChildren {
  isOpen: boolean;
  title: string;
  onClose(): void;
}

function OpenOverlay({ title, onClose, children }: OverlayProps) {
  const { t } = useTranslation();
  const openHelp = use(HelpContext);
  const registerOverlay = use(OverlayContext);

  useHardwareBack(onClose);
  useEffect(() => registerOverlay(), [registerOverlay]);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[StyleSheet.absoluteFill, FADE_IN]}
      >
        <Pressable
          role="button"
          aria-label={t('common.dismiss')}
          onPress={onClose}
          className="absolute inset-0 bg-scrim"
        />
        {/* A portal renders under its host, so the caller's context must be passed on. */}
        <HelpContext value={openHelp}>
          <ScreenHeader exit="none" />
        </HelpContext>
        <KeyboardAvoidingView behavior="padding" style={styles.content}>
          {children}
        </KeyboardAvoidingView>
      </Animated.View>
    </Portal>
  );
}

/**
 * The scrim and help button of Sheet and ConfirmDialog. It is hidden while another screen, such as
 * Crisis, covers its own. `children` do not receive the navigation context of that screen.
 */
export function Overlay(props: OverlayProps) {
  const isFocused = useIsFocused();
  return props.isOpen && isFocused ? <OpenOverlay {...props} /> : null;
}

const styles = StyleSheet.create({ content: { flex: 1, pointerEvents: 'box-none' } });
