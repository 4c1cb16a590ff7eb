import createIconSet from '@expo/vector-icons/createIconSet';
import type { ReactElement } from 'react';
import glyphs from '@/assets/fonts/icon-glyphs.json';
import { type ColorName, fontFamily, size as sizes, useColors } from '@/lib/theme';
import { FONT_SOURCES } from '@/lib/theme/fonts';

export type IconName = keyof typeof glyphs;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

const Ionicon = createIconSet(glyphs, fontFamily.icons, FONT_SOURCES[fontFamily.icons]);

/** Always decorative: the control around it carries the label. */
export const Icon = ({ name, color = 'ink', size = sizes.icon }: IconProps): ReactElement => (
  <Ionicon aria-hidden name={name} size={size} color={useColors()[color]} />
);
