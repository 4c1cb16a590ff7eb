import { hasIntent, hasSegment } from '../language/parse-message';
import { hasConstraint } from '../suggestions/criteria';
import type { Reply, Turn } from '../turn';

const COURTESIES = ['farewell', 'thanks', 'greeting'] as const;

export const answerSmallTalk = ({ message, texts, isFollowUp }: Turn): Reply | undefined => {
  if (isFollowUp || hasConstraint(message) || hasSegment(message, 'meal')) return undefined;
  if (hasIntent(message, 'identity')) return { kind: 'small_talk', text: texts.identity };
  if (hasIntent(message, 'request', 'plan', 'explicit_plan', 'off_topic')) return undefined;
  const courtesy = COURTESIES.find((intent) => hasIntent(message, intent));
  const isHungry = courtesy !== 'thanks' && hasIntent(message, 'eating');
  if (isHungry || message.unknownWords.length > 1) return undefined;
  if (courtesy) return { kind: 'small_talk', text: texts[courtesy] };
  if (message.unknownWords.length > 0) return undefined;
  if (hasIntent(message, 'yes', 'no')) return { kind: 'small_talk', text: texts.acknowledgement };
  const isEmpty =
    message.intents.size === 0 && message.segments.every(({ kind }) => kind === 'filler');
  return isEmpty ? { kind: 'small_talk', text: texts.identity } : undefined;
};
