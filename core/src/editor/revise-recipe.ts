import type { CheckFailure } from '../catalogue/checks/failure';
import type { Dictionary } from '../dictionary';
import type { RecipeStatus } from '../schemas/recipe';
import { checkDraft, deriveEditableRecipe } from './check-draft';
import { type EditableRecipe, normalizeDraft, type RecipeDraft } from './draft';
import { listChangedFields } from './merge-drafts';

export const STATUS_ACTIONS = ['verify', 'retire', 'restore'] as const;
export type StatusAction = (typeof STATUS_ACTIONS)[number];
export const BULK_ACTIONS = [...STATUS_ACTIONS, 'delete'] as const;
export type BulkAction = (typeof BULK_ACTIONS)[number];

export interface StoredRecipe<Content extends EditableRecipe = EditableRecipe> {
  recipe: Content;
  /** The uid of the editor who last changed the content or status; `null` if only the loader has. */
  editedBy: string | null;
  /** Present when the current content has been verified. `userId` is `null` for the loader. */
  verification?: { userId: string | null; timeMs: number };
  /** Of each field as the loader last wrote it. A write that omits them leaves them unchanged. */
  loadedDigests?: string[];
  /** Of each field as the last imported file had it. Kept in the same way. */
  importedHashes?: Record<string, number>;
}

export interface Revision {
  draft: RecipeDraft;
  /** The revision that the editor was looking at; 0 for a new recipe. */
  baseRevision: number;
  action: StatusAction | null;
}

export interface RevisionContext {
  dictionary: Dictionary;
  userId: string;
  nowMs: number;
}

export type RevisionResult =
  | { outcome: 'changed'; next: StoredRecipe }
  | { outcome: 'failed'; failures: CheckFailure[] }
  | { outcome: 'unchanged' | 'conflict' };

const SOURCE_STATUSES: Record<BulkAction, RecipeStatus[]> = {
  delete: ['draft'],
  verify: ['draft'],
  retire: ['draft', 'verified'],
  restore: ['retired'],
};

export const canApplyAction = (action: BulkAction, status: RecipeStatus): boolean =>
  SOURCE_STATUSES[action].includes(status);

const getNextStatus = (
  status: RecipeStatus,
  action: StatusAction | null,
  isContentVerified: boolean,
): RecipeStatus => {
  if (!action || !canApplyAction(action, status)) return status;
  if (action === 'restore') return isContentVerified ? 'verified' : 'draft';
  return action === 'verify' ? 'verified' : 'retired';
};

/** Decides what an editor's save or status change does to a recipe. */
export const reviseRecipe = (
  previous: StoredRecipe | undefined,
  { draft, baseRevision, action }: Revision,
  { dictionary, userId, nowMs }: RevisionContext,
): RevisionResult => {
  const content = normalizeDraft(draft);
  const { status: previousStatus = 'draft', revision = 0 } = previous?.recipe ?? {};
  const isSameContent =
    previous && listChangedFields(normalizeDraft(previous.recipe), content).length === 0;
  const keptVerification = isSameContent ? previous.verification : undefined;
  const status = getNextStatus(previousStatus, action, keptVerification !== undefined);

  // Tested before the revision, so that a retried request is not reported as a conflict.
  if (isSameContent && status === previousStatus) return { outcome: 'unchanged' };
  if (revision !== baseRevision) return { outcome: 'conflict' };

  const isVerified = status === 'verified';
  const failures = isVerified ? checkDraft(content, dictionary) : [];
  if (failures.length > 0) return { outcome: 'failed', failures };
  return {
    outcome: 'changed',
    next: {
      recipe: deriveEditableRecipe(content, dictionary, { status, revision: revision + 1 }),
      editedBy: userId,
      verification: keptVerification ?? (isVerified ? { userId, timeMs: nowMs } : undefined),
    },
  };
};
