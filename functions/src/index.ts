export * from './callables/account';
export * from './callables/assistant';
export * from './callables/catalogue';
export * from './callables/plan';
