import { type CalendarDate, getWeekStart, toLocalDate } from '../calendar';
import { type Dictionary, isFamilyMember } from '../dictionary';
import { hashText } from '../random';
import { CATEGORIES, type Category } from '../schemas/common';
import type { TypedItem } from '../schemas/list-entry';
import type { ShoppingItem } from '../schemas/shopping-item';
import { toMatchKey } from '../text';
import type { ListChange, ShoppingList } from './list-rows';
import { TYPED_ITEM_DAY } from './purchases';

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

/** The id comes from the words, so typing "Charbon" twice makes one item. */
const createTypedItem = (
  text: string,
  weekStart: CalendarDate,
  dictionary: Dictionary,
): TypedItem => ({
  kind: 'typed_item',
  item_id: `typed_${hashText(toMatchKey(text) || text)}`,
  text,
  key: null,
  quantity: null,
  unit: 'piece',
  category: findCategory(text, dictionary),
  week_start: weekStart,
  removed: false,
});

export const typeItems = (
  text: string,
  weekStart: CalendarDate,
  dictionary: Dictionary,
): ListChange[] =>
  [text.trim()].filter(Boolean).map((itemText) => ({
    content: createTypedItem(itemText, weekStart, dictionary),
    isWeekly: false,
    checked: false,
  }));

/** The entry keeps none of the item's text. */
export const removeTypedItem = (
  { id, unit, category }: ShoppingItem,
  weekStart: CalendarDate,
): ListChange => ({
  content: {
    kind: 'typed_item',
    item_id: id,
    text: '',
    key: null,
    quantity: null,
    unit,
    category,
    week_start: weekStart,
    removed: true,
  },
  isWeekly: false,
  checked: false,
});

export const toManualItem = ({
  item_id,
  text,
  key,
  quantity,
  unit,
  category,
}: TypedItem): ShoppingItem => ({
  id: item_id,
  key,
  name: { fr: text, en: text },
  plural: null,
  quantity,
  unit,
  category,
  manual: true,
  uses: {},
});

/** A typed item stays on every later list until the end of the week in which it is bought. */
export const listTypedItems = ({
  householdRecord,
  weekStart,
  today,
}: ShoppingList): ShoppingItem[] => {
  const currentWeekStart = getWeekStart(today);
  const isShown = ({ item_id, week_start }: TypedItem): boolean => {
    if (week_start >= weekStart || weekStart < currentWeekStart) return week_start === weekStart;
    const purchases = householdRecord.purchasesByItemId.get(item_id);
    return (
      !purchases?.quantities[TYPED_ITEM_DAY] ||
      toLocalDate(new Date(purchases.tickedAt)) >= currentWeekStart
    );
  };
  return [...householdRecord.typedItemsById.values()].filter(isShown).map(toManualItem);
};
