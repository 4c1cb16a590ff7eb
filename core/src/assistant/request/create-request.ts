import uniqBy from 'lodash/uniqBy.js';
import {
  type AssistantRequest,
  type Entity,
  type EntityType,
  type Intent,
  MAX_ENTITY_COUNT,
} from '../../schemas/assistant-request';
import { hasCue, type Utterance } from '../language/utterance';
import type { Dialogue } from '../turn';
import { findIntent } from './correct-intent';
import {
  findValue,
  hasEntity,
  listNegatedValues,
  omitEntities,
  pickEntities,
  SEARCH_INTENTS,
} from './entities';
import { extractEntities } from './extract-entities';
import { listImpliedEntities } from './implied-entities';
import { amendSearch, repeatQuestion } from './merge-requests';
import { isFollowUp } from './resolve-intent';
import { listTopicEntities } from './topic-entities';

/** A fragment with only this entity cannot repeat the question: "and for 12?" after "can I freeze it?". */
const NEW_QUESTIONS: Partial<Record<Intent, Partial<Record<EntityType, Intent>>>> = {
  recipe_keeps: { servings: 'recipe_ingredients' },
  recipe_contains: { servings: 'recipe_ingredients' },
  can_eat: { servings: 'recipe_ingredients', meal: 'dish_request' },
};

/** "I have no potato", after a way to rescue a dish that names potato, is still about that dish. */
const lacksRescueFood = (
  entities: Entity[],
  previous: AssistantRequest,
  { index }: Dialogue,
): boolean => {
  const entry = index.entriesById.get(findValue(previous, 'topic') ?? '');
  if (entry?.topic !== 'rescue' || hasEntity(entities, 'food', 'dish')) return false;
  const namedKeys = index.foods.listNamedFoods([entry.fr, entry.en]).map(({ key }) => key);
  return listNegatedValues({ entities }, 'food').some((name) =>
    namedKeys.includes(index.foods.getFood(name).key),
  );
};

export const createRequest = (
  label: string,
  utterance: Utterance,
  dialogue: Dialogue,
): AssistantRequest => {
  const { request: previous, search, listedIds, allergenNames, mealTime, focusId } = dialogue.state;
  const intent = findIntent(label, utterance, dialogue);
  if (label === 'yes' && intent === previous?.intent) return previous;
  if (label === 'yes' && intent === 'add_dislike')
    return { intent, entities: pickEntities(previous?.entities ?? [], 'guest_food') };
  const guestFoods = allergenNames.map((value): Entity => ({ type: 'guest_food', value }));
  let entities = extractEntities(intent, utterance, dialogue);
  const [onlyEntity] = label === 'follow_same' && entities.length === 1 ? entities : [];
  const newIntent = onlyEntity && NEW_QUESTIONS[intent]?.[onlyEntity.type];
  if (newIntent) return createRequest(newIntent, utterance, dialogue);
  const lacksOnly = intent === 'substitute_question' && !hasCue(utterance, 'substitute');
  if (previous && lacksOnly && lacksRescueFood(entities, previous, dialogue)) return previous;
  // "Je ne résiste pas aux crevettes" is worded like a refusal, and refuses nothing.
  const refusesNothing =
    !hasEntity(entities, 'guest_food') && listNegatedValues({ entities }, 'food').length === 0;
  if (
    ['guest_note', 'add_dislike'].includes(intent) &&
    refusesNothing &&
    hasEntity(entities, 'food')
  )
    return label === 'follow_same'
      ? {
          intent,
          entities: [...guestFoods, ...entities.map((entity) => ({ ...entity, is_negated: true }))],
        }
      : createRequest('dish_request', utterance, dialogue);

  // A second swap names its dish, so that the user sees what she gets.
  if (label === 'follow_more' && intent === 'swap_slot')
    entities.push({ type: 'quality', value: 'different' });
  const skippedIds = label === 'follow_more' ? [...listedIds, ...(focusId ? [focusId] : [])] : [];
  // A request that only rules things out, or names nothing, has no subject of its own.
  const hasSubject = omitEntities(entities, 'guest_food', 'unknown').some(
    ({ is_negated }) => !is_negated,
  );
  const continuesSearch = intent === 'guest_note' ? !focusId : search !== null && !hasSubject;
  // "Lighter" narrows the suggestions, and "a light meal" starts again.
  const startsAgain =
    hasSubject &&
    hasCue(utterance, 'whole_meal') &&
    !hasCue(utterance, 'continuation', 'quicker', 'lighter', 'reset');
  if (SEARCH_INTENTS.includes(intent)) {
    if (search && hasCue(utterance, 'addition'))
      entities.push(...pickEntities(search.entities, 'food'));
    if ((isFollowUp(label) && !startsAgain) || continuesSearch)
      entities = amendSearch(entities, search ?? { intent, entities: mealTime }, skippedIds);
  } else if (previous && label === 'follow_same' && intent === previous.intent)
    entities = repeatQuestion(entities, previous);
  else if (previous && isFollowUp(label) && label !== 'follow_same')
    entities = amendSearch(entities, previous, skippedIds);

  const request = { intent, entities };
  const allEntities = [
    ...guestFoods,
    ...listTopicEntities(request, utterance, isFollowUp(label), dialogue),
    ...entities,
    ...listImpliedEntities(request, utterance, dialogue),
  ];
  return {
    intent,
    entities: uniqBy(allEntities, ({ type, value, is_negated = false }) =>
      [type, value, is_negated].join(),
    ).slice(0, MAX_ENTITY_COUNT),
  };
};
