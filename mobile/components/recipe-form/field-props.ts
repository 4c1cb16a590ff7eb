import type { Locale } from '@calebasse/core';

/** Messages by dotted path in the recipe: `country`, `title.en`, `ingredients.2`, `steps.0.fr`. */
export type FieldErrors = Partial<Record<string, string>>;

export interface FieldProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
  errors: FieldErrors;
}

export interface LocalizedFieldProps<Value> extends FieldProps<Value> {
  /** The languages to show. Text in any other language is left unchanged. */
  locales: readonly Locale[];
}
