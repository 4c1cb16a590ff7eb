import { getIngredient } from '../../dictionary';
import { listIdentifyingWords } from '../../ingredient-words';
import { DIET_TAGS, type DietTag, LOCALES, type Locale } from '../../schemas/common';
import type { RecipeContent } from '../../schemas/recipe';
import { normalizeText, splitWords, stemWord } from '../../text';
import { deriveDietTags } from '../derive';
import type { CheckFailure, RecipeCheck } from './failure';

const ALLERGEN_PATTERNS: Record<DietTag, Record<Locale, RegExp>> = {
  meat: {
    fr: /\b(viandes?|boeuf|poulets?|agneau|mouton|veau|merguez|volaille)\b/,
    en: /\b((?<!crab |lobster |coconut )meat|beef|chicken|lamb|mutton|veal|goat)\b/,
  },
  pork: { fr: /\b(porc|lard|lardons|jambon|saindoux)\b/, en: /\b(pork|bacon|ham|lard)\b/ },
  fish: {
    fr: /\b(poissons?|thon|sardines?|anchois|guedj|morue)\b/,
    en: /\b(fish(?! out| slice)|tuna|sardines?|anchov(y|ies)|guedj|stockfish)\b/,
  },
  shellfish: {
    fr: /\b(crevettes?|crabes?|ecrevisses?|huitres?|calamars?|poulpe)\b/,
    en: /\b(prawns?|shrimps?|crabs?|crayfish|mussels?|oysters?|squid|octopus)\b/,
  },
  peanut: { fr: /\b(arachides?|cacahuetes?)\b/, en: /\b(peanuts?|(?<!bambara )groundnuts?)\b/ },
  tree_nut: {
    fr: /\b(amandes|cajou)\b/,
    en: /\b(almonds?|cashews?|walnuts?|pistachios?|hazelnuts?)\b/,
  },
  egg: { fr: /\b(oeufs?|mayonnaise)\b/, en: /\b((?<!garden )eggs?|mayonnaise)\b/ },
  milk: {
    fr: /\b(yaourt|fromage|smen|beurre(?! de karite| de cacahuete| d arachide)|lait (caille|concentre|en poudre))\b/,
    en: /\b(yogh?urt|cheese|ghee|(?<!shea |peanut )butter(?! bean)|(?<!coconut |nut |soy |soya |almond |peanut )milk)\b/,
  },
  gluten: {
    fr: /\b(ble|chapelure|orge|spaghettis?|baguettes)\b/,
    en: /\b(wheat|barley|baguettes?|spaghetti|macaroni|pasta)\b/,
  },
  sesame: { fr: /\b(sesame|tahin[ai]?)\b/, en: /\b(sesame|tahini)\b/ },
  alcohol: { fr: /\b(vin|biere|rhum)\b/, en: /\b(wine(?! red)|(?<!ginger )beer|rum|brandy)\b/ },
};

/** "Egg-sized balls" names a size, not an ingredient. */
const SIZE_COMPARISON_PATTERN =
  /\b(\w+ (sized?|shaped?)|(size|shape) of (an? )?(small |large )?\w+|as an? \w+|(taille|grosseur|forme) d(e| une?)? (petits? |gros )?\w+|comme (une?|des) (petits? |gros )?\w+)\b/g;

const joinInstructions = ({ advance, steps }: RecipeContent, locale: Locale): string =>
  [advance?.text[locale] ?? '', ...steps.map((step) => step.text[locale])].join(' ');

export const checkIngredientsAreUsed: RecipeCheck = (recipe, dictionary) =>
  LOCALES.flatMap((locale) => {
    const stepWords = new Set(splitWords(joinInstructions(recipe, locale)).map(stemWord));
    return recipe.ingredients.flatMap(({ key }, index): CheckFailure[] => {
      const ingredient = getIngredient(dictionary, key);
      if (!ingredient.shopped) return [];
      const isUsed = listIdentifyingWords(ingredient, dictionary).some((word) =>
        stepWords.has(word),
      );
      const field = `ingredients.${index}`;
      return isUsed ? [] : [{ code: 'unused_ingredient', field, values: { key, locale } }];
    });
  });

export const checkAllergensAreListed: RecipeCheck = (recipe, dictionary) => {
  const listedTags = deriveDietTags(
    recipe.ingredients.map((line) => line.key),
    dictionary,
  );
  const unlistedTags = DIET_TAGS.filter((tag) => !listedTags.includes(tag));
  return LOCALES.flatMap((locale) => {
    const notes = recipe.ingredients.map((line) => line.note?.[locale] ?? '');
    const text = normalizeText([joinInstructions(recipe, locale), ...notes].join(' ')).replace(
      SIZE_COMPARISON_PATTERN,
      '',
    );
    return unlistedTags.flatMap((tag): CheckFailure[] => {
      const word = ALLERGEN_PATTERNS[tag][locale].exec(text)?.[0];
      return word ? [{ code: 'unlisted_allergen', field: 'steps', values: { word, tag } }] : [];
    });
  });
};
