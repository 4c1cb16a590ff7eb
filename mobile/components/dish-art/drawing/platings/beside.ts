import { createList, RIGHT_ANGLE } from '../geometry';
import type { Layer } from '../layers';
import type { Topping } from '../toppings/topping';
import { drawCluster, drawPiled, drawScattered } from './arrangements';
import { isLong, placeInRow } from './placement';
import { drawBallInSauce, drawBreadOnRim, drawPool } from './pool';
import {
  drawPieces,
  drawSceneBase,
  drawSceneDip,
  drawSceneSauce,
  locateZone,
  type PlatedFood,
  type Scene,
} from './scene';

/** Relative to the scene's rotation: first where the base meets the sauce, then on the base. */
const CLUSTER_ANGLES = [-1.8, 1.8, Math.PI, -2.5, 2.5];

const drawClusters = (scene: Scene, toppings: Topping[]): Layer[] =>
  CLUSTER_ANGLES.flatMap((angle, index) => {
    const topping = toppings[index];
    return topping ? drawCluster(scene, topping, locateZone(scene, angle, 49, 25)) : [];
  });

/** Fans `topping` along the wall, in the position of the missing base. */
const drawFan = (scene: Scene, topping: Topping): Layer[] => {
  const [radiusX, radiusY] = topping.radii;
  if (isLong(topping)) {
    const zone = locateZone(scene, Math.PI, 40, 48);
    return drawPieces(
      scene,
      topping,
      placeInRow(scene, { topping, zone, count: Math.min(2, topping.count), scale: 1.05 }),
    );
  }
  const scale = Math.min(1.1, 21 / radiusX);
  const count = Math.round(72 / (radiusY * scale));
  const placements = createList(count, (index) => {
    const angle = ((index + 0.5) / count - 0.5) * 2.9;
    const { x, y } = locateZone(scene, Math.PI + angle, 52, 0);
    return { x, y, angle: scene.rotation + angle + RIGHT_ANGLE / 5, scale };
  });
  return drawPieces(scene, topping, placements);
};

const drawStewBesideTopping = (scene: Scene): PlatedFood => {
  const side = scene.toppings.find(({ role }) => role === 'side') ?? scene.toppings.find(isLong);
  if (!side) return drawPool(scene);
  const stewed = scene.toppings.filter((topping) => topping !== side);
  const stewZone = locateZone(scene, 0, 22, 54);
  const fan = drawFan(scene, side);
  return {
    layers: [
      ...drawSceneSauce(scene, stewZone),
      ...drawScattered(scene, stewed, stewZone, 1.1),
      ...fan,
    ],
    finishZone: stewZone,
  };
};

const drawStewBesideBase = (scene: Scene): PlatedFood => {
  const sides = scene.toppings.filter(({ role }, index) => role === 'side' && index > 0);
  const stewed = scene.toppings.filter((topping) => !sides.includes(topping));
  const stewZone = locateZone(scene, 0, 26, 54);
  return {
    layers: [
      ...drawSceneBase(scene, locateZone(scene, Math.PI, 5, 67)),
      ...drawSceneSauce(scene, stewZone),
      ...drawScattered(scene, stewed, locateZone(scene, 0, 23, 50), 1.05),
      ...drawClusters(scene, sides),
    ],
    finishZone: stewZone,
  };
};

const drawGrillBesideBase = (scene: Scene, main: Topping, others: Topping[]): PlatedFood => {
  const isCompact = scene.base?.form === 'ball' || scene.base?.form === 'bread';
  const baseZone = isCompact
    ? locateZone(scene, Math.PI, 35, 36)
    : locateZone(scene, Math.PI, 14, 58);
  const mainZone = locateZone(scene, 0, 28, isLong(main) ? 50 : 42);
  const [fanned, ...remaining] = others;
  const isFanned = !scene.base && fanned !== undefined;
  const mainLayers = drawPiled(scene, main, mainZone, 1);
  return {
    layers: [
      ...(isFanned ? drawFan(scene, fanned) : drawSceneBase(scene, baseZone)),
      ...mainLayers,
      ...drawClusters(scene, isFanned ? remaining : others),
    ],
    finishZone: mainZone,
  };
};

const drawBreadBesideSauce = (scene: Scene): PlatedFood => {
  if (!scene.isVesselFlat) return drawBreadOnRim(scene);
  const hasToppings = scene.toppings.length > 0;
  const sauceZone = hasToppings ? locateZone(scene, 0, 23, 52) : locateZone(scene, 0, 38, 36);
  const breadZone = hasToppings
    ? locateZone(scene, Math.PI, 40, 36)
    : locateZone(scene, Math.PI, 24, 50);
  const toppingZone = { ...sauceZone, radius: sauceZone.radius - 6 };
  return {
    layers: [
      ...drawSceneBase(scene, breadZone),
      ...drawSceneDip(scene, sauceZone),
      ...drawScattered(scene, scene.toppings, toppingZone, 1),
    ],
    finishZone: toppingZone,
  };
};

/** The starch on one side, the stew or the grill on the other. */
export const drawBeside = (scene: Scene): PlatedFood => {
  const { base, sauce } = scene;
  const [main, ...others] = scene.toppings;
  if (base?.form === 'sheet') return drawPool(scene);
  if (!sauce) {
    return main && main.role !== 'garnish'
      ? drawGrillBesideBase(scene, main, others)
      : drawPool(scene);
  }
  if (!base) return drawStewBesideTopping(scene);
  if (base.form === 'ball') return drawBallInSauce(scene);
  return base.form === 'bread' ? drawBreadBesideSauce(scene) : drawStewBesideBase(scene);
};
