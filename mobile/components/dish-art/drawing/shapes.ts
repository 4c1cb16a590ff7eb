import {
  createList,
  getPolarPoint,
  type Point,
  type Shape,
  type ShapeSource,
  scaleShape,
  stampShape,
  TAU,
  transformShape,
} from './geometry';
import type { RandomRange } from './random';

const UNIT_CIRCLE =
  'M1 0C1 .552 .552 1 0 1C-.552 1 -1 .552 -1 0C-1 -.552 -.552 -1 0 -1C.552 -1 1 -.552 1 0Z';

/** Stroked with round caps, this is a disc for a fraction of a circle's path data. */
export const DOT = 'M0 0L0 0';
export const LEAF = 'M0 0Q6 -7.5 15 0Q6 7.5 0 0Z';
export const FLECK = 'M-1 0Q-.4 -1.4 1 -.2Q.4 1.2 -1 0Z';

export const createCircle = (radius: number, x: number = 0, y: number = 0): Shape =>
  transformShape(UNIT_CIRCLE, { x, y, scale: radius });

export const createEllipse = (radiusX: number, radiusY: number): Shape =>
  scaleShape(UNIT_CIRCLE, radiusX, radiusY);

/** One quadratic segment, which approximates a circular arc of up to 1.5 radians. */
export const createArc = (radius: number, startAngle: number, endAngle: number): Shape => {
  const halfSweep = (endAngle - startAngle) / 2;
  const start = getPolarPoint(startAngle, radius);
  const control = getPolarPoint(startAngle + halfSweep, radius / Math.cos(halfSweep));
  const end = getPolarPoint(endAngle, radius);
  return { commands: 'MQ', coordinates: [start.x, start.y, control.x, control.y, end.x, end.y] };
};

/** A closed curve through the midpoints of the polygon `points`. */
export const createSmoothLoop = (points: Point[]): Shape => {
  const segments: number[] = [];
  points.forEach((point, index) => {
    const next = points[(index + 1) % points.length] ?? point;
    segments.push(point.x, point.y, (point.x + next.x) / 2, (point.y + next.y) / 2);
  });
  return {
    commands: `M${'Q'.repeat(points.length)}Z`,
    coordinates: segments.slice(-2).concat(segments),
  };
};

/** An ellipse whose radius varies by the fraction `jitter`. */
export const createBlob = (
  random: RandomRange,
  radiusX: number,
  radiusY: number,
  jitter: number = 0.12,
  pointCount: number = 8,
): Shape =>
  createSmoothLoop(
    createList(pointCount, (index) => {
      const factor = random(1 - jitter, 1 + jitter);
      return getPolarPoint((index / pointCount) * TAU, radiusX * factor, radiusY * factor);
    }),
  );

/** A knife-cut piece: straight sides with rounded corners. */
export const createChunk = (
  random: RandomRange,
  radiusX: number,
  radiusY: number,
  sideCount: number = 4,
): Shape =>
  createSmoothLoop(
    createList(sideCount, (index) => {
      const angle = ((index + random(0.4, 0.6)) / sideCount) * TAU;
      const factor = random(0.97, 1.17);
      return [-0.2, 0.2].map((offset) =>
        getPolarPoint(angle + offset, radiusX * factor, radiusY * factor),
      );
    }).flat(),
  );

export const createRoundedBox = (halfWidth: number, halfHeight: number, radius: number): Shape => {
  const innerX = halfWidth - radius;
  const innerY = halfHeight - radius;
  // biome-ignore format: one side and its corner per line
  const coordinates = [
    -innerX, -halfHeight,
    innerX, -halfHeight, halfWidth, -halfHeight, halfWidth, -innerY,
    halfWidth, innerY, halfWidth, halfHeight, innerX, halfHeight,
    -innerX, halfHeight, -halfWidth, halfHeight, -halfWidth, innerY,
    -halfWidth, -innerY, -halfWidth, -halfHeight, -innerX, -halfHeight,
  ];
  return { commands: 'MLQLQLQLQZ', coordinates };
};

/** Scatters `mark` at random inside an ellipse. */
export const scatterMarks = (
  random: RandomRange,
  mark: ShapeSource,
  count: number,
  radiusX: number,
  radiusY: number = radiusX,
): Shape =>
  stampShape(
    mark,
    createList(count, () => {
      const distance = Math.sqrt(random(0, 1));
      const { x, y } = getPolarPoint(random(0, TAU), radiusX * distance, radiusY * distance);
      return { x, y, angle: random(0, TAU), scale: random(0.65, 1.3) };
    }),
  );
