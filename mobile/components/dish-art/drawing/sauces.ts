import type { DishArt } from '@calebasse/core';
import { repeatAround, scaleShape, transformShape } from './geometry';
import {
  createDomeGradient,
  drawShadow,
  fillShape,
  type Layer,
  liftLayer,
  omitOnThumb,
  stampLayers,
  strokeShape,
} from './layers';
import { darkenColour, GLOSS, getLuma, lightenColour } from './palette';
import { createArc, createCircle, DOT, FLECK } from './shapes';
import { createCoarseTexture, createTexture, type TextureOptions } from './textures';
import { createOutline, getAreaRatio, spreadOverZone, WALL_RADIUS } from './zones';

type SauceKind = NonNullable<DishArt['sauce']>['kind'];
export type Sauce = { kind: SauceKind; colour: string; oilColour: string | undefined };
type SauceOptions = TextureOptions & Sauce;

const SWIRL = 'M-10 0Q0 -8 10 0Q0 -4.5 -10 0Z';
const SLIVER = 'M-7 1Q0 -9 7 1Q0 -3 -7 1Z';
const SHRED = 'M-2 0L2 0';
const SPIRAL = 'M0 0C10 -8 20 8 4 16C-18 26 -32 -6 -12 -24C12 -44 48 -16 38 16C32 36 10 48 -14 44';

const drawSmoothTexture = (options: SauceOptions): Layer[] => [
  fillShape(createCoarseTexture(options, SWIRL, 20, 11), lightenColour(options.colour, 0.3), 0.5),
  fillShape(createTexture(options, SWIRL, 24, 11), darkenColour(options.colour, 0.26), 0.35),
  omitOnThumb(
    strokeShape(
      createTexture(options, DOT, 60),
      options.oilColour ?? darkenColour(options.colour, 0.25),
      2,
      0.5,
    ),
  ),
];

const drawOnionTexture = (options: SauceOptions): Layer[] => {
  const slivers = createTexture(options, SLIVER, 150, 6);
  return [
    fillShape(createTexture(options, SLIVER, 120, 6), darkenColour(options.colour, 0.34), 0.8),
    omitOnThumb(liftLayer(fillShape(slivers, darkenColour(options.colour, 0.3), 0.7), -0.8)),
    fillShape(slivers, lightenColour(options.colour, 0.5), 0.8),
  ];
};

const drawLeafyTexture = (options: SauceOptions): Layer[] => {
  const drawShreds = (colour: string, count: number): Layer =>
    options.detail === 'full'
      ? fillShape(createTexture(options, 'M-4 0Q0 -4 4 0Q0 2 -4 0Z', count), colour, 0.8)
      : strokeShape(createTexture(options, SHRED, count), colour, 2.6, 0.75);
  return [
    drawShreds('#1F3A14', 280),
    drawShreds('#7C9F3C', 220),
    strokeShape(createTexture(options, DOT, 90), options.oilColour ?? '#E9C877', 1.7, 0.8),
  ];
};

const drawChunkyTexture = (options: SauceOptions): Layer[] => {
  const { colour } = options;
  const lumps = createTexture(options, scaleShape(FLECK, 4.2, 4.8), 120, 6);
  return [
    liftLayer(fillShape(lumps, darkenColour(colour, 0.4), 0.55), -1.1),
    fillShape(lumps, lightenColour(colour, getLuma(colour) > 0.58 ? 0.42 : 0.15)),
    omitOnThumb(
      strokeShape(createTexture(options, DOT, 100), darkenColour(colour, 0.55), 1.2, 0.6),
    ),
  ];
};

const drawClearTexture = (options: SauceOptions): Layer[] => {
  const { zone, colour, oilColour } = options;
  return [
    strokeShape(createTexture(options, DOT, 36), oilColour ?? lightenColour(colour, 0.45), 3, 0.45),
    { ...strokeShape(createArc(zone.radius * 0.82, 3.4, 4.3), GLOSS, 3, 0.35), offset: zone },
  ];
};

const drawLumps = (options: SauceOptions, mark: string, count: number, width: number): Layer[] => {
  const lumps = createTexture(options, mark, count, 5);
  return [
    liftLayer(strokeShape(lumps, darkenColour(options.colour, 0.42), width + 0.6, 0.8), -0.9),
    strokeShape(lumps, lightenColour(options.colour, 0.18), width),
    omitOnThumb(liftLayer(strokeShape(lumps, GLOSS, 1, 0.35), 1)),
  ];
};

const drawBeanTexture = (options: SauceOptions): Layer[] =>
  drawLumps({ ...options, detail: 'full' }, 'M-1.7 0L1.7 0', 110, 5);

const drawMincedTexture = (options: SauceOptions): Layer[] => [
  strokeShape(
    createTexture(options, 'M-1 0L1 0', 170),
    darkenColour(options.colour, 0.45),
    3.4,
    0.8,
  ),
  ...drawLumps(options, 'M-.8 0L.8 0', 240, 3.2),
];

const drawOkraTexture = (options: SauceOptions): Layer[] => {
  const { random, zone, colour } = options;
  const slice = 'M4.5 0L1.4 4.3L-3.6 2.6L-3.6 -2.6L1.4 -4.3Z';
  const transforms = spreadOverZone(random, zone, 40 * getAreaRatio(zone), 7);
  return [
    strokeShape(
      createTexture(options, 'M-9 0Q0 -6 9 0', 40, 11),
      lightenColour(colour, 0.35),
      1.1,
      0.6,
    ),
    ...stampLayers(
      [
        fillShape(slice, '#C3D27A'),
        strokeShape(slice, '#3F7423', 1.8),
        omitOnThumb(strokeShape(repeatAround(DOT, 5, 1.9), '#FFF9DC', 1.3)),
      ],
      transforms,
    ),
  ];
};

const drawCreamyTexture = ({ random, zone, colour }: SauceOptions): Layer[] => {
  const scale = zone.radius / 62;
  const spiral = transformShape(SPIRAL, { x: zone.x, y: zone.y, angle: random(0, 6), scale });
  return [
    liftLayer(strokeShape(spiral, darkenColour(colour, 0.2), 5 * scale, 0.4), -1.8),
    strokeShape(spiral, GLOSS, 4 * scale, 0.45),
  ];
};

const drawFrothyTexture = (options: SauceOptions): Layer[] => {
  const { random, zone, colour } = options;
  const foam = createOutline(random, { ...zone, radius: zone.radius * 0.88 }, 0.035);
  return [
    strokeShape(foam, GLOSS, zone.radius * 0.2, 0.5),
    fillShape(createOutline(random, { ...zone, radius: zone.radius * 0.45 }, 0.2, 10), GLOSS, 0.25),
    strokeShape(createTexture(options, DOT, 110), GLOSS, 3.2, 0.55),
    strokeShape(createTexture(options, DOT, 90), darkenColour(colour, 0.2), 1.8, 0.45),
  ];
};

const TEXTURES: Record<SauceKind, (options: SauceOptions) => Layer[]> = {
  smooth: drawSmoothTexture,
  onion: drawOnionTexture,
  leafy: drawLeafyTexture,
  chunky: drawChunkyTexture,
  clear: drawClearTexture,
  beans: drawBeanTexture,
  okra: drawOkraTexture,
  minced: drawMincedTexture,
  creamy: drawCreamyTexture,
  frothy: drawFrothyTexture,
};

export const drawSauce = (options: SauceOptions): Layer[] => {
  const { random, zone, kind, colour, oilColour } = options;
  const outline =
    zone.radius >= WALL_RADIUS ? createCircle(WALL_RADIUS - 1) : createOutline(random, zone, 0.08);
  const edgeShade = getLuma(colour) > 0.8 ? 0.1 : 0.2;
  return [
    fillShape(
      outline,
      createDomeGradient(zone, lightenColour(colour, 0.04), darkenColour(colour, edgeShade)),
    ),
    strokeShape(outline, oilColour ?? darkenColour(colour, edgeShade), 4, 0.75),
    ...TEXTURES[kind](options),
    omitOnThumb(strokeShape(createTexture(options, 'M-1.6 0Q0 -1 1.6 0', 20, 7), GLOSS, 0.9, 0.5)),
  ];
};

/** The sauce in a ramekin that fills `options.zone`. */
export const drawDip = (options: SauceOptions): Layer[] => {
  const { zone, colour } = options;
  const { x, y, radius } = zone;
  const ramekin = createCircle(radius, x, y);
  return [
    drawShadow(ramekin, 2.5),
    fillShape(ramekin, '#FFFAEE'),
    fillShape(createCircle(radius - 3.5, x, y), darkenColour(colour, 0.3)),
    fillShape(createCircle(radius - 5.5, x + 1, y + 1), colour),
    ...TEXTURES[options.kind]({ ...options, zone: { x, y, radius: radius - 5 } }),
    omitOnThumb({ ...strokeShape(createArc(radius - 9, 3.4, 4.3), GLOSS, 1.5, 0.7), offset: zone }),
  ];
};
