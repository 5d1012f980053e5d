import { useWindowDimensions } from 'react-native';

const MIN_TWO_COLUMN_WIDTH = 300;

/** Whether the text is so large, for this screen's width, that columns must be stacked. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_TWO_COLUMN_WIDTH;
}
