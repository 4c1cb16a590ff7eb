import type { DishArt } from '@calebasse/core';
import { scaleShape, transformShape } from './geometry';
import { fillShape, type Layer, liftLayer, omitOnThumb, strokeShape } from './layers';
import { GLOSS, SHADOW, WHITE } from './palette';
import { DOT, FLECK } from './shapes';
import { createCoarseTexture, createTexture, type TextureOptions } from './textures';

type Finish = { colour: string; draw: (options: TextureOptions) => Layer[] };

const DRIZZLE =
  'M-44 -18C-40 -40 -34 44 -26 34C-20 24 -20 -52 -10 -44C-2 -36 -2 52 8 44C16 36 14 -46 24 -36C32 -28 32 34 44 14';

const drawHerbs = (options: TextureOptions): Layer[] => {
  const flecks = createCoarseTexture(options, scaleShape(FLECK, 2.6), 44, 8);
  return [
    omitOnThumb(liftLayer(fillShape(flecks, '#9CC65A'), 0.5)),
    fillShape(flecks, options.colour),
  ];
};

const drawSpice = (options: TextureOptions): Layer[] => [
  strokeShape(createTexture(options, DOT, 170, 10), options.colour, 1.3, 0.7),
];

const drawSesame = (options: TextureOptions): Layer[] => {
  const seeds = createTexture(options, 'M-.7 0L.7 0', 190, 10);
  return [
    liftLayer(strokeShape(seeds, SHADOW, 1.6, 0.35), -0.6),
    strokeShape(seeds, options.colour, 1.6),
  ];
};

const drawSugar = (options: TextureOptions): Layer[] => [
  strokeShape(createTexture(options, DOT, 380, 8), options.colour, 1.5, 0.85),
  omitOnThumb(strokeShape(createTexture(options, DOT, 500, 14), options.colour, 0.8, 0.8)),
];

const drawSyrup = ({ random, zone, colour }: TextureOptions): Layer[] => {
  const drizzle = transformShape(DRIZZLE, {
    x: zone.x,
    y: zone.y,
    angle: random(0.3, 1.2),
    scale: zone.radius / 64,
  });
  return [
    strokeShape(drizzle, colour, 2.8, 0.7),
    liftLayer(strokeShape(drizzle, GLOSS, 0.7, 0.6), 0.6),
  ];
};

export const FINISHES: Record<NonNullable<DishArt['finish']>, Finish> = {
  herbs: { colour: '#3C7526', draw: drawHerbs },
  spice: { colour: '#9A3812', draw: drawSpice },
  sesame: { colour: '#FBEFCF', draw: drawSesame },
  sugar: { colour: WHITE, draw: drawSugar },
  syrup: { colour: '#C9770F', draw: drawSyrup },
};
