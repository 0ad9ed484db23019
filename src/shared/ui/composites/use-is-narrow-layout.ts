import { useWindowDimensions } from 'react-native';

const MIN_WIDTH = 340;
/** The window's width divided by the font scale, in dp. */
const MIN_SCALED_WIDTH = 260;

/** True on the smallest phones and under large text, where two columns would break words. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width < MIN_WIDTH || width / fontScale < MIN_SCALED_WIDTH;
}
