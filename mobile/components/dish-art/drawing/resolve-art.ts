import type { ArtColour, DishArt } from '@calebasse/core';
import { BAKED_BASES } from './bases/bakes';
import type { Base } from './bases/base';
import { DOUGH_BASES } from './bases/doughs';
import { HEAP_BASES } from './bases/heaps';
import { resolveColour } from './palette';
import type { RandomRange } from './random';
import type { Sauce } from './sauces';
import { GARNISH_TOPPINGS } from './toppings/garnishes';
import { MEAT_TOPPINGS } from './toppings/meats';
import { PASTRY_TOPPINGS } from './toppings/pastries';
import { SEAFOOD_TOPPINGS } from './toppings/seafood';
import type { Topping } from './toppings/topping';
import { VEGETABLE_TOPPINGS } from './toppings/vegetables';

/** A `DishArt` whose names are replaced by their definitions and hex colours. */
export type ResolvedArt = { base: Base | undefined; sauce: Sauce | undefined; toppings: Topping[] };

const BASES: Record<NonNullable<DishArt['base']>['kind'], Base> = {
  ...HEAP_BASES,
  ...DOUGH_BASES,
  ...BAKED_BASES,
};

const TOPPINGS: Record<Exclude<DishArt['toppings'][number]['kind'], 'roots'>, Topping> = {
  ...SEAFOOD_TOPPINGS,
  ...MEAT_TOPPINGS,
  ...VEGETABLE_TOPPINGS,
  ...GARNISH_TOPPINGS,
  ...PASTRY_TOPPINGS,
};

export const resolveArt = (
  random: RandomRange,
  { base, sauce, toppings }: DishArt,
): ResolvedArt => {
  const applyColour = <Food extends Base | Topping>(food: Food, name?: ArtColour): Food =>
    name ? { ...food, colour: resolveColour(random, name) } : food;
  return {
    base: base && applyColour(BASES[base.kind], base.colour),
    sauce: sauce && {
      kind: sauce.kind,
      colour: resolveColour(random, sauce.colour),
      oilColour: sauce.oil && resolveColour(random, sauce.oil),
    },
    toppings: toppings.flatMap(({ kind, colour }) =>
      kind === 'roots'
        ? [TOPPINGS.carrot, applyColour(TOPPINGS.cassava, colour)]
        : [applyColour(TOPPINGS[kind], colour)],
    ),
  };
};
