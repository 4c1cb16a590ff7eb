import {
  createList,
  getPolarPoint,
  moveShape,
  RIGHT_ANGLE,
  repeatAlong,
  repeatAround,
  scaleShape,
} from '../geometry';
import {
  createDomeGradient,
  drawFlecks,
  drawShadow,
  drawSlab,
  drawSolid,
  drawSpeckles,
  fillShape,
  type Layer,
  omitOnThumb,
  stampLayers,
  strokeShape,
} from '../layers';
import { darkenColour, GLOSS, lightenColour } from '../palette';
import { createArc, createBlob, createRoundedBox, DOT } from '../shapes';
import { createTexture } from '../textures';
import { createOutline, WALL_RADIUS } from '../zones';
import type { Base, BaseOptions } from './base';

/** The radius at which this module's shapes are written. */
const DESIGN_RADIUS = 40;

const fitToZone = (layers: Layer[], { zone, angle }: BaseOptions): Layer[] =>
  stampLayers(layers, [{ x: zone.x, y: zone.y, angle, scale: zone.radius / DESIGN_RADIUS }]);

/** Lays long pieces side by side: `count` of them, or one more when they fill the vessel. */
const layInRow = (
  layers: Layer[],
  { zone, angle }: BaseOptions,
  count: number,
  spacing: number,
): Layer[] => {
  const isAlone = zone.radius > 60;
  const pieceCount = isAlone ? count + 1 : count;
  const scale = isAlone ? 1.2 : 0.94;
  return stampLayers(
    layers,
    createList(pieceCount, (index) => {
      const { x, y } = getPolarPoint(
        angle + RIGHT_ANGLE,
        (index - (pieceCount - 1) / 2) * spacing * scale,
      );
      return { x: zone.x + x, y: zone.y + y, angle, scale };
    }),
  );
};

const drawDome = ({ random, zone, colour }: BaseOptions, tint: number, shade: number): Layer[] => {
  const outline = moveShape(
    createBlob(random, zone.radius, zone.radius, 0.025, 12),
    zone.x,
    zone.y,
  );
  return [
    drawShadow(outline, 3.5),
    {
      ...fillShape(
        outline,
        createDomeGradient(zone, lightenColour(colour, tint), darkenColour(colour, shade)),
      ),
      keepsGradientOnThumb: true,
    },
  ];
};

const drawBall = (options: BaseOptions): Layer[] => {
  const folds =
    'M-26 16C-8 28 22 18 27 -12C19 12 -4 22 -26 16ZM-20 2C-8 10 10 4 14 -16C7 0 -6 6 -20 2Z';
  return [
    ...drawDome(options, 0.14, 0.2),
    ...fitToZone(
      [
        fillShape(folds, darkenColour(options.colour, 0.3), 0.35),
        strokeShape(createArc(30, 3.5, 4.3), GLOSS, 2.4, 0.6),
      ],
      { ...options, angle: 0 },
    ),
  ];
};

const drawLoaf = (options: BaseOptions): Layer[] => {
  const scores = repeatAround('M0 -25Q5 0 0 25Q-2 0 0 -25Z', 4, 11);
  return [
    ...drawDome(options, 0.2, 0.36),
    ...fitToZone(
      [
        strokeShape(scores, darkenColour(options.colour, 0.3), 1.6, 0.6),
        fillShape(scores, '#F8E3B2'),
        drawSpeckles(options, { count: 80, radii: [33, 33], size: 1.3, colour: GLOSS }),
      ],
      options,
    ),
  ];
};

const drawFlatbread = (options: BaseOptions): Layer[] => {
  const { random, zone, colour } = options;
  const outline = createOutline(random, zone, 0.025, 22);
  const rolls = repeatAround(createRoundedBox(4.5, 13, 2.5), 3, 33.5);
  const seams = repeatAround('M2 -13Q1 0 2.5 12M-3.5 11.5Q0 9 3.5 11.5', 3, 33.5);
  return [
    drawShadow(outline),
    fillShape(outline, colour),
    ...fitToZone(
      [
        drawShadow(rolls),
        fillShape(rolls, lightenColour(colour, 0.4)),
        strokeShape(seams, darkenColour(colour, 0.22), 1),
      ],
      options,
    ),
    omitOnThumb(
      strokeShape(createTexture(options, DOT, 380), darkenColour(colour, 0.3), 1.1, 0.55),
    ),
    strokeShape(createTexture(options, DOT, 320), darkenColour(colour, 0.26), 2.1, 0.5),
  ];
};

const drawChapati = (options: BaseOptions): Layer[] => {
  const { random, zone, colour } = options;
  const isFolded = zone.radius < WALL_RADIUS * 0.8;
  const outline = isFolded
    ? 'M-42 -15Q0 -18 42 -15C40 33 -40 33 -42 -15Z'
    : createBlob(random, 38, 38, 0.03, 12);
  const radii: [number, number] = isFolded ? [30, 13] : [31, 31];
  const piece = [
    drawShadow(outline),
    fillShape(outline, darkenColour(colour, 0.14)),
    fillShape(scaleShape(outline, 0.95, 0.93), colour),
    drawFlecks(options, {
      count: 22,
      radii,
      size: 5,
      colour: darkenColour(colour, 0.25),
      opacity: 0.5,
    }),
    drawFlecks(options, { count: 30, radii, size: 2.2, colour: '#7E3C12', opacity: 0.65 }),
  ];
  const spacing = isFolded ? 7 : 2.5;
  return [1, -1].flatMap((side) =>
    fitToZone(stampLayers(piece, [{ y: side * spacing, angle: side * 0.12 }]), options),
  );
};

const drawBaguette = (options: BaseOptions): Layer[] => {
  const scores = repeatAlong('M-9 5Q-3 -6 9 -5Q3 4 -9 5Z', 4, 20);
  return layInRow(
    [...drawSolid(createRoundedBox(50, 12.5, 12.5), options.colour), fillShape(scores, '#FAE9BE')],
    options,
    2,
    26,
  );
};

const drawSticks = (options: BaseOptions): Layer[] => {
  const stick = [
    ...drawSlab(createRoundedBox(46, 8, 8), options.colour, 0.2),
    strokeShape(repeatAlong('M-1 -7Q2 0 -1 7', 8, 10), darkenColour(options.colour, 0.26), 1.2),
    fillShape('M8 -8.5L42 -8.5L54 -3L49 0L54 4L42 8.5L18 8.5Z', '#66772F'),
    strokeShape('M19 -8L25 8L30 -8L36 8L41 -8', '#E6CF94', 1.1),
  ];
  return layInRow(stick, options, 3, 18);
};

export const DOUGH_BASES = {
  ball: { form: 'ball', colour: '#F8EFDA', draw: drawBall },
  flatbread: { form: 'sheet', colour: '#DEC6A0', draw: drawFlatbread },
  chapati: { form: 'bread', colour: '#EFCF8E', draw: drawChapati },
  baguette: { form: 'bread', colour: '#DC9C45', draw: drawBaguette },
  loaf: { form: 'bread', colour: '#D8963F', draw: drawLoaf },
  sticks: { form: 'bread', colour: '#EFE2C2', draw: drawSticks },
} satisfies Record<string, Base>;
