import { type Catalogue, type Locale, type Meal, roundQuantity } from '@calebasse/core';
import { type CheckFailure, checkRecipeLinks } from '@calebasse/core/catalogue';
import {
  checkDraft,
  cleanDraftTexts,
  type DraftField,
  type RecipeDraft,
} from '@calebasse/core/editor';
import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import { useMemo } from 'react';
import { formatNumber } from '../i18n/format';
import type { EditorMessages } from '../i18n/messages/editor';
import { type EditorText, useEditorText } from '../i18n/use-editor-text';
import { type I18n, useI18n } from '../i18n/use-i18n';

/** The `CheckFailure` values that are identifiers, and need translating. */
interface FailureIdentifiers {
  id?: string;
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
  /** Why the server refuses to publish the draft: the first failure, with its field. */
  rejectionMessage: string;
}

const getFieldPath = ({ code, field, values }: CheckFailure): string =>
  code === 'missing_language' ? `${field}.${values.locale}` : field;

/** Saving drops blank rows, so they are no failure. */
const listBlankRowPaths = ({ ingredients, steps }: RecipeDraft): string[] => [
  ...ingredients.flatMap(({ text, quantity }, index) =>
    text === '' && quantity === null ? `ingredients.${index}` : [],
  ),
  ...steps.flatMap(({ text }, index) => (text.fr || text.en ? [] : `steps.${index}`)),
];

const formatFailure = (
  { code, values }: CheckFailure,
  { dictionary, cardsById }: Catalogue,
  t: EditorText,
  i18n: I18n,
): string => {
  const { id = '', key = '', locale, meal, measure, quantity }: FailureIdentifiers = values;
  const name = dictionary.ingredientsByKey.get(key)?.name;
  const title = cardsById.get(id)?.title;
  return t(`checks.codes.${code}`, {
    replace: {
      ...values,
      name: name && i18n.localize(name),
      title: title ? i18n.localize(title) : id,
      language: locale && t(`checks.languages.${locale}`),
      mealName: meal && i18n.t(`meals.${meal}`),
      measureName: measure && t(`checks.measures.${measure}`),
      rounded: quantity && formatNumber(roundQuantity(quantity), i18n),
    },
  });
};

/**
 * Runs, at each keystroke, the checks that the server runs at verification. A faulty link is shown
 * at its field and is not among `failures`: a dish may be verified before its side is.
 */
export const useDraftChecks = (draft: RecipeDraft, catalogue: Catalogue): DraftChecks => {
  const i18n = useI18n();
  const t = useEditorText();
  return useMemo(() => {
    const { dictionary, cardsById } = catalogue;
    const cleanDraft = cleanDraftTexts(draft);
    const blankPaths = listBlankRowPaths(cleanDraft);
    const failures = checkDraft(cleanDraft, dictionary).filter(
      ({ field }) => !blankPaths.includes(field),
    );
    const linkFailures = checkRecipeLinks(draft, cardsById, dictionary);
    const errors = mapValues(
      groupBy([...failures, ...linkFailures], getFieldPath),
      (fieldFailures) =>
        fieldFailures.map((failure) => formatFailure(failure, catalogue, t, i18n)).join('\n'),
    );
    const [firstFailure] = failures;
    const rejectionMessage = firstFailure
      ? t('form.rejectedAt', {
          field: t(`fields.${firstFailure.field.split('.')[0] as DraftField}`),
          failure: formatFailure(firstFailure, catalogue, t, i18n),
        })
      : t('form.rejected');
    return { failures, errors, rejectionMessage };
  }, [draft, catalogue, t, i18n]);
};
