import isEqual from 'lodash/isEqual.js';
import pick from 'lodash/pick.js';
import { type RecipeDraft, recipeDraftSchema } from './draft';

export type DraftField = Exclude<keyof RecipeDraft, 'id'>;

const DRAFT_FIELDS = Object.keys(recipeDraftSchema.shape).filter(
  (field): field is DraftField => field !== 'id',
);

export const listChangedFields = (base: RecipeDraft, draft: RecipeDraft): DraftField[] =>
  DRAFT_FIELDS.filter((field) => !isEqual(base[field], draft[field]));

/** Three-way merge by field. Where both sides changed a field, `local` wins. */
export const mergeDrafts = (
  base: RecipeDraft,
  local: RecipeDraft,
  remote: RecipeDraft,
): RecipeDraft => ({ ...remote, ...pick(local, listChangedFields(base, local)) });
