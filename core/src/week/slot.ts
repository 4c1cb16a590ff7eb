import { DAYS } from '../calendar';
import { isSamePosition, type SlotPosition, type WeekSettings } from '../schemas/plan';
import type { RecipeCard } from '../schemas/recipe';
import type { EmptyReason, Habits, LaterMeal, StandIns } from '../schemas/slot';

/** A main dish and what is served with it. */
export interface Plate {
  card: RecipeCard;
  /** The side that replaces the dish's own starch. */
  starch: RecipeCard | null;
  extras: RecipeCard[];
}

export interface DishContent extends Plate {
  kind: 'dish';
  standIns: StandIns;
  /** The meals that this pot is also cooked for. */
  laterMeals: LaterMeal[];
}

export interface LeftoversContent extends Plate {
  kind: 'leftovers';
  source: SlotPosition;
  /** Planned by the generator, which may plan it anew. */
  isAutomatic: boolean;
}

export type SlotContent =
  | DishContent
  | LeftoversContent
  | { kind: 'text'; text: string }
  | { kind: 'empty'; reason: EmptyReason };

export interface Slot extends SlotPosition {
  content: SlotContent;
  servings: number;
  locked: boolean;
  version: number;
}

export interface Week {
  /** The week's 21 slots, and those of other weeks that share a pot with one, by relative day. */
  slots: Slot[];
  settings: WeekSettings;
  habits: Habits;
}

export const EMPTIED: SlotContent = { kind: 'empty', reason: 'emptied' };

export const createDish = (card: RecipeCard): DishContent => ({
  kind: 'dish',
  card,
  starch: null,
  extras: [],
  standIns: {},
  laterMeals: [],
});

export const isInWeek = ({ day }: SlotPosition): boolean => day >= 0 && day < DAYS.length;

export const toPosition = ({ day, meal }: SlotPosition): SlotPosition => ({ day, meal });

export const findSlot = (slots: readonly Slot[], position: SlotPosition): Slot | undefined =>
  slots.find((slot) => isSamePosition(slot, position));

export const updateSlot = (
  slots: readonly Slot[],
  position: SlotPosition,
  fields: Partial<Slot>,
): Slot[] => slots.map((slot) => (isSamePosition(slot, position) ? { ...slot, ...fields } : slot));

export const getPlate = ({
  content,
}: Pick<Slot, 'content'>): DishContent | LeftoversContent | null =>
  content.kind === 'dish' || content.kind === 'leftovers' ? content : null;

/** Every recipe that is eaten at this meal. The dish's card also names its stand-ins. */
export const listSlotCards = (slot: Pick<Slot, 'content'>): RecipeCard[] => {
  const plate = getPlate(slot);
  if (!plate) return [];
  const standInKeys = plate.kind === 'dish' ? Object.values(plate.standIns) : [];
  const card =
    standInKeys.length === 0
      ? plate.card
      : { ...plate.card, ingredient_keys: [...plate.card.ingredient_keys, ...standInKeys] };
  return [card, ...(plate.starch ? [plate.starch] : []), ...plate.extras];
};

export const listRecipeIds = (slots: readonly Slot[]): string[] => [
  ...new Set(slots.flatMap(listSlotCards).map(({ id }) => id)),
];

export const mapSlotCards = (slot: Slot, getCard: (card: RecipeCard) => RecipeCard): Slot => {
  const plate = getPlate(slot);
  if (!plate) return slot;
  const starch = plate.starch && getCard(plate.starch);
  return {
    ...slot,
    content: { ...plate, card: getCard(plate.card), starch, extras: plate.extras.map(getCard) },
  };
};

/** Removes the recipes from a meal, which is emptied if one is its main dish. */
export const withdrawRecipes = (slot: Slot, recipeIds: readonly string[]): Slot => {
  const plate = getPlate(slot);
  if (!plate) return slot;
  if (recipeIds.includes(plate.card.id)) return { ...slot, content: EMPTIED, locked: false };
  return {
    ...slot,
    content: { ...plate, extras: plate.extras.filter(({ id }) => !recipeIds.includes(id)) },
  };
};
