import { View } from 'react-native';

import { IconBadge, type Badge } from './IconBadge';
import { Mascot, type MascotExpression } from './Mascot';

const BADGE_STYLES = [
  { left: '-7%', top: '12%', transform: [{ rotate: '-12deg' }] },
  { right: '-2%', top: '0%', transform: [{ rotate: '10deg' }] },
  { right: '-8%', bottom: '12%', transform: [{ rotate: '-8deg' }] },
] as const;

export interface MascotSceneProps {
  expression?: MascotExpression;
  /** Drawn around the mascot. */
  badges?: readonly [Badge, Badge, Badge];
}

/** The mascot on a lavender and an indigo circle. */
export function MascotScene({ expression, badges, size }: MascotSceneProps & { size: number }) {
  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      <View className="absolute bottom-0 left-[-4%] h-[42%] w-[42%] rounded-full bg-primary" />
      <View className="absolute inset-0 rounded-full bg-primaryContainer" />
      <Mascot expression={expression} size={size * 0.72} />
      {badges?.map((badge, index) => (
        <View key={index} className="absolute" style={BADGE_STYLES[index]}>
          <IconBadge {...badge} size={size / 4} />
        </View>
      ))}
    </View>
  );
}
