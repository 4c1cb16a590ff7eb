import { createRecipeContent, dictionary } from '../../../../test/support/fixtures';
import { type CheckCode, checkRecipe } from '..';

/** Most checks read the English text only. */
export const createSteps = (...texts: string[]) => texts.map((en) => ({ fr: 'Étape.', en }));

export const findFailures = (expectedCode: CheckCode, fileFields: object) =>
  checkRecipe(createRecipeContent(fileFields), dictionary).filter(
    ({ code }) => code === expectedCode,
  );
