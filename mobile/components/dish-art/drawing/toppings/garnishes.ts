import { createList, repeatAround, type ShapeSource, scaleShape, stampShape } from '../geometry';
import {
  drawGlint,
  drawShadow,
  drawSlab,
  drawSmallPiece,
  drawTube,
  fillShape,
  type Layer,
  liftLayer,
  omitOnThumb,
  stampLayers,
  strokeShape,
} from '../layers';
import { darkenColour, GLOSS, isGreen, lightenColour, WHITE } from '../palette';
import {
  createBlob,
  createChunk,
  createCircle,
  createEllipse,
  createRoundedBox,
  DOT,
  LEAF,
} from '../shapes';
import type { PieceOptions, Topping } from './topping';

/** A small round or oval piece as a stroke, which needs far less path data than an outline. */
const drawBead = (axis: ShapeSource, colour: string, width: number): Layer[] => [
  liftLayer(strokeShape(axis, darkenColour(colour, 0.42), width + 0.8), -0.5),
  strokeShape(axis, colour, width - 0.6),
  liftLayer(strokeShape(axis, GLOSS, width * 0.24, 0.45), width * 0.18),
];

const drawBean = ({ colour }: PieceOptions): Layer[] =>
  drawBead('M-2.4 0Q0 -1.4 2.4 0', colour, 5.4);

const drawGreenBean = ({ colour }: PieceOptions): Layer[] =>
  drawBead('M-13 1Q0 -3 13 1', colour, 4.4);

const drawPea = ({ colour }: PieceOptions): Layer[] => drawBead(DOT, colour, 6);

const drawChickpea = ({ colour }: PieceOptions): Layer[] => drawBead('M-.4 0L.4 0', colour, 7.4);

const drawOlive = ({ colour }: PieceOptions): Layer[] => [
  ...drawBead('M-1.8 0L1.8 0', colour, 8.6),
  strokeShape('M4 0L4 0', darkenColour(colour, 0.5), 2.4),
];

const drawPeanut = ({ colour }: PieceOptions): Layer[] => [
  ...drawBead('M-2 0L2 0', colour, 5.8),
  strokeShape('M-4 0L4 0', darkenColour(colour, 0.3), 0.7),
];

const drawLime = ({ colour }: PieceOptions): Layer[] => {
  const wedge = 'M-15 -5L15 -5C14 14 -14 14 -15 -5Z';
  const segments = createList(4, (index) => ({ y: -4.6, angle: 0.4 + index * 0.78 }));
  return [
    drawShadow(wedge),
    fillShape(wedge, colour),
    fillShape('M-13.2 -5L13.2 -5C12 11.4 -12 11.4 -13.2 -5Z', '#FBF8D8'),
    fillShape(stampShape('M1.4 0L10.4 -3.6Q12 0 10.4 3.6Z', segments), lightenColour(colour, 0.3)),
  ];
};

const drawScotchBonnet = ({ colour }: PieceOptions): Layer[] => {
  const lobes = scaleShape(repeatAround('M0 0L4.6 0', 5, 0), 1.1, 0.9);
  return [
    liftLayer(strokeShape(lobes, darkenColour(colour, 0.5), 10.6, 0.85), -0.9),
    strokeShape(lobes, colour, 9.4),
    omitOnThumb(
      strokeShape(repeatAround('M0 0Q2 1 4.5 0', 5, 2.5, 0.5), darkenColour(colour, 0.4), 0.9, 0.7),
    ),
    strokeShape('M0 0Q3 -6 10 -7', '#2C4F17', 2.4),
    drawGlint(6, 0.85),
  ];
};

const drawLongChilli = ({ colour }: PieceOptions): Layer[] => [
  ...drawSlab('M-11 -6C0 -9 4 3 17 -3C10 11 -6 7 -12 3Q-15 -2 -11 -6Z', colour, 0.45),
  strokeShape('M-8 -2Q-3 -3 3 1', GLOSS, 1.2, 0.55),
  strokeShape('M-12 -4L-13 2M-13 -1Q-18 -2 -18 -7', '#2C4F17', 2.4),
];

const drawChilli = (options: PieceOptions): Layer[] =>
  isGreen(options.colour) ? drawLongChilli(options) : drawScotchBonnet(options);

const drawMint = ({ colour }: PieceOptions): Layer[] =>
  stampLayers(
    [
      drawShadow(LEAF, 1.4),
      fillShape(LEAF, colour),
      strokeShape('M0 0L12 0M4 0L7 -2M4 0L7 2M8 0L10 -1.2M8 0L10 1.2', '#BFE293', 0.7),
    ],
    createList(3, (index) => ({
      y: -4,
      angle: index * 1.6,
      scale: 1.35 - index * 0.14,
      scaleY: 1.7,
    })),
  );

const drawRaisin = ({ random, colour }: PieceOptions): Layer[] =>
  drawSmallPiece(createBlob(random, 5, 3.5, 0.25, 5), colour);

const drawDate = ({ colour }: PieceOptions): Layer[] => [
  ...drawSmallPiece(createEllipse(12, 6.5), colour),
  strokeShape('M-8 -1Q-2 -4 6 -3M-5 2Q2 0 8 1', lightenColour(colour, 0.3), 1, 0.8),
];

const drawAlmond = ({ colour }: PieceOptions): Layer[] =>
  drawSmallPiece('M7 0C-8 -13 -8 13 7 0Z', colour);

const drawFruitCube = ({ random, colour }: PieceOptions): Layer[] => [
  ...drawSlab(createChunk(random, 9, 8.5), colour, 0.2),
  drawGlint(4),
];

const drawOrange = ({ colour }: PieceOptions): Layer[] => [
  ...drawSmallPiece(createCircle(16), colour),
  strokeShape(DOT, '#FDF0CE', 28.5),
  fillShape(repeatAround('M0 0L10.6 -4Q12.6 0 10.6 4Z', 8, 1.6), lightenColour(colour, 0.12)),
];

const drawBanana = ({ colour }: PieceOptions): Layer[] => [
  liftLayer(strokeShape(DOT, darkenColour(colour, 0.26), 20.5), -0.9),
  strokeShape(DOT, colour, 19),
  strokeShape(repeatAround('M0 0L2 0', 6, 2), darkenColour(colour, 0.36), 1.2, 0.8),
];

const drawCoconut = ({ colour }: PieceOptions): Layer[] => [
  ...drawSmallPiece('M-13 1Q0 -11 13 1L9 6Q0 0 -9 6Z', colour),
  strokeShape('M-13 1Q0 -11 13 1', '#6B3D1F', 1.9),
];

const drawCinnamon = ({ colour }: PieceOptions): Layer[] => [
  ...drawTube('M-20 -2L20 -2M-18 2.5L22 2.5', colour, 5),
  strokeShape('M-19 .2L21 .2', darkenColour(colour, 0.6), 0.9),
];

const drawButter = ({ random, colour }: PieceOptions): Layer[] => [
  fillShape(createBlob(random, 19, 17, 0.2, 9), darkenColour(colour, 0.12), 0.7),
  ...drawSlab(createRoundedBox(9.5, 8, 3), lightenColour(colour, 0.3), 0.12),
  drawGlint(5, 0.9),
];

const drawIce = ({ random }: PieceOptions): Layer[] => {
  const cube = createChunk(random, 16, 15);
  return [
    fillShape(cube, WHITE, 0.22),
    liftLayer(fillShape(scaleShape(cube, 0.7), WHITE, 0.2), 1.5),
    strokeShape(cube, WHITE, 0.9, 0.6),
    drawGlint(9, 0.9),
  ];
};

export const GARNISH_TOPPINGS = {
  beans: { draw: drawBean, colour: '#A5482A', radii: [5, 3.5], count: 22 },
  green_beans: { draw: drawGreenBean, colour: '#5E9A30', radii: [15, 3.5], count: 8 },
  peas: { draw: drawPea, colour: '#7DB238', radii: [3.5, 3.5], count: 24 },
  chickpeas: { draw: drawChickpea, colour: '#EBBE6E', radii: [4.2, 4.2], count: 20 },
  olive: { draw: drawOlive, colour: '#7F8E2B', radii: [6, 4.6], count: 7 },
  lime: { draw: drawLime, colour: '#6FA22E', radii: [15, 9], count: 1, role: 'garnish' },
  chilli: { draw: drawChilli, colour: '#DC2A18', radii: [10, 9], count: 1, role: 'garnish' },
  mint: { draw: drawMint, colour: '#4C9A3C', radii: [16, 12], count: 1, role: 'garnish' },
  raisin: { draw: drawRaisin, colour: '#5E2A1E', radii: [5, 3.5], count: 14 },
  date: { draw: drawDate, colour: '#642C18', radii: [12, 6.5], count: 5 },
  almond: { draw: drawAlmond, colour: '#F0D4A0', radii: [6.5, 4], count: 10 },
  peanut: { draw: drawPeanut, colour: '#DDA861', radii: [5, 3.5], count: 16 },
  fruit_cubes: { draw: drawFruitCube, colour: '#F7AE2B', radii: [8, 7.5], count: 8 },
  orange: { draw: drawOrange, colour: '#F28A1A', radii: [16, 16], count: 2 },
  banana: { draw: drawBanana, colour: '#F9E9AE', radii: [10, 10], count: 5 },
  coconut: { draw: drawCoconut, colour: '#FFFCF2', radii: [13, 6], count: 4 },
  cinnamon: { draw: drawCinnamon, colour: '#A0552A', radii: [22, 6], count: 1, role: 'garnish' },
  butter: { draw: drawButter, colour: '#F7CE4C', radii: [16, 15], count: 1, role: 'garnish' },
  ice: { draw: drawIce, colour: WHITE, radii: [15, 14], count: 3, role: 'garnish' },
} satisfies Record<string, Topping>;
