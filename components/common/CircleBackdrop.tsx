import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * Two circles cropped by the screen edge, for a Screen's `backdrop`.
 * The larger one ends `height` below the status bar.
 */
export function CircleBackdrop({ height }: { height: number }) {
  const { width } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const largeSize = width * 1.33;
  const smallSize = height * 0.58;

  return (
    <View aria-hidden className="absolute inset-x-0" style={{ top, height }}>
      <View
        className="absolute bottom-0 rounded-full bg-primaryContainer"
        style={{ left: width * 0.1, width: largeSize, height: largeSize }}
      />
      <View
        className="absolute bottom-[9%] rounded-full bg-primary"
        style={{ left: -smallSize * 0.58, width: smallSize, height: smallSize }}
      />
    </View>
  );
}
