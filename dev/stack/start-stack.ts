import { checkRecipe } from '@calebasse/core/catalogue';
import { readCatalogue } from '../../scripts/catalogue/read-catalogue';
import { uploadCatalogue } from '../../scripts/catalogue/upload-catalogue';
import { getAdminEnvironment, type StackConfig } from './config';
import { watchEmulatorProject } from './emulator-project';
import { type EmulatorOptions, startEmulators } from './emulators';
import { startInbox } from './inbox';
import type { RegisterService } from './lifecycle';
import { assertPrerequisites } from './prerequisites';
import { startRecipeSource } from './recipe-source';
import { startSpeechStandIn } from './speech-stand-in';

/** Starts the emulators and stand-ins, and points this process's Admin SDK at them. */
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
  await registerService(startEmulators(config, options));
};

/** Loads the recipes that pass the checks as verified, as an editor would verify them. */
export const loadVerifiedCatalogue = async (): Promise<void> => {
  const startMs = Date.now();
  const { dictionary, recipes, errors } = readCatalogue();
  const validRecipes = recipes.filter((recipe) => checkRecipe(recipe, dictionary).length === 0);
  await uploadCatalogue({ dictionary, recipes: validRecipes }, 'verified');
  console.log(
    `Loaded ${validRecipes.length} recipes in ${((Date.now() - startMs) / 1000).toFixed(1)} s`,
  );
  const skippedCount = errors.length + recipes.length - validRecipes.length;
  if (skippedCount > 0)
    console.warn(`Skipped ${skippedCount} files: run "npm run catalogue:check"`);
};
