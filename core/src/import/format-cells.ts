import { COUNTRY_NAMES } from '../countries';
import type { Dictionary } from '../dictionary';
import type { RecipeDraft } from '../editor/draft';
import { LOCALES, type Locale } from '../schemas/common';
import type { RecipeCells } from './cells';
import { formatIngredientLine } from './format-line';
import { BOOLEAN_NAMES, DISH_TYPE_NAMES, MEAL_NAMES, type ValueNames } from './parse-values';

/** Numbering keeps the two languages aligned when a step is missing from one of them. */
const formatSteps = (steps: RecipeDraft['steps'], locale: Locale): string =>
  steps.some(({ text }) => text[locale])
    ? steps.map(({ text }, index) => `${index + 1}. ${text[locale]}`).join('\n')
    : '';

/** The inverse of `parseCells`. Countries, dish types and meals are named in `locale`. */
export const formatCells = (
  draft: RecipeDraft,
  dictionary: Dictionary,
  locale: Locale,
): RecipeCells => {
  const getName = ([french, english]: ValueNames): string => (locale === 'fr' ? french : english);
  const formatNumber = (value: number | null | undefined): string =>
    String(value ?? '').replace('.', locale === 'fr' ? ',' : '.');

  const cells: RecipeCells = {
    id: draft.id,
    aliases: draft.aliases.join(', '),
    country: draft.country ? COUNTRY_NAMES[draft.country][locale] : '',
    dish_type: draft.dish_type ? getName(DISH_TYPE_NAMES[draft.dish_type]) : '',
    meals: draft.meal_slots.map((meal) => getName(MEAL_NAMES[meal])).join(', '),
    servings: formatNumber(draft.base_servings),
    minutes: formatNumber(draft.total_minutes),
    festive: getName(BOOLEAN_NAMES[`${draft.is_festive}`]),
    advance_hours: formatNumber(draft.advance?.hours),
    art: JSON.stringify(draft.art),
    image_url: draft.image_url ?? '',
    source: draft.source,
  };
  for (const textLocale of LOCALES) {
    cells[`title_${textLocale}`] = draft.title[textLocale];
    cells[`summary_${textLocale}`] = draft.summary[textLocale];
    cells[`advance_${textLocale}`] = draft.advance?.text[textLocale] ?? '';
    cells[`steps_${textLocale}`] = formatSteps(draft.steps, textLocale);
    cells[`ingredients_${textLocale}`] = draft.ingredients
      .map((line) => formatIngredientLine(line, dictionary, textLocale))
      .join('\n');
  }
  return cells;
};
