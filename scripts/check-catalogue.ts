import path from 'node:path';
import { checkKnowledge } from '@calebasse/core/assistant';
import { checkRecipe, deriveRecipe } from '@calebasse/core/catalogue';
import countBy from 'lodash/countBy.js';
import { readAssistantData } from '../functions/assistant-data';
import { countRecipes } from './catalogue/count-recipes';
import { findCatalogueErrors } from './catalogue/find-errors';
import { findPriceErrors } from './catalogue/find-price-errors';
import { readCatalogue } from './catalogue/read-catalogue';
import { readPriceFiles } from './catalogue/read-prices';

// Usage: npm run catalogue:check [-- SN ML]. Country codes limit what is reported.
const countries = process.argv.slice(2).map((code) => code.toUpperCase());
const isSelected = (country: string): boolean =>
  countries.length === 0 || countries.includes(country);

const catalogue = readCatalogue();
const errors = findCatalogueErrors(catalogue).filter(({ filePath }) => {
  const [directory, group = ''] = filePath.split(path.sep);
  return directory !== 'recipes' || isSelected(group);
});
errors.push(...findPriceErrors(readPriceFiles(), catalogue.dictionary));
const assistantData = readAssistantData();
for (const message of checkKnowledge(assistantData, catalogue.dictionary))
  errors.push({ filePath: 'knowledge', message });
for (const { filePath, message } of errors) console.error(`${filePath}: ${message}`);

const validRecipes = catalogue.recipes
  .filter((recipe) => isSelected(recipe.country))
  .filter((recipe) => checkRecipe(recipe, catalogue.dictionary).length === 0)
  .map((recipe) => deriveRecipe(recipe, catalogue.dictionary, { status: 'draft', revision: 0 }));

console.log('By country:', JSON.stringify(countBy(validRecipes, 'country')));
console.log('Counts:', JSON.stringify(countRecipes(validRecipes)));
console.log(
  `${catalogue.dictionary.ingredients.length} ingredients, ${assistantData.knowledge.length} knowledge entries, ${errors.length} errors`,
);
process.exitCode = errors.length > 0 ? 1 : 0;
