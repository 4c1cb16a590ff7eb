export const MEASURE_PHRASES = {
  g: 'g, gr, gramme, gram',
  kg: 'kg, kilo, kilogramme, kilogram',
  oz: 'oz, ounce',
  lb: 'lb, lbs, pound',
  ml: 'ml, millilitre, milliliter',
  cl: 'cl, centilitre',
  l: 'litre, liter',
  tsp: 'cuillere a cafe, cuilleree a cafe, petite cuillere, c a c, c a cafe, cac, teaspoon, tea spoon, tsp',
  tbsp: 'cuillere a soupe, cuillere, cuilleree, c a s, c a soupe, cas, tablespoon, spoon, tbsp',
  cup: 'tasse, cup',
  glass: 'verre, glass, glasses',
};

export type Measure = keyof typeof MEASURE_PHRASES;

/** `size` is in grams for a weight, else in millilitres. */
export const MEASURES: Record<Measure, { size: number; isWeight: boolean }> = {
  g: { size: 1, isWeight: true },
  kg: { size: 1000, isWeight: true },
  oz: { size: 28.35, isWeight: true },
  lb: { size: 453.6, isWeight: true },
  ml: { size: 1, isWeight: false },
  cl: { size: 10, isWeight: false },
  l: { size: 1000, isWeight: false },
  tsp: { size: 5, isWeight: false },
  tbsp: { size: 15, isWeight: false },
  cup: { size: 240, isWeight: false },
  glass: { size: 200, isWeight: false },
};
