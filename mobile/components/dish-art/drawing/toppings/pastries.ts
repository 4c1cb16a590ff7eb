import {
  createList,
  getPolarPoint,
  joinShapes,
  moveShape,
  repeatAlong,
  repeatAround,
  type ShapeSource,
  scaleShape,
  stampShape,
} from '../geometry';
import {
  drawFlecks,
  drawGlint,
  drawShadow,
  drawSlab,
  drawSmallPiece,
  drawSolid,
  drawSpeckles,
  drawTube,
  fillShape,
  type Layer,
  liftLayer,
  omitOnThumb,
  strokeShape,
} from '../layers';
import { darkenColour, lightenColour } from '../palette';
import { createBlob, createChunk, createCircle, createRoundedBox, DOT } from '../shapes';
import type { PieceOptions, Topping } from './topping';

const drawBlisters = (options: PieceOptions, radiusX: number, radiusY: number): Layer =>
  drawSpeckles(options, {
    count: (radiusX * radiusY) / 9,
    radii: [radiusX, radiusY],
    size: 1.9,
    colour: darkenColour(options.colour, 0.42),
    opacity: 0.5,
  });

/** A cut sweet, whose side shows below its top. */
const drawBlock = (outline: ShapeSource, colour: string): Layer[] => [
  drawShadow(outline, 3.8),
  liftLayer(fillShape(outline, darkenColour(colour, 0.32)), -2.2),
  fillShape(outline, colour),
  strokeShape(outline, lightenColour(colour, 0.3), 0.9, 0.8),
];

const drawFritter = (options: PieceOptions): Layer[] => [
  ...drawSolid(createBlob(options.random, 18.5, 17.5, 0.09), options.colour, 0.36),
  drawBlisters(options, 13, 12),
  omitOnThumb(
    liftLayer(
      drawSpeckles(options, { count: 14, radii: [11, 11], size: 1.1, colour: '#FFDC8A' }),
      2,
    ),
  ),
];

const drawRing = ({ random, colour }: PieceOptions): Layer[] =>
  drawTube(createBlob(random, 17, 16.5, 0.05), colour, 14);

const drawTwist = ({ colour }: PieceOptions): Layer[] => {
  const strands = repeatAlong('M-9 6C-11 -4 0 -11 9 -6C11 4 0 11 -9 6Z', 4, 12);
  return [
    drawShadow(strands),
    fillShape(strands, colour),
    strokeShape(
      repeatAlong('M-9 6C-11 -4 0 -11 9 -6M-9 6Q-6 8 -3 8', 4, 12),
      darkenColour(colour, 0.36),
      1.4,
    ),
    strokeShape(repeatAlong('M-5 2Q-3 -3 2 -4', 4, 12), lightenColour(colour, 0.4), 2.4, 0.8),
  ];
};

const drawPatty = (options: PieceOptions): Layer[] => [
  ...drawSlab(createBlob(options.random, 22, 21, 0.05, 10), options.colour, 0.36),
  fillShape(createBlob(options.random, 14, 13, 0.2), darkenColour(options.colour, 0.22), 0.6),
  drawBlisters(options, 16, 15),
];

const drawGriddled = (outline: ShapeSource, options: PieceOptions): Layer[] => [
  drawShadow(outline, 2.4),
  fillShape(outline, darkenColour(options.colour, 0.26)),
  liftLayer(fillShape(scaleShape(outline, 0.95), lightenColour(options.colour, 0.12)), 0.8),
  drawFlecks(options, {
    count: 26,
    radii: [27, 27],
    size: 6.5,
    colour: darkenColour(options.colour, 0.22),
    opacity: 0.5,
  }),
];

const drawPancake = (options: PieceOptions): Layer[] => [
  ...drawGriddled(createChunk(options.random, 44, 44), options),
  drawFlecks(options, { count: 44, radii: [28, 28], size: 2.9, colour: '#8C4312', opacity: 0.7 }),
  omitOnThumb(
    strokeShape(
      'M-13 -28Q-9 0 -14 28M14 -28Q18 0 13 28',
      darkenColour(options.colour, 0.32),
      0.9,
      0.6,
    ),
  ),
];

const drawRoundPancake = (options: PieceOptions): Layer[] => [
  ...drawGriddled(createBlob(options.random, 37, 37, 0.02, 10), options),
  drawBlisters(options, 31, 31),
];

const drawTurnover = (options: PieceOptions): Layer[] => {
  const crimps = createList(9, (index) => {
    const angle = 0.25 + index * 0.33;
    return { ...getPolarPoint(angle, 19, 17.5), angle };
  });
  return [
    ...drawSolid('M-25 -10Q0 -16 25 -10C24 21 -24 21 -25 -10Z', options.colour, 0.3),
    strokeShape(
      moveShape(stampShape('M0 0L4 0', crimps), 0, -10),
      darkenColour(options.colour, 0.4),
      1.2,
      0.8,
    ),
    omitOnThumb(drawBlisters(options, 14, 7)),
  ];
};

const drawTriangle = (options: PieceOptions): Layer[] => [
  ...drawSolid(
    'M25 -2Q27 0 25 2L-12 22Q-15 23 -15 20L-15 -20Q-15 -23 -12 -22Z',
    options.colour,
    0.34,
  ),
  strokeShape('M-12 -18L4 11', darkenColour(options.colour, 0.3), 1, 0.7),
  drawBlisters(options, 11, 11),
];

const drawRoll = (options: PieceOptions): Layer[] => [
  ...drawSolid(createRoundedBox(29, 8.5, 6), options.colour, 0.34),
  strokeShape(
    'M-14 -7Q-6 -2 -4 7M4 -7Q12 -2 14 7M25 -6Q21 0 25 6',
    darkenColour(options.colour, 0.36),
    1.1,
    0.8,
  ),
  omitOnThumb(drawBlisters(options, 22, 5)),
];

const drawSandwich = ({ colour }: PieceOptions): Layer[] => {
  const bread = createRoundedBox(46, 13, 13);
  const lowerHalf = moveShape(bread, 0, 11);
  return [
    drawShadow(lowerHalf, 3),
    fillShape(lowerHalf, '#F6E2B4'),
    strokeShape(lowerHalf, darkenColour(colour, 0.2), 2),
    strokeShape(repeatAlong('M-2 13L2 16', 8, 11), '#5E9A30', 9),
    strokeShape(repeatAlong('M-2 14L2 14', 4, 22), '#D8381E', 10),
    strokeShape(repeatAlong('M-2 13L2 15', 3, 22), '#7A3A1A', 11),
    ...drawSolid(bread, colour),
    fillShape(repeatAlong('M-8 4Q-3 -6 8 -5Q3 3 -8 4Z', 3, 22), '#FAE9BE'),
  ];
};

const drawBun = ({ random, colour }: PieceOptions): Layer[] => [
  ...drawSolid(createBlob(random, 22, 21, 0.02), colour, 0.24),
  fillShape('M-13 0Q0 -6 13 0Q0 3 -13 0Z', lightenColour(colour, 0.7)),
  drawGlint(14, 0.5),
];

const drawBreadSlice = (options: PieceOptions): Layer[] => {
  const outline = 'M-17 18L-17 -5C-28 -24 28 -24 17 -5L17 18Z';
  return [
    drawShadow(outline, 3),
    fillShape(outline, darkenColour(options.colour, 0.38)),
    fillShape(scaleShape(outline, 0.86), lightenColour(options.colour, 0.25)),
    drawSpeckles(options, {
      count: 24,
      radii: [13, 14],
      size: 1.8,
      colour: darkenColour(options.colour, 0.15),
    }),
  ];
};

const drawBiscuit = ({ colour }: PieceOptions): Layer[] => {
  const scallops = repeatAround(DOT, 12, 12.5);
  return [
    liftLayer(strokeShape(scallops, darkenColour(colour, 0.4), 9.5), -1.3),
    strokeShape(scallops, darkenColour(colour, 0.06), 8.5),
    strokeShape(DOT, lightenColour(colour, 0.16), 24),
    strokeShape(joinShapes(repeatAround(DOT, 5, 6), DOT), darkenColour(colour, 0.36), 1.8),
  ];
};

const drawDiamond = ({ colour }: PieceOptions): Layer[] => [
  ...drawBlock('M-23 0L0 -15L23 0L0 15Z', colour),
  ...drawSmallPiece('M6 0C-7 -10 -7 10 6 0Z', '#F8E6BE'),
];

const drawSquare = (options: PieceOptions): Layer[] => [
  ...drawBlock('M-15 -14L15 -14L15 14L-15 14Z', options.colour),
  drawSpeckles(options, {
    count: 22,
    radii: [12, 11],
    size: 2.4,
    colour: lightenColour(options.colour, 0.45),
  }),
  omitOnThumb(drawBlisters(options, 12, 11)),
];

const drawChip = ({ random, colour }: PieceOptions): Layer[] => [
  ...drawSmallPiece(createBlob(random, 15, 11, 0.14, 6), colour),
  strokeShape('M-8 -1Q-1 -7 7 -3M-5 3Q1 -1 7 2', lightenColour(colour, 0.4), 1.6, 0.8),
];

const drawParcel = ({ colour }: PieceOptions): Layer[] => [
  ...drawSolid(createRoundedBox(26, 17, 7), colour, 0.4),
  strokeShape(
    'M-23 -14L-11 0L-23 14M23 -14L11 0L23 14M-13 -7L13 -7M-13 7L13 7',
    darkenColour(colour, 0.36),
    1.1,
    0.8,
  ),
  strokeShape(
    joinShapes('M0 -17L0 17M-26 0L26 0M0 0L7 8', createCircle(3, -3, -3)),
    '#EDD9A0',
    1.6,
  ),
];

export const PASTRY_TOPPINGS = {
  fritter: { draw: drawFritter, colour: '#D4822A', radii: [17, 16], count: 4, role: 'side' },
  ring: { draw: drawRing, colour: '#DB9438', radii: [23, 22], count: 3, role: 'side' },
  twist: { draw: drawTwist, colour: '#D68A30', radii: [27, 9], count: 3, role: 'side' },
  patty: { draw: drawPatty, colour: '#D8963A', radii: [21, 20], count: 3, role: 'side' },
  pancake: { draw: drawPancake, colour: '#EEC274', radii: [37, 37], count: 1, role: 'side' },
  round_pancake: {
    draw: drawRoundPancake,
    colour: '#EDC070',
    radii: [35, 35],
    count: 1,
    role: 'side',
  },
  turnover: { draw: drawTurnover, colour: '#E0A040', radii: [25, 14], count: 3, role: 'side' },
  triangle: { draw: drawTriangle, colour: '#DC9738', radii: [22, 20], count: 3, role: 'side' },
  roll: { draw: drawRoll, colour: '#D9953A', radii: [29, 9], count: 3, role: 'side' },
  sandwich: { draw: drawSandwich, colour: '#DC9C45', radii: [48, 22], count: 1 },
  bun: { draw: drawBun, colour: '#DDA04C', radii: [21, 20], count: 2, role: 'side' },
  bread_slice: { draw: drawBreadSlice, colour: '#EBC888', radii: [20, 20], count: 2, role: 'side' },
  biscuit: { draw: drawBiscuit, colour: '#E6B666', radii: [17, 17], count: 3, role: 'side' },
  diamond: { draw: drawDiamond, colour: '#DC9A3A', radii: [22, 14], count: 4 },
  square: { draw: drawSquare, colour: '#D49A50', radii: [19, 18], count: 4 },
  chips: { draw: drawChip, colour: '#EFBB48', radii: [13, 10], count: 7, role: 'side' },
  parcel: { draw: drawParcel, colour: '#6B8434', radii: [27, 18], count: 2, role: 'side' },
} satisfies Record<string, Topping>;
