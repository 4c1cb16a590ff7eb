import {
  type AnswerKind,
  findNamedFoods,
  getPlate,
  getWeekStart,
  isIngredientAllowed,
  localizeText,
} from '@calebasse/core';
import type { AssistantAnswer } from '@calebasse/core/assistant';
import * as logger from 'firebase-functions/logger';
import pick from 'lodash/pick.js';
import { z } from 'zod/v3';
import systemPrompt from '../../prompts/assistant.md';
import { getOptionalSetting, modelKeySecret } from '../../settings';
import type { Grounding } from './grounding';

const MAX_SUGGESTION_COUNT = 3;

/** Allergens, amounts, substitutes and the plan are exact facts, which a model must not reword. */
const CONVERSATIONAL_KINDS: AnswerKind[] = [
  'suggestion',
  'knowledge',
  'medical',
  'small_talk',
  'unknown',
];

const completionSchema = z.object({
  choices: z.array(z.object({ message: z.object({ content: z.string() }) })),
});
const replySchema = z.object({
  text: z.string().trim().min(1).max(2000),
  recipe_ids: z.array(z.string()).default([]),
});

type ModelReply = z.infer<typeof replySchema>;

const describeRequest = async (
  message: string,
  answer: AssistantAnswer,
  grounding: Grounding,
): Promise<object> => {
  const { locale, preferences, conversation, today } = grounding;
  const slots = (await grounding.loadWeek(getWeekStart(today)))?.slots ?? [];
  return {
    language: locale,
    message,
    previous_messages: conversation?.last_messages.map(({ role, text }) => ({ role, text })) ?? [],
    profile: pick(
      preferences,
      'household_size',
      'diet_flags',
      'avoided_tags',
      'disliked',
      'favourite_countries',
    ),
    week: slots.flatMap((slot) => {
      const title = getPlate(slot)?.card.title;
      return title ? { day: slot.day, meal: slot.meal, title: localizeText(title, locale) } : [];
    }),
    candidates: answer.candidates.map((card) => ({
      ...pick(card, 'id', 'country', 'total_minutes', 'is_light'),
      title: localizeText(card.title, locale),
    })),
    reference_answer: answer.kind === 'unknown' ? null : answer.text,
  };
};

const requestCompletion = async (
  url: string,
  request: object,
  signal: AbortSignal,
): Promise<ModelReply> => {
  const response = await fetch(url, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      Authorization: `Bearer ${modelKeySecret.value()}`,
    },
    signal,
    body: JSON.stringify({
      model: getOptionalSetting('MODEL_NAME'),
      max_tokens: 400,
      // A reasoning model would spend every token thinking. Ollama reads the first, llama.cpp the second.
      reasoning_effort: 'none',
      chat_template_kwargs: { enable_thinking: false },
      response_format: { type: 'json_object' },
      messages: [
        { role: 'system', content: systemPrompt },
        { role: 'user', content: JSON.stringify(request) },
      ],
    }),
  });
  if (!response.ok) throw new Error(`MODEL_URL answered HTTP ${response.status}`);
  const { choices } = completionSchema.parse(await response.json());
  return replySchema.parse(JSON.parse(choices[0]?.message.content ?? ''));
};

const listExcludedFoods = (text: string, { catalogue, restrictions }: Grounding): string[] =>
  findNamedFoods(text, catalogue.dictionary)
    .filter(
      ({ ingredients }) =>
        !ingredients.some((ingredient) => isIngredientAllowed(ingredient, restrictions)),
    )
    .map(({ name }) => name.en);

/** Returns `null` when the built-in answer is to be used: no model, or a slow, broken or unsafe one. */
export const askModel = async (
  message: string,
  answer: AssistantAnswer,
  grounding: Grounding,
  deadline: AbortSignal,
): Promise<ModelReply | null> => {
  const url = getOptionalSetting('MODEL_URL');
  // The model is told of the saved diet only, and not of what a guest cannot eat.
  const hasGuestDiet = answer.state.allergenNames.length > 0;
  if (!url || hasGuestDiet || !CONVERSATIONAL_KINDS.includes(answer.kind)) return null;
  try {
    const { text, recipe_ids } = await requestCompletion(
      url,
      await describeRequest(message, answer, grounding),
      deadline,
    );
    const expectedFoods = listExcludedFoods(answer.text, grounding);
    if (listExcludedFoods(text, grounding).some((food) => !expectedFoods.includes(food)))
      return null;
    const knownIds = [...new Set(recipe_ids)].filter((id) =>
      answer.candidates.some((card) => card.id === id),
    );
    if (knownIds.length === 0 && answer.kind === 'suggestion') return null;
    return { text, recipe_ids: knownIds.slice(0, MAX_SUGGESTION_COUNT) };
  } catch (error) {
    logger.warn('The model request failed; using the built-in answer', String(error));
    return null;
  }
};
