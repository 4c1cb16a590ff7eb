import { parseArgs } from 'node:util';
import { describeLoad } from './catalogue/describe-load';
import { findCatalogueErrors } from './catalogue/find-errors';
import { readCatalogue } from './catalogue/read-catalogue';
import { uploadCatalogue } from './catalogue/upload-catalogue';

const { project, 'dry-run': isDryRun } = parseArgs({
  options: { project: { type: 'string' }, 'dry-run': { type: 'boolean' } },
}).values;
if (!project) {
  console.error('Usage: npm run catalogue:load -- --project <Firebase project id> [--dry-run]');
  process.exit(2);
}
process.env.GOOGLE_CLOUD_PROJECT = project;

const catalogue = readCatalogue();
const errorCount = findCatalogueErrors(catalogue).length;
if (errorCount > 0) {
  console.error(`Nothing was loaded: "npm run catalogue:check" reports ${errorCount} errors.`);
  process.exit(1);
}

const plan = await uploadCatalogue(catalogue, 'draft', { isDryRun });
console.log(isDryRun ? `Dry run: nothing was written to ${project}.` : `Loaded into ${project}.`);
console.log(describeLoad(plan));
