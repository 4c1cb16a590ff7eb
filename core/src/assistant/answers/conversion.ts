import { formatDecimal } from '../../amount-text';
import { roundQuantity } from '../../quantities';
import { getGramsPerUnit } from '../../units';
import { listTypicalMembers, resolveFood } from '../language/foods';
import { findValue, listValues } from '../request/entities';
import type { Handler } from '../turn';

const GRAMS = new Map(Object.entries({ g: 1, kg: 1000, oz: 28.35, lb: 453.6 }));
const MILLILITRES = new Map(
  Object.entries({ ml: 1, cl: 10, l: 1000, tsp: 5, tbsp: 15, cup: 240, glass: 200 }),
);
/** What "flour" and "oil" mean when nothing more is said. */
const DEFAULT_MEMBER_KEYS = ['wheat_flour', 'sugar', 'vegetable_oil', 'fine_semolina'];

/** Converts "100 g of sugar in spoons". Between weight and volume it needs the food's density. */
export const answerConversion: Handler = ({ request, context, format, formatLabel }) => {
  // "350 F" is extracted as a sum in francs.
  const quantity = findValue(request, 'number') ?? findValue(request, 'money') ?? 1;
  const [source = '', otherMeasure] = listValues(request, 'measure');
  const statedTarget = findValue(request, 'target_measure') ?? otherMeasure;
  const [foodName, otherFood] = listValues(request, 'food');
  const members = foodName
    ? listTypicalMembers(resolveFood(foodName, context.catalogue.dictionary))
    : [];
  const ingredient = members.find(({ key }) => DEFAULT_MEMBER_KEYS.includes(key)) ?? members[0];
  const density = ingredient && getGramsPerUnit(ingredient, 'ml');

  const convert = (): [number, string] => {
    if ((source === 'fahrenheit' && !statedTarget) || statedTarget === 'celsius')
      return [Math.round((quantity - 32) / 1.8), 'celsius'];
    if ((source === 'celsius' && !statedTarget) || statedTarget === 'fahrenheit')
      return [Math.round(quantity * 1.8 + 32), 'fahrenheit'];
    const target = statedTarget ?? (GRAMS.has(source) || density ? 'g' : 'ml');
    const gramsPerMillilitre = GRAMS.has(source) === GRAMS.has(target) ? 1 : Number(density);
    const getSize = (measure: string): number =>
      GRAMS.get(measure) ?? Number(MILLILITRES.get(measure)) * gramsPerMillilitre;
    return [roundQuantity((quantity * getSize(source)) / getSize(target)), target];
  };
  const [result, target] = convert();
  // Two foods make a ratio, as in "water for 2 cups of rice".
  const asksConversion = request.intent === 'conversion' || statedTarget !== undefined;
  if (!asksConversion || otherFood || target === source || !Number.isFinite(result))
    return undefined;
  const formatMeasure = (amount: number, measure: string): string =>
    `${formatDecimal(amount, context.locale)} ${formatLabel('measure', measure)}`;
  const values = {
    source: formatMeasure(quantity, source || (target === 'celsius' ? 'fahrenheit' : 'celsius')),
    target: formatMeasure(result, target),
    food: ingredient?.name ?? '',
  };
  return { kind: 'knowledge', text: format(ingredient ? 'foodConversion' : 'conversion', values) };
};
