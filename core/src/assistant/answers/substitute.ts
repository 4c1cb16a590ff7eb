import type { Ingredient } from '../../schemas/dictionary';
import { getPrecooking, listSubstitutes } from '../../substitutes';
import { joinSentences } from '../formatter';
import { listTypicalMembers, resolveFood } from '../language/foods';
import { listNegatedValues, listValues, omitEntities } from '../request/entities';
import { createTurn, type Handler, type Turn } from '../turn';
import { renderEntry } from './knowledge';

const MAX_SUBSTITUTE_COUNT = 4;

const describePrecooking = (
  substitute: Ingredient,
  original: Ingredient,
  { format, localize }: Turn,
): string | null => {
  const precooking = getPrecooking(substitute, original);
  return (
    precooking &&
    joinSentences(
      format('cookFirst', { food: substitute.name }),
      precooking.instructions
        ? localize(precooking.instructions)
        : format('minimumCooking', { minutes: precooking.minutes }),
    )
  );
};

/** The request's negated food is the one to replace. Any other is what the user proposes. */
export const answerSubstitute: Handler = (turn) => {
  const { request, context, format, formatList } = turn;
  const { dictionary } = context.catalogue;
  const [food, proposed] = [
    ...listNegatedValues(request, 'food'),
    ...listValues(request, 'food'),
  ].map((name) => resolveFood(name, dictionary));
  const originals = food ? listTypicalMembers(food) : [];
  const [original] = originals;
  if (!food || !original) return undefined;

  // Lacking one ingredient does not rule out its relatives, as an allergy does.
  const lenientTurn = createTurn(turn, {
    ...request,
    entities: omitEntities(request.entities, 'food'),
  });
  const substitutes = [
    ...new Set(
      originals.flatMap(({ key }) => listSubstitutes(key, lenientTurn.restrictions, dictionary)),
    ),
  ].filter(
    (substitute) =>
      !(original.components.length > 1 ? food.members : originals).includes(substitute),
  );
  const accepted = substitutes.find((substitute) => proposed?.members.includes(substitute));
  const entry = context.data.knowledge.find(
    ({ topic, questions }) =>
      topic === 'substitutions' && turn.index.foods.listNamedFoods(questions)[0]?.key === food.key,
  );
  if (entry && !accepted) return { kind: 'substitute', text: renderEntry(entry, lenientTurn) };

  const shown = accepted ? [accepted] : substitutes.slice(0, MAX_SUBSTITUTE_COUNT);
  const text = joinSentences(
    accepted && format('yes'),
    format(shown.length > 0 ? 'substitutes' : 'noSubstitute', {
      food: food.ingredient?.name ?? food.label,
      substitutes: formatList(
        shown.map(({ name }) => name),
        'or',
      ),
    }),
    ...shown.map((substitute) => describePrecooking(substitute, original, turn)),
  );
  return { kind: 'substitute', text };
};
