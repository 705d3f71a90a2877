import Check from 'lucide-react-native/icons/check';
import Animated from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '~/constants/theme';
import { useColors } from '~/context/ThemeContext';

import { AppIcon } from './AppIcon';

const SHAPES = {
  circle: { width: 32, height: 32, borderRadius: 16 },
  square: { width: 26, height: 26, borderRadius: 8 },
};

interface CheckMarkProps {
  isChecked: boolean;
  shape?: keyof typeof SHAPES;
}

/** The indicator of a checkbox or radio. The control around it supplies the role and state. */
export function CheckMark({ isChecked, shape = 'circle' }: CheckMarkProps) {
  const colors = useColors();

  return (
    <Animated.View
      style={{
        ...SHAPES[shape],
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 2,
        borderColor: isChecked ? colors.primary : colors.outline,
        backgroundColor: isChecked ? colors.primary : colors.surface,
        transitionProperty: ['backgroundColor', 'borderColor'],
        transitionDuration: ANIMATION_DURATION_MS,
      }}
    >
      {isChecked && <AppIcon icon={Check} color="onPrimary" size={18} />}
    </Animated.View>
  );
}
