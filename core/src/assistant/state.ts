import { z } from 'zod/v3';
import { assistantRequestSchema, entitySchema } from '../schemas/assistant-request';

const stringsSchema = z.array(z.string()).default([]);

/** Every field has a default, so a conversation that another release stored still continues. */
export const conversationStateSchema = z.object({
  /** The last question, which "and for 12?" asks again. */
  request: assistantRequestSchema.nullable().catch(null),
  /** The last request for dishes, which "another one" continues, until the subject changes. */
  search: assistantRequestSchema.nullable().catch(null),
  /** The last message that named a food, which completes "how do I store it?". */
  subjectTokens: stringsSchema,
  /** The last message that asked something, which completes "and plantain?". */
  questionTokens: stringsSchema,
  /** The day and meal last spoken of, which "change it" refers to. */
  mealTime: z.array(entitySchema).catch([]),
  /** The headcount last given for the dish in focus. */
  servings: z.array(entitySchema).catch([]),
  /** The last cards listed, which "the second" refers to. */
  listedIds: stringsSchema,
  /** The card that "it" refers to. */
  focusId: z.string().nullable().default(null),
  /** What someone at the table cannot eat. It outlasts the request that named it. */
  allergenNames: stringsSchema,
  /** For each medical condition named, how many more messages it applies to. */
  conditions: z.record(z.number()).catch({}),
});

export type ConversationState = z.infer<typeof conversationStateSchema>;
