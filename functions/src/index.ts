export * from './callables/account';
export * from './callables/catalogue';
export * from './callables/plan';
