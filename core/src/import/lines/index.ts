export type { DraftLine } from '../../editor/draft';
export { RECIPE_LIMITS } from '../../editor/limits';
export { parseIngredientLine } from './parse-line';
export { parseMinutes } from './parse-minutes';
export { parseNumber } from './parse-number';
export * from './resolve-line';
export { parseIngredientLines, splitFoods } from './split-foods';
export * from './suggest-ingredients';
