import { writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { sendMessage, startConversation } from './conversation';
import { GOALS, readSets, SCORERS, scoreDiet, scoreSet } from './scorers';

// Usage: npm run assistant:score -- [--misses] [--answers file] [part of a set's name...]
const { positionals: filters, values: options } = parseArgs({
  allowPositionals: true,
  options: { misses: { type: 'boolean' }, answers: { type: 'string' } },
});

const APPLIED_TEXT = 'The phone applies the proposal above, and shows "Done" with an Undo button.';

const formatList = (name, items) => (items.length > 0 ? `${name}: ${items.join(' · ')}` : null);

const formatAnswer = ({ kind, text, note, cards, chips, choices, action, emergency }, locale) =>
  [
    `[${kind}] ${text}`,
    note,
    formatList(
      'Cards',
      cards.map(
        ({ title, country, total_minutes }) =>
          `${title[locale]} (${country}, ${total_minutes} min)`,
      ),
    ),
    formatList(
      'Chips',
      chips.map(({ label }) => label),
    ),
    formatList(
      'Buttons',
      choices.map(({ label }) => label),
    ),
    action && `Button that confirms: ${action.type}`,
    emergency && `Link to first aid: ${emergency}`,
  ]
    .filter(Boolean)
    .join('\n')
    .replace(/\n+/g, '\n    ');

const printFigures = (figures) => {
  for (const { name, hits, others, total, share, meetsGoal } of figures) {
    const verdict = meetsGoal ? 'goal met' : 'GOAL MISSED';
    console.log(
      `  ${name}: ${hits.length}/${total} (${(100 * share).toFixed(1)}%) ${name in GOALS ? verdict : ''}`,
    );
    if (!options.misses) continue;
    for (const { testCase, answer } of share > 0.5 ? others : hits)
      console.log(
        `      ${testCase.text} → ${answer.request.intent}: ${answer.text.replace(/\n+/g, ' ').slice(0, 110)}`,
      );
  }
};

const transcript = [];
const replyTimes = [];

const recordAnswers = async (cases) => {
  const kinds = [];
  for (const { locale, turns, ...question } of cases) {
    const send = startConversation({ locale });
    for (const { text, expected = 'not stated' } of turns ?? [question]) {
      const startMs = performance.now();
      const answer = await send(text);
      replyTimes.push(performance.now() - startMs);
      kinds.push(answer.kind);
      transcript.push(
        `> ${text}\n  Expected: ${expected}\n  ${answer.isApplied ? APPLIED_TEXT : formatAnswer(answer, locale)}`,
      );
    }
    transcript.push('');
  }
  const abstentions = kinds.filter((kind) => kind === 'unknown' || kind === 'question');
  console.log(
    `  she asks or declines: ${abstentions.length}/${kinds.length}. A reader grades the file of --answers.`,
  );
};

const coldStartMs = performance.now();
await sendMessage('Bonjour');
console.log(
  `First reply, which builds the indexes: ${(performance.now() - coldStartMs).toFixed(0)} ms`,
);

for (const { name, format, cases } of readSets()) {
  if (filters.length > 0 && !filters.some((filter) => name.includes(filter))) continue;
  console.log(name);
  if (format in SCORERS) printFigures(await scoreSet(cases, SCORERS[format]));
  else {
    transcript.push(`# ${name}\n`);
    await recordAnswers(cases);
  }
  printFigures(await scoreSet(cases, scoreDiet));
}

if (replyTimes.length > 0) {
  replyTimes.sort((first, second) => first - second);
  const [median, p95, max] = [0.5, 0.95, 1].map((share) =>
    replyTimes[Math.floor((replyTimes.length - 1) * share)].toFixed(1),
  );
  console.log(`Warm replies, without storage: median ${median} ms, p95 ${p95} ms, max ${max} ms`);
}
if (options.answers) writeFileSync(options.answers, transcript.join('\n'));
