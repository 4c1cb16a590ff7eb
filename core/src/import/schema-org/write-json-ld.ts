import pickBy from 'lodash/pickBy.js';
import type { Dictionary } from '../../dictionary';
import type { RecipeDraft } from '../../editor/draft';
import type { Locale } from '../../schemas/common';
import { formatCells } from '../format-cells';
import { appendMarkers } from '../markers';
import { APP_CELL_NAMES, APP_NAMESPACE, RECIPE_ID_PREFIX } from './nodes';

const createRecipeNode = (draft: RecipeDraft, dictionary: Dictionary, locale: Locale): object => {
  const cells = formatCells(draft, dictionary, locale);
  const createTextNode = (textLocale: Locale): object => ({
    '@type': 'Recipe',
    inLanguage: textLocale,
    name: draft.title[textLocale],
    description: draft.summary[textLocale],
    recipeIngredient: cells[`ingredients_${textLocale}`]?.split('\n'),
    recipeInstructions: draft.steps.map((step) => ({
      '@type': 'HowToStep',
      text: appendMarkers(step.text[textLocale], step, textLocale),
    })),
  });
  // `pickBy` leaves out the empty properties.
  return pickBy({
    '@id': RECIPE_ID_PREFIX + draft.id,
    ...createTextNode(locale),
    alternateName: draft.aliases.length > 0 && draft.aliases,
    recipeCuisine: cells.country,
    recipeCategory: cells.dish_type,
    recipeYield: cells.servings,
    totalTime: draft.total_minutes && `PT${draft.total_minutes}M`,
    image: draft.image_url,
    creditText: draft.source,
    workTranslation: createTextNode(locale === 'fr' ? 'en' : 'fr'),
    ...Object.fromEntries(APP_CELL_NAMES.map((name) => [APP_NAMESPACE + name, cells[name]])),
  });
};

/** Each recipe is written in `locale`, with the other language as its `workTranslation`. */
export const writeJsonLd = (
  drafts: RecipeDraft[],
  dictionary: Dictionary,
  locale: Locale,
): string =>
  JSON.stringify({
    '@context': 'https://schema.org',
    '@graph': drafts.map((draft) => createRecipeNode(draft, dictionary, locale)),
  });
