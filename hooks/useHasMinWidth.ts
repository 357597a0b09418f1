import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** Returns true when the window is at least `minWidth`, scaled by the user's text size. */
export function useHasMinWidth(minWidth: number): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width >= minWidth * fontScale;
}

/** Returns true on the smallest phones, and with large text. */
export function useIsNarrowWindow(): boolean {
  return !useHasMinWidth(MIN_REGULAR_WIDTH);
}
