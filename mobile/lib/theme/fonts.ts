import { fontFamily } from './tokens';

export const FONT_SOURCES: Record<(typeof fontFamily)[keyof typeof fontFamily], number> = {
  [fontFamily.sans]: require('@/assets/fonts/DMSans.ttf'),
  [fontFamily.sansSemiBold]: require('@/assets/fonts/DMSansSemiBold.ttf'),
  [fontFamily.serif]: require('@/assets/fonts/DMSerifDisplay.ttf'),
  [fontFamily.serifItalic]: require('@/assets/fonts/DMSerifDisplayItalic.ttf'),
  [fontFamily.icons]: require('@/assets/fonts/Icons.ttf'),
};
