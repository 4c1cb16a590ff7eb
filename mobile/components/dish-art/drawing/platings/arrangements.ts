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
const MAX_COVERAGE = 0.5;
const MIN_SCATTER_SCALE = 0.8;
/** A pile with room for more pieces than this is a heap instead of concentric rings. */
const MAX_RINGED_CAPACITY = 17;
const MAX_HEAP_COUNT = 90;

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
  // A base that shares the zone is already reserved, and takes about a quarter of it.
  const freeRatio = scene.occupiedZones.length > 0 ? 0.75 : 1;
  const areaRatio = (zone.radius ** 2 * freeRatio * MAX_COVERAGE) / requiredArea;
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
  const stewColour = (scene.sauce ?? scene.base)?.colour;
  return [...toppings]
    .sort((first, second) => getPriority(second) - getPriority(first))
    .flatMap((topping) => drawPieces(scene, topping, placeTopping(topping), stewColour));
};

type PileRequest = { topping: Topping; zone: Zone; maxScale: number };

/** Lays the pieces of a grill side by side. A large zone takes one more. */
const placeGrill = (scene: Scene, { topping, zone, maxScale }: PileRequest): Placement[][] => {
  const count = topping.count > 2 && zone.radius > 50 ? topping.count + 1 : topping.count;
  const rowZone = { ...zone, radius: zone.radius * 1.14 };
  return [placeInRow(scene, { topping, zone: rowZone, count, scale: maxScale * 1.2 })];
};

/** Stacks cigar-shaped pieces in two rows, the upper one at an angle. */
const placeInStack = (scene: Scene, { topping, zone }: PileRequest): Placement[][] => {
  const lowerRow = placeInRow(scene, { topping, zone, count: 4, scale: 1.8 });
  const upperScene = { ...scene, rotation: scene.rotation + 0.9 };
  return [
    lowerRow,
    placeInRow(upperScene, { topping, zone, count: 2, scale: lowerRow[0]?.scale ?? 1 }),
  ];
};

const placeInMound = (scene: Scene, { topping, zone, maxScale }: PileRequest): Placement[][] => {
  const [radiusX] = topping.radii;
  const scale = Math.min(maxScale, (zone.radius * 0.64) / radiusX);
  const pieceRadius = getMeanRadius(topping) * scale;
  const capacity = (zone.radius / pieceRadius) ** 2;
  if (capacity > MAX_RINGED_CAPACITY) {
    const count = Math.round(Math.min(MAX_HEAP_COUNT, capacity * 0.85));
    const summit = { ...zone, radius: zone.radius * 0.7 };
    return [
      placeInHeap(scene, { topping, zone, count, scale }),
      placeInHeap(scene, { topping, zone: summit, count: Math.round(count / 3.5), scale }),
    ];
  }

  const tilt = scene.random(0.2, 1);
  const placeRing = (radius: number, count: number): Placement[] =>
    placeInRing(scene, { topping, zone: { ...zone, radius }, count, scale }, tilt);
  const ringRadius = zone.radius - (pieceRadius + radiusX * scale) / 2;
  const ringCount = Math.round((ringRadius * 3.3) / pieceRadius);
  // A few large pieces overlap widely, so each needs a tier of its own to keep its outline.
  if (ringCount < 5) return placeRing(ringRadius, 3).map((placement) => [placement]);
  const summitCount = ringCount < 8 ? 1 : ringCount - 5;
  const tiers = [
    placeRing(ringRadius, ringCount),
    placeRing((summitCount * pieceRadius) / 3.2, summitCount),
  ];
  return summitCount > 4 ? [...tiers, placeRing(0, 1)] : tiers;
};

/** Returns the tiers of a pile that fills the zone, lowest first. */
const placeInTiers = (scene: Scene, request: PileRequest): Placement[][] => {
  const { topping, zone } = request;
  const elongation = topping.radii[0] / topping.radii[1];
  if (!isLong(topping)) {
    const isCigarShaped = elongation > 2.6 && topping.radii[0] > 20;
    return isCigarShaped ? placeInStack(scene, request) : placeInMound(scene, request);
  }
  // Pancakes always overlap; drumsticks and chops do so only where there is room for several.
  const canOverlap = elongation === 1 || (topping.count === 2 && zone.radius > 50);
  return canOverlap ? placeInMound(scene, request) : placeGrill(scene, request);
};

export const drawPiled = (
  scene: Scene,
  topping: Topping,
  zone: Zone,
  maxScale: number,
  stewColour?: string,
): Layer[] =>
  placeInTiers(scene, { topping, zone, maxScale }).flatMap((tier) =>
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
