import { createList, getPolarPoint, RIGHT_ANGLE, TAU } from '../geometry';
import type { Topping } from '../toppings/topping';
import { GOLDEN_ANGLE, WALL_RADIUS, type Zone } from '../zones';
import type { Placement, Scene } from './scene';

const CANDIDATE_COUNT = 20;
const MIN_LONG_RADIUS = 30;

/** The radius of the circle with the same area as one piece. */
export const getMeanRadius = ({ radii }: Topping): number => Math.sqrt(radii[0] * radii[1]);

export const isLong = ({ radii }: Topping): boolean => radii[0] >= MIN_LONG_RADIUS;

/** Approximates a piece by one circle, or by three along its length when it is elongated. */
const getFootprint = (topping: Topping, { x, y, angle, scale }: Placement): Zone[] => {
  const [radiusX, radiusY] = topping.radii;
  if (radiusX < radiusY * 1.7) return [{ x, y, radius: getMeanRadius(topping) * scale }];
  const end = getPolarPoint(angle, (radiusX - radiusY) * scale);
  return [-1, 0, 1].map((step) => ({
    x: x + end.x * step,
    y: y + end.y * step,
    radius: radiusY * scale,
  }));
};

/** The smallest gap to a placed piece, the edge of `zone` or the wall; negative on overlap. */
const getClearance = (footprint: Zone[], zone: Zone, occupiedZones: Zone[]): number => {
  // Math.hypot is several times slower, and this is the hottest loop of a layout.
  const getLength = (x: number, y: number): number => Math.sqrt(x * x + y * y);
  let clearance = Number.POSITIVE_INFINITY;
  for (const { x, y, radius } of footprint) {
    const edgeGap =
      Math.min(zone.radius - getLength(x - zone.x, y - zone.y), WALL_RADIUS - getLength(x, y)) -
      radius;
    // Crossing an edge looks worse than overlapping another piece.
    if (edgeGap < 0) clearance = Math.min(clearance, edgeGap * 2);
    for (const other of occupiedZones) {
      clearance = Math.min(clearance, getLength(x - other.x, y - other.y) - radius - other.radius);
    }
  }
  return clearance;
};

const reservePlacement = (scene: Scene, topping: Topping, placement: Placement): Placement => {
  scene.occupiedZones.push(...getFootprint(topping, placement));
  return placement;
};

export type PlacementRequest = { topping: Topping; zone: Zone; count: number; scale: number };

/** Best-candidate sampling: each piece takes the first free candidate, or the least crowded. */
export const placeInGaps = (
  scene: Scene,
  { topping, zone, count, scale }: PlacementRequest,
): Placement[] => {
  const { random, occupiedZones } = scene;
  const maxDistance = Math.max(2, zone.radius - topping.radii[1] * scale);
  return createList(count, () => {
    let best: Placement = { x: zone.x, y: zone.y, angle: 0, scale };
    let bestClearance = Number.NEGATIVE_INFINITY;
    for (let attempt = 0; attempt < CANDIDATE_COUNT && bestClearance < 1.5; attempt++) {
      const direction = random(0, TAU);
      const { x, y } = getPolarPoint(direction, maxDistance * Math.sqrt(random(0, 1)));
      const angle = direction + RIGHT_ANGLE + random(-0.9, 0.9);
      const candidate = { x: zone.x + x, y: zone.y + y, angle, scale };
      const clearance = getClearance(getFootprint(topping, candidate), zone, occupiedZones);
      if (clearance > bestClearance) {
        best = candidate;
        bestClearance = clearance;
      }
    }
    return reservePlacement(scene, topping, best);
  });
};

/** Lays pieces side by side, reducing `scale` until the row fits the zone. */
export const placeInRow = (
  scene: Scene,
  { topping, zone, count, scale: maxScale }: PlacementRequest,
): Placement[] => {
  const [radiusX, radiusY] = topping.radii;
  const scale = Math.min(maxScale, zone.radius / Math.hypot(radiusX, radiusY * (count - 0.7)));
  return createList(count, (index) => {
    const { x, y } = getPolarPoint(scene.rotation, (index * 2 - count + 1) * radiusY * scale);
    // A pair lies head to tail, so that tapered pieces nest.
    const flip = count === 2 ? index * Math.PI : 0;
    const angle = scene.rotation - RIGHT_ANGLE + flip + scene.random(-0.06, 0.06);
    return reservePlacement(scene, topping, { x: zone.x + x, y: zone.y + y, angle, scale });
  });
};

/** Spaces pieces evenly on the zone's circumference. `tilt` 0 points them outwards. */
export const placeInRing = (
  scene: Scene,
  { topping, zone, count, scale }: PlacementRequest,
  tilt: number,
): Placement[] => {
  const startAngle = scene.random(0, TAU);
  return createList(count, (index) => {
    const direction = startAngle + (index / count) * TAU;
    const { x, y } = getPolarPoint(
      direction,
      count > 1 ? zone.radius + scene.random(-1.5, 1.5) : 0,
    );
    const angle = direction + tilt + scene.random(-0.2, 0.2);
    return reservePlacement(scene, topping, { x: zone.x + x, y: zone.y + y, angle, scale });
  });
};

/** Packs pieces on a Fermat spiral, which spaces many small ones evenly without overlap tests. */
export const placeInHeap = (
  scene: Scene,
  { topping, zone, count, scale }: PlacementRequest,
): Placement[] => {
  scene.occupiedZones.push(zone);
  const startAngle = scene.random(0, TAU);
  const maxDistance = zone.radius - getMeanRadius(topping) * scale * 0.6;
  return createList(count, (index) => {
    const { x, y } = getPolarPoint(
      startAngle + index * GOLDEN_ANGLE,
      maxDistance * Math.sqrt((index + 0.5) / count),
    );
    return { x: zone.x + x, y: zone.y + y, angle: scene.random(0, TAU), scale };
  });
};
