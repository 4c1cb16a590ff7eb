import { z } from 'zod/v3';
import { slotPositionSchema } from './plan';
import { profileFieldsSchema } from './profile';

export const MAX_MEMBER_COUNT = 12;
/** Per member. */
export const MAX_FAMILY_RECIPE_COUNT = 100;

/** Crockford's base 32, which leaves out the letters that are mistaken for digits. */
export const INVITATION_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const INVITATION_CODE_LENGTH = 10;

/** Accepts a code as people retype it, or the whole link that carries it. */
export const normalizeInvitationCode = (text: string): string =>
  (/#([\w-]+)/.exec(text)?.[1] ?? text)
    .toUpperCase()
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1')
    .replace(/[^0-9A-Z]/g, '');

/** `households/{ownerId}`, written by the server. It is all that members know of one another. */
export const householdSchema = z.object({
  /** The owner comes first. */
  member_ids: z.array(z.string()),
  emails: z.record(z.string(), z.string()),
  /** Everyone's restrictions together, without saying whose each one is. */
  shared: profileFieldsSchema.pick({
    household_size: true,
    diet_flags: true,
    disliked: true,
    avoided_tags: true,
    chilli_aside: true,
    shopping_country: true,
    weekly_budget: true,
    budget_period: true,
    recipe_revisions: true,
  }),
});

/** `plans/{planId}/proposals/{userId}_{slotId}`: a dish that a member suggests for a slot. */
export const proposalSchema = slotPositionSchema.extend({
  id: z.string(),
  user_id: z.string(),
  recipe_id: z.string(),
});

export type Household = z.infer<typeof householdSchema>;
export type Proposal = z.infer<typeof proposalSchema>;
