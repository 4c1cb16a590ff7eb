import type { ViewStyle } from 'react-native';

/** Android and iOS already skip drawing a view that is scrolled out of sight. */
export const getOffscreenSkippingStyle = (_estimatedHeight: number): ViewStyle => ({});
