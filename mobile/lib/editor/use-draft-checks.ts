import { type Dictionary, type Locale, type Meal, roundQuantity } from '@calebasse/core';
import type { CheckFailure } from '@calebasse/core/catalogue';
import { checkDraft, cleanDraftTexts, type RecipeDraft } from '@calebasse/core/editor';
import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import { useMemo } from 'react';
import { formatNumber } from '../i18n/format';
import type { EditorMessages } from '../i18n/messages/editor';
import { type EditorText, useEditorText } from '../i18n/use-editor-text';
import { type I18n, useI18n } from '../i18n/use-i18n';

/** The `CheckFailure` values that are identifiers, and need translating. */
interface FailureIdentifiers {
  key?: string;
  locale?: Locale;
  meal?: Meal;
  measure?: keyof EditorMessages['checks']['measures'];
  quantity?: number;
}

export interface DraftChecks {
  failures: CheckFailure[];
  /** Messages by field path, for the form's fields. */
  errors: Record<string, string>;
}

const getFieldPath = ({ code, field, values }: CheckFailure): string =>
  code === 'missing_language' ? `${field}.${values.locale}` : field;

const formatFailure = (
  { code, values }: CheckFailure,
  dictionary: Dictionary,
  t: EditorText,
  i18n: I18n,
): string => {
  const { key = '', locale, meal, measure, quantity }: FailureIdentifiers = values;
  const name = dictionary.ingredientsByKey.get(key)?.name;
  return t(`checks.codes.${code}`, {
    replace: {
      ...values,
      name: name && i18n.localize(name),
      language: locale && t(`checks.languages.${locale}`),
      mealName: meal && i18n.t(`meals.${meal}`),
      measureName: measure && t(`checks.measures.${measure}`),
      rounded: quantity && formatNumber(roundQuantity(quantity), i18n),
    },
  });
};

/** Runs, at each keystroke, the checks that the server runs at verification. */
export const useDraftChecks = (draft: RecipeDraft, dictionary: Dictionary): DraftChecks => {
  const i18n = useI18n();
  const t = useEditorText();
  return useMemo(() => {
    const failures = checkDraft(cleanDraftTexts(draft), dictionary);
    const errors = mapValues(groupBy(failures, getFieldPath), (fieldFailures) =>
      fieldFailures.map((failure) => formatFailure(failure, dictionary, t, i18n)).join('\n'),
    );
    return { failures, errors };
  }, [draft, dictionary, t, i18n]);
};
