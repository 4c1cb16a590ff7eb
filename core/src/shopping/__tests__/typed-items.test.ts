import { expect, test } from 'vitest';
import { createItem, dictionary } from '../../../../test/support/fixtures';
import { createList, LIST_WEEK_START } from '../../../../test/support/list';
import { resolveRestrictions } from '../../diet';
import { breaksDiet } from '../row-diet';
import { removeTypedItem, typeItems, validateTypedItems } from '../typed-items';

const NEXT_WEEK = { weekStart: '2027-01-18', today: '2027-01-18' };

const createTypedList = (text, items = []) => {
  const list = createList(items);
  list.applyChanges(typeItems(text, LIST_WEEK_START, dictionary));
  return list;
};

test.each([
  ['2 kg de Mangues', 'produce'],
  ['poisson', 'meat_fish'],
  ['a bag of rice', 'grains_starch'],
  ['oeufs', 'dairy_eggs'],
  ['lait de coco', 'canned_dry'],
  ['savon au citron', 'other'],
  ['charcoal', 'other'],
])('"%s" goes under %s', (text, expected) => {
  expect(createTypedList(text).getRows()[0].category).toBe(expected);
});

test('an item that is not bought is on next week’s list', () => {
  const list = createTypedList('Charbon');
  Object.assign(list.state, NEXT_WEEK);
  expect(list.getRows()).toMatchObject([{ name: { fr: 'Charbon' }, status: 'to_buy' }]);
});

test('an item that is bought leaves the list with its week', () => {
  const list = createTypedList('Charbon');
  list.tapRow();
  Object.assign(list.state, NEXT_WEEK);
  expect(list.getRows()).toEqual([]);
});

test('typing a bought item again makes one row, still to buy', () => {
  const list = createTypedList('Charbon');
  list.tapRow();
  list.applyChanges(typeItems('charbon ', LIST_WEEK_START, dictionary), 'member');
  expect(list.getRows()).toMatchObject([{ status: 'to_buy' }]);
});

test('typing an item again on next week’s list keeps it on this week’s', () => {
  const list = createTypedList('Charbon');
  const { householdRecord } = list.getList();
  list.applyChanges(typeItems('charbon', NEXT_WEEK.weekStart, dictionary, householdRecord));
  expect(list.getRows()).toMatchObject([{ status: 'to_buy' }]);
});

test('anyone in the household can remove an item', () => {
  const list = createTypedList('Charbon');
  list.applyChanges([removeTypedItem(list.getRows()[0].parts[0].item, LIST_WEEK_START)], 'member');
  expect(list.getRows()).toEqual([]);
});

test.each([
  ['cochon grillé du coin', true],
  ['savon', false],
])('without pork, "%s" is marked: %s', (text, expected) => {
  const restrictions = resolveRestrictions({ diet_flags: ['no_pork'], disliked: [] }, dictionary);
  expect(breaksDiet(createTypedList(text).getRows()[0], restrictions, dictionary)).toBe(expected);
});

test.each([
  ['lait, pain, sucre', ['lait', 'pain', 'sucre']],
  ['- charbon\n- savon\n- 2 kg oignons', ['charbon', 'savon', '2 kg oignons']],
  [
    'charbon, savon, sac poubelle, light bulb, jus',
    ['charbon', 'savon', 'sac poubelle', 'light bulb', 'jus'],
  ],
  ['1,5 kg de riz', ['1,5 kg de riz']],
])('%j makes the items %j', (text, names) => {
  expect(
    createTypedList(text)
      .getRows()
      .map(({ name }) => name.fr),
  ).toEqual(names);
});

test('a typed food joins the menu’s row for it', () => {
  const onions = createItem({ key: 'onion', uses: { '0_lunch': 2 } });
  const grams = dictionary.ingredientsByKey.get('onion').grams.piece;
  expect(createTypedList('2 kg oignons', [onions]).getRows()).toMatchObject([
    { quantity: expect.closeTo(2 + 2000 / grams) },
  ]);
});

test('lemon soap is not a lemon', () => {
  expect(createTypedList('savon au citron').getRows()).toMatchObject([{ key: null }]);
});

test.each([
  ['lait, '.repeat(20), null],
  ['a'.repeat(81), 'too_long'],
  ['lait\n'.repeat(51), 'too_many'],
])('the limits apply to each item and to their number (%#)', (text, expected) => {
  expect(validateTypedItems(text, dictionary)).toBe(expected);
});
