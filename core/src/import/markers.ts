import type { Locale } from '../schemas/common';
import { createFinder, getValueName, type ValueNames } from './parse-values';

export interface Markers {
  optional?: boolean;
  for_starch?: boolean;
}

const MARKER_NAMES: Record<keyof Markers, ValueNames> = {
  optional: ['facultatif', 'optional', 'facultative'],
  for_starch: ['féculent', 'starch'],
};
const MARKERS = Object.keys(MARKER_NAMES) as (keyof Markers)[];
const BRACKETS_PATTERN = / ?\[([^[\]]+)\]/g;

const findMarker = createFinder(MARKER_NAMES);

/** A marker is written in its own line, so it follows the line when rows are added or moved. */
export const appendMarkers = (text: string, markers: Markers, locale: Locale): string =>
  [
    text,
    ...MARKERS.filter((marker) => markers[marker]).map(
      (marker) => `[${getValueName(MARKER_NAMES[marker], locale)}]`,
    ),
  ].join(' ');

/** The inverse of `appendMarkers`. Other text in brackets stays. */
export const extractMarkers = (markedText: string): { text: string; markers: Markers } => {
  const markers: Markers = {};
  const text = markedText.replace(BRACKETS_PATTERN, (brackets, name: string) => {
    const marker = findMarker(name);
    if (!marker) return brackets;
    markers[marker] = true;
    return '';
  });
  return { text: text.trim(), markers };
};
