import type { CalendarDate } from '../calendar';
import type { MenuContext } from '../menu/menu-context';
import type { PriceList } from '../prices/price-list';
import type { Appetite, Locale } from '../schemas/common';
import type { ListEntry } from '../schemas/list-entry';
import type { AnswerKind, Message } from '../schemas/message';
import type { Recipe, RecipeCard } from '../schemas/recipe';
import type { ListedLine } from '../shopping/build-list';
import type { Kitchen } from '../week/cooked-meal';
import type { Slot } from '../week/slot';
import type { AssistantData } from './data';
import type { ConversationState } from './state';

export interface PlannedWeek {
  slots: Slot[];
  appetite: Appetite;
}

/** The loaders run only for the intents that need them. */
export interface AssistantContext extends MenuContext {
  locale: Locale;
  today: CalendarDate;
  /** Indexes are cached by the identity of `catalogue` and `data`. */
  data: AssistantData;
  isOwner: boolean;
  previous: ConversationState | null;
  /** The first aid that the last reply gave. The phone gives it alone, so `previous` lacks it. */
  lastEmergency?: string;
  recipesById: Kitchen<ListedLine>['recipesById'];
  loadRecipe: (id: string) => Promise<Recipe | null>;
  loadWeek: (weekStart: CalendarDate) => Promise<PlannedWeek | null>;
  /** With `null`, the household's entries that outlive a week. */
  loadListEntries: (weekStart: CalendarDate | null) => Promise<ListEntry[]>;
  loadPrices: () => Promise<PriceList | undefined>;
  random: () => number;
}

export interface AssistantAnswer extends Omit<Message, 'id' | 'role' | 'sent_at'> {
  kind: AnswerKind;
  /** Up to 30 cards that passed every filter, the best first. */
  candidates: RecipeCard[];
  /** The medical note, apart from `text` so that it also follows a language model's wording. */
  note: string | null;
  state: ConversationState;
}
