import { createList, getPolarPoint, joinShapes, RIGHT_ANGLE, TAU } from '../geometry';
import { fillShape, type Layer } from '../layers';
import { darkenColour } from '../palette';
import type { Topping } from '../toppings/topping';
import { createCentralZone, createOutline, createZone, WHOLE_VESSEL, type Zone } from '../zones';
import { drawPiled } from './arrangements';
import { getMeanRadius, isLong, placeInHeap, placeInRow } from './placement';
import { drawPool } from './pool';
import {
  drawPieces,
  drawSceneBase,
  drawSceneSauce,
  type Placement,
  type PlatedFood,
  type Scene,
} from './scene';

const RING_RADIUS = 50;
const MAX_RING_PIECE_RADIUS = 23;
/** Pieces under this radius fill a ring position with a small heap. */
const MAX_HEAPED_RADIUS = 9.4;

/** Around a long centrepiece, the ring splits into two arcs, one along each of its sides. */
const listRingAngles = (count: number, isSplit: boolean): number[] => {
  const arcCount = Math.ceil(count / 2);
  return createList(count, (index) => {
    if (!isSplit) return (index / count) * TAU;
    const arcCentre = index < arcCount ? 0 : Math.PI;
    return arcCentre + ((index % arcCount) - (arcCount - 1) / 2) * (2.4 / arcCount);
  });
};

const placeAtRingPosition = (
  scene: Scene,
  topping: Topping,
  direction: number,
  isSplit: boolean,
): Placement[] => {
  const scale = Math.min(1.1, MAX_RING_PIECE_RADIUS / topping.radii[0], 15 / topping.radii[1]);
  const meanRadius = getMeanRadius(topping);
  if (meanRadius < MAX_HEAPED_RADIUS && topping.role !== 'garnish') {
    const zone = createZone(direction, RING_RADIUS, 16);
    const count = Math.max(3, Math.min(9, Math.round(140 / meanRadius ** 2)));
    return placeInHeap(scene, { topping, zone, count, scale: 1 });
  }
  const angle = direction - (isSplit ? RIGHT_ANGLE : 2.3) + scene.random(-0.2, 0.2);
  return [{ ...getPolarPoint(direction, RING_RADIUS), angle, scale }];
};

/** On a flatbread, each topping is a stew of its own, so it lies on a spoonful of sauce. */
const drawSpoonfuls = (scene: Scene, topping: Topping, zones: Zone[]): Layer[] => {
  if (scene.base?.form !== 'sheet' || topping.role) return [];
  const outlines = zones.map((zone) => createOutline(scene.random, zone, 0.1, 9));
  return [fillShape(joinShapes(...outlines), darkenColour(topping.colour, 0.18))];
};

const drawRing = (scene: Scene, toppings: Topping[], isSplit: boolean): Layer[] => {
  const positionCount = isSplit ? 6 : toppings.length * Math.round(7.4 / toppings.length);
  const directions = listRingAngles(positionCount, isSplit).map((angle) => scene.rotation + angle);
  return toppings.flatMap((topping, toppingIndex) => {
    const step = toppings.length * (topping.role === 'garnish' && toppings.length < 3 ? 2 : 1);
    const ownDirections = directions.filter((_, index) => index % step === toppingIndex);
    const zones = ownDirections.map((direction) => createZone(direction, RING_RADIUS, 20));
    const placements = ownDirections.flatMap((direction) =>
      placeAtRingPosition(scene, topping, direction, isSplit),
    );
    return [...drawSpoonfuls(scene, topping, zones), ...drawPieces(scene, topping, placements)];
  });
};

const drawCentrepiece = (scene: Scene, topping: Topping, isAlone: boolean): Layer[] => {
  const stewColour = scene.sauce?.colour;
  if (isLong(topping) || topping.count <= 2) {
    const zone = createCentralZone(isLong(topping) || isAlone ? 60 : 36);
    const placements = placeInRow(scene, {
      topping,
      zone,
      count: topping.count,
      scale: isAlone ? 1.3 : 1.08,
    });
    return drawPieces(scene, topping, placements, stewColour);
  }
  // Small pieces cook in the same pot as the base, so they are stewed even without a sauce.
  const zone = createCentralZone(Math.min(isAlone ? 44 : 34, getMeanRadius(topping) * 7));
  return [
    ...drawSpoonfuls(scene, topping, [zone]),
    ...drawPiled(scene, topping, zone, 1.1, stewColour ?? scene.base?.colour),
  ];
};

/** The shared platter: the base everywhere, the first topping in the middle, the rest in a ring. */
export const drawCrown = (scene: Scene): PlatedFood => {
  const [centrepiece, ...others] = scene.toppings;
  if (!centrepiece || !scene.base || scene.base.form === 'ball') return drawPool(scene);
  return {
    layers: [
      ...drawSceneBase(scene, WHOLE_VESSEL),
      ...drawSceneSauce(scene, createCentralZone(others.length > 0 ? 42 : 50)),
      ...(others.length > 0 ? drawRing(scene, others, centrepiece.radii[0] > 35) : []),
      ...drawCentrepiece(scene, centrepiece, others.length === 0),
    ],
    finishZone: createCentralZone(66),
  };
};
