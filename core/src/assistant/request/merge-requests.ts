import type { AssistantRequest, Entity, EntityType } from '../../schemas/assistant-request';
import { hasEntity, omitEntities, pickEntities, RECIPE_INTENTS } from './entities';

const MAX_SKIPPED_COUNT = 30;
/** A new entity replaces the earlier ones of its group. */
const ENTITY_GROUPS: EntityType[][] = [
  ['country', 'region'],
  ['dish', 'recipe', 'dish_type', 'style'],
  ['day', 'period'],
  ['servings', 'extra_servings'],
];

const isSameGroup = (first: Entity, second: Entity): boolean =>
  first.type === second.type ||
  ENTITY_GROUPS.some((group) => group.includes(first.type) && group.includes(second.type));

/** Refusals and qualities add up; any other constraint replaces the earlier one of its kind. */
export const amendSearch = (
  entities: Entity[],
  search: AssistantRequest,
  skippedIds: string[],
): Entity[] => {
  const isReplaced = (old: Entity): boolean =>
    entities.some(
      (entity) =>
        isSameGroup(old, entity) &&
        (old.value === entity.value ||
          !(old.is_negated || entity.is_negated || old.type === 'quality')),
    );
  const skipped = [
    ...skippedIds.map((value): Entity => ({ type: 'recipe', value, is_negated: true })),
    ...pickEntities(search.entities, 'recipe'),
  ];
  return [
    ...omitEntities(search.entities, 'recipe', 'unknown', 'guest_food', 'topic')
      .filter((old) => !isReplaced(old))
      // "With or without?" is asked once. With no answer, the food stays refused.
      .map((old) => (old.is_negated && old.is_uncertain ? { ...old, is_uncertain: false } : old)),
    ...entities,
    ...skipped.slice(0, MAX_SKIPPED_COUNT),
  ];
};

/** Asks the previous question again, about what the fragment names. */
export const repeatQuestion = (fragment: Entity[], previous: AssistantRequest): Entity[] => {
  // A bare number corrects the headcount.
  const entities = fragment.map(
    (entity): Entity =>
      entity.type === 'number' && !hasEntity(previous.entities, 'number', 'step')
        ? { ...entity, type: 'servings' }
        : entity,
  );
  const changesDish =
    RECIPE_INTENTS.includes(previous.intent) &&
    (hasEntity(entities, 'dish', 'recipe', 'day', 'period') ||
      (['recipe_keeps', 'can_eat'].includes(previous.intent) && hasEntity(entities, 'food')));
  const changesFood = pickEntities(entities, 'food', 'diet').length > 0;
  const kept = omitEntities(
    previous.entities,
    'unknown',
    'guest_food',
    'topic',
    'term',
    ...(changesDish ? (['dish', 'recipe', 'day', 'period'] as const) : []),
    ...(changesFood ? (['food', 'diet'] as const) : []),
  );
  return [
    ...entities,
    ...kept.filter((old) => !entities.some((entity) => isSameGroup(old, entity))),
  ];
};
