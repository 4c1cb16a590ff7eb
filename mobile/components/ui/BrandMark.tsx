import type { ReactElement } from 'react';
import Svg, { Ellipse, Path, Rect } from 'react-native-svg';
import { brandColors, size } from '@/lib/theme';

const { ground, gourd, rim, engraving } = brandColors;

/** The engraved calabash: the app's mark and Tantie's avatar. */
export const BrandMark = (): ReactElement => (
  <Svg aria-hidden width={size.touchTarget} height={size.touchTarget} viewBox="0 0 96 96">
    <Rect width={96} height={96} rx={22} fill={ground} />
    <Path d="M15 45a33 33 0 0 0 66 0Z" fill={gourd} />
    <Ellipse cx={48} cy={45} rx={33} ry={7} fill={rim} />
    <Ellipse cx={48} cy={45} rx={28} ry={4} fill={engraving} />
    <Path
      d="M22 57l6 7 7-5 6.5 8 6.5-7 6.5 7 6.5-8 7 5 6-7"
      fill="none"
      stroke={engraving}
      strokeWidth={2.8}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
    <Path
      d="M41 31c-6-6 5-8 0-14M55 31c-6-6 5-8 0-14"
      fill="none"
      stroke={rim}
      strokeWidth={3.4}
      strokeLinecap="round"
    />
  </Svg>
);
