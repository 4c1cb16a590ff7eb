import type { CountryCode } from '../../countries';
import type { DishType, Meal } from '../../schemas/common';

/** What a reply says about its dishes. Each language builds its own noun phrase from it. */
export interface DishDescription {
  /** 0 when nothing fits. */
  count: number;
  /** True when the dishes follow others for the same request. */
  isAdditional: boolean;
  dishType: DishType | null;
  isLight: boolean;
  isFestive: boolean;
  countries: CountryCode[];
  foodLabels: string[];
  refusedLabels: string[];
  minutes: number | null;
}

export interface Occasion {
  day: 'today' | 'tomorrow' | { weekday: string } | null;
  meal: Meal | null;
}
