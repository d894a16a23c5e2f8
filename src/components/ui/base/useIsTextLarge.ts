import { useWindowDimensions } from 'react-native';

/** The narrowest supported window, at normal text size. */
const MIN_SCALED_WIDTH = 320;

/** True if the system's text size leaves less room for words than on the narrowest phone. */
export function useIsTextLarge(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
