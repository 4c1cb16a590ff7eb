import { RIGHT_ANGLE } from '../geometry';
import type { Layer } from '../layers';
import type { Topping } from '../toppings/topping';
import type { Zone } from '../zones';
import {
  getMeanRadius,
  isLong,
  placeInGaps,
  placeInHeap,
  placeInRing,
  placeInRow,
} from './placement';
import { drawPieces, type Placement, type Scene } from './scene';

/** The largest fraction of a zone that scattered pieces cover, so that the sauce still shows. */
const MAX_COVERAGE = 0.56;
const MIN_SCATTER_SCALE = 0.8;
const MAX_HEAP_COUNT = 110;

/** Scatters `toppings` over `zone`, shrinking and then thinning them until they fit. */
export const drawScattered = (
  scene: Scene,
  toppings: Topping[],
  zone: Zone,
  maxScale: number,
): Layer[] => {
  const requiredArea = toppings.reduce(
    (sum, topping) => sum + topping.count * getMeanRadius(topping) ** 2,
    0,
  );
  const areaRatio = (zone.radius ** 2 * MAX_COVERAGE) / requiredArea;
  const scale = Math.min(maxScale, Math.max(MIN_SCATTER_SCALE, Math.sqrt(areaRatio)));
  const countRatio = Math.min(1, areaRatio / scale ** 2);
  const centrepiece = toppings.find(isLong) ?? (toppings[0]?.count === 1 ? toppings[0] : undefined);

  const placeTopping = (topping: Topping): Placement[] => {
    if (topping === centrepiece) {
      const rowZone = { ...zone, radius: zone.radius * 0.96 };
      return placeInRow(scene, {
        topping,
        zone: rowZone,
        count: topping.count,
        scale: scale * 1.1,
      });
    }
    const count = Math.max(1, Math.round(topping.count * countRatio));
    return placeInGaps(scene, {
      topping,
      zone,
      count,
      scale: Math.min(scale, (zone.radius * 0.5) / topping.radii[0]),
    });
  };

  // Large pieces are placed first, while there is room, and small ones end up on top.
  const getPriority = (topping: Topping): number =>
    topping === centrepiece ? zone.radius : getMeanRadius(topping);
  return [...toppings]
    .sort((first, second) => getPriority(second) - getPriority(first))
    .flatMap((topping) => drawPieces(scene, topping, placeTopping(topping), scene.sauce?.colour));
};

/** Returns the tiers of a pile of `topping` that fills `zone`, lowest first. */
const placeInTiers = (
  scene: Scene,
  topping: Topping,
  zone: Zone,
  maxScale: number,
): Placement[][] => {
  const [radiusX, radiusY] = topping.radii;
  if (
    isLong(topping) &&
    (radiusX > radiusY * 2.1 || zone.radius < 50 || topping.count === 1) &&
    radiusX > radiusY
  ) {
    const count = topping.count > 2 && zone.radius > 50 ? topping.count + 1 : topping.count;
    return [
      placeInRow(scene, {
        topping,
        zone: { ...zone, radius: zone.radius * 1.1 },
        count,
        scale: maxScale * 1.2,
      }),
    ];
  }

  const scale = Math.min(maxScale, (zone.radius * 0.64) / radiusX);
  const pieceRadius = getMeanRadius(topping) * scale;
  const capacity = (zone.radius / pieceRadius) ** 2;
  if (capacity > 22) {
    const count = Math.min(MAX_HEAP_COUNT, capacity);
    const summit = { ...zone, radius: zone.radius * 0.7 };
    return [
      placeInHeap(scene, { topping, zone, count, scale }),
      placeInHeap(scene, { topping, zone: summit, count: count / 3, scale }),
    ];
  }

  const tilt = radiusX > radiusY * 2.1 ? 0.5 : RIGHT_ANGLE * 0.6;
  const placeRing = (radius: number, count: number): Placement[] =>
    placeInRing(scene, { topping, zone: { ...zone, radius }, count, scale }, tilt);
  const ringRadius = zone.radius - (pieceRadius + radiusX * scale) / 2;
  const ringCount = Math.max(3, Math.round((ringRadius * 3.3) / pieceRadius));
  // Three pieces overlap widely, so each needs a tier of its own to keep its outline.
  if (ringCount === 3) return placeRing(ringRadius, 3).map((placement) => [placement]);
  const summitCount = ringCount < 8 ? 1 : ringCount - 5;
  return [
    placeRing(ringRadius, ringCount),
    placeRing((summitCount * pieceRadius) / 3.2, summitCount),
    ...(summitCount > 4 ? [placeRing(0, 1)] : []),
  ];
};

export const drawPiled = (
  scene: Scene,
  topping: Topping,
  zone: Zone,
  maxScale: number,
  stewColour?: string,
): Layer[] =>
  placeInTiers(scene, topping, zone, maxScale).flatMap((tier) =>
    drawPieces(scene, topping, tier, stewColour),
  );

/** A small serving of one topping at the edge of the dish. */
export const drawCluster = (scene: Scene, topping: Topping, zone: Zone): Layer[] => {
  const scale = Math.min(1, (zone.radius * 1.15) / topping.radii[0]);
  const capacity = Math.max(
    1,
    Math.floor((zone.radius / (getMeanRadius(topping) * scale)) ** 2 * 0.9),
  );
  const request = { topping, zone, count: Math.min(topping.count, capacity), scale };
  return drawPieces(
    scene,
    topping,
    request.count > 9 ? placeInHeap(scene, request) : placeInGaps(scene, request),
  );
};
