import { memoizeByArguments } from './memoize-by-arguments';

export type Point = { x: number; y: number };

/** Absolute M, L, Q, C and Z commands. Coordinates stay numeric so that transforms parse nothing. */
export type Shape = { commands: string; coordinates: number[] };

/** A shape, or literal SVG path data in which every command letter is explicit. */
export type ShapeSource = Shape | string;

export type Transform = { x?: number; y?: number; angle?: number; scale?: number; scaleY?: number };

export const TAU = Math.PI * 2;
export const RIGHT_ANGLE = Math.PI / 2;

const parsePath = memoizeByArguments(
  (pathData: string): Shape => ({
    commands: pathData.replace(/[^MLQCZ]/g, ''),
    coordinates: (pathData.match(/-?[\d.]+/g) ?? []).map(Number),
  }),
);

export const toShape = (source: ShapeSource): Shape =>
  typeof source === 'string' ? parsePath(source) : source;

export const getPolarPoint = (
  angle: number,
  radiusX: number,
  radiusY: number = radiusX,
): Point => ({
  x: Math.cos(angle) * radiusX,
  y: Math.sin(angle) * radiusY,
});

export const createList = <Item>(count: number, createItem: (index: number) => Item): Item[] => {
  const items: Item[] = [];
  for (let index = 0; index < count; index++) items.push(createItem(index));
  return items;
};

/** Merges one copy of `source` per transform into a single shape, hence a single SVG element. */
export const stampShape = (source: ShapeSource, transforms: Transform[]): Shape => {
  const shape = toShape(source);
  const coordinates: number[] = [];
  for (const { x = 0, y = 0, angle = 0, scale = 1, scaleY = scale } of transforms) {
    const cosine = Math.cos(angle);
    const sine = Math.sin(angle);
    for (let index = 0; index < shape.coordinates.length; index += 2) {
      const localX = (shape.coordinates[index] ?? 0) * scale;
      const localY = (shape.coordinates[index + 1] ?? 0) * scaleY;
      coordinates.push(x + localX * cosine - localY * sine, y + localX * sine + localY * cosine);
    }
  }
  return { commands: shape.commands.repeat(transforms.length), coordinates };
};

export const transformShape = (source: ShapeSource, transform: Transform): Shape =>
  stampShape(source, [transform]);

export const scaleShape = (source: ShapeSource, scale: number, scaleY: number = scale): Shape =>
  transformShape(source, { scale, scaleY });

export const moveShape = (source: ShapeSource, x: number, y: number): Shape =>
  transformShape(source, { x, y });

export const joinShapes = (...sources: ShapeSource[]): Shape => {
  const shapes = sources.map(toShape);
  return {
    commands: shapes.map((shape) => shape.commands).join(''),
    coordinates: ([] as number[]).concat(...shapes.map((shape) => shape.coordinates)),
  };
};

/** Repeats `source` on a circle, its x axis outwards. `phase` is a fraction of one step. */
export const repeatAround = (
  source: ShapeSource,
  count: number,
  radius: number,
  phase: number = 0,
): Shape =>
  stampShape(
    source,
    createList(count, (index) => {
      const angle = ((index + phase) / count) * TAU;
      return { ...getPolarPoint(angle, radius), angle };
    }),
  );

/** Repeats `source` in a row that is centred on the origin. */
export const repeatAlong = (
  source: ShapeSource,
  count: number,
  stepX: number,
  stepY: number = 0,
): Shape =>
  stampShape(
    source,
    createList(count, (index) => {
      const offset = index - (count - 1) / 2;
      return { x: offset * stepX, y: offset * stepY };
    }),
  );
