export * from './checks/check-dictionary';
export * from './checks/check-recipe';
export * from './checks/failure';
export * from './checks/similarity';
export * from './derive';
export * from './recipe-file';
