import { useWindowDimensions } from 'react-native';

const MIN_WIDTH_PER_FONT_SCALE = 250;

/** True when the system text size leaves no room for decorations beside a line of text. */
export function useIsTextLarge(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_WIDTH_PER_FONT_SCALE;
}
