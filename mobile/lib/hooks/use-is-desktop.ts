import { useWindowDimensions } from 'react-native';

const MIN_DESKTOP_WIDTH = 1000;

/** True when there is room for a side column, or for two languages side by side. */
export const useIsDesktop = (): boolean => {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= MIN_DESKTOP_WIDTH;
};
