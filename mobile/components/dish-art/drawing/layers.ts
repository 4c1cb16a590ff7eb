import {
  type Point,
  type Shape,
  type ShapeSource,
  scaleShape,
  stampShape,
  type Transform,
  toShape,
} from './geometry';
import { CHARRED, darkenColour, GLOSS, lightenColour, SHADOW } from './palette';
import type { RandomRange } from './random';
import { createArc, DOT, FLECK, scatterMarks } from './shapes';
import type { Zone } from './zones';

export type Detail = 'thumb' | 'full';

export type Gradient = Zone & { innerColour: string; outerColour: string };

/** One SVG path: stroked when it has a `strokeWidth`, filled otherwise. */
export type Layer = {
  shape: Shape;
  paint: string | Gradient;
  opacity: number;
  strokeWidth?: number;
  /** Applied after any rotation, so that the light stays at the top left. */
  offset?: Point;
  /** The layer keeps its orientation when its piece is rotated. */
  isUpright?: boolean;
  isFullOnly?: boolean;
  /** A gradient costs four more SVG elements, so a thumb uses its inner colour unless this is set. */
  keepsGradientOnThumb?: boolean;
};

/** What every food-drawing function receives. */
export type DrawOptions = { random: RandomRange; colour: string; detail: Detail };

/** The fraction of texture marks that each level of detail draws. */
export const MARK_DENSITY: Record<Detail, number> = { thumb: 0.4, full: 1 };

export const fillShape = (
  source: ShapeSource,
  paint: string | Gradient,
  opacity: number = 1,
): Layer => ({ shape: toShape(source), paint, opacity });

export const strokeShape = (
  source: ShapeSource,
  paint: string,
  strokeWidth: number,
  opacity: number = 1,
): Layer => ({ shape: toShape(source), paint, opacity, strokeWidth });

/** Moves `layer` towards the light, or away from it when `distance` is negative. */
export const liftLayer = (layer: Layer, distance: number): Layer => ({
  ...layer,
  offset: { x: -distance * 0.8, y: -distance },
});

export const omitOnThumb = (layer: Layer): Layer => ({ ...layer, isFullOnly: true });

export const selectLayers = (layers: Layer[], detail: Detail): Layer[] =>
  detail === 'full' ? layers : layers.filter((layer) => !layer.isFullOnly);

/** Repeats a piece at each transform. Twelve pieces cost no more SVG elements than one. */
export const stampLayers = (layers: Layer[], transforms: Transform[]): Layer[] => {
  // A shadow shares its body's shape; keeping that identity serialises the pair only once.
  const stampedShapes = new Map<Shape, Shape>();
  return layers.map((layer) => {
    const layerTransforms = layer.isUpright
      ? transforms.map((transform) => ({ ...transform, angle: 0 }))
      : transforms;
    const shape = stampedShapes.get(layer.shape) ?? stampShape(layer.shape, layerTransforms);
    stampedShapes.set(layer.shape, shape);
    return { ...layer, shape };
  });
};

export const createDomeGradient = (
  zone: Zone,
  innerColour: string,
  outerColour: string,
): Gradient => ({
  x: zone.x - zone.radius * 0.2,
  y: zone.y - zone.radius * 0.24,
  radius: zone.radius * 1.28,
  innerColour,
  outerColour,
});

export const drawShadow = (source: ShapeSource, depth: number = 2): Layer =>
  liftLayer(fillShape(source, SHADOW, 0.3), -depth);

export const drawGlint = (radius: number, opacity: number = 0.65): Layer =>
  omitOnThumb({
    ...strokeShape(createArc(radius, 3.5, 4.3), GLOSS, 1.1, opacity),
    isUpright: true,
  });

/** A piece with a flat top: shadow, darker edge and lit face. */
export const drawSlab = (
  source: ShapeSource,
  colour: string,
  edgeShade: number = 0.26,
): Layer[] => [
  omitOnThumb(drawShadow(source, 2.2)),
  liftLayer(fillShape(source, darkenColour(colour, edgeShade + 0.06)), -0.5),
  liftLayer(fillShape(scaleShape(source, 0.92, 0.85), colour), 0.7),
];

/** A rounded piece: a slab with a highlight. */
export const drawSolid = (
  source: ShapeSource,
  colour: string,
  edgeShade: number = 0.26,
): Layer[] => [
  ...drawSlab(source, colour, edgeShade),
  liftLayer(fillShape(scaleShape(source, 0.68, 0.52), lightenColour(colour, 0.26), 0.6), 1.6),
];

/** A piece too small for a highlight: two layers that share one shape. */
export const drawSmallPiece = (source: ShapeSource, colour: string): Layer[] => [
  liftLayer(fillShape(source, darkenColour(colour, 0.5), 0.8), -1.2),
  fillShape(source, colour),
];

/** A cylinder of diameter `width` along the open path `source`. */
export const drawTube = (source: ShapeSource, colour: string, width: number): Layer[] => [
  omitOnThumb(liftLayer(strokeShape(source, SHADOW, width, 0.3), -1.8)),
  strokeShape(source, darkenColour(colour, 0.34), width),
  liftLayer(strokeShape(source, colour, width * 0.76), width * 0.06),
  liftLayer(strokeShape(source, lightenColour(colour, 0.35), width * 0.24, 0.7), width * 0.17),
];

type MarkField = {
  count: number;
  /** Radii of the ellipse that holds the marks. */
  radii: [x: number, y: number];
  size: number;
  colour?: string;
  opacity?: number;
};

/** Irregular marks, charred by default. */
export const drawFlecks = (
  { random, detail }: DrawOptions,
  { count, radii, size, colour = CHARRED, opacity = 0.4 }: MarkField,
): Layer => {
  const markCount = count * MARK_DENSITY[detail];
  return fillShape(
    scatterMarks(random, scaleShape(FLECK, size), markCount, ...radii),
    colour,
    opacity,
  );
};

export const drawSpeckles = (
  { random, detail }: DrawOptions,
  { count, radii, size, colour = CHARRED, opacity = 0.7 }: MarkField,
): Layer =>
  strokeShape(
    scatterMarks(random, DOT, count * MARK_DENSITY[detail], ...radii),
    colour,
    size,
    opacity,
  );
