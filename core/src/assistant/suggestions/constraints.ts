import { isMainMeal } from '../../catalogue/derive';
import { listHotKeys } from '../../diet';
import { canWeighLine, estimateNutritionPerServing, type Nutrition } from '../../nutrition';
import type { Entity } from '../../schemas/assistant-request';
import type { RecipeCard } from '../../schemas/recipe';
import { SIGNATURE_DISH_IDS } from '../../signature-dishes';
import { listPrincipalMembers, resolveFood } from '../language/foods';
import { hasEntity, listValues } from '../request/entities';
import type { Turn } from '../turn';
import { listVersions } from './versions';

export const QUICK_MINUTES = 30;
const MAX_EASY_MINUTES = 50;
const MAX_EASY_INGREDIENT_COUNT = 11;
/** A quarter of the energy. */
const MIN_PROTEIN_GRAMS_PER_KCAL = 0.0625;

/** Two of these are alternatives: "baked or grilled". */
const COOKING_STYLES = ['grill', 'baked', 'fried', 'steamed'];

export type CardTest = (card: RecipeCard) => boolean;

/** `undefined` for a dish that cannot be priced. */
export type CostEstimator = (card: RecipeCard) => number | undefined;

const isReadyWithin =
  (minutes: number): CardTest =>
  (card) =>
    card.total_minutes <= minutes && card.advance_hours === 0;

export const isEasy: CardTest = (card) =>
  card.ingredient_keys.length <= MAX_EASY_INGREDIENT_COUNT && isReadyWithin(MAX_EASY_MINUTES)(card);

/** Per serving; `undefined` for a dish that cannot be weighed. */
export const estimateCardNutrition = (
  card: RecipeCard,
  { context }: Turn,
): Nutrition | undefined => {
  const { dictionary } = context.catalogue;
  const recipe = context.recipesById.get(card.id);
  return recipe?.ingredients.every((line) => canWeighLine(line, dictionary))
    ? estimateNutritionPerServing(recipe, dictionary)
    : undefined;
};

const createQualityTest = (quality: string, turn: Turn): CardTest | undefined => {
  const { request, context } = turn;
  switch (quality) {
    case 'quick':
      return hasEntity(request.entities, 'minutes') ? undefined : isReadyWithin(QUICK_MINUTES);
    case 'light':
      return (card) => card.is_light;
    case 'heavy':
      return (card) => !card.is_light;
    case 'festive':
      return (card) => card.is_festive;
    case 'easy':
      return isEasy;
    case 'signature':
      return (card) => SIGNATURE_DISH_IDS.has(card.id);
    case 'protein':
      return (card) => {
        const { protein = 0, kcal = 1 } = estimateCardNutrition(card, turn) ?? {};
        return protein / kcal >= MIN_PROTEIN_GRAMS_PER_KCAL;
      };
    case 'children': {
      const hotKeys = listHotKeys(context.catalogue.dictionary);
      return ({ diet_tags, ingredient_keys, optional_keys }) =>
        !diet_tags.includes('alcohol') &&
        ingredient_keys.every((key) => !hotKeys.includes(key) || optional_keys.includes(key));
    }
    default:
      return undefined;
  }
};

const listCountries = ({ type, value }: Entity, { index }: Turn): unknown[] =>
  type === 'region'
    ? (Object.entries(index.vocabulary.groups.region).find(([region]) => region === value)?.[1] ??
      [])
    : [value];

/** Tells whether a card has what the entity names; `undefined` for an entity that selects no dish. */
export const createCardTest = (
  entity: Entity,
  turn: Turn,
  getCost?: CostEstimator,
): CardTest | undefined => {
  const { request, index, context } = turn;
  switch (entity.type) {
    case 'food': {
      const members = listPrincipalMembers(resolveFood(entity.value, context.catalogue.dictionary));
      const keys = new Set(members.map(({ key }) => key));
      return (card) => card.ingredient_keys.some((key) => keys.has(key));
    }
    case 'dish': {
      const ids = new Set(listVersions(entity.value, turn).map(({ card }) => card.id));
      return (card) => ids.has(card.id);
    }
    case 'country':
    case 'region': {
      // Several places are alternatives.
      const countries = request.entities
        .filter(
          ({ type, is_negated }) =>
            ['country', 'region'].includes(type) && !is_negated === !entity.is_negated,
        )
        .flatMap((place) => listCountries(place, turn));
      return (card) => countries.includes(card.country);
    }
    case 'meal':
      return hasEntity(request.entities, 'dish', 'dish_type', 'occasion') ||
        listValues(request, 'meal')[0] !== entity.value
        ? undefined
        : (card) => card.meal_slots.includes(entity.value);
    case 'dish_type':
      return (card) =>
        entity.value === 'main' ? isMainMeal(card) : card.dish_type === entity.value;
    case 'recipe':
      return (card) => card.id === entity.value;
    case 'style': {
      const styles =
        entity.is_negated || !COOKING_STYLES.includes(entity.value)
          ? [entity.value]
          : listValues(request, 'style').filter((style) => COOKING_STYLES.includes(style));
      return (card) => index.dishes.getStyles(card).some((style) => styles.includes(style));
    }
    case 'occasion':
      return (card) => card.occasions.some((occasion) => occasion === entity.value);
    case 'quality':
      return createQualityTest(entity.value, turn);
    case 'minutes':
      return isReadyWithin(entity.value);
    case 'money':
      return getCost && ((card) => (getCost(card) ?? Number.POSITIVE_INFINITY) <= entity.value);
    default:
      return undefined;
  }
};
