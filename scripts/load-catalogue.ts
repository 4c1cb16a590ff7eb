import { parseArgs } from 'node:util';
import { findCatalogueErrors } from './catalogue/find-errors';
import { readCatalogue } from './catalogue/read-catalogue';
import { uploadCatalogue } from './catalogue/upload-catalogue';

const { project } = parseArgs({ options: { project: { type: 'string' } } }).values;
if (!project) {
  console.error('Usage: npm run catalogue:load -- --project <Firebase project id>');
  process.exit(2);
}
process.env.GOOGLE_CLOUD_PROJECT = project;

const catalogue = readCatalogue();
const errorCount = findCatalogueErrors(catalogue).length;
if (errorCount > 0) {
  console.error(`Nothing was loaded: "npm run catalogue:check" reports ${errorCount} errors.`);
  process.exit(1);
}

const writtenIds = await uploadCatalogue(catalogue, 'draft');
console.log(`${writtenIds.length} of ${catalogue.recipes.length} recipes written to ${project}.`);
