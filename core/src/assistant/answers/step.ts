import max from 'lodash/max.js';
import sumBy from 'lodash/sumBy.js';
import { findValue, listValues } from '../request/entities';
import type { Handler } from '../turn';
import { loadSubjectCards } from './subjects';

const MAX_STEP_COUNT = 3;

/** Quotes the step that the request numbers, or else those that share its rarest terms. */
export const answerStep: Handler = async (turn) => {
  const { request, context, index, format, localize } = turn;
  const [card] = await loadSubjectCards(turn);
  const recipe = card && (await context.loadRecipe(card.id));
  if (!card || !recipe) return undefined;
  const steps = [recipe.advance, ...recipe.steps].flatMap((step, number) => {
    if (!step) return [];
    const terms = index.terms.listTerms(
      index.tokenizer.tokenize(`${step.text.fr} ${step.text.en}`),
    );
    const keys = terms.flatMap(({ key, broaderKeys }) => [key, ...broaderKeys]);
    return { number, text: localize(step.text), keys };
  });
  const countSteps = (key: string): number => steps.filter(({ keys }) => keys.includes(key)).length;
  const scores = steps.map(({ number, keys }) =>
    number === findValue(request, 'step')
      ? Number.POSITIVE_INFINITY
      : sumBy(
          listValues(request, 'term'),
          (key) => Number(keys.includes(key)) / (countSteps(key) || 1),
        ),
  );
  const bestSteps = steps.filter((_, position) => scores[position] === (max(scores) || null));
  if (bestSteps.length === 0) return undefined;
  const lines = bestSteps.slice(0, MAX_STEP_COUNT).map(({ number, text }) =>
    format(number === 0 ? 'advanceStep' : 'numberedStep', {
      title: card.title,
      number,
      text,
      hours: card.advance_hours,
    }),
  );
  return { kind: 'recipe_fact', text: lines.join('\n'), cards: [card] };
};
