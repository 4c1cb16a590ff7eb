import { useWindowDimensions } from 'react-native';

const COLUMN_COUNTS = {
  tile: { narrow: 2, phone: 3, wide: 5 },
  card: { narrow: 1, phone: 2, wide: 4 },
};

/** The window's width in units of text size: large text leaves less room, like a narrow phone. */
export const useWidthClass = (): 'narrow' | 'phone' | 'wide' => {
  const { width, fontScale } = useWindowDimensions();
  const textWidth = width / fontScale;
  if (textWidth < 290) return 'narrow';
  return textWidth < 600 ? 'phone' : 'wide';
};

export const useColumnCount = (cellKind: keyof typeof COLUMN_COUNTS): number =>
  COLUMN_COUNTS[cellKind][useWidthClass()];
