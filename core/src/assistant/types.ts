import type { Catalogue } from '../catalogue-cache';
import type { CountryCode } from '../countries';
import type { Restrictions } from '../diet';
import type { Random } from '../random';
import type { Locale, Meal } from '../schemas/common';
import type { SlotPosition } from '../schemas/plan';
import type { Recipe, RecipeCard } from '../schemas/recipe';
import type { StoredSlot as Slot } from '../schemas/slot';
import type { KnowledgeBase } from './knowledge/knowledge-base';
import type { ConversationState } from './state';

export interface MealTime {
  day: number | null;
  meal: Meal | null;
}

export interface AssistantContext {
  locale: Locale;
  /** Indexes are cached by the identity of `catalogue` and `knowledge`. */
  catalogue: Catalogue;
  knowledge: KnowledgeBase;
  restrictions: Restrictions;
  householdSize: number;
  favouriteCountries: readonly CountryCode[];
  favouriteIds: ReadonlySet<string>;
  /** This week's slots; empty when there is no plan. */
  slots: readonly Slot[];
  /** 0 is Monday. */
  today: number;
  /** The household's hard filters beyond `restrictions`. */
  isAllowed: (card: RecipeCard, when: MealTime) => boolean;
  /** The household's preference for a card, as a positive sampling weight. */
  getWeight: (card: RecipeCard) => number;
  previous: ConversationState | null;
  loadRecipe: (id: string) => Promise<Recipe | null>;
  random: Random;
}

export type AnswerKind =
  | 'suggestion'
  | 'no_match'
  | 'plan'
  | 'recipe_fact'
  | 'substitute'
  | 'knowledge'
  | 'medical'
  | 'emergency'
  | 'small_talk'
  | 'unknown';

export interface AssistantAnswer {
  kind: AnswerKind;
  /** Plain text, without the medical note. */
  text: string;
  /** At most 3. */
  recipeIds: string[];
  /** Up to 30 cards that passed every filter, the best first. */
  candidates: RecipeCard[];
  needsMedicalNote: boolean;
  /** Set when the message meant one day and meal of this week. */
  position: SlotPosition | null;
  state: ConversationState;
}
