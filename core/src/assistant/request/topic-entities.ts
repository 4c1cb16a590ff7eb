import { findCard } from '../../menu/menu-context';
import type { AssistantRequest, Entity, Intent } from '../../schemas/assistant-request';
import type { DishType } from '../../schemas/common';
import type { RecipeCard } from '../../schemas/recipe';
import { getBaseCondition } from '../conditions';
import { isAsked, isNewSubject, isSubject } from '../knowledge/terms';
import { resolveFood } from '../language/foods';
import { filterMentions, hasCue, type Utterance } from '../language/utterance';
import { listVersions } from '../suggestions/versions';
import type { Dialogue } from '../turn';
import { findValue, hasEntity, listValues, RECIPE_INTENTS, SEARCH_INTENTS } from './entities';
import { findStorageTopic } from './storage-topic';

const UNKNOWN_CONDITION = 'unknown';

const KIND_STYLES = ['fritter', 'porridge', 'cake'];
const PASTRY_TYPES: DishType[] = ['snack', 'starter', 'dessert'];
const KINDS_BY_DISH_TYPE: Partial<Record<DishType, string>> = {
  main: 'stew',
  soup: 'soup',
  drink: 'juice',
  dessert: 'dessert',
};
// biome-ignore format: a vocabulary reads better as a paragraph
const FOOD_ADVICE_INTENTS: Intent[] = [
  ...SEARCH_INTENTS, ...RECIPE_INTENTS, 'definition', 'cooking_question', 'substitute_question', 'medical_question',
];

/** The generic word for a dish, so that "zigni" finds the entries about a stew. */
const findDishKind = (card: RecipeCard, { index }: Dialogue): string | undefined =>
  KIND_STYLES.find((style) => index.dishes.getStyles(card).includes(style)) ??
  KINDS_BY_DISH_TYPE[card.dish_type];

/** Earlier messages supply what this one leaves out: its subject, or in a fragment, its question. */
export const findTopic = (
  intent: Intent,
  utterance: Utterance,
  isFragment: boolean,
  dialogue: Dialogue,
): Entity | undefined => {
  const { index, state, context } = dialogue;
  const storageId = findStorageTopic(utterance, dialogue);
  if (storageId) return { type: 'topic', value: storageId };
  // Numbers are not terms, so "rice for 10" needs its noun to match "rice per person".
  const headcount = filterMentions(utterance, 'servings').map(() => 'people');
  const terms = index.terms.listTerms([...utterance.tokens, ...headcount]);
  const [dish] = filterMentions(utterance, 'dish');
  const hasSubject = dish !== undefined || terms.some(isNewSubject);
  const earlierEntities = state.request?.entities ?? [];
  const continuesFoodQuestion =
    isFragment &&
    hasEntity(earlierEntities, 'food') &&
    !hasEntity(earlierEntities, 'dish', 'recipe');
  const focus =
    hasSubject || continuesFoodQuestion ? undefined : findCard(state.focusId ?? '', context);
  const card = dish ? listVersions(dish.value, dialogue)[0]?.card : focus;
  const lacksQuestion =
    (isFragment || (!hasSubject && !RECIPE_INTENTS.includes(intent))) &&
    terms.every(({ role }) => role !== 'aspect');
  const earlierTerms = [
    ...index.terms.listTerms(hasSubject ? [] : state.subjectTokens).filter(isSubject),
    ...index.terms
      .listTerms(lacksQuestion ? state.questionTokens : [])
      .filter((term) => isAsked(term) || term.role === 'optional'),
  ];
  const kindTerms = card
    ? index.terms
        .listTerms(
          [findDishKind(card, dialogue) ?? '', ...index.dishes.getTitleTokens(card)].filter(
            Boolean,
          ),
        )
        // A fish pasty is not cooked like a fish.
        .filter(
          (term) =>
            !isAsked(term) && (term.role !== 'food' || !PASTRY_TYPES.includes(card.dish_type)),
        )
    : [];
  const match = index.findKnowledge('cooking', terms, [...earlierTerms, ...kindTerms]);
  // "Why does that happen?" has no term of its own.
  const earlierId =
    state.request?.intent === 'cooking_question' &&
    !hasSubject &&
    !terms.some(isAsked) &&
    findValue(state.request, 'topic');
  if (earlierId && (!match?.isSure || match.entry.id === earlierId))
    return { type: 'topic', value: earlierId, is_uncertain: true };
  return match && { type: 'topic', value: match.entry.id, is_uncertain: !match.isSure };
};

/** A condition stays with the conversation until a question stands on its own. */
const findCondition = (
  { intent }: AssistantRequest,
  utterance: Utterance,
  isFragment: boolean,
  { index, state }: Dialogue,
): string | undefined => {
  if (!FOOD_ADVICE_INTENTS.includes(intent)) return undefined;
  const lastId = state.request && findValue(state.request, 'condition');
  const earlier = lastId ? getBaseCondition(lastId) : undefined;
  const isFollowUp =
    isFragment ||
    intent === 'can_eat' ||
    state.request?.intent === 'medical_question' ||
    utterance.mentions.every(({ type }) => type === 'ordinal') ||
    hasCue(utterance, 'reference', 'person');
  if (intent !== 'medical_question' && !hasCue(utterance, 'medical', 'weight_loss'))
    return isFollowUp ? earlier : undefined;
  // "And smoked fish?" finds the entry for that food with the condition already named.
  const [earlierQuestion = ''] = index.entriesById.get(earlier ?? '')?.questions ?? [];
  const terms = index.terms.listTerms(utterance.tokens);
  const match =
    index.findKnowledge('medical', terms) ??
    index.findKnowledge('medical', [
      ...terms,
      ...index.terms.listTerms(index.tokenizer.tokenize(earlierQuestion)),
    ]);
  return match?.entry.id ?? earlier ?? UNKNOWN_CONDITION;
};

/** A step is found by what it does, or else by its place. */
const listStepEntities = (utterance: Utterance, { index, state }: Dialogue): Entity[] => {
  const terms = index.terms.listTerms(utterance.tokens).filter(({ key }) => key !== 'duration');
  const mainTerms = terms.filter((term) => isAsked(term) || isSubject(term) || term.key === 'boil');
  const lastStep = state.request && findValue(state.request, 'step');
  if (mainTerms.length === 0 && hasCue(utterance, 'first_step'))
    return [{ type: 'step', value: 1 }];
  if (mainTerms.length === 0 && lastStep && hasCue(utterance, 'next_step'))
    return [{ type: 'step', value: lastStep + 1 }];
  return (mainTerms.length > 0 ? mainTerms : terms.filter(({ role }) => role === 'word')).map(
    ({ key }) => ({ type: 'term', value: key, is_uncertain: mainTerms.length === 0 }),
  );
};

export const listTopicEntities = (
  request: AssistantRequest,
  utterance: Utterance,
  isFragment: boolean,
  dialogue: Dialogue,
): Entity[] => {
  const { index } = dialogue;
  if (request.intent === 'app_help') {
    const terms = index.terms.listTerms(utterance.tokens).filter(({ role }) => role !== 'food');
    const match = index.findKnowledge('app', terms);
    return match ? [{ type: 'topic', value: match.entry.id, is_uncertain: !match.isSure }] : [];
  }
  const condition = findCondition(request, utterance, isFragment, dialogue);
  // No general entry converts a recipe's own amount.
  const convertsAmount =
    request.intent === 'conversion' && dialogue.state.request?.intent === 'recipe_amount';
  // "What is fonio au poulet?" is about the recipe, although an entry defines fonio.
  const [dish, otherDish] = listValues(request, 'dish');
  const definesDish =
    request.intent === 'definition' &&
    dish &&
    !otherDish &&
    resolveFood(dish, dialogue.context.catalogue.dictionary).members.length === 0;
  const takesTopic =
    !convertsAmount &&
    !definesDish &&
    !SEARCH_INTENTS.includes(request.intent) &&
    [...FOOD_ADVICE_INTENTS, 'conversion'].includes(request.intent);
  // No recipe starts from leftovers or overripe fruit, so an entry adds what they need.
  const usesUpFood =
    request.intent === 'dish_request' && hasCue(utterance, 'using_up', 'leftovers');
  const topic =
    takesTopic || usesUpFood
      ? findTopic(request.intent, utterance, isFragment, dialogue)
      : undefined;
  return [
    ...(request.intent === 'recipe_step' ? listStepEntities(utterance, dialogue) : []),
    ...(topic ? [topic] : []),
    ...(condition ? [{ type: 'condition', value: condition } as const] : []),
  ];
};
