import { z } from 'zod/v3';
import { EDITOR_REQUEST_SCHEMAS, type EditorCallableResults } from './editor/callables';
import { recipeDraftSchema } from './editor/draft';
import type { Saving } from './prices/savings';
import { assistantRequestSchema } from './schemas/assistant-request';
import {
  DIET_FLAGS,
  daySchema,
  documentIdSchema,
  emailSchema,
  localeSchema,
} from './schemas/common';
import { MAX_FAMILY_RECIPE_COUNT, MAX_MEMBER_COUNT } from './schemas/household';
import { MAX_MESSAGE_LENGTH, type Message } from './schemas/message';
import { type Plan, slotPositionSchema, weekStartSchema } from './schemas/plan';
import { MAX_DISLIKE_COUNT, MAX_DISLIKE_LENGTH } from './schemas/profile';
import type { Recipe, RecipeCard } from './schemas/recipe';
import type { Habits, StoredSlot } from './schemas/slot';
import { type WeekCommand, weekCommandSchema } from './schemas/week-command';
import type { Refusal } from './week/edit-week';
import type { Notice } from './week/notices';

/** In base64 characters: 60 seconds at 128 kbit/s, with a margin. */
const MAX_AUDIO_LENGTH = 1_500_000;

const noArgumentsSchema = z.object({}).nullish();
/** A repeated call with the same id has no further effect. */
const requestIdSchema = documentIdSchema.optional();
const linkPurposeSchema = z.enum(['sign_in', 'verify']);
const slotFields = { plan_id: documentIdSchema, ...slotPositionSchema.shape };

export const REQUEST_SCHEMAS = {
  ...EDITOR_REQUEST_SCHEMAS,
  changeWeek: z.object({
    plan_id: documentIdSchema,
    command: weekCommandSchema,
    request_id: requestIdSchema,
    /** The cook has accepted the command's notices. */
    is_confirmed: z.boolean().default(false),
    /** The member's proposal that this command accepts. */
    proposal_id: documentIdSchema.optional(),
  }),
  generateMenu: z.object({
    week_start: weekStartSchema,
    from_day: daySchema.optional(),
    today: daySchema.optional(),
    copy_of: weekStartSchema.optional(),
    request_id: requestIdSchema,
  }),
  swapSlot: z.object({
    ...slotFields,
    request_id: requestIdSchema,
    is_confirmed: z.boolean().default(true),
  }),
  listSavings: z.object(slotFields),
  rebuildList: z.object({ plan_id: documentIdSchema }),
  assistantReply: z.object({
    text: z.string().trim().min(1).max(MAX_MESSAGE_LENGTH),
    locale: localeSchema,
    /** Sent by a chip or a button, whose label is then `text`. */
    request: assistantRequestSchema.optional(),
    /** The `emergency` of the last reply, if that reply was about first aid. */
    last_emergency: z.string().max(20).optional(),
    today: z.string().date().optional(),
    utc_offset_minutes: z.number().int().min(-720).max(840).optional(),
    request_id: requestIdSchema,
  }),
  transcribe: z.object({
    audio: z.string().min(1).max(MAX_AUDIO_LENGTH).pipe(z.string().base64()),
    mime_type: z.string().regex(/^audio\/[\w.+-]{1,30}(;[\w ="'.,-]{1,60})?$/),
    locale: localeSchema,
  }),
  dismissProposal: z.object({ plan_id: documentIdSchema, proposal_id: documentIdSchema }),
  createInvitation: noArgumentsSchema,
  listInvitations: noArgumentsSchema,
  cancelInvitation: z.object({ invitation_id: documentIdSchema }),
  joinHousehold: z.object({
    code: z.string().max(500),
    /** For a caller who has no profile yet. */
    answers: z
      .object({
        diet_flags: z.array(z.enum(DIET_FLAGS)).max(DIET_FLAGS.length),
        disliked: z.array(z.string().max(MAX_DISLIKE_LENGTH).regex(/^.*$/)).max(MAX_DISLIKE_COUNT),
        locale: localeSchema,
      })
      .optional(),
  }),
  listFamilyCards: z.object({
    recipe_ids: z.array(documentIdSchema).max(MAX_MEMBER_COUNT * MAX_FAMILY_RECIPE_COUNT),
  }),
  removeMember: z.object({ member_id: documentIdSchema }),
  saveFamilyRecipe: z.object({
    draft: recipeDraftSchema,
    /** The revision that the form was opened on. `null` replaces whatever is stored. */
    base_revision: z.number().int().nullable().default(null),
  }),
  deleteFamilyRecipe: z.object({ recipe_id: documentIdSchema }),
  getPopularity: noArgumentsSchema,
  getSession: noArgumentsSchema,
  sendMagicLink: z.object({
    email: emailSchema,
    locale: localeSchema,
    purpose: linkPurposeSchema.default('sign_in'),
  }),
  exchangeMagicLink: z.object({
    email: emailSchema,
    token: z.string().min(1).max(200),
    request_id: requestIdSchema,
    /** For an address that was never verified: change nothing, and answer `needs_password`. */
    ask_first: z.boolean().default(false),
    /** Who stays in the household when the link replaces an unverified password. */
    kept_member_ids: z.array(documentIdSchema).max(MAX_MEMBER_COUNT).default([]),
  }),
  exportAccount: noArgumentsSchema,
  deleteAccount: noArgumentsSchema,
};

export type SessionStatus = 'active' | 'revoked' | 'deleted';

export type LinkPurpose = z.infer<typeof linkPurposeSchema>;

export interface OpenInvitation {
  id: string;
  code_prefix: string;
  expires_at: number;
}

export interface PopularRecipe {
  recipe_id: string;
  view_count: number;
}

export interface WeekChange {
  plan_id: string;
  /** `null` when only the habits changed. */
  plan: Plan | null;
  slots: StoredSlot[];
  habits: Habits;
  /** `null` for a week's first menu, and in the answer to a retry. */
  undo: WeekCommand | null;
}

export type WeekChangeResult<Status = 'changed'> =
  | (WeekChange & { status: Status })
  | { status: 'needs_confirmation'; notices: Notice[] }
  | { status: Refusal };

type EmptyResult = Record<string, never>;

export interface CallableResults extends EditorCallableResults {
  changeWeek: WeekChangeResult;
  generateMenu: WeekChangeResult;
  swapSlot: WeekChangeResult<'swapped'>;
  listSavings: { savings: Saving[] };
  rebuildList: { item_count: number };
  assistantReply: {
    status: 'ok' | 'resting';
    text: string;
    recipe_ids: string[];
    kind: Message['kind'];
    offers_emergency_help: boolean;
    action: Message['action'];
    messages: Message[];
  };
  transcribe: { text: string };
  dismissProposal: EmptyResult;
  createInvitation: { id: string; code: string };
  listInvitations: { invitations: OpenInvitation[] };
  cancelInvitation: EmptyResult;
  listFamilyCards: { cards: RecipeCard[] };
  joinHousehold: { status: 'joined' | 'invalid_code' | 'already_in_household' | 'household_full' };
  removeMember: EmptyResult;
  saveFamilyRecipe: { recipe: Recipe };
  deleteFamilyRecipe: EmptyResult;
  getPopularity: { ranking: PopularRecipe[] };
  getSession: { status: SessionStatus; server_time: number };
  sendMagicLink: EmptyResult;
  exchangeMagicLink:
    | { status: 'signed_in'; custom_token: string }
    /** `members` is `null` when this link cannot replace the password. */
    | { status: 'needs_password'; members: { id: string; email: string }[] | null };
  exportAccount: { json: string };
  deleteAccount: EmptyResult;
}

export type CallableName = keyof typeof REQUEST_SCHEMAS;
export type CallableInput<Name extends CallableName> = z.input<(typeof REQUEST_SCHEMAS)[Name]>;
export type CallableRequest<Name extends CallableName> = z.output<(typeof REQUEST_SCHEMAS)[Name]>;
