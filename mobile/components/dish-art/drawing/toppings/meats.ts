import {
  createList,
  joinShapes,
  moveShape,
  repeatAlong,
  type ShapeSource,
  scaleShape,
  stampShape,
  transformShape,
} from '../geometry';
import {
  drawFlecks,
  drawGlint,
  drawShadow,
  drawSlab,
  drawSolid,
  drawSpeckles,
  drawTube,
  fillShape,
  type Layer,
  liftLayer,
  omitOnThumb,
  stampLayers,
  strokeShape,
} from '../layers';
import { CHARRED, darkenColour, GLOSS, lightenColour } from '../palette';
import { createBlob, createChunk, createEllipse, DOT } from '../shapes';
import type { PieceOptions, Topping } from './topping';

const BONE = '#EDD3A4';
const GRILL_MARK = 'M4 -10Q3 1 -4 10Q-3 -1 4 -10Z';
const SAUCE_COAT = 'M-13 3C-12 -3 -5 2 -1 -1C5 -6 13 -3 11 3C9 9 3 6 -1 9C-6 12 -13 9 -13 3Z';

/** Grill marks on a dry piece, or a coat of sauce on a stewed one, centred on `x`. */
const drawCookingMarks = ({ stewColour }: PieceOptions, x: number): Layer =>
  stewColour
    ? fillShape(moveShape(SAUCE_COAT, x, 3), stewColour, 0.45)
    : fillShape(moveShape(repeatAlong(GRILL_MARK, 3, 9), x, 0), CHARRED, 0.65);

const drawDrumstick = (options: PieceOptions): Layer[] => {
  const { colour } = options;
  const flesh = 'M-30 0C-30 -19 -8 -21 5 -11Q13 -5 25 -4L25 4Q13 5 5 11C-8 21 -30 19 -30 0Z';
  const bone = 'M20 -3L29 -3C33 -8 38 -4 35 0C38 4 33 8 29 3L20 3Z';
  const shrinkFlesh = (scale: number, scaleY: number): ShapeSource =>
    transformShape(flesh, { x: -10 * (1 - scale), scale, scaleY });
  return [
    drawShadow(joinShapes(flesh, bone), 2.6),
    fillShape(bone, BONE),
    fillShape(flesh, darkenColour(colour, 0.45)),
    liftLayer(fillShape(shrinkFlesh(0.93, 0.84), colour), 0.9),
    liftLayer(fillShape(shrinkFlesh(0.66, 0.55), lightenColour(colour, 0.3), 0.75), 2),
    drawCookingMarks(options, -11),
    ...stampLayers(
      [omitOnThumb(drawSpeckles(options, { count: 36, radii: [16, 12], size: 1, opacity: 0.45 }))],
      [{ x: -11 }],
    ),
    omitOnThumb(strokeShape('M-22 -7Q-19 -11 -15 -11M-9 -11L-6 -10M4 -5L9 -3', GLOSS, 1.1, 0.6)),
  ];
};

const drawWholeChicken = (options: PieceOptions): Layer[] => {
  const { colour } = options;
  const bothSides = [{}, { scaleY: -1 }];
  const limbs = stampShape(
    'M-2 22C-2 8 18 8 33 9L35 14C26 32 0 38 -2 22ZM-30 15Q-34 32 -21 33L-7 28Q-19 26 -18 17Z',
    bothSides,
  );
  return [
    drawShadow(limbs, 3),
    ...drawSolid('M-38 0C-38 -34 18 -32 33 0C18 32 -38 34 -38 0Z', colour, 0.55),
    strokeShape(stampShape('M32 12L42 7L44 9M42 7L42 4', bothSides), BONE, 4.5),
    fillShape(limbs, lightenColour(colour, 0.08)),
    strokeShape(joinShapes(limbs, 'M-28 0L20 0'), darkenColour(colour, 0.55), 1.8),
    drawFlecks(options, { count: 50, radii: [30, 24], size: 1.8, opacity: 0.35 }),
    drawGlint(17),
  ];
};

const drawMeat = (options: PieceOptions): Layer[] => {
  const { random, colour, stewColour } = options;
  return [
    ...drawSolid(createChunk(random, 14, 11.5, 5), colour, 0.46),
    omitOnThumb(strokeShape('M-5 -4L-4 3M0 -5L1 1M4 -2L5 4', lightenColour(colour, 0.4), 0.7, 0.6)),
    stewColour
      ? drawGlint(6.5, 0.5)
      : drawFlecks(options, { count: 8, radii: [9, 7], size: 2.6, opacity: 0.5 }),
  ];
};

const drawChop = (options: PieceOptions): Layer[] => {
  const flesh = 'M-28 0C-28 -20 -2 -20 14 -9L16 -2C6 2 4 18 -12 18Q-28 17 -28 0Z';
  return [
    strokeShape('M8 -7Q22 -4 31 2', darkenColour(BONE, 0.35), 6.5),
    strokeShape('M8 -7Q22 -4 31 2', BONE, 4.8),
    ...drawSolid(flesh, options.colour, 0.46),
    strokeShape('M-24 -5C-20 -16 -2 -15 10 -8', '#E8BD7E', 2.2, 0.85),
    drawCookingMarks(options, -11),
  ];
};

const drawMeatball = (options: PieceOptions): Layer[] => [
  ...drawSolid(createBlob(options.random, 11.5, 11.5, 0.05), options.colour, 0.46),
  omitOnThumb(drawSpeckles(options, { count: 14, radii: [8, 8], size: 1.4, opacity: 0.45 })),
];

const drawSausage = ({ colour, stewColour }: PieceOptions): Layer[] => [
  ...drawTube('M-23 3Q0 -7 23 3', colour, 12),
  ...(stewColour ? [] : [strokeShape(repeatAlong('M1 -5L-1 2', 4, 8), CHARRED, 1.6, 0.6)]),
];

const drawSkewer = (options: PieceOptions): Layer[] => {
  const { random, colour } = options;
  const cubes = createList(6, (index) => ({ x: index * 15.5 - 44, angle: random(-0.3, 0.3) }));
  return [
    strokeShape('M-62 0L66 0', '#BC8A45', 2.4),
    ...stampLayers(drawSolid(createBlob(random, 9.5, 13, 0.14, 6), colour, 0.58), cubes),
    drawFlecks(options, { count: 20, radii: [42, 8], size: 3, opacity: 0.6 }),
    omitOnThumb(drawSpeckles(options, { count: 70, radii: [42, 9], size: 1.1, colour: '#EDA548' })),
  ];
};

const drawEgg = ({ colour }: PieceOptions): Layer[] => {
  const outline = createEllipse(13.5, 10.5);
  return [
    drawShadow(outline),
    fillShape(outline, colour),
    fillShape(scaleShape(outline, 0.88), '#FFF8E8'),
    strokeShape(DOT, '#F5B52E', 12),
  ];
};

const drawPoachedEgg = ({ random }: PieceOptions): Layer[] => [
  ...drawSlab(createBlob(random, 22, 20, 0.15, 10), '#FFFAEE', 0.12),
  liftLayer(strokeShape(DOT, '#E58A12', 18.5), -0.6),
  liftLayer(strokeShape(DOT, '#FAB420', 16), 0.3),
  drawGlint(5, 0.9),
];

const drawCheese = ({ random, colour }: PieceOptions): Layer[] => [
  ...drawSlab(createChunk(random, 10, 9), colour, 0.16),
  omitOnThumb(strokeShape('M-3 -2L-3 -2M2 -3L2 -3M1 2L1 2', darkenColour(colour, 0.16), 1.6)),
];

export const MEAT_TOPPINGS = {
  drumstick: { draw: drawDrumstick, colour: '#BC641E', radii: [33, 16], count: 2 },
  whole_chicken: { draw: drawWholeChicken, colour: '#C47226', radii: [42, 32], count: 1 },
  meat: { draw: drawMeat, colour: '#87411D', radii: [14, 11.5], count: 6 },
  chop: { draw: drawChop, colour: '#94491F', radii: [31, 17], count: 2 },
  meatball: { draw: drawMeatball, colour: '#8E4A24', radii: [11, 11], count: 7 },
  sausage: { draw: drawSausage, colour: '#A6401F', radii: [30, 7.5], count: 3 },
  skewer: { draw: drawSkewer, colour: '#9C431B', radii: [62, 12.5], count: 3 },
  egg: { draw: drawEgg, colour: '#E9C590', radii: [13.5, 10.5], count: 3 },
  poached_egg: { draw: drawPoachedEgg, colour: '#FFFAEE', radii: [21, 20], count: 3 },
  cheese: { draw: drawCheese, colour: '#FDF5DE', radii: [9, 8], count: 6 },
} satisfies Record<string, Topping>;
