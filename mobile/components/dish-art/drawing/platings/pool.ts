import { createCentralZone, WHOLE_VESSEL, type Zone } from '../zones';
import { drawScattered } from './arrangements';
import { isLong } from './placement';
import { drawSceneBase, drawSceneSauce, locateZone, type PlatedFood, type Scene } from './scene';

/** The sauce fills the vessel, and the toppings keep clear of the base in `baseZone`. */
const drawFilledVessel = (scene: Scene, baseZone: Zone, stewZone: Zone): PlatedFood => {
  const hasCentrepiece = scene.toppings.some(isLong) || scene.toppings[0]?.count === 1;
  scene.occupiedZones.push(baseZone);
  return {
    layers: [
      ...drawSceneSauce(scene, WHOLE_VESSEL),
      ...drawScattered(
        scene,
        scene.toppings,
        hasCentrepiece ? stewZone : createCentralZone(67),
        0.95,
      ),
      ...drawSceneBase(scene, baseZone),
    ],
    finishZone: { ...stewZone, radius: stewZone.radius - 8 },
  };
};

export const drawBallInSauce = (scene: Scene): PlatedFood =>
  drawFilledVessel(scene, locateZone(scene, Math.PI, 33, 38), locateZone(scene, 0, 32, 54));

/** Bread rests on the rim instead of in the sauce, at the top left, where the cloth has room. */
export const drawBreadOnRim = (scene: Scene): PlatedFood => {
  const diagonalScene = { ...scene, rotation: Math.PI / 4 };
  return drawFilledVessel(
    diagonalScene,
    locateZone(diagonalScene, Math.PI, 66, 37),
    locateZone(diagonalScene, 0, 12, 57),
  );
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
    return hasLargePieces ? drawBallInSauce(scene) : drawDomeInSauce(scene);
  if (base?.form === 'bread' && sauce) return drawBreadOnRim(scene);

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
