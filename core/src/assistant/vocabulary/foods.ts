/**
 * Everyday words that the dictionary lacks, by the dictionary names that they stand for. A request
 * for the word means the first name; a refusal of it means all of them.
 */
export const FOOD_SYNONYMS: { phrases: string; names: string[] }[] = [
  { phrases: 'pepper, pepe', names: ['chilli', 'sweet pepper', 'black pepper'] },
  { phrases: 'patate', names: ['potato', 'sweet potato'] },
  { phrases: 'seafood, sea food, produits de la mer', names: ['shellfish', 'fish'] },
  { phrases: 'pique, releve, relevee, arrache, fiery, spicier', names: ['chilli'] },
  { phrases: 'mielie meal, mielie, unga', names: ['maize flour'] },
  { phrases: 'bidoche, carne', names: ['meat'] },
  { phrases: 'alcoolise, alcoolisee, alcoholic', names: ['alcohol'] },
  { phrases: 'gnut, cahuete, njugu', names: ['peanut'] },
  { phrases: 'saumon, salmon', names: ['fish'] },
];

/** Dictionary names that far more often mean something else in a sentence. */
export const AMBIGUOUS_FOOD_NAMES = [
  'yet',
  'bay',
  'pate',
  'palm',
  'game',
  'feet',
  'pieds',
  'caille',
];

/** Words that several dictionary names share. Each stands for all the names that hold it. */
// biome-ignore format: a vocabulary reads better as a paragraph
export const PARTIAL_FOOD_NAMES = [
  { fr: 'moringa', en: 'moringa' }, { fr: 'gésier', en: 'gizzard' }, { fr: 'figue', en: 'fig' },
  { fr: 'cajou', en: 'cashew' }, { fr: 'levure', en: 'yeast' }, { fr: 'steak', en: 'steak' },
  { fr: 'avoine', en: 'oats' }, { fr: 'ailes', en: 'wings' },
];

/** Dish names whose words would otherwise be read as constraints. */
export const IDIOMATIC_DISH_NAMES = ['light soup', 'riz gras', 'riz au gras'];
