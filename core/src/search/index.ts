export * from './phonetic';
export * from './recipe-search';
