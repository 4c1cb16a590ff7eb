import type { AssistantIndex } from '../assistant-index';
import { HAZARD_CONCEPTS } from '../vocabulary/concepts';
import { findTimeLimit } from './numbers';
import { asksQuestion, hasIntent, hasSegment, type Message, parseTokens } from './parse-message';
import { BOUNDARY } from './tokenize';

const DETERMINERS = 'le la les l un une du ce cet cette ces a an the this that these'.split(' ');
/** After one of these, the rest of the sentence only says where the subject was met. */
const SUBJECT_END_WORDS = [
  BOUNDARY,
  ...'que qu qui dont la dans j je on that which wey they dem in i my exactly'.split(' '),
];
const PRONOUN_QUESTION_PATTERN =
  /\b(what (is|are) (it|that|this|they)|c est quoi( ca| ce| cette)?)( (exactly|stuff|truc|machin|chose|meme|exactement|au juste))?$/;
/** Without the clause that names one of these, an answer could reassure wrongly. */
const SAFETY_CONCEPTS = [...HAZARD_CONCEPTS, 'outside', 'spoiled', 'smell', 'raw', 'thaw'];

/** Returns "what is yet" for "what is the yet that they put in rice". */
const findDefinitionQuestion = (
  { tokens, segments }: Message,
  index: AssistantIndex,
): string[] | undefined => {
  // "What's a chicken that I can do in 30 min?" asks for a dish.
  if (findTimeLimit(tokens) !== null) return undefined;
  const phrases = index.intents.findMatches(tokens).filter(({ value }) => value === 'definition');
  const candidates = segments.filter(({ kind }) => kind === 'food' || kind === 'dish');
  const refersBack = candidates.length === 1 && PRONOUN_QUESTION_PATTERN.test(tokens.join(' '));
  const subject = refersBack
    ? candidates[0]
    : candidates.find(
        ({ start, end }) =>
          SUBJECT_END_WORDS.includes(tokens[end] ?? BOUNDARY) &&
          phrases.some(
            (phrase) =>
              phrase.end <= start &&
              tokens.slice(phrase.end, start).every((token) => DETERMINERS.includes(token)),
          ),
      );
  return subject && ['what', 'is', ...tokens.slice(subject.start, subject.end)];
};

const namesSubject = (clause: Message): boolean =>
  hasSegment(clause, 'food', 'dish', 'dish_type', 'style');

/** Returns the clauses that ask, with the one that names their subject and any that affect safety. */
const findAskingClauses = ({ tokens }: Message, index: AssistantIndex): string[] | undefined => {
  const clauses = tokens
    .join(' ')
    .split(BOUNDARY)
    .map((clause) => parseTokens(clause.split(' ').filter(Boolean), index));
  // A complaint, "the rice is still hard", asks as much as a question does.
  const questions = clauses.filter(
    (clause) =>
      asksQuestion(clause) ||
      hasIntent(clause, 'request') ||
      (clause.namesFault && namesSubject(clause)),
  );
  const subject = questions.find(namesSubject) ?? clauses.filter(namesSubject).at(-1);
  if (questions.length === 0 || !subject) return undefined;
  const affectsSafety = (clause: Message): boolean =>
    index.listTerms(clause.tokens).some(({ key }) => SAFETY_CONCEPTS.includes(key));
  return clauses
    .filter((clause) => clause === subject || questions.includes(clause) || affectsSafety(clause))
    .flatMap((clause) => [BOUNDARY, ...clause.tokens])
    .slice(1);
};

/** Returns the readings of `message` that keep its question and drop the story around it. */
export const listFocusedMessages = (message: Message, index: AssistantIndex): Message[] =>
  [findAskingClauses(message, index), findDefinitionQuestion(message, index)].flatMap((tokens) =>
    tokens && tokens.length < message.tokens.length ? parseTokens(tokens, index) : [],
  );
