import { type CalendarDate, getWeekStart, toLocalDate } from '../calendar';
import { type Dictionary, isFamilyMember } from '../dictionary';
import { parseIngredientLine, splitFoods } from '../import/lines';
import { parseAmount } from '../import/lines/parse-amount';
import { hashText } from '../random';
import { CATEGORIES, type Category } from '../schemas/common';
import { MAX_ENTRY_QUANTITY, MAX_TYPED_ITEM_LENGTH, type TypedItem } from '../schemas/list-entry';
import type { ShoppingItem } from '../schemas/shopping-item';
import { toMatchKey } from '../text';
import { convertQuantity, getGramsPerUnit } from '../units';
import type { ListChange, ShoppingList } from './list-rows';
import type { ListRecord } from './merge-entries';
import { TYPED_ITEM_DAY } from './purchases';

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
  const words = toMatchKey(text).split(' ');
  for (let wordCount = words.length; wordCount > 0; wordCount -= 1) {
    const category = findCategoryOfName(words.slice(0, wordCount).join(' '), dictionary);
    if (category) return category;
  }
  return 'other';
};

/** The amount is in the food's shopping unit where it converts, so that it joins the menu's row. */
const readTypedFood = (
  text: string,
  dictionary: Dictionary,
): Pick<TypedItem, 'key' | 'quantity' | 'unit' | 'category'> => {
  const line = parseIngredientLine(text, dictionary, 'fr');
  const ingredient = dictionary.ingredientsByKey.get(line.key ?? '');
  if (!ingredient) {
    const head = text.slice(0, MAX_TYPED_ITEM_LENGTH);
    const category = findCategory(parseAmount(head)?.description ?? head, dictionary);
    return { key: null, quantity: null, unit: 'piece', category };
  }
  const { key, category } = ingredient;
  if (line.quantity === null) return { key, category, quantity: null, unit: ingredient.unit };
  const unit = getGramsPerUnit(ingredient, line.unit) ? ingredient.unit : line.unit;
  const quantity = convertQuantity(ingredient, line.quantity, line.unit, unit);
  return { key, category, unit, quantity: Math.min(quantity, MAX_ENTRY_QUANTITY) };
};

/** An item that is still to buy from an earlier week stays on that week's list. */
const getFirstWeekStart = (
  itemId: string,
  weekStart: CalendarDate,
  record?: ListRecord,
): CalendarDate => {
  const earlierStart = record?.typedItemsById.get(itemId)?.week_start ?? weekStart;
  const isBought = record?.purchasesByItemId.get(itemId)?.quantities[TYPED_ITEM_DAY];
  return earlierStart < weekStart && !isBought ? earlierStart : weekStart;
};

export const MAX_TYPED_ITEM_COUNT = 50;
const MAX_TYPED_TEXT_LENGTH = MAX_TYPED_ITEM_COUNT * MAX_TYPED_ITEM_LENGTH;

/** Text that has no word, such as a lone emoji, is one item. */
const splitItems = (text: string, dictionary: Dictionary): string[] => {
  // A list holds more than food, so what follows a comma is a note only beside a known food.
  const texts = splitFoods(text, dictionary).flatMap((part) =>
    parseIngredientLine(part, dictionary, 'fr').key || part.includes('(') ? part : part.split(', '),
  );
  return texts.length > 0 ? texts : [text.trim()].filter(Boolean);
};

/** Returns why `text` cannot be given to `typeItems`, or `null` if it can. */
export const validateTypedItems = (
  text: string,
  dictionary: Dictionary,
): 'too_many' | 'too_long' | null => {
  // This runs at each keystroke, and short text needs no parsing to pass.
  if (text.length <= MAX_TYPED_ITEM_LENGTH / 2) return null;
  if (text.length > MAX_TYPED_TEXT_LENGTH) return 'too_many';
  const texts = splitItems(text, dictionary);
  if (texts.length > MAX_TYPED_ITEM_COUNT) return 'too_many';
  return texts.some(({ length }) => length > MAX_TYPED_ITEM_LENGTH) ? 'too_long' : null;
};

/** The id comes from the words, so typing "Charbon" twice makes one item. */
export const typeItems = (
  text: string,
  weekStart: CalendarDate,
  dictionary: Dictionary,
  householdRecord?: ListRecord,
): ListChange[] =>
  splitItems(text, dictionary).map((itemText) => {
    const item_id = `typed_${hashText(toMatchKey(itemText) || itemText)}`;
    const content: TypedItem = {
      kind: 'typed_item',
      item_id,
      text: itemText,
      ...readTypedFood(itemText, dictionary),
      week_start: getFirstWeekStart(item_id, weekStart, householdRecord),
      removed: false,
    };
    return { content, isWeekly: false, checked: false };
  });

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
