import { type Dictionary, isFamilyMember } from '../dictionary';
import { CATEGORIES, type Category } from '../schemas/common';
import { type ShoppingItem, shoppingItemSchema } from '../schemas/shopping-item';
import { toMatchKey } from '../text';

/** Amounts, containers and articles, as they appear in a match key: "2 kg de", "a bag of". */
const AMOUNT_PATTERN =
  /^((\d\w*|une?|deux?|troi|an?|two|three|some|kg|kilo|g|l|litre|tas|sac|sachet|boite|botte|paquet|bouteille|bag|tin|bunch|bottle|packet|de|du|des|d|la|le|les|of) )+/;

const findCategoryOfName = (nameKey: string, dictionary: Dictionary): Category | undefined => {
  const ingredient = dictionary.ingredientsByName.get(nameKey);
  const family = dictionary.familiesByName.get(nameKey);
  if (ingredient || !family) return ingredient?.category;
  // A family also holds the sauces made from its food; the earliest category has the food itself.
  const members = dictionary.ingredients.filter((candidate) => isFamilyMember(candidate, family));
  return CATEGORIES.find((category) => members.some((member) => member.category === category));
};

/** Only the first words name the thing: "savon au citron" is soap, not a lemon. */
const findCategory = (text: string, dictionary: Dictionary): Category => {
  const words = toMatchKey(text).replace(AMOUNT_PATTERN, '').split(' ');
  for (let wordCount = words.length; wordCount > 0; wordCount -= 1) {
    const category = findCategoryOfName(words.slice(0, wordCount).join(' '), dictionary);
    if (category) return category;
  }
  return 'other';
};

export const createManualItem = (
  uniqueId: string,
  text: string,
  dictionary?: Dictionary,
): ShoppingItem =>
  shoppingItemSchema.parse({
    id: `manual_${uniqueId}`,
    name: { fr: text, en: text },
    category: dictionary ? findCategory(text, dictionary) : 'other',
    manual: true,
  });
