import { checkRecipe } from '@calebasse/core/catalogue';
import { type CatalogueFiles, readCatalogue } from '../../scripts/catalogue/read-catalogue';
import { readPriceFiles } from '../../scripts/catalogue/read-prices';
import { uploadCatalogue } from '../../scripts/catalogue/upload-catalogue';
import { uploadPrices } from '../../scripts/catalogue/upload-prices';
import { getAdminEnvironment, type StackConfig } from './config';
import { watchEmulatorProject } from './emulator-project';
import { type EmulatorOptions, startEmulators } from './emulators';
import { startInbox } from './inbox';
import type { RegisterService } from './lifecycle';
import { assertPrerequisites } from './prerequisites';
import { startRecipeSource } from './recipe-source';
import { startSpeechStandIn } from './speech-stand-in';

/** The recipes that an editor could verify. */
const readValidCatalogue = (): CatalogueFiles => {
  const { dictionary, recipes, errors } = readCatalogue();
  const validRecipes = recipes.filter((recipe) => checkRecipe(recipe, dictionary).length === 0);
  const skippedCount = errors.length + recipes.length - validRecipes.length;
  if (skippedCount > 0)
    console.warn(`Skipped ${skippedCount} files: run "npm run catalogue:check"`);
  return { dictionary, recipes: validRecipes, errors };
};

/** Starts the emulators and stand-ins, points the Admin SDK at them and loads the catalogue as verified. */
export const startStack = async (
  config: StackConfig,
  registerService: RegisterService,
  options: EmulatorOptions = {},
): Promise<void> => {
  await assertPrerequisites(config);
  Object.assign(process.env, getAdminEnvironment(config));
  await registerService(watchEmulatorProject(config));
  await registerService(startSpeechStandIn(config));
  await registerService(startRecipeSource(config));
  await registerService(startInbox(config));
  // The files are parsed while the emulators start in their own process.
  const [, catalogue] = await Promise.all([
    registerService(startEmulators(config, options)),
    readValidCatalogue(),
  ]);

  const startMs = Date.now();
  await uploadCatalogue(catalogue, 'verified');
  await uploadPrices(readPriceFiles(), catalogue.dictionary);
  console.log(
    `Loaded ${catalogue.recipes.length} recipes in ${((Date.now() - startMs) / 1000).toFixed(1)} s`,
  );
};
