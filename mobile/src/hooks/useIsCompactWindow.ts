import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 370;
const MIN_REGULAR_HEIGHT = 640;

/** True on a small phone, and with large text, where a layout must tighten. */
export function useIsCompactWindow(): boolean {
  const { width, height, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH || height / fontScale < MIN_REGULAR_HEIGHT;
}
