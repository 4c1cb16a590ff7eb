import { joinShapes, repeatAlong, repeatAround, scaleShape } from '../geometry';
import {
  createDomeGradient,
  drawFlecks,
  drawShadow,
  drawSpeckles,
  fillShape,
  type Layer,
  liftLayer,
  stampLayers,
  strokeShape,
} from '../layers';
import { darkenColour, lightenColour } from '../palette';
import { createCircle, DOT, FLECK, LEAF } from '../shapes';
import { createCoarseTexture, createTexture } from '../textures';
import { createOutline, WALL_RADIUS } from '../zones';
import type { Base, BaseOptions } from './base';

const fitToZone = (layers: Layer[], { zone, angle }: BaseOptions): Layer[] =>
  stampLayers(layers, [{ x: zone.x, y: zone.y, angle, scale: zone.radius / WALL_RADIUS }]);

const drawBrownedSurface = (options: BaseOptions, jitter: number, edgeShade: number): Layer[] => {
  const { random, zone, colour } = options;
  const outline = createOutline(random, { ...zone, radius: zone.radius - 3 }, jitter, 22);
  return [
    drawShadow(outline, 3),
    strokeShape(outline, darkenColour(colour, edgeShade), 4),
    fillShape(
      outline,
      createDomeGradient(zone, lightenColour(colour, 0.16), darkenColour(colour, 0.14)),
    ),
    fillShape(
      createCoarseTexture(options, scaleShape(FLECK, 8), 18, 14),
      lightenColour(colour, 0.45),
      0.5,
    ),
    fillShape(
      createTexture(options, scaleShape(FLECK, 4.5), 70, 9),
      darkenColour(colour, edgeShade),
      0.45,
    ),
  ];
};

const drawOmelette = (options: BaseOptions): Layer[] => [
  ...drawBrownedSurface(options, 0.05, 0.24),
  strokeShape(createTexture(options, 'M-1 0L1 0', 50, 12), '#4C822C', 2),
];

const drawBake = (options: BaseOptions): Layer[] => {
  const cuts = repeatAlong('M0 -63L0 63', 2, 44);
  const crossCuts = repeatAlong('M-63 0L63 0', 2, 0, 44);
  return [
    ...drawBrownedSurface(options, 0.012, 0.42),
    ...fitToZone(
      [strokeShape(joinShapes(cuts, crossCuts), darkenColour(options.colour, 0.5), 1.6, 0.7)],
      options,
    ),
  ];
};

const drawPie = (options: BaseOptions): Layer[] => {
  const { colour } = options;
  const crimps = repeatAround(DOT, 30, 62);
  return fitToZone(
    [
      drawShadow(createCircle(67), 3),
      fillShape(createCircle(64), darkenColour(colour, 0.16)),
      liftLayer(fillShape(createCircle(52), colour), 1.5),
      liftLayer(fillShape(createCircle(36), lightenColour(colour, 0.25), 0.6), 6),
      liftLayer(strokeShape(crimps, darkenColour(colour, 0.34), 12), -1),
      strokeShape(crimps, lightenColour(colour, 0.2), 10.5),
      drawFlecks(options, {
        count: 40,
        radii: [50, 50],
        size: 3,
        colour: darkenColour(colour, 0.3),
      }),
      fillShape(repeatAround(scaleShape(LEAF, 1.6, 0.8), 6, 12), darkenColour(colour, 0.6)),
    ],
    options,
  );
};

/** A round cake with one slice pulled out, which shows the crumb. */
const CAKE_OUTLINE =
  'M0 0L55 -26C42 -53 13 -66 -16 -59C-43 -52 -61 -28 -61 0C-61 28 -43 52 -16 59C13 66 42 53 55 26ZM15 0L66 22Q75 0 66 -22Z';

const drawCake = (options: BaseOptions): Layer[] => {
  const { colour } = options;
  return fitToZone(
    [
      drawShadow(CAKE_OUTLINE, 5.5),
      liftLayer(fillShape(CAKE_OUTLINE, darkenColour(colour, 0.38)), -3),
      fillShape(CAKE_OUTLINE, colour),
      strokeShape(CAKE_OUTLINE, darkenColour(colour, 0.2), 2.4),
      strokeShape(
        'M32 -33C10 -56 -46 -44 -46 0C-46 44 10 56 32 33',
        lightenColour(colour, 0.3),
        12,
        0.5,
      ),
      strokeShape(
        'M14 -58L0 0L14 58M-37 -47L0 0L-37 47M-60 0L0 0',
        darkenColour(colour, 0.4),
        1.3,
        0.7,
      ),
      drawSpeckles(options, {
        count: 90,
        radii: [22, 54],
        size: 1.3,
        colour: darkenColour(colour, 0.25),
        opacity: 0.4,
      }),
    ],
    { ...options, angle: options.angle - 1.5 },
  );
};

export const BAKED_BASES = {
  omelette: { form: 'baked', colour: '#F5CB4E', draw: drawOmelette },
  bake: { form: 'baked', colour: '#E3A63E', draw: drawBake },
  pie: { form: 'baked', colour: '#E0A247', draw: drawPie },
  cake: { form: 'baked', colour: '#DFA046', draw: drawCake },
} satisfies Record<string, Base>;
