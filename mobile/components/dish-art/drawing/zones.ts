import {
  createList,
  getPolarPoint,
  type Point,
  type Shape,
  type ShapeSource,
  stampShape,
  TAU,
  type Transform,
} from './geometry';
import type { RandomRange } from './random';
import { createSmoothLoop } from './shapes';

/** A circle of food, clipped by the vessel's wall. */
export type Zone = Point & { radius: number };

/** Food is laid out within this radius, then scaled to fit its vessel. */
export const WALL_RADIUS = 72;
export const WHOLE_VESSEL: Zone = { x: 0, y: 0, radius: WALL_RADIUS };

export const GOLDEN_ANGLE = 2.39996;

export const createZone = (angle: number, distance: number, radius: number): Zone => {
  const { x, y } = getPolarPoint(angle, distance);
  return { x, y, radius };
};

export const createCentralZone = (radius: number): Zone => ({ x: 0, y: 0, radius });

export const createOutline = (
  random: RandomRange,
  zone: Zone,
  jitter: number,
  pointCount: number = 18,
): Shape =>
  createSmoothLoop(
    createList(pointCount, (index) => {
      const radius = zone.radius * random(1 - jitter, 1 + jitter);
      const offset = getPolarPoint((index / pointCount) * TAU, radius);
      const x = zone.x + offset.x;
      const y = zone.y + offset.y;
      const factor = Math.min(1, WALL_RADIUS / Math.hypot(x, y));
      return { x: x * factor, y: y * factor };
    }),
  );

/** Spreads transforms along a jittered Fermat spiral, which leaves neither gaps nor clumps. */
export const spreadOverZone = (
  random: RandomRange,
  zone: Zone,
  count: number,
  inset: number,
): Transform[] => {
  const startAngle = random(0, TAU);
  const transforms: Transform[] = [];
  for (let index = 0; index < count; index++) {
    const angle = startAngle + index * GOLDEN_ANGLE + random(-0.2, 0.2);
    const distance = (zone.radius - inset) * Math.sqrt((index + random(0, 1)) / Math.ceil(count));
    const x = zone.x + Math.cos(angle) * distance;
    const y = zone.y + Math.sin(angle) * distance;
    if (x * x + y * y <= (WALL_RADIUS - inset) ** 2) {
      transforms.push({ x, y, angle: random(0, TAU), scale: random(0.8, 1.2) });
    }
  }
  return transforms;
};

export const coverZone = (
  random: RandomRange,
  zone: Zone,
  mark: ShapeSource,
  count: number,
  inset: number = 4,
): Shape => stampShape(mark, spreadOverZone(random, zone, count, inset));

/** The zone's area as a fraction of the vessel's, to scale mark counts. */
export const getAreaRatio = (zone: Zone): number => (zone.radius / WALL_RADIUS) ** 2;
