import { type Entity, entitySchema, type Intent } from '../../schemas/assistant-request';
import { listTypicalMembers, toAllergenName } from '../language/foods';
import { containsSpan, findSpanAt } from '../language/phrase-matcher';
import { classifyPolarity, getOfferConfidence } from '../language/polarity';
import {
  filterMentions,
  hasCue,
  hasCueBefore,
  type Mention,
  type Utterance,
} from '../language/utterance';
import { listVersions } from '../suggestions/versions';
import type { Dialogue } from '../turn';
import { SEARCH_INTENTS } from './entities';
import { listItems } from './item-entities';
import { listTimeEntities } from './time-entities';

const MAX_NEGATION_DISTANCE = 2;
/** A conjugated French verb names no dish or food. */
const VERB_ENDING_PATTERN = /(?:ez|aient|rais|rait)$/;

const NUMBER_TYPES = ['minutes', 'money', 'number', 'servings'];
const NEGATABLE_TYPES = ['food', 'country', 'region', 'dish_type', 'style', 'quality'];
const PLAIN_TYPES = ['dish', 'diet', 'occasion', 'category', 'measure', 'currency'];
/** "Pas lourd" asks for a light dish. Except for `heavy`, these ask for nothing unless negated. */
const OPPOSITE_QUALITIES = new Map([
  ['slow', 'quick'],
  ['heavy', 'light'],
  ['complex', 'easy'],
  ['costly', 'cheap'],
]);
/** These ask about a food, so a food's name is read as a dish only beside another food. */
const FOOD_INTENTS: Intent[] = ['recipe_amount', 'recipe_contains'];
const FOOD_ONLY_INTENTS: Intent[] = [
  'add_dislike',
  'guest_note',
  'conversion',
  'list_question',
  'cooking_question',
  'medical_question',
];

/** With these, "okra" is the vegetable, although a dish has that name too. */
const RAW_FOOD_INTENTS: Intent[] = [
  'recipe_keeps',
  'recipe_time',
  'recipe_nutrition',
  'cost_question',
];
const COMPARING_INTENTS: Intent[] = ['definition', 'recipe_nutrition', 'recipe_effort'];
const MIN_OFFER_CONFIDENCES = { alone: 0.65, paired: 0.25 };

const containsFood = (dish: Mention, foods: Mention[], dialogue: Dialogue): boolean => {
  const keys = listVersions(dish.value, dialogue)[0]?.card.ingredient_keys ?? [];
  return foods.some(({ value }) =>
    dialogue.index.foods.getFood(value).members.some(({ key }) => keys.includes(key)),
  );
};

/** In "is there wheat in fonio? It looks like couscous", couscous is not asked about. */
const omitComparisons = (utterance: Utterance): Utterance => {
  const isAsked = (mention: Mention): boolean => !hasCueBefore(utterance, 'likeness', mention, 1);
  return {
    ...utterance,
    mentions: utterance.mentions.filter(isAsked),
    descriptiveNames: utterance.descriptiveNames.filter(isAsked),
  };
};

/** Reads "sauce gombo" as one dish, or as its food, according to the intent. */
const selectMentions = (intent: Intent, utterance: Utterance, dialogue: Dialogue): Mention[] => {
  const { mentions, descriptiveNames } = utterance;
  const foods = filterMentions(utterance, 'food');
  const isDish = (name: Mention): boolean => {
    const innerFoods = foods.filter((food) => containsSpan(name, food));
    const isFoodName = innerFoods.some((food) => containsSpan(food, name));
    // In a search, "beef and cabbage" are two foods, whatever dish has that title.
    if (SEARCH_INTENTS.includes(intent))
      return (
        innerFoods.length > 0 &&
        mentions.some(
          (part) =>
            (part.type === 'dish_type' || part.value === 'stew') && containsSpan(name, part),
        ) &&
        innerFoods.every((food) => classifyPolarity(food, utterance, dialogue.index) === 'wanted')
      );
    if (FOOD_ONLY_INTENTS.includes(intent)) return false;
    const isCompared =
      COMPARING_INTENTS.includes(intent) &&
      descriptiveNames.length + filterMentions(utterance, 'dish').length > 1;
    if (intent === 'set_slot' || isCompared || !isFoodName) return true;
    const isProduce = innerFoods.some(
      ({ value }) =>
        listTypicalMembers(dialogue.index.foods.getFood(value))[0]?.category === 'produce',
    );
    const isKnownAsDish = dialogue.index.vocabulary.words.dishes.includes(name.value);
    if (isProduce && !isKnownAsDish && RAW_FOOD_INTENTS.includes(intent)) return false;
    // Gaari only sounds like garri.
    if (intent === 'recipe_contains' && !containsFood(name, innerFoods, dialogue)) return false;
    return (
      !['plan_question', 'substitute_question', 'recipe_step'].includes(intent) &&
      filterMentions(utterance, 'dish', 'ordinal').length === 0 &&
      (!FOOD_INTENTS.includes(intent) || filterMentions(utterance, 'food', 'diet').length > 1) &&
      descriptiveNames.every(
        (other) => other === name || (other.start < name.start && other.end - other.start === 1),
      )
    );
  };
  const names = descriptiveNames.filter(isDish);
  return [
    ...names,
    ...mentions.filter((part) => !names.some((name) => containsSpan(name, part))),
  ].sort((first, second) => first.start - second.start);
};

/** "Gluten free" negates from behind. */
const isNegated = (mention: Mention, intent: Intent, utterance: Utterance): boolean => {
  const cue = intent === 'recipe_contains' ? 'absence' : 'negation';
  const previousEnd =
    utterance.mentions.filter(({ end }) => end <= mention.start).at(-1)?.end ?? -1;
  const maxGap = Math.min(MAX_NEGATION_DISTANCE, mention.start - previousEnd - 1);
  return hasCueBefore(utterance, cue, mention, maxGap) || utterance.tokens[mention.end] === 'free';
};

/** Of two foods, the one that is less surely on offer is the missing one, unless both surely are. */
const isMissing = (food: Mention, utterance: Utterance, { index }: Dialogue): boolean => {
  const confidence = getOfferConfidence(food, utterance, index);
  const other = filterMentions(utterance, 'food').find(({ value }) => value !== food.value);
  if (!other) return confidence < MIN_OFFER_CONFIDENCES.alone;
  return (
    confidence < Math.max(MIN_OFFER_CONFIDENCES.paired, getOfferConfidence(other, utterance, index))
  );
};

/** In "what can replace teff in injera?", injera is neither missing nor on offer. */
const isSetting = (food: Mention, utterance: Utterance, dialogue: Dialogue): boolean => {
  const foods = filterMentions(utterance, 'food');
  const otherFoods = foods.filter(({ value }) => value !== food.value);
  return (
    (food !== foods[0] && hasCueBefore(utterance, 'inside', food, 1)) ||
    (hasCueBefore(utterance, 'making', food, 1) &&
      utterance.descriptiveNames.some((name) => containsSpan(food, name)) &&
      containsFood(food, otherFoods, dialogue))
  );
};

/** The result is checked against `entitySchema`, which drops what is out of range. */
const convertMention = (
  mention: Mention,
  intent: Intent,
  utterance: Utterance,
  dialogue: Dialogue,
): unknown => {
  const { type, value } = mention;
  if (intent === 'substitute_question' && type === 'food') {
    if (isSetting(mention, utterance, dialogue)) return undefined;
    return { type, value, is_negated: isMissing(mention, utterance, dialogue) };
  }
  const hasPolarity = SEARCH_INTENTS.includes(intent) || intent === 'add_dislike';
  if (type === 'food' ? hasPolarity || intent === 'swap_slot' : hasPolarity && type === 'dish') {
    const polarity = classifyPolarity(mention, utterance, dialogue.index);
    if (polarity === 'wanted' || (type === 'dish' && utterance.polarityCues.length === 0))
      return { type, value };
    return (
      polarity !== 'mentioned' && {
        type,
        value,
        is_negated: true,
        is_uncertain: polarity === 'uncertain',
      }
    );
  }
  if (type === 'measure' && hasCueBefore(utterance, 'target_measure', mention, 0))
    return { type: 'target_measure', value };
  if (type === 'unsupported')
    return { type: 'unknown', value: utterance.tokens.slice(mention.start, mention.end).join(' ') };
  if (intent === 'recipe_step' && hasCue(utterance, 'step') && ['number', 'ordinal'].includes(type))
    return { type: 'step', value: Number(value) + Number(type === 'ordinal') };
  if (type === 'ordinal') return { type: 'recipe', value: dialogue.state.listedIds[Number(value)] };
  if (NUMBER_TYPES.includes(type)) {
    if (hasCueBefore(utterance, 'origin', mention, 0)) return undefined;
    if (intent !== 'set_servings' || type === 'minutes' || type === 'money')
      return { type, value: Number(value) };
    return { type: 'servings', value: Number(value) };
  }
  if (!NEGATABLE_TYPES.includes(type)) return PLAIN_TYPES.includes(type) && { type, value };
  const is_negated = isNegated(mention, intent, utterance);
  if (type !== 'quality') return { type, value, is_negated };
  const opposite = OPPOSITE_QUALITIES.get(value);
  if (opposite && is_negated) return { type, value: opposite };
  return (!opposite || value === 'heavy') && { type, value };
};

/** "Deux de plus" changes the servings; otherwise the last number is their total. */
const listServingEntities = (entities: Entity[], utterance: Utterance): Entity[] => {
  const counts = entities.flatMap(({ type, value }) => (type === 'servings' ? Number(value) : []));
  const sign = Number(hasCue(utterance, 'more')) - Number(hasCue(utterance, 'fewer'));
  const others = entities.filter(({ type }) => type !== 'servings');
  const headcount = filterMentions(utterance, 'servings').findLast(
    (mention) =>
      hasCueBefore(utterance, 'headcount', mention, 0) && counts.includes(Number(mention.value)),
  );
  const total = headcount ? Number(headcount.value) : counts.at(-1);
  const isRelative =
    !headcount ||
    utterance.grammarCues.some(
      ({ value, start }) =>
        ['more', 'fewer'].includes(value) && start >= headcount.end && start <= headcount.end + 1,
    );
  if (sign !== 0 && counts.length < 2 && isRelative)
    return [...others, { type: 'extra_servings', value: sign * (total ?? 1) }];
  // In "she is coming with her 2 sisters", the number is not the table's.
  if (!headcount && hasCue(utterance, 'company')) return others;
  if (total === undefined && !hasCue(utterance, 'alone')) return others;
  return [...others, { type: 'servings', value: total ?? 1 }];
};

const HYPOTHETICAL_OPENING_PATTERN = /^(?:(?:est ce qu |can )?(?:une?|a))$/;
/** In tokens: "et à l'arachide". */
const MAX_FRAGMENT_LENGTH = 4;

/** What a person cannot eat is remembered; what the cook merely lacks or declines today is not. */
const markGuestFoods = (
  entities: Entity[],
  intent: Intent,
  utterance: Utterance,
  { context, index, state }: Dialogue,
): Entity[] => {
  // "Et aux œufs ?" goes on with "allergique aux crevettes".
  const isFragment =
    utterance.tokens.length <= MAX_FRAGMENT_LENGTH &&
    ['et', 'and'].includes(utterance.tokens[0] ?? '');
  const addsAllergy = isFragment && hasCue(utterance, 'and_to') && state.allergenNames.length > 0;
  const isAllergy = addsAllergy || hasCue(utterance, 'allergy');
  const isSearch = SEARCH_INTENTS.includes(intent);
  const namesPerson = hasCue(utterance, 'person', 'third_person', 'someone');
  const isAboutPerson =
    intent === 'guest_note' ||
    intent === 'can_eat' ||
    (isSearch && namesPerson && !hasCue(utterance, 'shortage', 'past'));
  // "Can a vegetarian eat it?" puts nobody at the table, and "Fatou is vegetarian" does.
  const isHypothetical =
    intent === 'can_eat' &&
    !namesPerson &&
    filterMentions(utterance, 'diet').every(({ start }) =>
      HYPOTHETICAL_OPENING_PATTERN.test(utterance.tokens.slice(0, start).join(' ')),
    );
  if (intent === 'add_dislike' || !(isAllergy || isAboutPerson)) return entities;
  return entities.flatMap((entity): Entity[] => {
    // Here "my guest" names the person, and not a feast.
    if (entity.value === 'festive' && intent !== 'dish_request') return [];
    if (entity.type === 'diet' && isAboutPerson && !isHypothetical)
      return (index.vocabulary.groups.diet[entity.value] ?? []).map((value) => ({
        type: 'guest_food',
        value,
      }));
    const isRefused =
      addsAllergy || (entity.is_negated && (!entity.is_uncertain || intent === 'guest_note'));
    // "Can he eat rice?" asks about the rice, and does not say that he avoids it.
    const isSubject =
      intent === 'can_eat' &&
      !isAllergy &&
      !hasCue(utterance, 'dislike', 'not', 'without', 'removal');
    if (entity.type !== 'food' || isSubject || (isSearch && !isRefused)) return [entity];
    const value = isAllergy
      ? toAllergenName(entity.value, context.catalogue.dictionary)
      : entity.value;
    return [{ type: 'guest_food', value }, ...(isSearch || isAboutPerson ? [] : [entity])];
  });
};

/** Words that she does not know, and refused things that name no food. */
const listUnknownWords = (
  { tokens, mentions, grammarCues }: Utterance,
  { index }: Dialogue,
): string[] =>
  tokens.filter(
    (token, position) =>
      !findSpanAt(mentions, position) &&
      ((token.length > 3 && !index.isKnownWord(token) && !VERB_ENDING_PATTERN.test(token)) ||
        (index.tokenizer.isContentWord(token) &&
          !/(?:er|ing)$/.test(token) &&
          grammarCues.some(({ value, end }) => value === 'absence' && end === position)) ||
        index.cues.intent.findAll([token]).some(({ value }) => value === 'foreign')),
  );

export const extractEntities = (
  intent: Intent,
  utterance: Utterance,
  dialogue: Dialogue,
): Entity[] => {
  const items =
    intent === 'add_items' && !hasCue(utterance, 'whole_recipe')
      ? listItems(utterance, dialogue)
      : [];
  const candidates =
    items.length > 0
      ? items.map((value) => ({ type: 'item', value }))
      : [
          ...selectMentions(
            intent,
            intent === 'recipe_contains' ? omitComparisons(utterance) : utterance,
            dialogue,
          ).map((mention) => convertMention(mention, intent, utterance, dialogue)),
          ...listTimeEntities(intent, utterance, dialogue),
          ...listUnknownWords(utterance, dialogue).map((value) => ({ type: 'unknown', value })),
        ];
  const entities = candidates.flatMap((candidate) => entitySchema.safeParse(candidate).data ?? []);
  return intent === 'set_servings'
    ? listServingEntities(entities, utterance)
    : markGuestFoods(entities, intent, utterance, dialogue);
};
