import { COUNTRY_CODES, COUNTRY_NAMES } from '../countries';
import { type Dictionary, isFamilyMember, listEntryNames } from '../dictionary';
import { DISH_TYPES } from '../schemas/common';
import type { RecipeCard } from '../schemas/recipe';
import { DISH_TYPE_PHRASES } from './vocabulary';
import { createWordIndex, type Name, type Scores, type WordIndex } from './word-index';

const WEIGHTS = { country: 3, dishType: 2, ingredient: 1 };

/** An ingredient key has no capital and no colon, so the three kinds of attribute never collide. */
const DISH_TYPE_PREFIX = 'type:';

/** Indexes the names of what cards share: countries, dish types and ingredients. */
export const createAttributeIndex = ({ ingredients, families }: Dictionary): WordIndex<string> => {
  const names: Name<string>[] = [];
  for (const item of COUNTRY_CODES) {
    for (const text of Object.values(COUNTRY_NAMES[item]))
      names.push({ item, text, weight: WEIGHTS.country });
  }
  for (const type of DISH_TYPES) {
    const words = DISH_TYPE_PHRASES[type].split(', ').filter((phrase) => !phrase.includes(' '));
    for (const text of words)
      names.push({ item: DISH_TYPE_PREFIX + type, text, weight: WEIGHTS.dishType });
  }
  for (const ingredient of ingredients.filter(({ shopped }) => shopped)) {
    const texts = listEntryNames(ingredient);
    // Only the butcher's and fishmonger's goods are searched by family: "poisson" finds thiof.
    for (const family of ingredient.category === 'meat_fish' ? families : []) {
      if (isFamilyMember(ingredient, family)) texts.push(family.name.fr, family.name.en);
    }
    names.push({ item: ingredient.key, text: texts.join(' '), weight: WEIGHTS.ingredient });
  }
  const index = createWordIndex<string>();
  index.addNames(names);
  return index;
};

export const getAttributeScore = (card: RecipeCard, scores: Scores<string>): number => {
  if (scores.size === 0) return 0;
  const ingredientKey = card.ingredient_keys.find((key) => scores.has(key));
  return (
    scores.get(card.country) ??
    scores.get(DISH_TYPE_PREFIX + card.dish_type) ??
    scores.get(ingredientKey ?? '') ??
    0
  );
};
