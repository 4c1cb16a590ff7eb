export * from './callables/account';
export * from './callables/assistant';
export * from './callables/catalogue';
export * from './callables/editor';
export * from './callables/household';
export * from './callables/plan';
export * from './triggers/profile';
