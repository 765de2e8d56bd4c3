import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 350;

/** Whether text has little room, on a small phone or at a large font scale. */
export default function useIsNarrow() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
