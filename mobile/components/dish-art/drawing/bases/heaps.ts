import { createList, joinShapes, moveShape, repeatAlong, type Shape } from '../geometry';
import {
  createDomeGradient,
  type Detail,
  drawShadow,
  drawSlab,
  drawSmallPiece,
  fillShape,
  type Layer,
  liftLayer,
  omitOnThumb,
  stampLayers,
  strokeShape,
} from '../layers';
import { memoizeByArguments } from '../memoize-by-arguments';
import { darkenColour, GLOSS, getLuma, isGreen, lightenColour, WHITE } from '../palette';
import { createRandomRange } from '../random';
import { createArc, createBlob, createChunk, DOT } from '../shapes';
import { createCoarseTexture, createTexture } from '../textures';
import {
  coverZone,
  createCentralZone,
  createOutline,
  getAreaRatio,
  spreadOverZone,
} from '../zones';
import type { Base, BaseOptions } from './base';

type GrainName = 'rice' | 'couscous';

const GRAINS: Record<GrainName, Record<Detail, { mark: string; width: number; count: number }>> = {
  rice: {
    thumb: { mark: 'M-1.8 0L1.8 0', width: 2.1, count: 210 },
    full: { mark: 'M-1.4 0L1.4 0', width: 1.5, count: 720 },
  },
  couscous: {
    thumb: { mark: DOT, width: 2.4, count: 220 },
    full: { mark: DOT, width: 1.8, count: 900 },
  },
};

/** Grains are most of a picture's marks and look alike in any dish, so dishes share their fields. */
const getGrainField = memoizeByArguments(
  (name: GrainName, detail: Detail, radius: number, layerIndex: number): Shape => {
    const { mark, count } = GRAINS[name][detail];
    const zone = createCentralZone(radius);
    return coverZone(
      createRandomRange(`${name}/${layerIndex}`),
      zone,
      mark,
      count * getAreaRatio(zone),
      1.5,
    );
  },
);

const getHighlightColour = (colour: string): string =>
  getLuma(colour) > 0.9 ? WHITE : lightenColour(colour, 0.36);

const drawMound = (
  { random, zone, colour }: BaseOptions,
  shade: number,
  jitter: number = 0.035,
): Layer[] => {
  const outline = createOutline(random, zone, jitter);
  const gradient = createDomeGradient(
    zone,
    darkenColour(colour, shade),
    darkenColour(colour, shade + 0.11),
  );
  return [drawShadow(outline, 1.6), fillShape(outline, gradient)];
};

const drawGrains = (name: GrainName, options: BaseOptions): Layer[] => {
  const { zone, colour, detail } = options;
  const drawField = (layerIndex: number, paint: string, opacity: number): Layer => ({
    ...strokeShape(
      getGrainField(name, detail, zone.radius, layerIndex),
      paint,
      GRAINS[name][detail].width,
      opacity,
    ),
    offset: zone,
  });
  return [
    ...drawMound(options, 0.035),
    drawField(0, darkenColour(colour, 0.28), 0.45),
    ...(detail === 'full' ? [drawField(1, colour, 1)] : []),
    drawField(2, getHighlightColour(colour), 0.9),
  ];
};

const drawRice = (options: BaseOptions): Layer[] => drawGrains('rice', options);

const drawCouscous = (options: BaseOptions): Layer[] => drawGrains('couscous', options);

const createSpoonMarks = ({ zone, angle }: BaseOptions): Shape => {
  const arcs = createList(7, (index) => {
    const startAngle = angle + index * 2.3;
    return createArc(zone.radius * (0.2 + index * 0.1), startAngle, startAngle + 1.5);
  });
  return moveShape(joinShapes(...arcs), zone.x, zone.y);
};

const drawPorridge = (options: BaseOptions): Layer[] => [
  ...drawMound(options, 0, 0.008),
  strokeShape(createSpoonMarks(options), getHighlightColour(options.colour), 5, 0.6),
  strokeShape(createTexture(options, DOT, 420), darkenColour(options.colour, 0.26), 1.8, 0.6),
];

const drawMash = (options: BaseOptions): Layer[] => {
  const scoops = createCoarseTexture(
    options,
    'M-11 0C-11 -12 12 -11 12 0C12 9 -11 10 -11 0Z',
    18,
    14,
  );
  return [
    ...drawMound(options, 0, 0.1),
    liftLayer(fillShape(scoops, darkenColour(options.colour, 0.22), 0.45), -2.2),
    fillShape(scoops, lightenColour(options.colour, 0.12)),
    strokeShape(createTexture(options, DOT, 110, 7), darkenColour(options.colour, 0.25), 1.6, 0.45),
  ];
};

/** Strokes with a darker outline, so that each batch reads as lying on the previous one. */
const drawStrands = (shape: Shape, colour: string, width: number): Layer[] => [
  liftLayer(strokeShape(shape, darkenColour(colour, 0.34), width + 1.2), -0.5),
  strokeShape(shape, colour, width),
];

const drawNoodles = (options: BaseOptions): Layer[] => {
  const skein = repeatAlong('M-17 4C-10 -14 6 12 17 -5', 3, 0, 3.6);
  return [
    ...drawMound(options, 0.14),
    ...[0, 0.3].flatMap((tint) =>
      drawStrands(
        createCoarseTexture(options, skein, 30, 15),
        lightenColour(options.colour, tint),
        2.1,
      ),
    ),
  ];
};

const drawMacaroni = (options: BaseOptions): Layer[] => [
  ...drawMound(options, 0.18),
  ...[0, 0.3].flatMap((tint) =>
    drawStrands(
      createCoarseTexture(options, 'M-5 2Q0 -5 5 2', 56, 6),
      lightenColour(options.colour, tint),
      5,
    ),
  ),
];

const drawBeans = (options: BaseOptions): Layer[] => {
  const beans = createCoarseTexture(options, 'M-1.8 0L1.8 0', 140, 4);
  return [
    ...drawMound(options, 0.14),
    ...drawStrands(beans, lightenColour(options.colour, 0.1), 5.6),
    omitOnThumb(liftLayer(strokeShape(beans, GLOSS, 1.1, 0.4), 1.2)),
  ];
};

const drawFries = (options: BaseOptions): Layer[] =>
  [darkenColour(options.colour, 0.12), options.colour, lightenColour(options.colour, 0.3)].flatMap(
    (colour, index) =>
      drawSmallPiece(
        createCoarseTexture(options, 'M-17 -3L17 -3L16 3L-18 3Z', 40 - index * 8, 13 + index * 3),
        colour,
      ),
  );

const drawChoppedSalad = (options: BaseOptions): Layer[] => [
  ...drawMound(options, 0.12, 0.08),
  ...[0, 0.3].flatMap((tint) =>
    drawSmallPiece(
      createCoarseTexture(options, 'M-6 -3L5 -4L6 3L-5 4Z', 60, 7),
      lightenColour(options.colour, tint),
    ),
  ),
];

const drawLeafSalad = (options: BaseOptions): Layer[] => {
  const { random, zone, colour } = options;
  const leaf = createBlob(random, 16, 11, 0.3, 10);
  const drawLeaves = (leafColour: string, count: number): Layer[] =>
    stampLayers(
      [
        ...drawSmallPiece(leaf, leafColour),
        strokeShape('M-10 0L10 0M-3 0L3 -5M-3 0L3 5', lightenColour(leafColour, 0.45), 1, 0.8),
      ],
      spreadOverZone(random, zone, count * getAreaRatio(zone), 11),
    );
  return [
    fillShape(
      createOutline(random, { ...zone, radius: zone.radius - 5 }, 0.12, 26),
      darkenColour(colour, 0.2),
    ),
    ...drawLeaves(colour, 16),
    ...drawLeaves(lightenColour(colour, 0.26), 11),
  ];
};

const drawSalad = (options: BaseOptions): Layer[] =>
  isGreen(options.colour) ? drawLeafSalad(options) : drawChoppedSalad(options);

const drawTubers = ({ random, zone, colour }: BaseOptions): Layer[] => {
  const chunk = [
    ...drawSlab(createChunk(random, 21, 14), colour, 0.2),
    strokeShape('M-10 -1L10 -2M-7 3L6 3', darkenColour(colour, 0.2), 0.9, 0.8),
  ];
  return [16, 7].flatMap((count, index) =>
    stampLayers(chunk, spreadOverZone(random, zone, count * getAreaRatio(zone), 14 + index * 9)),
  );
};

export const HEAP_BASES = {
  rice: { form: 'heap', colour: '#FAF3E2', draw: drawRice },
  couscous: { form: 'heap', colour: '#EFCB78', draw: drawCouscous },
  porridge: { form: 'heap', colour: '#F8EED8', draw: drawPorridge },
  mash: { form: 'heap', colour: '#F2D98F', draw: drawMash },
  noodles: { form: 'heap', colour: '#EFCB78', draw: drawNoodles },
  macaroni: { form: 'heap', colour: '#F0C86C', draw: drawMacaroni },
  beans: { form: 'heap', colour: '#9A4426', draw: drawBeans },
  fries: { form: 'heap', colour: '#F0BC4A', draw: drawFries },
  salad: { form: 'heap', colour: '#69A23A', draw: drawSalad },
  tubers: { form: 'heap', colour: '#F5E2B0', draw: drawTubers },
} satisfies Record<string, Base>;
