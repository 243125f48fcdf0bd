import { useWindowDimensions } from 'react-native';

const MIN_SPLIT_WIDTH = 768;
const MIN_SPLIT_HEIGHT = 500;

export interface WindowLayout {
  /** True when a sidebar fits beside a detail pane. Otherwise the detail is a sheet. */
  isSplit: boolean;
  /** True for a phone in landscape. */
  isShort: boolean;
}

export function useWindowLayout(): WindowLayout {
  const { width, height } = useWindowDimensions();
  const isShort = height < MIN_SPLIT_HEIGHT && width > height;
  return { isSplit: width >= MIN_SPLIT_WIDTH && !isShort, isShort };
}
