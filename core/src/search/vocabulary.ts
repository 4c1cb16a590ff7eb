import type { DietFlag, DishType } from '../schemas/common';
import { splitWords } from '../text';

// Words are written as `normalizeText` gives them; commas separate phrases.

/** Neither indexed nor searched. */
export const STOP_WORDS = new Set(
  splitWords('a au aux avec d de des du en et l la le les ou un une an and in of or with و مع في'),
);

/** A dish need not have these in its name, but ranks higher when it does. */
export const FILLER_WORDS = new Set(
  `recette recettes plat plats repas cuisine cuisiner comment faire preparer je j veux voudrais
  cherche manger idee idees pour bon bonne meilleur meilleure facile faciles simple maison
  traditionnel traditionnelle specialite specialites typique africain africaine africains base
  quelque chose moi mon ma stp svp recipe recipes dish dishes meal meals food how to make cook i me
  my want show find looking for from some something the best good easy homemade traditional african
  style idea ideas please`.split(/\s+/),
);

export const NEGATION_WORDS = new Set(
  splitWords('sans ss sauf pas ni allergie allergique without no not nor except بدون بلا ያለ'),
);
/** They continue a negation: "sans porc et alcool". */
export const CONJUNCTIONS = new Set(splitWords('et ou and or و'));

export const DISH_TYPE_PHRASES: Record<DishType, string> = {
  breakfast: 'petit dejeuner, petit dej, ptit dej, breakfast',
  starter: 'entree, starter, appetizer',
  main: 'plat principal, plats principaux, plat de resistance, main course, main dish',
  side: 'accompagnement, side dish, side',
  soup: 'soupe, potage, soup',
  snack: 'en cas, encas, gouter, collation, snack',
  dessert: 'dessert',
  drink: 'boisson, boire, drink, beverage',
};

export const DIET_PHRASES: Partial<Record<DietFlag, string>> = {
  vegetarian: 'vegetarien, vegetarienne, vege, vegetarian, veggie, meatless',
  light: 'leger, legere, light',
};

export const QUICK_PHRASES = 'rapide, express, quick, fast';
/** They name two countries. */
export const CONGO_PHRASES = 'congo, congolais, congolaise, congolese';
