import { addNamespace } from './add-namespace';
import { recipeFormMessages } from './messages/recipe-form';

export const useFormText = addNamespace('recipeForm', recipeFormMessages);
