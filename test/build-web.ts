import { buildWebExport } from './support/web-export';

await buildWebExport();
