import { createCentralZone } from '../zones';
import { drawCluster, drawPiled } from './arrangements';
import { getMeanRadius } from './placement';
import { drawPool } from './pool';
import { drawSceneBase, drawSceneDip, locateZone, type PlatedFood, type Scene } from './scene';

/** Pieces under this radius are enlarged, so that a pile of nuts needs fewer of them. */
const MIN_PIECE_RADIUS = 6.5;

/** Street food: the first topping piled up, the sauce as a dip, the other toppings as garnish. */
export const drawPile = (scene: Scene): PlatedFood => {
  const [main, ...garnishes] = scene.toppings;
  if (!main) return drawPool(scene);

  const isAlone = !scene.sauce && garnishes.length === 0;
  const pileZone = isAlone ? createCentralZone(68) : locateZone(scene, Math.PI, 12, 59);
  const dipZone = locateZone(scene, 0, 51, 25);
  if (scene.sauce) scene.occupiedZones.push(dipZone);

  const firstGarnishAngle = scene.sauce ? 0.9 : 0.42;
  const getGarnishAngle = (index: number): number =>
    (index % 2 ? -1 : 1) * (firstGarnishAngle + Math.floor(index / 2) * 0.75);
  const scale = Math.max(isAlone ? 1.25 : 1.08, MIN_PIECE_RADIUS / getMeanRadius(main));
  return {
    layers: [
      ...drawSceneBase(scene, createCentralZone(70)),
      ...drawPiled(scene, main, scene.base ? { ...pileZone, radius: 52 } : pileZone, scale),
      ...garnishes.flatMap((topping, index) =>
        drawCluster(scene, topping, locateZone(scene, getGarnishAngle(index), 54, 21)),
      ),
      ...drawSceneDip(scene, dipZone),
    ],
    finishZone: { ...pileZone, radius: pileZone.radius - 4 },
  };
};
