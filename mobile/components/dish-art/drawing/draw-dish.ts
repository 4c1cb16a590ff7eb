import type { CountryCode, DishArt } from '@calebasse/core';
import { type Dye, drawCloth, pickDye, VIEW_RADIUS } from './cloths';
import { FINISHES } from './finishes';
import type { Detail } from './layers';
import { WHITE } from './palette';
import { drawBeside } from './platings/beside';
import { drawCrown } from './platings/crown';
import { drawPile } from './platings/pile';
import { drawPool } from './platings/pool';
import type { PlatedFood, Scene } from './platings/scene';
import { createRandomRange } from './random';
import { type ResolvedArt, resolveArt } from './resolve-art';
import { type PicturePath, RESOLUTION, serialiseLayers } from './serialise';
import { BANANA_LEAF_COLOUR, drawVessel, getFoodScale, isFlatVessel } from './vessels';

export type DrawableDish = { id: string; country: CountryCode; art: DishArt };

export type Picture = {
  /** A square around the vessel. The cloth extends beyond it, to fill boxes from 3:4 to 2:1. */
  viewBox: string;
  clothColour: string;
  /** The cloth and the vessel. */
  tablePaths: PicturePath[];
  foodPaths: PicturePath[];
  /** Scales `foodPaths` about the origin to fit the vessel. */
  foodScale: number;
};

const PLATINGS: Record<DishArt['plating'], (scene: Scene) => PlatedFood> = {
  crown: drawCrown,
  beside: drawBeside,
  pool: drawPool,
  pile: drawPile,
};

const resolveDish = ({ id, country, art }: DrawableDish): ResolvedArt & { dye: Dye } => {
  const random = createRandomRange(`${id}/colours`);
  const food = resolveArt(random, art);
  const dishColours = [
    (food.sauce ?? food.base)?.colour,
    art.plating === 'pile' ? food.toppings[0]?.colour : undefined,
    art.vessel === 'leaf' ? BANANA_LEAF_COLOUR : undefined,
  ].filter((colour) => colour !== undefined);
  return { ...food, dye: pickDye(random, country, dishColours) };
};

/** Draws a dish from above. The id seeds every choice, and `detail` changes only the textures. */
export const drawDish = (dish: DrawableDish, detail: Detail): Picture => {
  const { id, country, art } = dish;
  const { dye, ...food } = resolveDish(dish);
  const random = createRandomRange(`${id}/layout`);
  const bottomFood = food.base ?? food.toppings[0] ?? food.sauce;
  const vesselLayers = drawVessel(random, art.vessel, bottomFood?.colour ?? WHITE);
  const rotation = random(-0.3, 1.9);
  const { layers, finishZone } = PLATINGS[art.plating]({
    ...food,
    seed: id,
    detail,
    random,
    rotation,
    isVesselFlat: isFlatVessel(art.vessel),
    occupiedZones: [],
  });
  const finish = art.finish && FINISHES[art.finish];
  const finishLayers =
    finish?.draw({ random, detail, colour: finish.colour, zone: finishZone }) ?? [];
  const viewRadius = VIEW_RADIUS[detail] * RESOLUTION[detail];
  return {
    viewBox: `${-viewRadius} ${-viewRadius} ${viewRadius * 2} ${viewRadius * 2}`,
    clothColour: dye[0],
    tablePaths: serialiseLayers([...drawCloth(country, dye, detail), ...vesselLayers], detail),
    foodPaths: serialiseLayers([...layers, ...finishLayers], detail),
    foodScale: getFoodScale(art.vessel),
  };
};
