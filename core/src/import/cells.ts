import type { Locale } from '../schemas/common';
import type { RefusalReason } from './problems';

// biome-ignore format: a list of fields reads better as a paragraph
export const TEXT_FIELDS = [
  'title', 'summary', 'ingredients', 'steps', 'advance', 'starchless_title',
] as const;

export type TextField = (typeof TEXT_FIELDS)[number];

// biome-ignore format: a list of fields reads better as a paragraph
export type ValueField =
  | 'id' | 'aliases' | 'country' | 'dish_type' | 'meals' | 'servings' | 'minutes' | 'prep_minutes'
  | 'cook_minutes' | 'festive' | 'advance_hours' | 'art' | 'image_url' | 'source' | 'url'
  | 'language' | 'frequency' | 'occasions' | 'keeps_days' | 'freezes' | 'pairings' | 'same_dish'
  | 'starch_side' | 'starch_alternatives' | 'author' | 'revision';

/** A text field without a locale suffix is in the recipe's own language. */
export type CellName = ValueField | TextField | `${TextField}_${Locale}`;

/** A recipe as plain text, one list item per line. Every file format converts to and from this. */
export type RecipeCells = Partial<Record<CellName, string>>;

export interface SourceRecord {
  row: number;
  cells: RecipeCells;
  /** Set when the file's syntax is broken at this record. */
  refusalReason?: RefusalReason;
}

export interface SourceDocument {
  records: SourceRecord[];
  ignoredColumns: string[];
}
