import { parseAmount } from '../../import/lines/parse-amount';
import { extractItems } from '../language/items';
import type { Utterance } from '../language/utterance';
import type { Dialogue } from '../turn';
import { listValues } from './entities';

const PRONOUN_PATTERN = / (?:ones|of them|of those|more|autres|de plus)$/i;

/** A bare number keeps the item's unit: "2 litres milk" and "3" give "3 litres milk". */
const setItemAmount = (item: string, amountText: string): string => {
  const { unitText = '', description = item } = parseAmount(item) ?? {};
  const keptUnit = parseAmount(amountText)?.unitText ? '' : unitText;
  return [amountText, keptUnit, description].filter(Boolean).join(' ');
};

/** An amount on its own belongs to the item before it, in this message or the last. */
export const listItems = ({ text }: Utterance, { index, state }: Dialogue): string[] => {
  const previous = state.request ?? { entities: [] };
  const lastItem = listValues(previous, 'item').at(-1) ?? listValues(previous, 'food').at(-1);
  const items: string[] = [];
  for (const item of extractItems(text, index)) {
    const amountText = item.replace(PRONOUN_PATTERN, '');
    if (amountText === item && parseAmount(item)?.description !== '') {
      items.push(item);
      continue;
    }
    const namedItem = items.pop() ?? lastItem;
    if (namedItem) items.push(setItemAmount(namedItem, amountText));
  }
  return items;
};
