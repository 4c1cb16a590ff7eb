import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { createRandom, resolveRestrictions, toRecipeCard } from '@calebasse/core';
import {
  type AssistantContext,
  answerRequest,
  createKnowledgeBase,
} from '@calebasse/core/assistant';
import { deriveRecipe } from '@calebasse/core/catalogue';
import { readCatalogue } from '../../scripts/catalogue/read-catalogue';
import { readKnowledge } from '../../scripts/catalogue/read-knowledge';
import { checkAnswer, type EvaluationCase, evaluationCaseSchema } from './expectations';

const { positionals: filePaths, values: options } = parseArgs({
  allowPositionals: true,
  options: { verbose: { type: 'boolean' } },
});
if (filePaths.length === 0)
  throw new Error('Usage: tsx test/assistant/evaluate.ts [--verbose] file.jsonl...');

const { dictionary, recipes: contents } = readCatalogue();
const recipes = contents.map((content) =>
  deriveRecipe(content, dictionary, { status: 'verified', revision: 1 }),
);
const cards = recipes.map(toRecipeCard);
const catalogue = { cards, cardsById: new Map(cards.map((card) => [card.id, card])), dictionary };
const knowledge = createKnowledgeBase(readKnowledge());

const createContext = ({ locale, text, profile }: EvaluationCase): AssistantContext => ({
  locale,
  catalogue,
  knowledge,
  restrictions: resolveRestrictions(profile ?? { diet_flags: [], disliked: [] }, dictionary),
  householdSize: 4,
  favouriteCountries: ['SN'],
  favouriteIds: new Set(),
  slots: [],
  today: 2,
  isAllowed: () => true,
  getWeight: ({ country }) => (country === 'SN' ? 3 : 1),
  previous: null,
  loadRecipe: async (id) => recipes.find((recipe) => recipe.id === id) ?? null,
  random: createRandom(text),
});

const runCase = async (
  testCase: EvaluationCase,
): Promise<{ isPassed: boolean; elapsedMs: number }> => {
  const context = createContext(testCase);
  for (const text of testCase.before) context.previous = (await answerRequest(text, context)).state;
  const startMs = performance.now();
  const answer = await answerRequest(testCase.text, context);
  const elapsedMs = performance.now() - startMs;
  const failures = checkAnswer(answer, testCase.expect, context);
  if (failures.length > 0 || options.verbose) {
    const status = failures.length > 0 ? `MISS ${failures.join(', ')}` : 'PASS';
    console.log(
      `${status}: ${[...testCase.before, testCase.text].join(' > ')}\n  [${answer.kind}] ${answer.text} ${answer.recipeIds.join(' ')}`,
    );
  }
  return { isPassed: failures.length === 0, elapsedMs };
};

const cases = filePaths
  .flatMap((filePath) => readFileSync(filePath, 'utf8').split('\n'))
  .filter((line) => line.trim() !== '')
  .map((line) => evaluationCaseSchema.parse(JSON.parse(line)));

const results = [];
for (const testCase of cases) results.push(await runCase(testCase));

const passedCount = results.filter(({ isPassed }) => isPassed).length;
const [coldMs = 0, ...warmTimes] = results.map(({ elapsedMs }) => elapsedMs);
warmTimes.sort((first, second) => first - second);
const formatPercentile = (share: number): string =>
  (warmTimes[Math.floor((warmTimes.length - 1) * share)] ?? 0).toFixed(1);

console.log(
  `Score: ${passedCount}/${cases.length} (${((100 * passedCount) / cases.length).toFixed(1)}%)`,
);
console.log(
  `${cards.length} recipes, ${knowledge.entries.length} entries. First reply ${coldMs.toFixed(0)} ms; ` +
    `then median ${formatPercentile(0.5)} ms, p95 ${formatPercentile(0.95)} ms, max ${formatPercentile(1)} ms`,
);
