import { type Dictionary, listEntryNames } from '../../dictionary';
import type { Ingredient, Sale } from '../../schemas/dictionary';
import { needsMoreCooking } from '../../substitutes';
import { toMatchKey } from '../../text';
import { getGramsPerUnit } from '../../units';
import { listComponentKeys } from '../components';

export interface IngredientFailure {
  code:
    | 'missing_language'
    | 'duplicate_name'
    | 'unknown_family'
    | 'unknown_substitute'
    | 'unknown_cheaper'
    | 'unknown_component'
    | 'component_cycle'
    | 'substitute_lacks_cook_first'
    | 'cheaper_needs_more_cooking'
    | 'cheaper_adds_tag'
    | 'missing_unit_weight'
    | 'unusable_sale'
    | 'pork_without_meat';
  value: string;
}

type IngredientCheck = (ingredient: Ingredient, dictionary: Dictionary) => IngredientFailure[];

const toFailures = (code: IngredientFailure['code'], values: string[]): IngredientFailure[] =>
  values.map((value) => ({ code, value }));

const checkNames: IngredientCheck = (ingredient, { ingredientsByName }) => [
  ...toFailures(
    'missing_language',
    (['name', 'cook_first'] as const).filter((field) =>
      Object.values(ingredient[field] ?? {}).includes(''),
    ),
  ),
  ...toFailures(
    'duplicate_name',
    listEntryNames(ingredient).flatMap((name) => {
      const owner = ingredientsByName.get(toMatchKey(name));
      return owner && owner.key !== ingredient.key ? `${name} (${owner.key})` : [];
    }),
  ),
];

const checkReferences: IngredientCheck = (ingredient, { families, ingredientsByKey }) => {
  const isUnknown = (key: string): boolean => !ingredientsByKey.has(key);
  const isInCycle = listComponentKeys(ingredient, ingredientsByKey).includes(ingredient.key);
  return [
    ...toFailures(
      'unknown_family',
      ingredient.families.filter((key) => !families.some((family) => family.key === key)),
    ),
    ...toFailures('unknown_substitute', ingredient.substitutes.filter(isUnknown)),
    ...toFailures('unknown_cheaper', ingredient.cheaper.filter(isUnknown)),
    ...toFailures('unknown_component', ingredient.components.filter(isUnknown)),
    ...toFailures('component_cycle', isInCycle ? [ingredient.key] : []),
  ];
};

/** A cheaper stand-in is swapped in without a word, so it may not need more cooking, or add a diet tag. */
const checkStandIns: IngredientCheck = (ingredient, { ingredientsByKey }) => {
  const listSlowerFoods = (keys: string[]): Ingredient[] =>
    keys
      .flatMap((key) => ingredientsByKey.get(key) ?? [])
      .filter((standIn) => needsMoreCooking(standIn, ingredient));
  const unexplained = listSlowerFoods(ingredient.substitutes).filter((food) => !food.cook_first);
  return [
    ...toFailures(
      'substitute_lacks_cook_first',
      unexplained.map(({ key }) => key),
    ),
    ...toFailures(
      'cheaper_needs_more_cooking',
      listSlowerFoods(ingredient.cheaper).map(({ key }) => key),
    ),
    ...toFailures(
      'cheaper_adds_tag',
      ingredient.cheaper.filter((key) =>
        ingredientsByKey.get(key)?.contains.some((tag) => !ingredient.contains.includes(tag)),
      ),
    ),
  ];
};

/** A sale is usable when a weight in grams converts to a number of what the seller hands over. */
const isSaleUsable = ({ by, size }: Sale, ingredient: Ingredient): boolean => {
  switch (by) {
    case 'weight':
    case 'seasoning':
      return true;
    case 'volume':
      return getGramsPerUnit(ingredient, 'ml') !== undefined;
    case 'piece':
    case 'bunch':
    case 'tin':
    case 'sachet':
      return (size ?? getGramsPerUnit(ingredient, by)) !== undefined;
    default:
      return size !== undefined;
  }
};

const checkUnits: IngredientCheck = (ingredient) => {
  const { unit, sold } = ingredient;
  const hasUnitWeight = getGramsPerUnit(ingredient, unit) !== undefined;
  return [
    ...toFailures('missing_unit_weight', hasUnitWeight ? [] : [unit]),
    ...toFailures('unusable_sale', sold && !isSaleUsable(sold, ingredient) ? [sold.by] : []),
  ];
};

const checkTags: IngredientCheck = ({ contains }) =>
  contains.includes('pork') && !contains.includes('meat')
    ? [{ code: 'pork_without_meat', value: contains.join(', ') }]
    : [];

const CHECKS = [checkNames, checkReferences, checkStandIns, checkUnits, checkTags];

export const checkIngredient: IngredientCheck = (ingredient, dictionary) =>
  CHECKS.flatMap((check) => check(ingredient, dictionary));
