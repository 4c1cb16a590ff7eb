import { createCentralZone, WHOLE_VESSEL, type Zone } from '../zones';
import { drawScattered } from './arrangements';
import { isLong } from './placement';
import { drawSceneBase, drawSceneSauce, locateZone, type PlatedFood, type Scene } from './scene';

/** The sauce fills the vessel, and the base stands in it at one side. */
export const drawBaseInSauce = (scene: Scene): PlatedFood => {
  const isBall = scene.base?.form === 'ball';
  const baseZone = locateZone(scene, Math.PI, isBall ? 33 : 44, isBall ? 38 : 35);
  const stewZone = locateZone(scene, 0, 32, 44);
  const toppingZone: Zone =
    scene.toppings.some(isLong) || scene.toppings[0]?.count === 1
      ? { ...stewZone, radius: 54 }
      : createCentralZone(69);
  scene.occupiedZones.push(baseZone);
  return {
    layers: [
      ...drawSceneSauce(scene, WHOLE_VESSEL),
      ...drawScattered(scene, scene.toppings, toppingZone, 0.92),
      ...drawSceneBase(scene, baseZone),
    ],
    finishZone: stewZone,
  };
};

/** A dome in the middle of its sauce, with the toppings on it. */
const drawDomeInSauce = (scene: Scene): PlatedFood => {
  const domeZone = createCentralZone(scene.sauce ? 47 : 58);
  return {
    layers: [
      ...drawSceneSauce(scene, WHOLE_VESSEL),
      ...drawSceneBase(scene, domeZone),
      ...drawScattered(scene, scene.toppings, createCentralZone(40), 1),
    ],
    finishZone: domeZone,
  };
};

/** Soups, stews, porridges, drinks and bakes. On a base, the sauce is ladled into the middle. */
export const drawPool = (scene: Scene): PlatedFood => {
  const { base, sauce, toppings } = scene;
  const hasLargePieces = toppings.some(({ radii, role }) => radii[0] > 12 && role !== 'garnish');
  if (base?.form === 'ball')
    return hasLargePieces ? drawBaseInSauce(scene) : drawDomeInSauce(scene);
  if (base?.form === 'bread' && sauce) return drawBaseInSauce(scene);

  const sauceZone = base ? createCentralZone(base.form === 'baked' ? 36 : 50) : WHOLE_VESSEL;
  const toppingZone = createCentralZone(base && (sauce || base.form !== 'heap') ? 52 : 65);
  return {
    layers: [
      ...drawSceneBase(scene, WHOLE_VESSEL),
      ...drawSceneSauce(scene, sauceZone),
      ...drawScattered(scene, toppings, toppingZone, base ? 1.1 : 1.3),
    ],
    finishZone: createCentralZone(64),
  };
};
