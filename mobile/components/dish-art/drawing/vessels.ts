import type { DishArt } from '@calebasse/core';
import {
  createList,
  joinShapes,
  moveShape,
  repeatAlong,
  repeatAround,
  stampShape,
} from './geometry';
import { drawShadow, fillShape, type Layer, omitOnThumb, stampLayers, strokeShape } from './layers';
import { memoizeByArguments } from './memoize-by-arguments';
import { darkenColour, GLOSS, isDark, SHADOW, WHITE } from './palette';
import { pickItem, type RandomRange } from './random';
import { createArc, createCircle, createRoundedBox, DOT } from './shapes';
import { WALL_RADIUS } from './zones';

type VesselName = DishArt['vessel'];
type VesselOptions = {
  trimColour: string;
  /** Brown vessels take a pale surface under dark food, and a dark one under pale food. */
  isFoodDark: boolean;
};
type Vessel = { foodRadius: number; draw: (options: VesselOptions) => Layer[]; isFlat?: boolean };

export const BANANA_LEAF_COLOUR = '#4A873A';

const TRIM_COLOURS = ['#24477F', '#A62B20', '#24664F'] as const;

const drawBody = (radius: number, colour: string): Layer[] => [
  omitOnThumb(fillShape(createCircle(radius + 3, 4, 6), SHADOW, 0.13)),
  fillShape(createCircle(radius, 2.5, 3.5), SHADOW, 0.28),
  fillShape(createCircle(radius), colour),
];

/** The hollow, with the rim's shadow as a crescent at the top left. */
const drawWell = (radius: number, colour: string, shade: number): Layer[] => [
  fillShape(createCircle(radius), darkenColour(colour, shade)),
  fillShape(createCircle(radius - 3, 1.5, 2), colour),
];

const drawRimGlint = (radius: number): Layer =>
  omitOnThumb(strokeShape(createArc(radius, 3.4, 4.3), GLOSS, 1.1, 0.35));

const drawEnamel = ({ trimColour }: VesselOptions): Layer[] => [
  ...drawBody(88, '#FBF5E6'),
  ...drawWell(75, '#F4ECDA', 0.1),
  strokeShape(createCircle(87), trimColour, 2.6),
  strokeShape(repeatAround('M0 6L-.6 10M0 -6L-.6 -10', 9, 80.5), '#3F7F55', 2.2),
  strokeShape(repeatAround(DOT, 9, 80.5), '#CF3F2B', 5.4),
  omitOnThumb(strokeShape(repeatAround(repeatAround(DOT, 5, 2.4), 9, 80.5), '#CF3F2B', 2.6)),
  omitOnThumb(strokeShape(repeatAround(DOT, 18, 80.5), '#EDB93E', 2.2)),
];

const drawPlate = (): Layer[] => [
  ...drawBody(88, '#F3E8D5'),
  ...drawWell(78, '#F8F0E1', 0.11),
  strokeShape(createCircle(87.5), '#B98A58', 1.4),
  omitOnThumb(strokeShape(repeatAround(DOT, 60, 83), '#B98A58', 1, 0.6)),
];

const drawClay = ({ isFoodDark }: VesselOptions): Layer[] => [
  ...drawBody(88, '#3D2C26'),
  ...drawWell(79, isFoodDark ? '#6F5343' : '#33241F', 0.45),
  strokeShape(repeatAround('M-1.6 -1L1.6 1', 40, 83.5), '#B08A66', 0.9, 0.6),
  drawRimGlint(86.5),
];

const drawBowl = ({ trimColour }: VesselOptions): Layer[] => [
  ...drawBody(86, '#FCF6E9'),
  ...drawWell(82, '#F7EEDC', 0.12),
  strokeShape(createCircle(84.5), trimColour, 3),
  fillShape(repeatAround('M0 -5Q-10 0 0 5Z', 24, 81.5), trimColour, 0.9),
  omitOnThumb(strokeShape(repeatAround(DOT, 24, 75, 0.5), trimColour, 1.8)),
];

const drawCalabash = ({ isFoodDark }: VesselOptions): Layer[] => [
  ...drawBody(88, '#C98A3A'),
  ...drawWell(77, isFoodDark ? '#DDB070' : '#A9692F', 0.28),
  strokeShape(createCircle(77.5), '#F6DDA6', 1.6),
  fillShape(repeatAround('M0 -5L6.5 0L0 5Z', 30, 80), '#5A2A10', 0.85),
  omitOnThumb(strokeShape(repeatAround(DOT, 30, 84.5, 0.5), '#5A2A10', 1.6)),
];

const drawTagine = (): Layer[] => {
  const lidRings = [51, 38, 22, 9].map((radius) => createCircle(radius));
  const lidPattern = joinShapes(...lidRings, repeatAround('M0 -6L7 0L0 6', 18, 41));
  return [
    omitOnThumb(fillShape(createCircle(58, 108, -93), SHADOW, 0.28)),
    fillShape(createCircle(57, 106, -98), '#BC5F2E'),
    strokeShape(moveShape(lidPattern, 106, -98), '#4A1E0E', 1.3, 0.7),
    ...drawBody(88, '#C4652F'),
    fillShape(createCircle(75), '#7A3014'),
    strokeShape(repeatAround('M0 -7Q10 0 0 7', 26, 79), '#3F1A0C', 1.3, 0.85),
    strokeShape(repeatAround(DOT, 26, 80), '#FBE5B6', 2.2),
  ];
};

const drawSkillet = (): Layer[] => [
  strokeShape(repeatAround('M0 -19C26 -19 26 19 0 19', 2, 80, 0.75), '#24201F', 7),
  ...drawBody(86, '#35302E'),
  fillShape(createCircle(81), '#1B1716'),
  drawRimGlint(83.5),
];

const drawPot = (): Layer[] => [
  strokeShape(repeatAround('M0 -17L17 -13L17 13L0 17', 2, 81, 0.75), '#9A948B', 6),
  ...drawBody(87, '#CFCAC0'),
  ...drawWell(80, '#8F8A83', 0.3),
  omitOnThumb(strokeShape(createCircle(84), '#F1EDE4', 1.4, 0.8)),
];

const drawBasket = ({ trimColour, isFoodDark }: VesselOptions): Layer[] => [
  ...drawBody(90, '#DDB46C'),
  fillShape(createCircle(78), isFoodDark ? '#DDB46C' : '#8A5729'),
  fillShape(repeatAround('M0 -11L12 0L0 11Z', 20, 77.5), trimColour),
  strokeShape(
    joinShapes(...createList(9, (index) => createCircle(89.5 - index * 8))),
    '#6B3F18',
    0.8,
    0.45,
  ),
  omitOnThumb(strokeShape(repeatAround('M0 0L48 0', 72, 41.5), '#6B3F18', 0.6, 0.3)),
];

const LEAF_OUTLINE =
  'M-92 -62Q-66 -79 -36 -82L-35 -71L-30 -83Q20 -87 58 -74L56 -65L63 -72Q82 -65 94 -54Q99 0 94 54Q70 76 32 81L25 70L26 82Q-24 87 -60 76L-64 66L-65 75Q-82 69 -92 61Q-97 0 -92 -62Z';

const drawLeaf = (): Layer[] => {
  const veins = createList(19, (index) => {
    const x = -90 + index * 9.4;
    return { x, scaleY: 1 - (x + 12) ** 2 / 26000 };
  });
  return stampLayers(
    [
      drawShadow(LEAF_OUTLINE, 3.5),
      fillShape(LEAF_OUTLINE, BANANA_LEAF_COLOUR),
      strokeShape(
        joinShapes(LEAF_OUTLINE, stampShape('M12 -80Q10 -22 0 0Q10 22 12 80', veins)),
        '#B3D67C',
        0.8,
        0.4,
      ),
      fillShape('M-94 -3L96 -1L96 1L-94 3Z', '#A9C96B'),
    ],
    [{ angle: -0.16, scale: 0.89, scaleY: 1.02 }],
  );
};

const drawBoard = ({ isFoodDark }: VesselOptions): Layer[] => {
  const outline = createRoundedBox(86, 81, 26);
  return stampLayers(
    [
      drawShadow(outline, 4),
      fillShape(outline, isFoodDark ? '#DDB784' : '#7D4B29'),
      strokeShape(repeatAlong('M-76 0Q-40 -5 0 0Q40 4 76 -1', 11, 0, 12.5), '#6B3C1A', 0.9, 0.4),
      strokeShape(createRoundedBox(80, 75, 22), '#6B3C1A', 2.2, 0.6),
      strokeShape(outline, '#D3A06A', 1.6),
    ],
    [{ angle: -0.07 }],
  );
};

const drawGlass = (): Layer[] => [
  ...drawBody(84, '#E4C388'),
  strokeShape(
    joinShapes(
      createCircle(72),
      createCircle(78),
      createCircle(83),
      repeatAround('M0 2L6 0L12 2L17 0', 40, 66),
    ),
    '#9A6A2E',
    0.8,
    0.65,
  ),
  fillShape(createCircle(65, 7, 9), SHADOW, 0.3),
  fillShape(createCircle(65), '#E4E9E6', 0.88),
  strokeShape(joinShapes(createCircle(64.5), createCircle(60)), WHITE, 1.1, 0.9),
  strokeShape(joinShapes(createArc(62, 3.3, 4.3), createArc(62, 0.5, 0.9)), WHITE, 3.4),
];

const drawCup = ({ trimColour }: VesselOptions): Layer[] => [
  ...drawBody(87, '#FCF6E9'),
  fillShape(createCircle(83), trimColour),
  strokeShape(joinShapes(createCircle(79), repeatAround('M0 -6Q8 0 0 6', 24, 72)), '#F3D795', 1.2),
  fillShape(createCircle(62, 6, 8), SHADOW, 0.35),
  strokeShape('M52 26L79 40', '#FCF6E9', 15),
  fillShape(createCircle(62), '#FCF6E9'),
  fillShape(createCircle(56), '#E6D8BE'),
  strokeShape(createCircle(60), '#D2A03E', 1.2),
];

const VESSELS: Record<VesselName, Vessel> = {
  enamel: { foodRadius: 72, draw: drawEnamel },
  plate: { foodRadius: 75, draw: drawPlate, isFlat: true },
  clay: { foodRadius: 75, draw: drawClay },
  bowl: { foodRadius: 70, draw: drawBowl },
  calabash: { foodRadius: 71, draw: drawCalabash },
  tagine: { foodRadius: 71, draw: drawTagine },
  skillet: { foodRadius: 76, draw: drawSkillet },
  pot: { foodRadius: 73, draw: drawPot },
  basket: { foodRadius: 77, draw: drawBasket, isFlat: true },
  leaf: { foodRadius: 73, draw: drawLeaf, isFlat: true },
  board: { foodRadius: 73, draw: drawBoard, isFlat: true },
  glass: { foodRadius: 56, draw: drawGlass },
  cup: { foodRadius: 52, draw: drawCup },
};

const getVesselLayers = memoizeByArguments(
  (name: VesselName, trimColour: string, isFoodDark: boolean): Layer[] =>
    VESSELS[name].draw({ trimColour, isFoodDark }),
);

export const drawVessel = (random: RandomRange, name: VesselName, foodColour: string): Layer[] =>
  getVesselLayers(name, pickItem(random, TRIM_COLOURS), isDark(foodColour));

export const isFlatVessel = (name: VesselName): boolean => VESSELS[name].isFlat ?? false;

export const getFoodScale = (name: VesselName): number => VESSELS[name].foodRadius / WALL_RADIUS;
