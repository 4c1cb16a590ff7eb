import {
  createList,
  getPolarPoint,
  joinShapes,
  moveShape,
  repeatAlong,
  repeatAround,
  type Shape,
  type ShapeSource,
  scaleShape,
  TAU,
} from './geometry';
import { createCircle, DOT, LEAF } from './shapes';

/** One tile of a cloth, centred on the origin. */
export type Motif = { lines: ShapeSource; solids: ShapeSource; dots: ShapeSource };

const createDiamond = (radius: number): Shape => scaleShape('M0 -1L1 0L0 1L-1 0Z', radius);

const createStar = (outerRadius: number, innerRadius: number): Shape => ({
  commands: `M${'L'.repeat(15)}Z`,
  coordinates: createList(16, (index) =>
    getPolarPoint((index / 16) * TAU, index % 2 ? innerRadius : outerRadius),
  ).flatMap(({ x, y }) => [x, y]),
});

export const createWaxMotif = (): Motif => ({
  lines: createCircle(27),
  solids: repeatAround(scaleShape(LEAF, 1.1, 0.95), 9, 7),
  dots: joinShapes(repeatAround(DOT, 24, 31), repeatAround(DOT, 9, 22, 0.5), DOT),
});

export const createBogolanMotif = (): Motif => ({
  lines:
    'M-28 -27L28 -27M-28 -12L-21 -22L-14 -12L-7 -22L0 -12L7 -22L14 -12L21 -22L28 -12M-14 -2L-2 10L-14 22L-26 10ZM8 4L20 16M20 4L8 16',
  solids: 'M-14 5L-9 10L-14 15L-19 10ZM-28 24L28 24L28 26L-28 26ZM-28 -7L28 -7L28 -4L-28 -4Z',
  dots: moveShape(repeatAround(DOT, 4, 8), 14, 10),
});

export const createKenteMotif = (): Motif => ({
  lines: joinShapes(repeatAlong('M-14 -26L-14 -2', 4, 6), repeatAlong('M2 14L26 14', 4, 0, 6)),
  solids: joinShapes(
    repeatAlong('M9 -17.5L19 -17.5L19 -10.5L9 -10.5Z', 4, 6, 7),
    'M-28 0L0 28L0 0L-28 28Z',
  ),
  dots: '',
});

export const createZelligeMotif = (): Motif => ({
  lines: createStar(26, 20),
  solids: createStar(14, 9),
  dots: moveShape(joinShapes(repeatAround(DOT, 8, 5), DOT), 26, 26),
});

export const createNdopMotif = (): Motif => ({
  lines: joinShapes(createDiamond(24), createDiamond(14)),
  solids: createDiamond(6),
  dots: moveShape(joinShapes(repeatAround(DOT, 12, 10), DOT), 24, 24),
});

export const createKangaMotif = (): Motif => ({
  lines: 'M0 14C-15 14 -15 -6 -2 -9Q5 -11 4 -17C16 -8 15 14 0 14Z',
  solids: 'M1 -5C13 12 -13 12 1 -5Z',
  dots: moveShape(repeatAround(DOT, 6, 4.5), 22, 0),
});

export const createShweshweMotif = (): Motif => ({
  lines: createDiamond(9),
  solids: createDiamond(4),
  dots: repeatAround(DOT, 8, 12.5, 0.5),
});

export const createTibebMotif = (): Motif => ({
  lines: joinShapes(createDiamond(16), 'M-26 -19L26 -19M-26 19L26 19M19 0L33 0M26 -8L26 8'),
  solids: joinShapes(repeatAround('M0 0L7 -4L11 0L7 4Z', 4, 0), 'M-26 22L26 22L26 26L-26 26Z'),
  dots: moveShape(repeatAround(DOT, 4, 8, 0.5), 26, 0),
});

export const createNetselaMotif = (): Motif => ({
  lines: repeatAlong('M-24 -7L-12 -17L0 -7L12 -17L24 -7', 2, 0, 6),
  solids: 'M-24 17L-12 3L0 17L12 3L24 17L24 21L-24 21Z',
  dots: repeatAlong('M12 5L12 5', 2, 24),
});
