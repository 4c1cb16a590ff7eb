import { RIGHT_ANGLE, type Transform } from '../geometry';
import { type Detail, type Layer, selectLayers, stampLayers } from '../layers';
import { createRandomRange, type RandomRange } from '../random';
import type { ResolvedArt } from '../resolve-art';
import { drawDip, drawSauce } from '../sauces';
import type { Topping } from '../toppings/topping';
import { createZone, type Zone } from '../zones';

export type Scene = ResolvedArt & {
  seed: string;
  detail: Detail;
  /** For positions only. Textures have their own streams, so `detail` never moves a piece. */
  random: RandomRange;
  /** The direction from the starch to the sauce, in radians. */
  rotation: number;
  /** A flat vessel cannot be filled with sauce up to its rim. */
  isVesselFlat: boolean;
  /** The footprints of the pieces placed so far. */
  occupiedZones: Zone[];
};

export type PlatedFood = { layers: Layer[]; finishZone: Zone };

export type Placement = Required<Omit<Transform, 'scaleY'>>;

/** A zone whose `angle` is relative to the scene's rotation. */
export const locateZone = (scene: Scene, angle: number, distance: number, radius: number): Zone =>
  createZone(scene.rotation + angle, distance, radius);

export const drawSceneBase = ({ base, seed, detail, rotation }: Scene, zone: Zone): Layer[] => {
  const random = createRandomRange(`${seed}/base`);
  return (
    base?.draw({ random, detail, zone, colour: base.colour, angle: rotation + RIGHT_ANGLE }) ?? []
  );
};

export const drawSceneSauce = ({ sauce, seed, detail }: Scene, zone: Zone): Layer[] =>
  sauce ? drawSauce({ ...sauce, random: createRandomRange(`${seed}/sauce`), detail, zone }) : [];

export const drawSceneDip = ({ sauce, seed, detail }: Scene, zone: Zone): Layer[] =>
  sauce ? drawDip({ ...sauce, random: createRandomRange(`${seed}/sauce`), detail, zone }) : [];

/** Draws `topping` at each placement. The placements of one call have the same scale. */
export const drawPieces = (
  { seed, detail }: Scene,
  topping: Topping,
  placements: Placement[],
  stewColour?: string,
): Layer[] => {
  const random = createRandomRange(`${seed}/piece`);
  const scale = placements[0]?.scale ?? 1;
  const piece = selectLayers(
    topping.draw({ random, detail, colour: topping.colour, stewColour }),
    detail,
  );
  return stampLayers(
    piece.map((layer) =>
      layer.strokeWidth ? { ...layer, strokeWidth: layer.strokeWidth * scale } : layer,
    ),
    placements,
  );
};
