import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import sum from 'lodash/sum.js';
import { listMentions, type Mention } from './cooking/step-mentions';
import type { Dictionary } from './dictionary';
import { listSignificantWords } from './ingredient-words';
import type { Recipe, RecipeIngredient, RecipeStep } from './schemas/recipe';
import { localizeText } from './text';

/** A line with the quantity that one step uses; `null` when the step adds no measured amount. */
export interface StepIngredient extends RecipeIngredient {
  /** Several steps share the quantity, and the recipe does not say how. */
  isShared: boolean;
}

/** How much of its line a mention asks for. A number is a fraction of the line. */
type Portion = number | 'rest' | 'whole' | 'some' | 'none';

interface Use {
  stepIndex: number;
  portion: Portion;
}

/** Also reaches the second food of "le reste d'ail et d'huile". */
const OF = String.raw`(?:de|d|du|des|de l|de la|of|of the|the)(?:(?: \w+){1,3} et (?:de|d|des|de l|de la))?`;

/** Tested in order on the words before a mention. */
const PORTION_RULES: [RegExp, Portion][] = [
  [
    new RegExp(`\\b(?:(?:reste|restant|rest|autre moitie) ${OF}|autres?|derniere?s?|remaining)$`),
    'rest',
  ],
  [new RegExp(`\\b(?:moitie|half) ${OF}$`), 1 / 2],
  [new RegExp(`\\b(?:deux tiers|two thirds) ${OF}$`), 2 / 3],
  [new RegExp(`\\b(?:tiers|third) ${OF}$`), 1 / 3],
  [new RegExp(`\\b(?:trois quarts|three quarters) ${OF}$`), 3 / 4],
  [new RegExp(`\\b(?:quart|quarter) ${OF}$`), 1 / 4],
  [/\b(?:dans|avec) son$/, 'some'],
  [/\b(?:meme|cette|cet|leurs?|son|sa|ses|sans|same)$/, 'none'],
  [/(?:^|(?<!\bde) )(?:le|la|l|les|the)$/, 'whole'],
];

/** Water that is not measured: to rinse, to boil in, to cover, or already in the pot. */
const TAP_WATER_PREFIX_PATTERN = /\b(?:(?:a|sous|que|quand|jetez|changez|videz) l|grande|d|of)$/;
const TAP_WATER_SUFFIX_PATTERN = /^(?:de (?:cuisson|trempage|rincage)|rendue)/;
const DASH_PATTERN = /\b(?:filet|peu|trait|goutte|cuillere?e|soupe|louche|fond)s? d(?:e l)?$/;
const FRYING_PATTERN = /\bfri(?:re|t)|\d ?°|\bbain\b|\bfry\b/i;

const parsePortion = ({ lines, before, after }: Mention): Portion => {
  const isWater = lines[0]?.key === 'water';
  if (isWater && (TAP_WATER_PREFIX_PATTERN.test(before) || TAP_WATER_SUFFIX_PATTERN.test(after)))
    return 'none';
  if (/^(?:\w+ )?(?:restant|reserve)e?s?\b/.test(after)) return 'rest';
  const portion = PORTION_RULES.find(([pattern]) => pattern.test(before))?.[1];
  return portion ?? 'some';
};

/** Of a step's mentions of one food, takes the one that says most about the amount. */
const parseStepPortion = (mentions: Mention[]): Portion => {
  const portions = mentions.map(parsePortion);
  const fraction = portions.find((portion) => typeof portion === 'number');
  if (portions.includes('rest')) return 'rest';
  return fraction ?? (['whole', 'some'] as const).find((kind) => portions.includes(kind)) ?? 'none';
};

const isDeepFrying = (step: RecipeStep, mentions: Mention[]): boolean =>
  mentions.some(
    (mention) =>
      ['whole', 'rest'].includes(String(parsePortion(mention))) ||
      (FRYING_PATTERN.test(localizeText(step.text, 'fr')) && !DASH_PATTERN.test(mention.before)),
  );

/** True when the step names what the line's note says that it is for: "pour la farce". */
const namesPurpose = ({ text }: RecipeStep, { note }: RecipeIngredient): boolean => {
  const [, purpose = ''] = /pour (.+)/.exec(note?.fr ?? '') ?? [];
  const [noun] = listSignificantWords(purpose);
  return noun !== undefined && listSignificantWords(text.fr).includes(noun);
};

const listUsesByLine = (recipe: Recipe, dictionary: Dictionary): Map<RecipeIngredient, Use[]> => {
  const usesByLine = new Map(
    recipe.ingredients.map((line): [RecipeIngredient, Use[]] => [line, []]),
  );
  const mentionGroups = groupBy(
    listMentions(recipe, dictionary),
    ({ stepIndex, lines }) =>
      `${stepIndex}/${recipe.ingredients.findIndex((line) => lines.includes(line))}`,
  );
  for (const mentions of Object.values(mentionGroups)) {
    const { stepIndex, lines } = mentions[0] as Mention;
    const step = recipe.steps[stepIndex] as RecipeStep;
    const portion = parseStepPortion(mentions);
    const isFrying = isDeepFrying(step, mentions);
    const isUsed = (line: RecipeIngredient): boolean =>
      usesByLine.get(line)?.some((use) => use.portion === 'whole' || use.portion === 'some') ??
      false;
    const [line] = sortBy(
      lines,
      ({ for_starch }) => Boolean(for_starch) !== Boolean(step.for_starch),
      ({ for_frying }) =>
        Boolean(for_frying) !== FRYING_PATTERN.test(localizeText(step.text, 'fr')),
      isUsed,
      (candidate) => !namesPurpose(step, candidate),
    );
    if (line)
      usesByLine
        .get(line)
        ?.push({ stepIndex, portion: line.for_frying && !isFrying ? 'none' : portion });
  }
  return usesByLine;
};

/** Water, oil and seasonings go in once, whereas an onion is named when cut and again when cooked. */
const isAddedOnce = ({ key, category }: RecipeIngredient): boolean =>
  key === 'water' || category === 'oils' || category === 'spices_condiments';

/** Returns the fraction of the line that its use at `index` takes. */
const resolveShare = (
  line: RecipeIngredient,
  portions: Portion[],
  index: number,
): number | 'shared' | null => {
  const portion = portions[index];
  if (typeof portion === 'number') return portion;
  if (portion === 'none') return null;
  const earlier = portions.slice(0, index);
  const others = portions.filter((other, otherIndex) => otherIndex !== index && other !== 'none');
  if (others.length === 0) return 1;
  const isDivided = others.some((other) => other === 'rest' || typeof other === 'number');
  if (portion === 'rest') {
    const usedShare = sum(others.filter((other) => typeof other === 'number'));
    return usedShare > 0 && usedShare < 1 && !earlier.includes('some') ? 1 - usedShare : 'shared';
  }
  if (portion === 'whole') {
    const isRepeat = earlier.includes('whole') && isAddedOnce(line);
    return isRepeat || (isDivided && index > 0) ? null : 1;
  }
  return others.includes('whole') && !isDivided ? null : 'shared';
};

/** Returns, for each step, the lines that it names, each with the step's own part of the quantity. */
export const listStepIngredients = (recipe: Recipe, dictionary: Dictionary): StepIngredient[][] => {
  const linesByStep = recipe.steps.map((): StepIngredient[] => []);
  for (const [line, uses] of listUsesByLine(recipe, dictionary)) {
    const portions = uses.map(({ portion }) => portion);
    uses.forEach(({ stepIndex }, index) => {
      const share = resolveShare(line, portions, index);
      const isShared = share === 'shared';
      const quantity =
        line.quantity === null || share === null ? null : line.quantity * (isShared ? 1 : share);
      linesByStep[stepIndex]?.push({ ...line, quantity, isShared });
    });
  }
  return linesByStep;
};
