import { createList, getPolarPoint, RIGHT_ANGLE, TAU } from '../geometry';
import type { Layer } from '../layers';
import type { Topping } from '../toppings/topping';
import { createCentralZone, createZone, WHOLE_VESSEL } from '../zones';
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
const MAX_RING_PIECE_RADIUS = 21;
/** Pieces under this radius fill a ring position with a small heap. */
const MAX_HEAPED_RADIUS = 7.5;

/** Around a long centrepiece, the ring splits into two arcs, one along each of its sides. */
const listRingAngles = (count: number, isSplit: boolean): number[] => {
  const arcCount = Math.ceil(count / 2);
  return createList(count, (index) => {
    if (!isSplit) return (index / count) * TAU;
    const arcCentre = index < arcCount ? 0 : Math.PI;
    return arcCentre + ((index % arcCount) - (arcCount - 1) / 2) * (2.4 / arcCount);
  });
};

const drawRing = (scene: Scene, toppings: Topping[], isSplit: boolean): Layer[] => {
  const positionCount = isSplit ? 6 : toppings.length * Math.round(8 / toppings.length);
  const angles = listRingAngles(positionCount, isSplit);
  return toppings.flatMap((topping, toppingIndex) => {
    const scale = Math.min(1, MAX_RING_PIECE_RADIUS / topping.radii[0], 15 / topping.radii[1]);
    const ownAngles = angles.filter((_, index) => index % toppings.length === toppingIndex);
    const step = topping.role === 'garnish' && ownAngles.length > 3 ? 2 : 1;
    const placements = ownAngles
      .filter((_, index) => index % step === 0)
      .flatMap((relativeAngle): Placement[] => {
        const direction = scene.rotation + relativeAngle;
        if (getMeanRadius(topping) < MAX_HEAPED_RADIUS) {
          const zone = createZone(direction, RING_RADIUS, 14);
          return placeInHeap(scene, { topping, zone, count: topping.count / 3, scale });
        }
        const angle = direction - (isSplit ? RIGHT_ANGLE : 2.5) + scene.random(-0.2, 0.2);
        return [{ ...getPolarPoint(direction, RING_RADIUS), angle, scale }];
      });
    return drawPieces(scene, topping, placements);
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
  const radius = Math.min(isAlone ? 42 : 33, getMeanRadius(topping) * 6);
  return drawPiled(scene, topping, createCentralZone(radius), 1.1, stewColour);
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
