export type { DraftLine } from '../../editor/draft';
export { RECIPE_LIMITS } from '../../editor/limits';
export * from './parse-amount';
export * from './parse-line';
export * from './suggest-ingredients';
