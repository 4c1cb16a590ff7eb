export * from './csv/write-csv';
export * from './parse-import';
export * from './plan-import';
export * from './problems';
export * from './schema-org/write-json-ld';
