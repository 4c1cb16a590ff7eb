import type { Dictionary, Ingredient } from '@calebasse/core';
import { checkIngredient, type IngredientFailure } from '@calebasse/core/catalogue';
import { createIngredient, type EntryForm, entryFormSchema } from '@calebasse/core/editor';
import get from 'lodash/get';
import { useState } from 'react';
import { useAccount } from '../hooks/use-account';
import { useOnlineMutation } from '../hooks/use-online-mutation';
import { getErrorMessage } from '../i18n/error-message';
import { type EditorText, useEditorText } from '../i18n/use-editor-text';
import { EDITOR_TIMEOUT_MS } from './use-editor-queries';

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
  category: null,
  unit: 'g',
  unitGrams: null,
  spoonGrams: null,
  contains: [],
  families: [],
  starch: false,
  minCookMinutes: null,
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

const toErrors = (failures: IngredientFailure[], t: EditorText): Errors => {
  const errors: Errors = { form: t('entry.incomplete') };
  for (const { code, value } of failures) {
    if (code === 'missing_unit_weight') errors.unitGrams = t('checks.codes.missing_value');
    if (code === 'duplicate_name') errors.form = t('entry.duplicateName', { value });
  }
  return errors;
};

export const useEntryForm = (
  dictionary: Dictionary,
  onAdded: (key: string) => void,
): EntryFormState => {
  const { api } = useAccount();
  const t = useEditorText();
  const [values, setValues] = useState(INITIAL_VALUES);
  const [errors, setErrors] = useState<Errors>({});
  const { mutate, isPending } = useOnlineMutation({
    mutationFn: (ingredient: Ingredient) =>
      api.call('addIngredient', { ingredient }, EDITOR_TIMEOUT_MS),
    onSuccess: ({ failures }, { key }) =>
      failures.length > 0 ? setErrors(toErrors(failures, t)) : onAdded(key),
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
    const failures = checkIngredient(ingredient, dictionary);
    setErrors(failures.length > 0 ? toErrors(failures, t) : {});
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
