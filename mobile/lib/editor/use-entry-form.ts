import type { Dictionary, Ingredient } from '@calebasse/core';
import {
  checkIngredient,
  type IngredientFailure,
  inheritFromComponents,
} from '@calebasse/core/catalogue';
import { createIngredient, type EntryForm, entryFormSchema } from '@calebasse/core/editor';
import get from 'lodash/get';
import { useState } from 'react';
import { useAccount } from '../hooks/use-account';
import { useOnlineMutation } from '../hooks/use-online-mutation';
import { getErrorMessage } from '../i18n/error-message';
import { type EditorText, useEditorText } from '../i18n/use-editor-text';
import { EDITOR_TIMEOUT_MS } from './use-editor-queries';
import { useIngredientName } from './use-ingredient-name';

export const NUTRIENT_FIELDS = ['kcal', 'protein', 'fat', 'carbohydrate'] as const;

type RequiredField = (typeof NUTRIENT_FIELDS)[number] | 'category';
type EntryValues = Omit<EntryForm, RequiredField> & {
  [Field in RequiredField]: EntryForm[Field] | null;
};
type Errors = Partial<Record<string, string>>;

const INITIAL_VALUES: EntryValues = {
  name: { fr: '', en: '' },
  plural: { fr: '', en: '' },
  aliases: [],
  localNames: {},
  category: null,
  unit: 'g',
  unitGrams: null,
  spoonGrams: null,
  sold: { by: 'weight', size: null, bulk: false },
  contains: [],
  families: [],
  components: [],
  substitutes: [],
  cheaper: [],
  starch: false,
  minCookMinutes: null,
  cookFirst: { fr: '', en: '' },
  kcal: null,
  protein: null,
  fat: null,
  carbohydrate: null,
};

interface EntryFormState {
  values: EntryValues;
  changeValues: (changes: Partial<EntryValues>) => void;
  hasChanges: boolean;
  /** By field path; `form` holds the message for the form as a whole. */
  errors: Errors;
  isSubmitting: boolean;
  submit: () => void;
}

const FAILURE_FIELDS: Record<IngredientFailure['code'], string> = {
  // The form's schema has already required both names.
  missing_language: 'cookFirst',
  duplicate_name: 'form',
  unknown_family: 'form',
  pork_without_meat: 'form',
  unknown_component: 'components',
  component_cycle: 'components',
  unknown_substitute: 'substitutes',
  substitute_lacks_cook_first: 'substitutes',
  unknown_cheaper: 'cheaper',
  cheaper_needs_more_cooking: 'cheaper',
  cheaper_adds_tag: 'cheaper',
  missing_unit_weight: 'unitGrams',
  unusable_sale: 'sold.size',
};

const toErrors = (
  failures: IngredientFailure[],
  t: EditorText,
  getName: (key: string) => string,
): Errors => {
  const errors: Errors = { form: t('entry.incomplete') };
  for (const { code, value } of failures) {
    // A volume is weighed through the spoon's weight.
    const lacksDensity = code === 'unusable_sale' && value === 'volume';
    const field = lacksDensity ? 'spoonGrams' : FAILURE_FIELDS[code];
    errors[field] = t(`entry.failures.${code}`, { value: getName(value) });
  }
  return errors;
};

export const useEntryForm = (
  dictionary: Dictionary,
  onAdded: (key: string) => void,
): EntryFormState => {
  const { api } = useAccount();
  const t = useEditorText();
  const getName = useIngredientName(dictionary);
  const [values, setValues] = useState(INITIAL_VALUES);
  const [errors, setErrors] = useState<Errors>({});
  const { mutate, isPending } = useOnlineMutation({
    mutationFn: (ingredient: Ingredient) =>
      api.call('addIngredient', { ingredient }, EDITOR_TIMEOUT_MS),
    onSuccess: ({ failures }, { key }) =>
      failures.length > 0 ? setErrors(toErrors(failures, t, getName)) : onAdded(key),
    onError: (error) => setErrors({ form: getErrorMessage(error) }),
  });

  const submit = (): void => {
    const result = entryFormSchema.safeParse(values);
    if (!result.success) {
      const fieldErrors = result.error.issues.map(({ path }) => [
        path.join('.'),
        t(get(values, path) ? 'checks.codes.invalid_value' : 'checks.codes.missing_value'),
      ]);
      setErrors({ ...Object.fromEntries(fieldErrors), form: t('entry.incomplete') });
      return;
    }
    const ingredient = createIngredient(result.data);
    const entry =
      inheritFromComponents([...dictionary.ingredients, ingredient]).at(-1) ?? ingredient;
    const failures = checkIngredient(entry, dictionary);
    setErrors(failures.length > 0 ? toErrors(failures, t, getName) : {});
    if (failures.length === 0) mutate(ingredient);
  };

  return {
    values,
    changeValues: (changes) => setValues((previous) => ({ ...previous, ...changes })),
    hasChanges: values !== INITIAL_VALUES,
    errors,
    isSubmitting: isPending,
    submit,
  };
};
