import { joinShapes, repeatAlong, repeatAround, scaleShape } from '../geometry';
import {
  drawFlecks,
  drawGlint,
  drawShadow,
  drawSlab,
  drawSmallPiece,
  drawSolid,
  drawSpeckles,
  fillShape,
  type Layer,
  liftLayer,
  omitOnThumb,
  strokeShape,
} from '../layers';
import { darkenColour, lightenColour } from '../palette';
import { createBlob, createChunk, createCircle, createRoundedBox, DOT } from '../shapes';
import type { PieceOptions, Topping } from './topping';

const drawPlantain = (options: PieceOptions): Layer[] => {
  const { random, colour } = options;
  return [
    ...drawSlab(createBlob(random, 18, 12.5, 0.06, 6), colour, 0.5),
    fillShape(createBlob(random, 11, 6, 0.3, 5), darkenColour(colour, 0.26), 0.7),
    omitOnThumb(
      drawFlecks(options, {
        count: 6,
        radii: [11, 6],
        size: 2.2,
        colour: '#61230A',
        opacity: 0.55,
      }),
    ),
    strokeShape('M-4 0L-3 0M2 -1L3 -1M0 2L1 2', '#61230A', 1.3, 0.7),
    drawGlint(7.5, 0.55),
  ];
};

const drawWholePlantain = (options: PieceOptions): Layer[] => [
  ...drawSolid(
    'M-38 7C-28 -15 28 -15 38 7Q38 12 32 11Q0 3 -32 11Q-38 12 -38 7Z',
    options.colour,
    0.3,
  ),
  options.stewColour
    ? strokeShape('M-28 4Q0 -7 28 4', darkenColour(options.colour, 0.25), 0.9)
    : strokeShape(repeatAlong('M1.5 -5L-1.5 4', 5, 10), '#6E2E0E', 2.4, 0.55),
];

const drawCarrot = ({ colour }: PieceOptions): Layer[] => [
  ...drawSlab('M-19 -4Q-19 -8 -14 -7.5L17 -4.5Q22 0 17 4.5L-14 7.5Q-19 8 -19 4Z', colour, 0.3),
  strokeShape('M-11 -5L-11 -1M-3 1L-3 4M4 -4L4 -1M11 0L11 3', darkenColour(colour, 0.3), 0.9, 0.6),
];

const drawCassava = ({ random, colour }: PieceOptions): Layer[] => [
  ...drawSlab(createChunk(random, 22, 10), colour, 0.2),
  strokeShape('M-12 0L12 -1M-8 3L6 3', darkenColour(colour, 0.24), 0.9, 0.8),
];

const drawPotato = ({ random, colour }: PieceOptions): Layer[] =>
  drawSolid(createChunk(random, 12, 10), colour);

const drawPumpkin = ({ colour }: PieceOptions): Layer[] => [
  ...drawSlab('M-18 -2Q0 -17 18 -2L11 9Q0 3 -11 9Z', colour),
  strokeShape('M-18 -2Q0 -17 18 -2', '#55642A', 2.4),
];

const drawCorn = ({ colour }: PieceOptions): Layer[] => {
  const cob = createRoundedBox(21, 10, 6);
  return [
    drawShadow(cob),
    fillShape(cob, darkenColour(colour, 0.28)),
    strokeShape(repeatAlong(repeatAlong(DOT, 4, 0, 4.5), 8, 4.9), colour, 4.2),
  ];
};

const drawCourgette = ({ random, colour }: PieceOptions): Layer[] => {
  const outline = createChunk(random, 24, 9);
  return [
    drawShadow(outline),
    fillShape(outline, colour),
    liftLayer(fillShape(scaleShape(outline, 0.94, 0.6), '#CFD277'), 0.6),
    omitOnThumb(strokeShape(repeatAlong('M0 0L1.5 0', 5, 5), '#F8F2C0', 1.4)),
  ];
};

const drawCabbage = ({ random, colour }: PieceOptions): Layer[] => [
  ...drawSlab(createBlob(random, 21, 16, 0.14, 14), colour),
  strokeShape(
    'M-17 2Q0 -1 16 0M-11 1Q-8 -7 0 -11M-2 0Q2 -6 10 -8M-10 1Q-5 8 2 11M0 0Q5 6 12 7',
    '#FBF6CF',
    1.5,
  ),
];

const drawCauliflower = ({ colour }: PieceOptions): Layer[] => {
  const florets = joinShapes(repeatAround(DOT, 6, 6), DOT);
  return [
    strokeShape('M0 0L14 0', '#C9CF8A', 6),
    liftLayer(strokeShape(florets, darkenColour(colour, 0.26), 10.5), -0.8),
    liftLayer(strokeShape(florets, colour, 7), 0.5),
  ];
};

const drawAubergine = ({ colour }: PieceOptions): Layer[] => [
  ...drawSlab(
    'M-19 0C-19 -13 -4 -13 6 -9C14 -6 18 -6 18 0C18 6 12 7 5 9C-6 13 -19 12 -19 0Z',
    colour,
  ),
  strokeShape('M-13 -3Q-8 -8 2 -4', '#FFE9F0', 2, 0.45),
  fillShape('M10 -8L18 -5L19 -2L25 -2L25 1L19 2L17 6L9 8L13 3L8 0L13 -3Z', '#6C8A36'),
];

const drawOkra = ({ colour }: PieceOptions): Layer[] => [
  ...drawSlab('M-14 -5.5Q6 -7 20 2Q4 6 -14 5.5L-16 2L-21 2L-21 -1L-16 -2Z', colour, 0.4),
  strokeShape('M-11 -2Q3 -3 14 1M-11 2L6 2M-14 -4L-14 4', '#C9DD86', 1),
];

const drawPepper = ({ colour }: PieceOptions): Layer[] => [
  ...drawSmallPiece('M-14 0Q0 -11 14 -1L11 6Q0 1 -11 6Z', colour),
  strokeShape('M-8 -1Q0 -5 7 -2', lightenColour(colour, 0.45), 1.3, 0.8),
];

const drawStuffedVegetable = (options: PieceOptions): Layer[] => [
  ...drawSlab(createBlob(options.random, 22, 21, 0.08, 12), options.colour, 0.4),
  fillShape(createCircle(14), '#8A4A22'),
  drawFlecks(options, { count: 44, radii: [12, 12], size: 2.2, colour: '#F3D9A0', opacity: 0.9 }),
  drawSpeckles(options, { count: 9, radii: [10, 10], size: 2.2, colour: '#4C8A2C', opacity: 1 }),
  drawGlint(17),
];

const drawMushroom = ({ colour }: PieceOptions): Layer[] => [
  ...drawSlab('M-11 2C-12 -13 12 -13 11 2L4 2L5 10L-5 10L-4 2Z', '#EBD6B0'),
  fillShape('M-11 2C-12 -13 12 -13 11 2Q0 -3 -11 2Z', colour),
];

const drawLeaves = ({ random, colour }: PieceOptions): Layer[] => {
  const outline = createBlob(random, 13, 7.5, 0.3);
  return [
    drawShadow(outline, 1),
    fillShape(outline, colour),
    strokeShape('M-8 0Q0 -2 8 0', '#8DB64C', 1.1),
  ];
};

const drawTomato = ({ colour }: PieceOptions): Layer[] => [
  liftLayer(strokeShape(DOT, darkenColour(colour, 0.45), 21, 0.8), -1),
  strokeShape(DOT, colour, 20),
  strokeShape(repeatAround('M0 -1L0 1', 4, 5), lightenColour(colour, 0.3), 4.4),
  omitOnThumb(strokeShape(repeatAround(DOT, 8, 5, 0.5), '#FBDD8A', 1.2)),
];

const drawCucumber = ({ colour }: PieceOptions): Layer[] => [
  liftLayer(strokeShape(DOT, darkenColour(colour, 0.15), 20), -0.4),
  strokeShape(DOT, '#DEEBB2', 16.5),
  strokeShape(repeatAround('M0 0L2 0', 6, 2.5), '#A9C673', 1.5),
];

const drawAvocado = ({ colour }: PieceOptions): Layer[] => [
  ...drawSlab('M-20 5C-14 -12 14 -12 20 5Q0 1 -20 5Z', colour, 0.1),
  strokeShape('M-13 2Q0 -3 13 2', '#EDEB9E', 3.4),
  strokeShape('M-20 5C-14 -12 14 -12 20 5', '#35581F', 1.7),
];

const drawOnion = ({ random, colour }: PieceOptions): Layer[] => {
  const ring = createBlob(random, 10.5, 9, 0.05, 6);
  return [
    liftLayer(strokeShape(ring, darkenColour(colour, 0.2), 3), -0.5),
    strokeShape(ring, '#FBEEE6', 1.4, 0.85),
  ];
};

export const VEGETABLE_TOPPINGS = {
  plantain: { draw: drawPlantain, colour: '#EDA32B', radii: [16, 11], count: 5, role: 'side' },
  whole_plantain: {
    draw: drawWholePlantain,
    colour: '#EDB63E',
    radii: [38, 10],
    count: 3,
    role: 'side',
  },
  carrot: { draw: drawCarrot, colour: '#F5841F', radii: [19, 7], count: 3 },
  cassava: { draw: drawCassava, colour: '#F5E0AE', radii: [19, 9], count: 3 },
  potato: { draw: drawPotato, colour: '#F0BE55', radii: [11, 9.5], count: 4 },
  pumpkin: { draw: drawPumpkin, colour: '#F59A23', radii: [18, 9], count: 3 },
  corn: { draw: drawCorn, colour: '#F7CB3E', radii: [21, 10], count: 3 },
  courgette: { draw: drawCourgette, colour: '#3F6B26', radii: [20, 8], count: 3 },
  cabbage: { draw: drawCabbage, colour: '#C9CC74', radii: [20, 15], count: 2 },
  cauliflower: { draw: drawCauliflower, colour: '#FAEFD2', radii: [13, 11], count: 4 },
  aubergine: { draw: drawAubergine, colour: '#562843', radii: [21, 11], count: 2 },
  okra: { draw: drawOkra, colour: '#5E9A30', radii: [20, 6], count: 4 },
  pepper: { draw: drawPepper, colour: '#D8381E', radii: [14, 6.5], count: 5 },
  stuffed_vegetable: { draw: drawStuffedVegetable, colour: '#D1401F', radii: [21, 20], count: 4 },
  mushroom: { draw: drawMushroom, colour: '#96633A', radii: [11, 9.5], count: 5 },
  leaves: { draw: drawLeaves, colour: '#356624', radii: [12, 7], count: 7 },
  tomato: { draw: drawTomato, colour: '#DE3A22', radii: [10, 10], count: 4 },
  cucumber: { draw: drawCucumber, colour: '#4A8430', radii: [10, 10], count: 4 },
  avocado: { draw: drawAvocado, colour: '#A9C650', radii: [20, 7], count: 3 },
  onion: { draw: drawOnion, colour: '#B04C90', radii: [9, 8], count: 5 },
} satisfies Record<string, Topping>;
