import type { CountryCode } from '@calebasse/core';
import {
  createBogolanMotif,
  createKangaMotif,
  createKenteMotif,
  createNdopMotif,
  createNetselaMotif,
  createShweshweMotif,
  createTibebMotif,
  createWaxMotif,
  createZelligeMotif,
  type Motif,
} from './cloth-motifs';
import { stampShape, type Transform } from './geometry';
import { type Detail, fillShape, type Layer, strokeShape } from './layers';
import { memoizeByArguments } from './memoize-by-arguments';
import { getColourDistance } from './palette';
import { pickItem, type RandomRange } from './random';

export type Dye = [ground: string, ink: string, accent: string];

// biome-ignore format: a vocabulary reads better as a paragraph
type ClothName =
  'wax' | 'bogolan' | 'kente' | 'zellige' | 'ndop' | 'kanga' | 'shweshwe' | 'tibeb' | 'netsela';

type Cloth = {
  createMotif: () => Motif;
  tileSize: number;
  dyes: [Dye, ...Dye[]];
  isStaggered?: boolean;
};

const TEAL: Dye = ['#1E5A5E', '#8CC7B5', '#E9B44C'];
const SAFFRON: Dye = ['#E0A238', '#FFF0BE', '#8A3A16'];
const INDIGO: Dye = ['#26406B', '#B5C8E8', '#E9B44C'];
const UMBER: Dye = ['#38271E', '#EBD9B8', '#D39445'];
const OCHRE: Dye = ['#A5672F', '#FBE8C4', '#2E1A0E'];
const FOREST: Dye = ['#27573C', '#E9DB9B', '#E8A62E'];
const JADE: Dye = ['#2A6B66', '#CDE8DC', '#0E3836'];
const COBALT: Dye = ['#2F528A', '#CFDDF3', '#12274D'];
const CELADON: Dye = ['#BFD3C6', '#2A6B66', '#2A6B66'];
const NAVY: Dye = ['#22335A', '#D5DFF2', '#B9C8E8'];
const PLUM: Dye = ['#6B2A3C', '#F4C9B0', '#F0B040'];
const BRICK: Dye = ['#7A3324', '#F7E0CD', '#F7E0CD'];
const COTTON: Dye = ['#EBDDBE', '#6E0E06', '#9A6200'];

const CLOTHS: Record<ClothName, Cloth> = {
  wax: {
    createMotif: createWaxMotif,
    tileSize: 64,
    dyes: [TEAL, SAFFRON, INDIGO],
    isStaggered: true,
  },
  bogolan: { createMotif: createBogolanMotif, tileSize: 56, dyes: [UMBER, OCHRE, NAVY] },
  kente: { createMotif: createKenteMotif, tileSize: 56, dyes: [FOREST, SAFFRON, PLUM] },
  zellige: { createMotif: createZelligeMotif, tileSize: 52, dyes: [JADE, COBALT, CELADON] },
  ndop: { createMotif: createNdopMotif, tileSize: 48, dyes: [NAVY, COBALT] },
  kanga: {
    createMotif: createKangaMotif,
    tileSize: 44,
    dyes: [PLUM, FOREST, SAFFRON, TEAL],
    isStaggered: true,
  },
  shweshwe: {
    createMotif: createShweshweMotif,
    tileSize: 32,
    dyes: [NAVY, BRICK, JADE],
    isStaggered: true,
  },
  tibeb: { createMotif: createTibebMotif, tileSize: 52, dyes: [COTTON, FOREST, SAFFRON] },
  netsela: { createMotif: createNetselaMotif, tileSize: 48, dyes: [COTTON, COBALT] },
};

// biome-ignore format: one cloth per paragraph
const CLOTH_BY_COUNTRY: Record<CountryCode, ClothName> = {
  AO: 'wax', BJ: 'wax', CD: 'wax', CF: 'wax', CG: 'wax', CV: 'wax', GA: 'wax', GM: 'wax',
  GN: 'wax', GQ: 'wax', GW: 'wax', LR: 'wax', NG: 'wax', SL: 'wax', SN: 'wax', ST: 'wax',
  BF: 'bogolan', ML: 'bogolan', MR: 'bogolan', NE: 'bogolan', TD: 'bogolan',
  CI: 'kente', GH: 'kente', TG: 'kente',
  DZ: 'zellige', EG: 'zellige', LY: 'zellige', MA: 'zellige', TN: 'zellige',
  BI: 'kanga', DJ: 'kanga', KE: 'kanga', KM: 'kanga', MG: 'kanga', MU: 'kanga', RW: 'kanga',
  SC: 'kanga', SD: 'kanga', SO: 'kanga', SS: 'kanga', TZ: 'kanga', UG: 'kanga',
  BW: 'shweshwe', LS: 'shweshwe', MW: 'shweshwe', MZ: 'shweshwe', NA: 'shweshwe',
  SZ: 'shweshwe', ZA: 'shweshwe', ZM: 'shweshwe', ZW: 'shweshwe',
  CM: 'ndop', ET: 'tibeb', ER: 'netsela',
};

/** Half the side of the square that is visible at every aspect ratio. A vessel's radius is 88. */
export const VIEW_RADIUS: Record<Detail, number> = { thumb: 96, full: 104 };

const MAX_WIDTH_RATIO = 2;
const MAX_HEIGHT_RATIO = 4 / 3;
/** Every vessel hides the cloth within this radius. */
const HIDDEN_RADIUS = 80;
/** Thumbs use larger tiles, hence fewer of them. */
const TILE_SCALE: Record<Detail, number> = { thumb: 1.4, full: 1 };
const MIN_DYE_DISTANCE = 85;

const listVisibleTiles = ({ tileSize, isStaggered }: Cloth, detail: Detail): Transform[] => {
  const scale = TILE_SCALE[detail];
  const step = tileSize * scale;
  const viewRadius = VIEW_RADIUS[detail];
  const rowCount = Math.ceil((2 * viewRadius * MAX_HEIGHT_RATIO) / step);
  const tiles: Transform[] = [];
  for (let row = 0; row < rowCount; row++) {
    const y = (row - (rowCount - 1) / 2) * step;
    // A row outside the central square shows only in a portrait box, which is as wide as the square.
    const halfWidth = viewRadius * (Math.abs(y) - step / 2 < viewRadius ? MAX_WIDTH_RATIO : 1);
    const lastColumn = Math.ceil(halfWidth / step);
    for (let column = -lastColumn; column <= lastColumn; column++) {
      const x = (column + (isStaggered && row % 2 ? 0.5 : 0)) * step;
      const isOutside = Math.abs(x) - step / 2 >= halfWidth;
      const isHidden = Math.hypot(x, y) + step / 2 < HIDDEN_RADIUS;
      if (!isOutside && !isHidden) tiles.push({ x, y, scale });
    }
  }
  return tiles;
};

const getTiledMotif = memoizeByArguments((name: ClothName, detail: Detail): Motif => {
  const { lines, solids, dots } = CLOTHS[name].createMotif();
  const tiles = listVisibleTiles(CLOTHS[name], detail);
  return {
    lines: stampShape(lines, tiles),
    solids: stampShape(solids, tiles),
    dots: detail === 'full' ? stampShape(dots, tiles) : '',
  };
});

/** Picks among the dyes unlike all `dishColours`. The most distant dye is always a candidate. */
export const pickDye = (random: RandomRange, country: CountryCode, dishColours: string[]): Dye => {
  const { dyes } = CLOTHS[CLOTH_BY_COUNTRY[country]];
  const getDistance = ([ground]: Dye): number =>
    Math.min(...dishColours.map((colour) => getColourDistance(ground, colour)));
  const [farthest = dyes[0], ...others] = [...dyes].sort(
    (first, second) => getDistance(second) - getDistance(first),
  );
  return pickItem(random, [
    farthest,
    ...others.filter((dye) => getDistance(dye) > MIN_DYE_DISTANCE),
  ]);
};

/** Draws the motif only: the ground is the background colour of the picture's view. */
export const drawCloth = (country: CountryCode, dye: Dye, detail: Detail): Layer[] => {
  const [, ink, accent] = dye;
  const { lines, solids, dots } = getTiledMotif(CLOTH_BY_COUNTRY[country], detail);
  return [
    fillShape(solids, accent, 0.2),
    strokeShape(lines, ink, 1.3, 0.22),
    strokeShape(dots, ink, 2, 0.3),
  ];
};
