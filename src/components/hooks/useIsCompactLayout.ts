import { useWindowDimensions } from 'react-native';

/** Whether a narrow phone or large text leaves less room than a window of `minWidth` has at the default font scale. */
export function useIsCompactLayout(minWidth: number): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
}
