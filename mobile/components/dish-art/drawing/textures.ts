import type { Shape, ShapeSource } from './geometry';
import { type DrawOptions, MARK_DENSITY } from './layers';
import { coverZone, getAreaRatio, type Zone } from './zones';

export type TextureOptions = DrawOptions & { zone: Zone };

/** Covers the zone with `mark`. `fullCount` is the count for a whole vessel at full detail. */
export const createTexture = (
  { random, zone, detail }: TextureOptions,
  mark: ShapeSource,
  fullCount: number,
  inset?: number,
): Shape =>
  coverZone(random, zone, mark, fullCount * getAreaRatio(zone) * MARK_DENSITY[detail], inset);

/** Like `createTexture`, for pieces large enough that a thumb must show all of them. */
export const createCoarseTexture = (
  options: TextureOptions,
  mark: ShapeSource,
  count: number,
  inset: number,
): Shape => createTexture({ ...options, detail: 'full' }, mark, count, inset);
