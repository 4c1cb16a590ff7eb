/**
 * Everyday words that the dictionary lacks, by the dictionary names that they stand for. A request
 * for the word means the first name; a refusal of it means all of them.
 */
export const FOOD_SYNONYMS: { phrases: string; names: string[] }[] = [
  { phrases: 'pepper, pepe', names: ['chilli', 'sweet pepper', 'black pepper'] },
  {
    phrases: 'pimentee, epicee, piquante, pique, releve, relevee, arrache, peppery, fiery, spicier',
    names: ['chilli'],
  },
  { phrases: 'poule, fowl, poulet bicyclette', names: ['chicken'] },
  { phrases: 'jambon, ham, lardon, charcuterie, swine, halouf', names: ['pork'] },
  { phrases: 'cow, vache', names: ['beef'] },
  { phrases: 'sheep, ram, belier', names: ['lamb'] },
  { phrases: 'nyama, bidoche, carne, bushmeat, gibier', names: ['meat'] },
  { phrases: 'alcoolise, alcoolisee, alcoholic, booze', names: ['alcohol'] },
  { phrases: 'laitier, laitage', names: ['dairy'] },
  { phrases: 'sea food, produits de la mer, mollusque, crustacean', names: ['shellfish', 'fish'] },
  { phrases: 'ground nut, gnut, guerte, cahuete', names: ['peanut'] },
  { phrases: 'titus, chinchard', names: ['mackerel'] },
  { phrases: 'saumon, salmon, cabillaud, carpe, croaker, machoiron', names: ['fish'] },
  { phrases: 'patate, irish potato', names: ['potato', 'sweet potato'] },
  { phrases: 'indomie', names: ['instant noodles'] },
  {
    phrases: 'mince, minced meat, ground meat, viande hachee',
    names: ['minced beef', 'minced lamb'],
  },
  { phrases: 'msg, glutamate, knorr', names: ['stock cube'] },
];

/** Dictionary names that far more often mean something else in a sentence. */
export const AMBIGUOUS_FOOD_NAMES = ['yet', 'bay', 'pate', 'palm'];

/** Words that several dictionary names share. Each stands for all the names that hold it. */
// biome-ignore format: a vocabulary reads better as a paragraph
export const PARTIAL_FOOD_NAMES = [
  { fr: 'thon', en: 'tuna' }, { fr: 'foie', en: 'liver' }, { fr: 'saucisse', en: 'sausage' },
  { fr: 'semoule', en: 'semolina' }, { fr: 'nouilles', en: 'noodles' }, { fr: 'vin', en: 'wine' },
  { fr: 'vanille', en: 'vanilla' }, { fr: 'baobab', en: 'baobab' }, { fr: 'moringa', en: 'moringa' },
  { fr: 'hibiscus', en: 'hibiscus' }, { fr: 'gésier', en: 'gizzard' }, { fr: 'abricot', en: 'apricot' },
  { fr: 'figue', en: 'fig' }, { fr: 'écrevisse', en: 'crayfish' }, { fr: 'cajou', en: 'cashew' },
  { fr: 'oseille', en: 'sorrel' }, { fr: 'chenille', en: 'caterpillar' }, { fr: 'levure', en: 'yeast' },
  { fr: 'steak', en: 'steak' }, { fr: 'thé', en: 'tea' }, { fr: 'avoine', en: 'oats' },
  { fr: 'orge', en: 'barley' }, { fr: 'farine', en: 'flour' }, { fr: 'ailes', en: 'wings' },
];

/** Dish names whose words would otherwise be read as constraints. */
export const IDIOMATIC_DISH_NAMES = ['light soup', 'riz gras', 'riz au gras'];
