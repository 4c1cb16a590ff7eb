import clamp from 'lodash/clamp.js';
import { DAYS, FIRST_WEEKEND_DAY, getDayIndex } from '../../calendar';
import { type Entity, type Intent, LAST_DAY_OF_NEXT_WEEK } from '../../schemas/assistant-request';
import { mealSchema } from '../../schemas/common';
import { containsSpan, type Span } from '../language/phrase-matcher';
import { BOUNDARY } from '../language/tokenizer';
import {
  filterMentions,
  hasCue,
  hasCueBefore,
  hasMention,
  type Mention,
  type Utterance,
} from '../language/utterance';
import type { Dialogue } from '../turn';
import { findValue, hasEntity, SLOT_INTENTS } from './entities';

/** How many tokens may separate a day from the week that it is said to be in. */
const MAX_WEEK_DISTANCE = 3;

/** "Le dîner de mardi": a day, a meal, or both. */
interface TimePhrase extends Span {
  day?: Mention;
  meal?: Mention;
}

const groupTimeMentions = (utterance: Utterance): TimePhrase[] => {
  const phrases: TimePhrase[] = [];
  for (const mention of filterMentions(utterance, 'weekday', 'relative_day', 'meal')) {
    const field = mention.type === 'meal' ? 'meal' : 'day';
    const last = phrases.at(-1);
    const gap = mention.start - (last?.end ?? 0);
    const isSeparate =
      utterance.tokens.slice(last?.end, mention.start).includes(BOUNDARY) ||
      (gap > 0 && hasCueBefore(utterance, 'destination', mention, gap - 1));
    if (last && !last[field] && !isSeparate)
      Object.assign(last, { [field]: mention, end: mention.end });
    else phrases.push({ [field]: mention, start: mention.start, end: mention.end });
  }
  // In "samedi, euh non, dimanche", the second phrase cancels the first.
  return phrases.filter(({ end }, position) => {
    const gap = { start: end, end: phrases[position + 1]?.start ?? end };
    return !utterance.grammarCues.some(
      (cue) => cue.value === 'correction' && containsSpan(gap, cue),
    );
  });
};

/** A weekday is the next one to come, unless the message names its week or speaks of the past. */
const resolveDay = (
  mention: Mention,
  utterance: Utterance,
  today: number,
  earliestDay: number,
): number => {
  const day = Number(mention.value);
  if (mention.type === 'relative_day') return today + day;
  const week = filterMentions(utterance, 'period').find(
    ({ start, end, value }) =>
      value !== 'weekend' &&
      (filterMentions(utterance, 'weekday').length === 1 ||
        Math.max(start - mention.end, mention.start - end) <= MAX_WEEK_DISTANCE),
  );
  const isNextWeek = week
    ? week.value === 'next_week'
    : day < earliestDay || (day <= today + 1 && hasCue(utterance, 'next'));
  return isNextWeek ? day + DAYS.length : day;
};

const listMoveEntities = (
  utterance: Utterance,
  today: number,
  firstDay: number,
  lastDay?: number,
): Entity[] => {
  const phrases = groupTimeMentions(utterance);
  const [shift] = filterMentions(utterance, 'day_shift');
  const [period] = filterMentions(utterance, 'period');
  const hasOwnTarget = shift !== undefined || (period !== undefined && phrases.length < 2);
  // "Move tomorrow's dinner" names only its source.
  const lacksTarget =
    phrases.length === 1 &&
    lastDay === undefined &&
    !hasMention(utterance, 'dish', 'food') &&
    phrases.every((phrase) => !hasCueBefore(utterance, 'destination', phrase, 1));
  let target = hasOwnTarget || lacksTarget ? undefined : phrases.pop();
  const sources = phrases.filter(
    ({ day, meal }) =>
      day?.value !== target?.day?.value || (meal && meal.value !== target?.meal?.value),
  );
  // "Je rentre tard mercredi, pousse le dîner à jeudi" names its source in two parts.
  let source: TimePhrase | undefined =
    sources.length > 0 ? Object.assign({}, ...sources) : undefined;
  if (source && target && hasCueBefore(utterance, 'origin', target, 1))
    [source, target] = [target, source];
  // In "le déjeuner et le dîner de jeudi", one day serves both meals.
  const sharesDay = target?.day && target.meal && target.meal.start < target.day.start;
  const sourceMention = source?.day ?? (source && sharesDay ? target?.day : undefined);
  const day = sourceMention && resolveDay(sourceMention, utterance, today, firstDay);

  const findTargetDay = (sourceDay: number): number | undefined => {
    if (shift) return sourceDay + Number(shift.value) * (hasCue(utterance, 'earlier') ? -1 : 1);
    if (target?.day)
      return resolveDay(
        target.day,
        utterance,
        today,
        sourceDay < DAYS.length ? today : DAYS.length,
      );
    if (!hasOwnTarget) return undefined;
    return period?.value === 'weekend'
      ? Math.max(today, FIRST_WEEKEND_DAY)
      : sourceDay + DAYS.length;
  };
  const targetDay = findTargetDay(day ?? lastDay ?? today);
  const entities: (Entity | false | undefined)[] = [
    day !== undefined && { type: 'day', value: day },
    source?.meal && { type: 'meal', value: mealSchema.parse(source.meal.value) },
    targetDay !== undefined && {
      type: 'target_day',
      value: clamp(targetDay, 0, LAST_DAY_OF_NEXT_WEEK),
    },
    target?.meal && { type: 'target_meal', value: mealSchema.parse(target.meal.value) },
  ];
  return entities.flatMap((entity) => entity || []);
};

export const listTimeEntities = (
  intent: Intent,
  utterance: Utterance,
  { context, state }: Dialogue,
): Entity[] => {
  const today = getDayIndex(context.today);
  const lastTime = { entities: state.mealTime };
  // After a look at next week, "Friday" is that week's.
  const firstDay = findValue(lastTime, 'period') === 'next_week' ? DAYS.length : today;
  if (intent === 'move_slot')
    return listMoveEntities(utterance, today, firstDay, findValue(lastTime, 'day'));
  // "Will it keep until Saturday?" is not about Saturday's meals.
  const hasOwnSubject =
    hasMention(utterance, 'food') || state.subjectTokens.length > 0 || state.focusId !== null;
  if (intent === 'recipe_keeps' && hasOwnSubject) return [];
  const earliestDay = intent === 'plan_question' && hasCue(utterance, 'past_tense') ? 0 : firstDay;
  // In "I bought fish this morning, any ideas?", the time is not the meal's.
  const tellsStory = intent === 'dish_request' && hasCue(utterance, 'pantry');
  // Several meals are cleared at once only on one day, and with none of them ruled out.
  const namesOneSlot =
    intent === 'clear_slot' &&
    (hasCue(utterance, 'negation') ||
      filterMentions(utterance, 'weekday', 'relative_day').length > 1);
  const entities = groupTimeMentions(utterance)
    .filter((phrase) => !tellsStory || phrase.meal?.value !== 'breakfast' || !phrase.day)
    .filter((phrase) => intent !== 'dish_request' || !hasCueBefore(utterance, 'eaten', phrase, 2))
    // Of several phrases, the fullest is the one meant, then the last.
    .reverse()
    .sort(
      (first, second) =>
        Number(Boolean(second.day && second.meal)) - Number(Boolean(first.day && first.meal)),
    )
    .slice(0, namesOneSlot ? 1 : undefined)
    .flatMap(({ day, meal }): (Entity | undefined)[] => [
      day && { type: 'day', value: resolveDay(day, utterance, today, earliestDay) },
      meal && { type: 'meal', value: mealSchema.parse(meal.value) },
    ])
    .flatMap((entity) => entity ?? []);
  if (
    ['plan_question', 'add_favourite'].includes(intent) &&
    hasCue(utterance, 'past') &&
    !hasEntity(entities, 'day')
  )
    return [...entities, { type: 'day', value: today - 1 }];
  const periods = filterMentions(utterance, 'period');
  if (hasEntity(entities, 'day')) return entities;
  return SLOT_INTENTS.includes(intent) && periods[0]?.value === 'weekend'
    ? [...entities, { type: 'day', value: Math.max(today, FIRST_WEEKEND_DAY) }]
    : [...entities, ...periods.map(({ value }): Entity => ({ type: 'period', value }))];
};
