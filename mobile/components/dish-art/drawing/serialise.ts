import type { Shape } from './geometry';
import { type Detail, type Gradient, type Layer, selectLayers } from './layers';

export type PicturePath = {
  data: string;
  paint: string | Gradient;
  opacity: number;
  /** 0 for a filled path. */
  strokeWidth: number;
};

/** SVG units per drawing unit. Integer coordinates are shorter and faster to format and parse. */
export const RESOLUTION: Record<Detail, number> = { thumb: 2, full: 8 };

/** The fraction of a gradient's radius that keeps its inner colour. */
export const GRADIENT_INNER_OFFSET = 0.42;

const POINT_COUNTS: Record<string, number> = { m: 1, l: 1, q: 2, c: 3 };

const relativeDataCaches: Record<Detail, WeakMap<Shape, string>> = {
  thumb: new WeakMap(),
  full: new WeakMap(),
};

/** A minus sign is its own separator in SVG path data. */
const formatWithSeparator = (value: number): string => (value < 0 ? `${value}` : ` ${value}`);

/** Formats all commands after the first move as relative ones, so the result fits any position. */
const formatRelativeData = ({ commands, coordinates }: Shape, resolution: number): string => {
  const getCoordinate = (index: number): number =>
    Math.round((coordinates[index] ?? 0) * resolution);
  let x = getCoordinate(0);
  let y = getCoordinate(1);
  let subpathX = x;
  let subpathY = y;
  let index = 2;
  // Joining once avoids a rope of thousands of nodes for the garbage collector to trace.
  const segments: string[] = [];
  for (const command of commands.slice(1).toLowerCase()) {
    if (command === 'z') {
      segments.push(command);
      x = subpathX;
      y = subpathY;
      continue;
    }
    let segment = command;
    let deltaX = 0;
    let deltaY = 0;
    const pointCount = POINT_COUNTS[command] ?? 0;
    for (let pointIndex = 0; pointIndex < pointCount; pointIndex++) {
      deltaX = getCoordinate(index++) - x;
      deltaY = getCoordinate(index++) - y;
      // Renderers disagree on whether a zero-length line has caps.
      if (command === 'l' && deltaX === 0 && deltaY === 0) deltaX = 1;
      segment += pointIndex === 0 ? deltaX : formatWithSeparator(deltaX);
      segment += formatWithSeparator(deltaY);
    }
    segments.push(segment);
    x += deltaX;
    y += deltaY;
    if (command === 'm') {
      subpathX = x;
      subpathY = y;
    }
  }
  return segments.join('');
};

const selectPaint = ({ paint, keepsGradientOnThumb }: Layer, detail: Detail): string | Gradient =>
  typeof paint === 'string' || detail === 'full' || keepsGradientOnThumb
    ? paint
    : paint.innerColour;

const serialiseLayer = (layer: Layer, detail: Detail): PicturePath => {
  const { shape, opacity, offset, strokeWidth = 0 } = layer;
  const paint = selectPaint(layer, detail);
  const resolution = RESOLUTION[detail];
  const cache = relativeDataCaches[detail];
  const relativeData = cache.get(shape) ?? formatRelativeData(shape, resolution);
  cache.set(shape, relativeData);

  const toSvgUnits = (value: number = 0): number => Math.round(value * resolution);
  const startX = toSvgUnits(shape.coordinates[0]) + toSvgUnits(offset?.x);
  const startY = toSvgUnits(shape.coordinates[1]) + toSvgUnits(offset?.y);
  return {
    data: `M${startX} ${startY}${relativeData}`,
    paint:
      typeof paint === 'string'
        ? paint
        : {
            ...paint,
            x: toSvgUnits(paint.x),
            y: toSvgUnits(paint.y),
            radius: toSvgUnits(paint.radius),
          },
    opacity,
    strokeWidth: toSvgUnits(strokeWidth * 10) / 10,
  };
};

export const serialiseLayers = (layers: Layer[], detail: Detail): PicturePath[] =>
  selectLayers(layers, detail)
    .filter((layer) => layer.shape.commands !== '')
    .map((layer) => serialiseLayer(layer, detail));
