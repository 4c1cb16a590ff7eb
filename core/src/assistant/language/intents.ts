import type { AssistantIndex } from '../assistant-index';
import { INTENT_PATTERNS } from '../vocabulary/intent-patterns';
import type { Intent } from '../vocabulary/intents';
import type { Segment } from './tags';
import { BOUNDARY } from './tokenize';

const ASKING_INTENTS: Intent[] = ['question', 'request', 'eating'];
const STORY_END_TOKENS = [BOUNDARY, 'et', 'and', 'mais', 'but'];
const FOOD_KINDS: Segment['kind'][] = ['food', 'dish', 'dish_type', 'meal'];

/** In "I'm stuck in traffic, so what can I cook?", the traffic is a story and not the subject. */
const endsOnCooking = (tokens: string[], segments: Segment[], index: AssistantIndex): boolean => {
  const matches = index.intents.findMatches(tokens);
  const digression = matches.filter(({ value }) => value === 'off_topic').at(-1);
  const storyEnd = tokens.findIndex(
    (token, tokenIndex) => tokenIndex >= (digression?.end ?? 0) && STORY_END_TOKENS.includes(token),
  );
  const isAboutFood =
    matches.some(({ value }) => value === 'eating') ||
    segments.some(({ kind }) => FOOD_KINDS.includes(kind));
  const asksAfterStory = matches.some(
    ({ start, value }) => start > storyEnd && ASKING_INTENTS.includes(value),
  );
  return storyEnd >= 0 && isAboutFood && asksAfterStory;
};

export const findIntents = (
  tokens: string[],
  segments: Segment[],
  index: AssistantIndex,
): Set<Intent> => {
  const text = tokens.join(' ');
  const intents = index.intents.findValues(tokens);
  for (const [intent, pattern] of INTENT_PATTERNS) {
    if (pattern.test(text)) intents.add(intent);
  }
  if (intents.has('off_topic') && endsOnCooking(tokens, segments, index))
    intents.delete('off_topic');
  return intents;
};
