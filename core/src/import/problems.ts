/** Why a whole file or address cannot be imported. */
export type ImportErrorReason =
  | 'not_utf8'
  | 'invalid_json'
  | 'no_recipe'
  | 'no_header'
  | 'duplicate_column'
  | 'too_many_recipes'
  | 'too_large'
  | 'invalid_url'
  | 'address_not_allowed'
  | 'no_source'
  | 'unreachable';

export class ImportError extends Error {
  readonly reason: ImportErrorReason;
  /** The offending value, for the message that the editor sees. */
  readonly value: string;

  constructor(reason: ImportErrorReason, message: string, value = '') {
    super(message);
    this.reason = reason;
    this.value = value;
  }
}

/** Why one recipe of a file was not imported. */
export type RefusalReason =
  | 'already_exists'
  | 'not_a_draft'
  | 'edited_meanwhile'
  | 'repeated_in_file'
  | 'missing_title'
  | 'missing_ingredients'
  | 'ingredient_counts_differ'
  | 'languages_differ'
  | 'extra_cells'
  | 'unbalanced_quotes'
  | 'invalid_id'
  | 'too_long';

/** What the importer decided for the editor. */
export type ImportNote = 'servings_range' | 'split_step' | 'languages_differ';

export interface Refusal {
  /** The spreadsheet row, or the recipe's 1-based position in a JSON file or a page. */
  row: number;
  title: string;
  reason: RefusalReason;
}

/** Decoding another encoding as UTF-8 leaves replacement characters, or NULs for UTF-16. */
export const assertUtf8 = (text: string): void => {
  if (text.includes('\ufffd') || text.includes('\0')) {
    const message = 'The file is not UTF-8 text. Save it as UTF-8 ("CSV UTF-8" in Excel).';
    throw new ImportError('not_utf8', message);
  }
};
