import { useWindowDimensions } from 'react-native';

const MIN_WIDE_WINDOW_WIDTH = 1080;

/** True on a tablet in landscape, where the rows of both panes have room for their full text. */
export function useHasWidePanes(): boolean {
  return useWindowDimensions().width >= MIN_WIDE_WINDOW_WIDTH;
}
