import {
  ART_BASES,
  ART_COLOURS,
  ART_FINISHES,
  ART_PLATINGS,
  ART_SAUCES,
  ART_TOPPINGS,
  ART_VESSELS,
  COUNTRY_CODES,
  type DishArt,
} from '@calebasse/core';
import { describe, expect, it } from 'vitest';
import { type DrawableDish, drawDish, type Picture } from '../drawing/draw-dish';
import { CHARRED } from '../drawing/palette';
import type { PicturePath } from '../drawing/serialise';

const YASSA: DrawableDish = {
  id: 'sn-poulet-yassa',
  country: 'SN',
  art: {
    vessel: 'clay',
    plating: 'beside',
    base: { kind: 'rice' },
    sauce: { kind: 'onion', colour: 'gold' },
    toppings: [{ kind: 'drumstick' }, { kind: 'olive' }, { kind: 'lime', colour: 'yellow' }],
  },
};

const VOCABULARY_OVERRIDES: Partial<DishArt>[] = [
  ...ART_VESSELS.map((vessel) => ({ vessel })),
  ...ART_BASES.map((kind) => ({ base: { kind } })),
  ...ART_SAUCES.map((kind) => ({ sauce: { kind, colour: 'red' as const } })),
  ...ART_TOPPINGS.map((kind) => ({ toppings: [{ kind }, { kind }] })),
  ...ART_FINISHES.map((finish) => ({ finish })),
  ...ART_COLOURS.map((colour) => ({ base: { kind: 'rice' as const, colour } })),
];

const MISSING_PART_OVERRIDES: Partial<DishArt>[] = [YASSA.art.base, undefined].flatMap((base) =>
  [YASSA.art.sauce, undefined].flatMap((sauce) =>
    [YASSA.art.toppings, []].map((toppings) => ({ base, sauce, toppings })),
  ),
);

const createDish = (overrides: Partial<DishArt>): DrawableDish => ({
  ...YASSA,
  art: { ...YASSA.art, ...overrides },
});

const listPaths = (picture: Picture): PicturePath[] => [
  ...picture.tablePaths,
  ...picture.foodPaths,
];

/** JSON writes a non-finite number as `null`; inside path data or a colour it keeps its name. */
const hasNonFiniteNumber = (dish: DrawableDish): boolean =>
  /NaN|Infinity|null/.test(JSON.stringify(drawDish(dish, 'full')));

/** A gradient adds its `Defs`, itself and two stops to its path. */
const countElements = (picture: Picture): number =>
  listPaths(picture).reduce((sum, { paint }) => sum + (typeof paint === 'string' ? 1 : 5), 0);

const countPathBytes = (picture: Picture): number =>
  listPaths(picture).reduce((sum, { data }) => sum + data.length, 0);

const listFoodPaints = (dish: DrawableDish): PicturePath['paint'][] =>
  drawDish(dish, 'thumb').foodPaths.map(({ paint }) => paint);

describe('drawDish', () => {
  it('draws the same picture for the same id', () => {
    expect(drawDish(YASSA, 'full')).toEqual(drawDish(YASSA, 'full'));
  });

  it('draws the same art differently for another id', () => {
    const otherPicture = drawDish({ ...YASSA, id: 'gm-chicken-yassa' }, 'thumb');
    expect(otherPicture.foodPaths).not.toEqual(drawDish(YASSA, 'thumb').foodPaths);
  });

  it('draws grill marks on dry meat', () => {
    expect(listFoodPaints(createDish({ sauce: undefined }))).toContain(CHARRED);
  });

  it('draws no grill marks on stewed meat', () => {
    expect(listFoodPaints(YASSA)).not.toContain(CHARRED);
  });

  it('has a cloth for every country', () => {
    for (const country of COUNTRY_CODES) {
      expect(drawDish({ ...YASSA, country }, 'thumb').clothColour).toMatch(/^#[0-9A-F]{6}$/);
    }
  });
});

describe.each(ART_PLATINGS)('the %s plating', (plating) => {
  const dishes = VOCABULARY_OVERRIDES.map((overrides) => createDish({ ...overrides, plating }));

  it('draws every vocabulary entry with finite numbers', () => {
    expect(dishes.filter(hasNonFiniteNumber)).toEqual([]);
  });

  it('draws art that lacks a base, a sauce or toppings', () => {
    const partialDishes = MISSING_PART_OVERRIDES.map((overrides) =>
      createDish({ ...overrides, plating }),
    );
    expect(partialDishes.filter(hasNonFiniteNumber)).toEqual([]);
  });

  it('keeps a full picture under 80 SVG elements', () => {
    const elementCounts = dishes.map((dish) => countElements(drawDish(dish, 'full')));
    expect(Math.max(...elementCounts)).toBeLessThan(80);
  });

  // Rice with onion sauce is among the heaviest combinations: a typical recipe needs about 11 kB.
  it('keeps the mean thumb under 20 kB of path data', () => {
    const totalBytes = dishes.reduce(
      (sum, dish) => sum + countPathBytes(drawDish(dish, 'thumb')),
      0,
    );
    expect(totalBytes / dishes.length).toBeLessThan(20_000);
  });
});
