import { z } from 'zod/v3';
import { assistantRequestSchema } from './assistant-request';
import { daySchema, localizedTextSchema, mealSchema, servingsSchema } from './common';
import { slotPositionSchema, weekStartSchema } from './plan';
import { weekCommandSchema } from './week-command';

export const MAX_MESSAGE_LENGTH = 500;
export const MAX_RECORDING_SECONDS = 60;

// biome-ignore format: a vocabulary reads better as a paragraph
const ANSWER_KINDS = [
  'suggestion', 'no_match', 'plan', 'list', 'cost', 'recipe_fact', 'substitute', 'knowledge', 'medical',
  'action', 'question', 'safety_check', 'emergency', 'small_talk', 'unknown',
] as const;

/** A change that Tantie proposes. The phone applies it when the user confirms. */
const actionSchema = z.discriminatedUnion('type', [
  slotPositionSchema.extend({
    type: z.enum(['swap_slot', 'set_slot', 'move_slot', 'clear_slot', 'set_servings']),
    week_start: weekStartSchema,
    recipe_id: z.string().optional(),
    recipe_title: localizedTextSchema.optional(),
    target_day: daySchema.optional(),
    target_meal: mealSchema.optional(),
    servings: servingsSchema.optional(),
    /** A move between two weeks takes one command in each. */
    commands: z.array(z.object({ week_start: weekStartSchema, command: weekCommandSchema })),
  }),
  z.object({ type: z.literal('add_items'), items: z.array(z.string()) }),
  z.object({ type: z.literal('add_favourite'), recipe_id: z.string() }),
  z.object({ type: z.literal('add_dislike'), foods: z.array(z.string()) }),
]);

/** One entity of the message's `request`, as Tantie understood it. */
const chipSchema = z.object({
  entity_index: z.number().int(),
  label: z.string(),
  /** The label after a flip between "with" and "without"; `null` if it can only be removed. */
  flipped_label: z.string().nullable(),
});

const choiceSchema = z.object({ label: z.string(), request: assistantRequestSchema });

/** Fields that an older or a later release stored differently fall back, so the text always shows. */
export const messageSchema = z.object({
  id: z.string(),
  role: z.enum(['user', 'assistant']),
  text: z.string(),
  recipe_ids: z.array(z.string()).default([]),
  /** The day, week and servings that the request named; "Put in slot…" opens on them. */
  day: daySchema.nullable().default(null),
  week_start: weekStartSchema.nullable().catch(null),
  servings: servingsSchema.nullable().catch(null),
  kind: z.enum(ANSWER_KINDS).nullable().catch(null),
  request: assistantRequestSchema.nullable().catch(null),
  chips: z.array(chipSchema).catch([]),
  choices: z.array(choiceSchema).catch([]),
  action: actionSchema.nullable().catch(null),
  /** The first aid that the reply gives, if `kind` is `emergency`, or else offers. */
  emergency: z.string().nullable().catch(null),
  /** Server-clock milliseconds. Unlike `created_at`, it orders a request before its reply. */
  sent_at: z.number().default(0),
});

export type AnswerKind = (typeof ANSWER_KINDS)[number];
export type AssistantAction = z.infer<typeof actionSchema>;
export type EntityChip = z.infer<typeof chipSchema>;
export type Choice = z.infer<typeof choiceSchema>;
export type Message = z.infer<typeof messageSchema>;
export type ReplyFields = Pick<Message, 'text'> & Partial<Omit<Message, 'id' | 'role' | 'sent_at'>>;

export const listExchangeIds = (userId: string, requestId: string): [string, string] => [
  `${userId}_${requestId}_user`,
  `${userId}_${requestId}_assistant`,
];

export const createExchange = (
  [requestId, replyId]: [string, string],
  text: string,
  reply: ReplyFields,
  sentAt: number,
): Message[] => [
  messageSchema.parse({ id: requestId, role: 'user', text, sent_at: sentAt }),
  messageSchema.parse({ ...reply, id: replyId, role: 'assistant', sent_at: sentAt + 1 }),
];

/** The first aid that the next message may go on with. A safety check or a "thank you" keeps the earlier one open. */
export const findOpenEmergency = (
  { kind, emergency }: Pick<Message, 'kind' | 'emergency'>,
  earlierEmergency?: string,
): string | undefined => {
  if (kind === 'safety_check' || kind === 'small_talk') return earlierEmergency;
  return kind === 'emergency' ? (emergency ?? undefined) : undefined;
};
