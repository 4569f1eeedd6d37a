import { useWindowDimensions } from 'react-native';

const MIN_TALL_WINDOW_HEIGHT = 720;

/** Whether a small screen or large text leaves no room for an illustration above the content. */
export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_TALL_WINDOW_HEIGHT;
}
