import { COUNTRY_NAMES } from '../countries';
import type { Dictionary } from '../dictionary';
import type { RecipeDraft } from '../editor/draft';
import { LOCALES, type Locale } from '../schemas/common';
import type { RecipeCells } from './cells';
import { formatIngredientLine } from './format-line';
import { appendMarkers } from './markers';
import {
  BOOLEAN_NAMES,
  DISH_TYPE_NAMES,
  FREQUENCY_NAMES,
  getValueName,
  MEAL_NAMES,
  OCCASION_NAMES,
  type ValueNames,
} from './parse-values';

/** Numbering keeps the two languages aligned when a step is missing from one of them. */
const formatSteps = (steps: RecipeDraft['steps'], locale: Locale): string =>
  steps.some(({ text }) => text[locale])
    ? steps
        .map((step, index) => `${index + 1}. ${appendMarkers(step.text[locale], step, locale)}`)
        .join('\n')
    : '';

/** The inverse of `parseCells`. Countries, dish types and meals are named in `locale`. */
export const formatCells = (
  draft: RecipeDraft & { revision?: number },
  dictionary: Dictionary,
  locale: Locale,
): RecipeCells => {
  const getName = (names: ValueNames): string => getValueName(names, locale);
  const formatNumber = (value: number | null | undefined): string =>
    String(value ?? '').replace('.', locale === 'fr' ? ',' : '.');

  const cells: RecipeCells = {
    id: draft.id,
    revision: formatNumber(draft.revision),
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
    frequency: getName(FREQUENCY_NAMES[draft.frequency]),
    occasions: draft.occasions.map((occasion) => getName(OCCASION_NAMES[occasion])).join(', '),
    keeps_days: formatNumber(draft.keeps_days),
    freezes: getName(BOOLEAN_NAMES[`${draft.freezes}`]),
    pairings: draft.pairing_ids.join(', '),
    same_dish: draft.same_dish_id ?? '',
    starch_side: draft.starch_part?.side_id ?? '',
    starch_alternatives: draft.starch_part?.alternative_ids.join(', ') ?? '',
  };
  for (const textLocale of LOCALES) {
    cells[`title_${textLocale}`] = draft.title[textLocale];
    cells[`summary_${textLocale}`] = draft.summary[textLocale];
    cells[`advance_${textLocale}`] = draft.advance?.text[textLocale] ?? '';
    cells[`starchless_title_${textLocale}`] = draft.starch_part?.dish_title[textLocale] ?? '';
    cells[`steps_${textLocale}`] = formatSteps(draft.steps, textLocale);
    cells[`ingredients_${textLocale}`] = draft.ingredients
      .map((line) =>
        appendMarkers(formatIngredientLine(line, dictionary, textLocale), line, textLocale),
      )
      .join('\n');
  }
  return cells;
};
