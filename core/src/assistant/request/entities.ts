import type {
  AssistantRequest,
  Entity,
  EntityType,
  EntityValue,
  Intent,
} from '../../schemas/assistant-request';

export const SEARCH_INTENTS: Intent[] = ['dish_request', 'batch_request', 'guest_note'];
// biome-ignore format: a vocabulary reads better as a paragraph
export const RECIPE_INTENTS: Intent[] = [
  'recipe_method', 'recipe_step', 'recipe_ingredients', 'recipe_amount', 'recipe_time', 'recipe_effort', 'recipe_nutrition',
  'recipe_contains', 'recipe_keeps', 'can_eat', 'side_request', 'cost_question', 'add_favourite',
];
export const SLOT_INTENTS: Intent[] = [
  'swap_slot',
  'set_slot',
  'move_slot',
  'clear_slot',
  'set_servings',
];
export const ACTION_INTENTS: Intent[] = [
  ...SLOT_INTENTS,
  'add_items',
  'add_favourite',
  'add_dislike',
];

type Entities = Pick<AssistantRequest, 'entities'>;

const selectValues =
  (isNegated: boolean) =>
  <Type extends EntityType>({ entities }: Entities, type: Type): EntityValue<Type>[] =>
    entities
      .filter((entity) => entity.type === type && Boolean(entity.is_negated) === isNegated)
      .map(({ value }) => value as EntityValue<Type>);

export const listValues = selectValues(false);
export const listNegatedValues = selectValues(true);

export const findValue = <Type extends EntityType>(
  request: Entities,
  type: Type,
): EntityValue<Type> | undefined => listValues(request, type)[0];

export const pickEntities = (entities: Entity[], ...types: EntityType[]): Entity[] =>
  entities.filter(({ type }) => types.includes(type));

export const omitEntities = (entities: Entity[], ...types: EntityType[]): Entity[] =>
  entities.filter(({ type }) => !types.includes(type));

export const hasEntity = (entities: Entity[], ...types: EntityType[]): boolean =>
  pickEntities(entities, ...types).some(({ is_negated }) => !is_negated);
