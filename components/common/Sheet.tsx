import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ANIMATION_DURATION_MS } from '~/constants/theme';

import { AppText } from './AppText';
import { Overlay, type OverlayProps } from './Overlay';

const SLIDE_IN = {
  animationName: {
    from: { transform: [{ translateY: 80 }] },
    to: { transform: [{ translateY: 0 }] },
  },
  animationDuration: ANIMATION_DURATION_MS,
};

interface SheetProps extends OverlayProps {
  /** Shown above the title. */
  illustration?: ReactNode;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
}

function SheetPanel({ title, illustration, footer, onClose, children }: SheetProps) {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const swipeDown = Gesture.Fling()
    .direction(Directions.DOWN)
    .runOnJS(true)
    .onStart(() => onClose());

  return (
    <Animated.View style={[{ marginTop: 'auto', flexShrink: 1 }, !isMotionReduced && SLIDE_IN]}>
      <View className="shrink rounded-t-[30px] bg-surface" style={{ paddingBottom: insets.bottom }}>
        <GestureDetector gesture={swipeDown}>
          <View collapsable={false} className="items-center py-3">
            <View className="h-[5px] w-10 rounded-full bg-border" />
          </View>
        </GestureDetector>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
          contentContainerClassName={`gap-3 px-5 ${footer ? 'pb-1' : 'pb-4'}`}
        >
          <View className="items-center">
            {illustration}
            <AppText role="heading" variant="heading" font="semibold" className="text-center">
              {title}
            </AppText>
          </View>
          {children}
        </ScrollView>
        {footer ? <View className="gap-2.5 px-5 pb-4 pt-3">{footer}</View> : null}
      </View>
    </Animated.View>
  );
}

export function Sheet(props: SheetProps) {
  return (
    <Overlay isOpen={props.isOpen} title={props.title} onClose={props.onClose}>
      <SheetPanel {...props} />
    </Overlay>
  );
}
