import { z } from 'zod/v3';
import type { DietConflict } from './diet';
import { EDITOR_REQUEST_SCHEMAS, type EditorCallableResults } from './editor/callables';
import { recipeDraftSchema } from './editor/draft';
import { documentIdSchema, emailSchema, localeSchema } from './schemas/common';
import { MAX_MESSAGE_LENGTH, type Message } from './schemas/message';
import {
  type Plan,
  type Slot,
  type SlotPosition,
  slotChangeSchema,
  slotPositionSchema,
  weekStartSchema,
} from './schemas/plan';
import type { Recipe } from './schemas/recipe';

/** In base64 characters: 60 seconds at 128 kbit/s, with a margin. */
const MAX_AUDIO_LENGTH = 1_500_000;

const noArgumentsSchema = z.object({}).nullish();
/** A repeated call with the same id has no further effect. */
const requestIdSchema = documentIdSchema.optional();
const slotFields = { plan_id: documentIdSchema, ...slotPositionSchema.shape };

export const REQUEST_SCHEMAS = {
  ...EDITOR_REQUEST_SCHEMAS,
  generateMenu: z.object({ week_start: weekStartSchema, request_id: requestIdSchema }),
  swapSlot: z.object({ ...slotFields, request_id: requestIdSchema }),
  setSlotRecipe: z.object({
    ...slotFields,
    recipe_id: documentIdSchema,
    /** The member's proposal that this call accepts. */
    proposal_id: documentIdSchema.optional(),
    accept_conflicts: z.boolean().optional(),
  }),
  editSlot: z.object({ ...slotFields, change: slotChangeSchema, request_id: requestIdSchema }),
  rebuildList: z.object({ plan_id: documentIdSchema }),
  assistantReply: z.object({
    text: z.string().trim().min(1).max(MAX_MESSAGE_LENGTH),
    locale: localeSchema,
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
  joinHousehold: z.object({ code: z.string().max(500) }),
  removeMember: z.object({ member_id: documentIdSchema }),
  saveFamilyRecipe: z.object({
    draft: recipeDraftSchema,
    /** The revision that the form was opened on. `null` replaces whatever is stored. */
    base_revision: z.number().int().nullable().default(null),
  }),
  deleteFamilyRecipe: z.object({ recipe_id: documentIdSchema }),
  getPopularity: noArgumentsSchema,
  getSession: noArgumentsSchema,
  sendMagicLink: z.object({ email: emailSchema, locale: localeSchema }),
  exchangeMagicLink: z.object({
    email: emailSchema,
    token: z.string().min(1).max(200),
  }),
  exportAccount: noArgumentsSchema,
  deleteAccount: noArgumentsSchema,
};

export type SessionStatus = 'active' | 'revoked' | 'deleted';

export interface PopularRecipe {
  recipe_id: string;
  view_count: number;
}

type EmptyResult = Record<string, never>;

export interface CallableResults extends EditorCallableResults {
  generateMenu: { plan_id: string; plan: Plan; slots: Slot[] };
  swapSlot: { status: 'swapped'; slots: Slot[] } | { status: 'none' };
  setSlotRecipe:
    | { status: 'set'; slots: Slot[] }
    | { status: 'conflict'; conflicts: DietConflict[] }
    | { status: 'duplicate'; position: SlotPosition };
  editSlot: { status: 'edited'; slots: Slot[] } | { status: 'breaks_leftovers' };
  rebuildList: { item_count: number };
  assistantReply: {
    status: 'ok' | 'resting';
    text: string;
    recipe_ids: string[];
    messages: Message[];
  };
  transcribe: { text: string };
  dismissProposal: EmptyResult;
  createInvitation: { code: string };
  joinHousehold: { status: 'joined' | 'invalid_code' | 'already_in_household' | 'household_full' };
  removeMember: EmptyResult;
  saveFamilyRecipe: { recipe: Recipe };
  deleteFamilyRecipe: EmptyResult;
  getPopularity: { ranking: PopularRecipe[] };
  getSession: { status: SessionStatus; server_time: number };
  sendMagicLink: EmptyResult;
  exchangeMagicLink: { custom_token: string; password_removed: boolean };
  exportAccount: { json: string };
  deleteAccount: EmptyResult;
}

export type CallableName = keyof typeof REQUEST_SCHEMAS;
export type CallableInput<Name extends CallableName> = z.input<(typeof REQUEST_SCHEMAS)[Name]>;
export type CallableRequest<Name extends CallableName> = z.output<(typeof REQUEST_SCHEMAS)[Name]>;
