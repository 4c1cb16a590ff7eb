import upperFirst from 'lodash/upperFirst.js';
import { COUNTRY_NAMES } from '../countries';
import { formatMinutes } from '../durations';
import { findCard } from '../menu/menu-context';
import type { Entity, EntityType } from '../schemas/assistant-request';
import type { AnswerKind, EntityChip } from '../schemas/message';
import { resolveFood } from './language/foods';
import { QUICK_MINUTES } from './suggestions/constraints';
import { listVersions } from './suggestions/versions';
import type { Dialogue, Turn } from './turn';

// biome-ignore format: a vocabulary reads better as a paragraph
const SEARCH_TYPES: EntityType[] = [
  'guest_food', 'food', 'dish', 'diet', 'country', 'region', 'dish_type', 'style', 'quality', 'occasion',
  'minutes', 'money', 'servings', 'day', 'meal',
];
/** The entities that shaped each kind of answer, and that its text does not already spell out. */
const SHOWN_TYPES: Partial<Record<AnswerKind, EntityType[]>> = {
  suggestion: SEARCH_TYPES,
  no_match: SEARCH_TYPES,
  plan: ['day', 'meal', 'period'],
  list: ['day', 'period', 'category'],
  action: ['item'],
};

/** Restores the accents that the tokeniser stripped, from the title of the dish. */
const formatDishName = (name: string, dialogue: Dialogue): string => {
  const titleWords = dialogue
    .localize(listVersions(name, dialogue)[0]?.card.title ?? '')
    .split(/[ ,]/);
  return upperFirst(
    name
      .split(' ')
      .map(
        (word) =>
          titleWords
            .find((titleWord) => dialogue.index.tokenizer.tokenize(titleWord).join() === word)
            ?.toLowerCase() ?? word,
      )
      .join(' '),
  );
};

export const formatEntity = (entity: Entity, dialogue: Dialogue): string => {
  const { format, formatLabel, localize, context } = dialogue;
  const formatValue = (): string => {
    switch (entity.type) {
      case 'food':
      case 'guest_food':
        return localize(resolveFood(entity.value, context.catalogue.dictionary).label);
      case 'dish':
        return formatDishName(entity.value, dialogue);
      case 'recipe':
        return localize(findCard(entity.value, context)?.title ?? '');
      case 'country':
        return localize(
          Object.entries(COUNTRY_NAMES).find(([code]) => code === entity.value)?.[1] ?? '',
        );
      case 'minutes':
        return formatMinutes(entity.value);
      case 'money':
        return format('budgetChip', { amount: entity.value });
      case 'servings':
        return format('people', { count: entity.value });
      case 'day':
        return dialogue.formatDay(entity.value);
      default:
        return entity.value === 'quick'
          ? formatMinutes(QUICK_MINUTES)
          : formatLabel(entity.type, entity.value);
    }
  };
  const name = formatValue();
  if (entity.type === 'guest_food') return format('guestChip', { name });
  if (entity.is_negated) return format('without', { name });
  return entity.type === 'food' ? format('with', { name }) : name;
};

export const listChips = (kind: AnswerKind, turn: Turn): EntityChip[] =>
  turn.request.entities.flatMap((entity, entity_index) => {
    if (entity.type !== 'guest_food' && !SHOWN_TYPES[kind]?.includes(entity.type)) return [];
    const canFlip = entity.type === 'food' && SHOWN_TYPES[kind] === SEARCH_TYPES;
    return {
      entity_index,
      label: formatEntity(entity, turn),
      flipped_label: canFlip
        ? formatEntity({ ...entity, is_negated: !entity.is_negated }, turn)
        : null,
    };
  });
