import { useState, type ComponentProps } from 'react';
import { Pressable, type PressableProps, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '~/constants/theme';

// nativewind reads `className` only where JSX names a core component, hence the wrapper.
const AnimatedPressable = Animated.createAnimatedComponent(
  (props: ComponentProps<typeof Pressable>) => <Pressable {...props} />,
);

interface PressableScaleProps extends Omit<
  PressableProps,
  'style' | 'onPress' | 'onPressIn' | 'onPressOut'
> {
  style?: ViewStyle;
  onPress(): void;
}

/** The base of every control. It dims and shrinks while pressed, and dims further if disabled. */
export function PressableScale({ style, disabled, onPress, ...props }: PressableScaleProps) {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();
  const enabledOpacity = isPressed ? 0.75 : 1;

  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      onPress={() => onPress()}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={{
        ...style,
        opacity: disabled ? 0.45 : enabledOpacity,
        transform: [{ scale: isPressed && !isMotionReduced ? 0.97 : 1 }],
        transitionProperty: ['opacity', 'transform'],
        transitionDuration: ANIMATION_DURATION_MS,
      }}
      {...props}
    />
  );
}
