import { joinShapes, moveShape, repeatAlong, scaleShape, stampShape } from '../geometry';
import {
  drawFlecks,
  drawShadow,
  drawSlab,
  drawSolid,
  fillShape,
  type Layer,
  liftLayer,
  omitOnThumb,
  strokeShape,
} from '../layers';
import { CHARRED, darkenColour, lightenColour } from '../palette';
import { createBlob, createCircle, createEllipse } from '../shapes';
import type { PieceOptions, Topping } from './topping';

const FISH_BODY =
  'M-52 1C-44 -14 -24 -22 -4 -20C14 -19 28 -10 39 -5L39 5C26 11 12 19 -6 20C-26 21 -44 14 -52 1Z';
const FISH_FINS =
  'M36 -5Q46 -14 57 -16Q54 -6 51 0Q54 7 57 16Q46 14 36 5ZM-20 -18Q-10 -29 4 -26Q18 -23 27 -10ZM24 11Q20 23 6 24L2 17Z';

const drawFish = (options: PieceOptions): Layer[] => {
  const { colour } = options;
  const cuts = stampShape(
    'M2 -14Q-6 0 -2 14Q0 0 2 -14Z',
    [0, 1, 2, 3].map((index) => ({
      x: index * 11.5 - 13,
      angle: 0.16,
      scale: 1.25,
      scaleY: 1.05 - index * 0.15,
    })),
  );
  const gillAndMouth = 'M-31 -16Q-18 0 -31 16Q-23 0 -31 -16ZM-52 1L-43 4L-50 4Z';
  return [
    drawShadow(joinShapes(FISH_BODY, FISH_FINS), 2.8),
    fillShape(FISH_FINS, darkenColour(colour, 0.52)),
    fillShape(FISH_BODY, darkenColour(colour, 0.42)),
    liftLayer(fillShape(scaleShape(FISH_BODY, 0.97, 0.8), colour), 0.8),
    liftLayer(fillShape(scaleShape(FISH_BODY, 0.86, 0.46), lightenColour(colour, 0.36), 0.7), 1.6),
    drawFlecks(options, { count: 44, radii: [38, 15], size: 2.2, opacity: 0.3 }),
    fillShape(joinShapes(moveShape(cuts, 1.6, 0), createCircle(2.8, -40, -3)), '#F6DFAE'),
    fillShape(joinShapes(cuts, createCircle(1.5, -40, -3), gillAndMouth), CHARRED, 0.9),
    omitOnThumb(
      strokeShape(
        'M42 -4L53 -12M43 -1L50 -4M43 2L50 5M42 5L53 13M-10 -21L-7 -24M-2 -21L1 -24M6 -20L9 -23',
        lightenColour(colour, 0.4),
        0.8,
        0.8,
      ),
    ),
  ];
};

const drawFishSteak = (options: PieceOptions): Layer[] => [
  ...drawSolid(
    'M-22 -12Q-21 -18 -14 -18Q6 -18 19 -12Q25 0 19 12Q6 18 -14 18Q-21 18 -22 12Q-19 0 -22 -12Z',
    options.colour,
    0.5,
  ),
  drawFlecks(options, { count: 20, radii: [17, 13], size: 2.2 }),
  strokeShape(repeatAlong('M-3 -10L2 -4L-1 0L2 4L-3 10', 4, 7.5), '#F8E0B0', 1.5, 0.9),
];

const drawSmallFish = ({ colour }: PieceOptions): Layer[] => [
  ...drawSlab('M-22 0C-14 -9 6 -7 14 -2L22 -7L20 0L22 7L14 2C6 7 -14 9 -22 0Z', colour, 0.45),
  strokeShape('M-9 1.5Q0 3 10 0', lightenColour(colour, 0.6), 2, 0.8),
  strokeShape('M-16 -1L-15.5 -1M-12 -4Q-10 0 -12 4', CHARRED, 1.4),
];

const drawSmokedFish = ({ colour }: PieceOptions): Layer[] => [
  ...drawSlab(
    'M-28 0Q-20 -11 -8 -11L0 -16L7 -8L15 -3L28 -12L24 0L28 12L15 3C4 13 -18 16 -28 0Z',
    colour,
    0.6,
  ),
  fillShape('M-11 0Q1 -3 14 0Q2 10 -12 8Z', '#DDA04A', 0.85),
  strokeShape(joinShapes('M-14 -7Q-10 0 -15 7', createCircle(1.7, -19, -1.5)), '#F6DFAE', 1.4),
];

const drawPrawn = ({ colour }: PieceOptions): Layer[] => {
  const outline =
    'M8 -9C-2 -17 -15 -9 -13 2C-12 11 -3 14 5 11L12 13L10 8L13 4L5 7C-1 8 -5 5 -5 1C-5 -4 1 -4 6 -2Q11 -4 8 -9Z';
  return [
    drawShadow(outline),
    fillShape(outline, colour),
    strokeShape('M5 -6C-3 -10 -10 -5 -8.5 2Q-7 8 0 9', '#FFC9A0', 3.2, 0.9),
    strokeShape('M0 -12L0 -4M-8 -9L-4 -3M-13 -1L-5 0M-10 8L-4 4M-3 12L-1 8', '#B8401C', 0.8, 0.8),
  ];
};

const drawCrab = ({ colour }: PieceOptions): Layer[] => {
  const bothSides = [{}, { scale: -1, scaleY: 1 }];
  const legs = stampShape(
    'M12 0L22 -1L27 5M12 4L21 7L24 14M9 7L16 13L16 19M11 -5L19 -11',
    bothSides,
  );
  const claws = stampShape('M20 -9C26 -18 16 -26 7 -22L14 -19L8 -15Q13 -8 20 -9Z', bothSides);
  return [
    strokeShape(joinShapes(legs, claws), darkenColour(colour, 0.5), 4.4),
    strokeShape(legs, lightenColour(colour, 0.2), 2.6),
    fillShape(claws, lightenColour(colour, 0.2)),
    ...drawSolid('M-17 -2C-14 -15 14 -15 17 -2C14 17 -14 17 -17 -2Z', colour, 0.45),
    strokeShape('M-4 -11L-4 -12M4 -11L4 -12', CHARRED, 2.4),
  ];
};

const drawMussel = ({ colour }: PieceOptions): Layer[] => {
  const shell = 'M-15 0C-8 -10 15 -13 15 0C15 10 -6 9 -15 0Z';
  return [
    drawShadow(shell),
    fillShape(shell, darkenColour(colour, 0.3)),
    fillShape(scaleShape(shell, 0.78, 0.68), '#EFE6D8'),
    fillShape(moveShape(createEllipse(7, 4), 2, 0), '#F09336'),
  ];
};

const drawOctopus = ({ colour }: PieceOptions): Layer[] => {
  const tentacle =
    'M-22 3C-10 -2 2 8 10 3C17 -2 11 -9 5 -4C3 -16 25 -14 21 3C17 19 -6 12 -18 15Q-25 11 -22 3Z';
  return [
    drawShadow(tentacle),
    fillShape(tentacle, colour),
    strokeShape('M-17 11C-6 8 14 15 18 1', darkenColour(colour, 0.3), 3, 0.7),
    strokeShape(
      'M-17 3L-17 3M-11 3L-11 3M-5 4L-5 4M1 5L1 5M7 5L7 5M12 1L12 1M13 -5L13 -5',
      '#FBE0D0',
      3.4,
    ),
  ];
};

const drawSnail = ({ random, colour }: PieceOptions): Layer[] => [
  ...drawSolid(joinShapes(createBlob(random, 12, 11.5, 0.02), createCircle(6, 9, 5)), colour, 0.45),
  strokeShape('M0 0C3 -3 6 3 0 4.5C-8 5 -7 -7 1 -7Q9 -6 9 3Q8 8 5 10', '#F1D7A6', 1.5),
];

export const SEAFOOD_TOPPINGS = {
  fish: { draw: drawFish, colour: '#C27C30', radii: [55, 23], count: 1 },
  fish_steak: { draw: drawFishSteak, colour: '#BC7A38', radii: [23, 19], count: 2 },
  small_fish: { draw: drawSmallFish, colour: '#B99A6A', radii: [22, 6.5], count: 6 },
  smoked_fish: { draw: drawSmokedFish, colour: '#84481E', radii: [27, 12], count: 2 },
  prawn: { draw: drawPrawn, colour: '#EE7C48', radii: [13, 12], count: 5 },
  crab: { draw: drawCrab, colour: '#DD4F26', radii: [26, 21], count: 1 },
  mussel: { draw: drawMussel, colour: '#272636', radii: [15, 9], count: 6 },
  octopus: { draw: drawOctopus, colour: '#B4504E', radii: [22, 13], count: 3 },
  snail: { draw: drawSnail, colour: '#83502A', radii: [13, 12], count: 6 },
} satisfies Record<string, Topping>;
