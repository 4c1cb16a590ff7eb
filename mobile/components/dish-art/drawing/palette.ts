import type { ArtColour } from '@calebasse/core';
import type { RandomRange } from './random';

export const SHADOW = '#2B0F04';
export const GLOSS = '#FFF6DF';
export const CHARRED = '#3A1607';
export const WHITE = '#FFFFFF';

const NAMED_COLOURS: Record<ArtColour, string> = {
  white: '#FAF3E2',
  cream: '#F4E3BA',
  beige: '#DEC49A',
  grey: '#BEAD94',
  yellow: '#F3C441',
  gold: '#E5A033',
  orange: '#E67E22',
  rust: '#CB5320',
  red: '#C7341B',
  crimson: '#8A1822',
  pink: '#EC8F92',
  purple: '#6A2F4C',
  tan: '#CB9655',
  caramel: '#BA6C2A',
  brown: '#8C4A22',
  dark_brown: '#542A17',
  black: '#2F211D',
  khaki: '#9A8B44',
  light_green: '#A9C45C',
  green: '#5C862B',
  dark_green: '#39551E',
};

type Channels = [red: number, green: number, blue: number];

const parseColour = (colour: string): Channels => {
  const value = Number.parseInt(colour.slice(1), 16);
  return [value >> 16, (value >> 8) & 255, value & 255];
};

const formatChannel = (value: number): string =>
  Math.round(Math.max(0, Math.min(255, value)))
    .toString(16)
    .padStart(2, '0');

const formatColour = (red: number, green: number, blue: number): string =>
  `#${formatChannel(red)}${formatChannel(green)}${formatChannel(blue)}`;

/** Darkens towards red, because a grey shade makes food look cold. */
export const darkenColour = (colour: string, amount: number): string => {
  const [red, green, blue] = parseColour(colour);
  return formatColour(
    red * (1 - amount * 0.72),
    green * (1 - amount * 1.1),
    blue * (1 - amount * 1.45),
  );
};

/** Lightens towards yellow, because a white tint makes food look chalky. */
export const lightenColour = (colour: string, amount: number): string => {
  const [red, green, blue] = parseColour(colour);
  return formatColour(
    red + (255 - red) * amount * 1.25,
    green + (255 - green) * amount * 0.95,
    blue + (255 - blue) * amount * 0.5,
  );
};

/** Perceived brightness, from 0 to 1. */
export const getLuma = (colour: string): number => {
  const [red, green, blue] = parseColour(colour);
  return (red * 0.299 + green * 0.587 + blue * 0.114) / 255;
};

export const isDark = (colour: string): boolean => getLuma(colour) < 0.56;

export const isGreen = (colour: string): boolean => {
  const [red, green] = parseColour(colour);
  return green > red;
};

export const getColourDistance = (first: string, second: string): number => {
  const [red, green, blue] = parseColour(first);
  const [otherRed, otherGreen, otherBlue] = parseColour(second);
  return Math.hypot(red - otherRed, green - otherGreen, blue - otherBlue);
};

/** Resolves `name` with a seeded shift of brightness and hue, so that similar dishes differ. */
export const resolveColour = (random: RandomRange, name: ArtColour): string => {
  const [red, green, blue] = parseColour(NAMED_COLOURS[name]);
  // Pale colours get a smaller range: a slight shift already turns white rice pink or green.
  const range = Math.min(0.09, (1 - getLuma(NAMED_COLOURS[name])) * 0.18);
  const brightness = 1 + random(-range, range);
  const greenFactor = 1 + random(-range, range) * 0.55;
  return formatColour(red * brightness, green * brightness * greenFactor, blue * brightness);
};
