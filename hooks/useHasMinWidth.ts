import { useWindowDimensions } from 'react-native';

/** Returns true when the window is at least `minWidth`, scaled by the user's text size. */
export function useHasMinWidth(minWidth: number): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width >= minWidth * fontScale;
}
