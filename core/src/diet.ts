import type { Dictionary } from './dictionary';
import { resolveDislike, splitDislikes } from './dislikes';
import type { DietFlag, DietTag, LocalizedText } from './schemas/common';
import type { Profile } from './schemas/profile';
import type { RecipeCard } from './schemas/recipe';
import { containsPhrase, normalizeText, toMatchKey } from './text';

const EXCLUDED_TAGS: Record<DietFlag, DietTag[]> = {
  vegetarian: ['meat', 'pork', 'fish', 'shellfish'],
  no_pork: ['pork'],
  no_fish: ['fish', 'shellfish'],
  no_nuts: ['peanut', 'tree_nut'],
  light: [],
};

export type Diet = Pick<Profile, 'diet_flags' | 'disliked'> &
  Partial<Pick<Profile, 'avoided_tags' | 'chilli_aside'>>;

/** A diet resolved through the dictionary. */
export interface Restrictions {
  excludedTags: ReadonlySet<DietTag>;
  isLightOnly: boolean;
  /** With chilli on the side: the foods that a dish may hold only on optional lines. */
  asideKeys: ReadonlySet<string>;
  dislikedKeys: ReadonlySet<string>;
  /** Dislikes that name no dictionary entry; they are also matched against titles. */
  dislikedPhrases: string[];
  /** Disliking injera also excludes the recipe whose whole title is "Injera". */
  dislikedTitles: ReadonlySet<string>;
}

export type DietConflict =
  | { reason: 'excluded_tag'; tag: DietTag; ingredients: LocalizedText[] }
  | { reason: 'chilli'; ingredients: LocalizedText[] }
  | { reason: 'disliked'; ingredients: LocalizedText[] }
  | { reason: 'unchecked'; ingredients: LocalizedText[] }
  | { reason: 'not_light' };

/** These hold too little chilli to make a dish hot. */
// biome-ignore format: a vocabulary reads better as a paragraph
const MILD_KEYS = [
  'all_purpose_seasoning', 'barbecue_sauce', 'chutney', 'curry_powder', 'instant_noodles', 'kuli_kuli',
  'ras_el_hanout', 'tabil', 'worcestershire_sauce',
];

export const listHotKeys = ({ ingredients }: Dictionary): string[] =>
  ingredients
    .filter(({ key, families }) => families.includes('chilli') && !MILD_KEYS.includes(key))
    .map(({ key }) => key);

const CHILLI_DISLIKE_PATTERN =
  /^(?:(?:pas|sans|trop|de|du|le|les|no|plats?) )*(?:piment(?:e?s?|s? (?:fort|rouge)s?)|piquant|plats epices|epice|pili ?pili|chill?i(?:es|s| peppers?)?|spicy(?: food)?|hot peppers?)$/;

/** False for "piment arachide", which names another food too. It needs no dictionary, which may not be loaded yet. */
export const isChilliDislike = (text: string): boolean =>
  CHILLI_DISLIKE_PATTERN.test(normalizeText(text));

/** A side need not be light, and chilli in a side is on the side already. */
export const toSideRestrictions = (restrictions: Restrictions): Restrictions => ({
  ...restrictions,
  isLightOnly: false,
  asideKeys: new Set(),
});

export const resolveRestrictions = (diet: Diet, dictionary: Dictionary): Restrictions => {
  const dislikes = diet.disliked
    .flatMap(splitDislikes)
    .map((text) => resolveDislike(text, dictionary));
  return {
    excludedTags: new Set([
      ...diet.diet_flags.flatMap((flag) => EXCLUDED_TAGS[flag]),
      ...(diet.avoided_tags ?? []),
    ]),
    isLightOnly: diet.diet_flags.includes('light'),
    asideKeys: new Set(diet.chilli_aside ? listHotKeys(dictionary) : []),
    dislikedKeys: new Set(dislikes.flatMap(({ ingredientKeys }) => ingredientKeys)),
    dislikedTitles: new Set(dislikes.map(({ matchKey }) => matchKey)),
    dislikedPhrases: dislikes.filter(({ label }) => !label).map(({ matchKey }) => matchKey),
  };
};

// Normalising thousands of titles on every request would cost more than the rest of the filter.
const titleKeysByCard = new WeakMap<RecipeCard, string[]>();

const getTitleKeys = (card: RecipeCard): string[] => {
  const keys =
    titleKeysByCard.get(card) ?? [card.title.fr, card.title.en].map(toMatchKey).filter(Boolean);
  titleKeysByCard.set(card, keys);
  return keys;
};

const hasDislikedTitle = (
  card: RecipeCard,
  { dislikedTitles, dislikedPhrases }: Restrictions,
): boolean =>
  dislikedTitles.size > 0 &&
  getTitleKeys(card).some(
    (titleKey) =>
      dislikedTitles.has(titleKey) ||
      dislikedPhrases.some((phrase) => containsPhrase(titleKey, phrase)),
  );

const isCookedIn = (key: string, card: RecipeCard, { asideKeys }: Restrictions): boolean =>
  asideKeys.has(key) && !card.optional_keys.includes(key);

/** True when a line that the dictionary does not know could hold something that is excluded. */
export const hasUncheckedLines = (card: RecipeCard, restrictions: Restrictions): boolean =>
  card.unchecked_names !== undefined &&
  restrictions.excludedTags.size + restrictions.dislikedTitles.size > 0;

export const fitsRestrictions = (card: RecipeCard, restrictions: Restrictions): boolean =>
  (card.is_light || !restrictions.isLightOnly) &&
  !card.diet_tags.some((tag) => restrictions.excludedTags.has(tag)) &&
  !card.ingredient_keys.some(
    (key) => restrictions.dislikedKeys.has(key) || isCookedIn(key, card, restrictions),
  ) &&
  !hasDislikedTitle(card, restrictions);

/** Explains why `fitsRestrictions` is false or cannot be trusted, naming the ingredients. */
export const findConflicts = (
  card: RecipeCard,
  restrictions: Restrictions,
  dictionary: Dictionary,
): DietConflict[] => {
  const ingredients = card.ingredient_keys.flatMap(
    (key) => dictionary.ingredientsByKey.get(key) ?? [],
  );
  const conflicts: DietConflict[] = card.diet_tags
    .filter((tag) => restrictions.excludedTags.has(tag))
    .map((tag) => ({
      reason: 'excluded_tag',
      tag,
      ingredients: ingredients
        .filter(({ contains }) => contains.includes(tag))
        .map(({ name }) => name),
    }));
  const dislikedNames = ingredients
    .filter(({ key }) => restrictions.dislikedKeys.has(key))
    .map(({ name }) => name);
  if (dislikedNames.length > 0) {
    conflicts.push({ reason: 'disliked', ingredients: dislikedNames });
  } else if (hasDislikedTitle(card, restrictions)) {
    conflicts.push({ reason: 'disliked', ingredients: [card.title] });
  }
  if (restrictions.isLightOnly && !card.is_light) conflicts.push({ reason: 'not_light' });
  const hotNames = ingredients
    .filter(({ key }) => isCookedIn(key, card, restrictions))
    .map(({ name }) => name);
  if (hotNames.length > 0) conflicts.push({ reason: 'chilli', ingredients: hotNames });
  if (hasUncheckedLines(card, restrictions))
    conflicts.push({ reason: 'unchecked', ingredients: card.unchecked_names ?? [] });
  return conflicts;
};
