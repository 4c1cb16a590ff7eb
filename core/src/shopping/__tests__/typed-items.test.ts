import { expect, test } from 'vitest';
import { dictionary } from '../../../../test/support/fixtures';
import { createList, LIST_WEEK_START } from '../../../../test/support/list';
import { resolveRestrictions } from '../../diet';
import { breaksDiet } from '../row-diet';
import { removeTypedItem, typeItems } from '../typed-items';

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
