import type { TextStyle } from 'react-native';

export const lightColors = {
  bg: '#FAF4EA',
  surface: '#FFFFFF',
  sunk: '#F1E7D7',
  line: '#E4D7C3',
  ink: '#2A1B12',
  muted: '#6B5849',
  primary: '#A8401C',
  onPrimary: '#FFFFFF',
  primarySoft: '#F8E0D0',
  leaf: '#2B6040',
  leafSoft: '#E1EBD9',
  danger: '#A61E2B',
  outline: '#968370',
  bar: '#2A1B12',
  onBar: '#DCCBB2',
  gold: '#EDB24A',
  onGold: '#2A1B12',
  scrim: '#1C141099',
  transparent: 'transparent',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  bg: '#1C1410',
  surface: '#2B201A',
  sunk: '#382B22',
  line: '#45362B',
  ink: '#F8EEDF',
  muted: '#C3B09C',
  primary: '#F0956A',
  onPrimary: '#2A1B12',
  primarySoft: '#43261A',
  leaf: '#93C9A0',
  leafSoft: '#213226',
  danger: '#FF9C9C',
  bar: '#382B22',
  scrim: '#000000B3',
};

/** The mark looks the same in both themes. */
export const brandColors = {
  ground: '#A8401C',
  gourd: '#EDB24A',
  rim: '#FFF3DC',
  engraving: '#5A2A10',
};

export const spacing = {
  xxs: 4,
  xs: 6,
  sm: 8,
  md: 10,
  lg: 12,
  xl: 14,
  xxl: 16,
  gutter: 20,
  section: 26,
} as const;

export const radius = { checkbox: 8, thumbnail: 16, card: 20, sheet: 28, pill: 999 } as const;

export const size = {
  border: 1,
  ring: 2,
  track: 6,
  iconSmall: 18,
  icon: 22,
  checkbox: 24,
  touchTarget: 44,
  field: 48,
  largeButton: 54,
  bar: 64,
  thumbnail: 72,
  cardArt: 116,
  heroArt: 330,
  contentWidth: 720,
  formWidth: 480,
  sideColumn: 300,
  desktopWidth: 1280,
} as const;

export const fontFamily = {
  sans: 'DMSans',
  sansSemiBold: 'DMSansSemiBold',
  serif: 'DMSerifDisplay',
  serifItalic: 'DMSerifDisplayItalic',
  icons: 'CalebasseIcons',
} as const;

export const typography = {
  display: { fontFamily: fontFamily.serif, fontSize: 64, lineHeight: 72 },
  hero: { fontFamily: fontFamily.serif, fontSize: 38, lineHeight: 42 },
  heroItalic: { fontFamily: fontFamily.serifItalic, fontSize: 38, lineHeight: 42 },
  title: { fontFamily: fontFamily.serif, fontSize: 32, lineHeight: 37 },
  section: { fontFamily: fontFamily.serif, fontSize: 24, lineHeight: 28 },
  dish: { fontFamily: fontFamily.serif, fontSize: 20, lineHeight: 24 },
  smallDish: { fontFamily: fontFamily.serif, fontSize: 17, lineHeight: 21 },
  code: { fontFamily: fontFamily.sansSemiBold, fontSize: 26, lineHeight: 34, letterSpacing: 2 },
  step: { fontFamily: fontFamily.sans, fontSize: 20, lineHeight: 29 },
  body: { fontFamily: fontFamily.sans, fontSize: 15, lineHeight: 22 },
  strong: { fontFamily: fontFamily.sansSemiBold, fontSize: 15, lineHeight: 22 },
  // Under 16, iOS browsers zoom in on a focused field.
  input: { fontFamily: fontFamily.sans, fontSize: 16 },
  button: { fontFamily: fontFamily.sansSemiBold, fontSize: 16, lineHeight: 20 },
  label: { fontFamily: fontFamily.sansSemiBold, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: fontFamily.sans, fontSize: 13, lineHeight: 18 },
  eyebrow: {
    fontFamily: fontFamily.sansSemiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  tab: { fontFamily: fontFamily.sansSemiBold, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
