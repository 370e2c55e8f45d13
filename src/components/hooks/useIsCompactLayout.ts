import { useWindowDimensions } from 'react-native';

const DEFAULT_MIN_WIDTH = 360;

/** Whether a narrow phone or large text leaves less room than a window of `minWidth` has at the default font scale. */
export function useIsCompactLayout(minWidth = DEFAULT_MIN_WIDTH): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
}
