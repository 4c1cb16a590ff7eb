import type { RecipeCard } from '../../schemas/recipe';
import { findServingCount } from '../language/numbers';
import { describesOwnDish, hasIntent, hasSegment, type Message } from '../language/parse-message';
import { filterByKind } from '../language/tags';
import { hasConstraint, hasMealTime, readCriteria } from '../suggestions/criteria';
import { explainConflict } from '../suggestions/explain';
import { findNamedCard } from '../suggestions/named-card';
import { joinSentences } from '../texts/format';
import { canShowCard, type Reply, type Turn } from '../turn';
import { FACT_WRITERS, type RecipeFact } from './recipe-facts';

const ORDINALS = [
  ['first', 0],
  ['second', 1],
  ['third', 2],
  ['last', -1],
] as const;
/** Facts that help to cook the dish, and so are withheld when the household may not eat it. */
const COOKING_FACTS: RecipeFact[] = ['amounts', 'method', 'pairing'];

const findListIndex = (message: Message): number | undefined =>
  ORDINALS.find(([intent]) => hasIntent(message, intent))?.[1];

const findAskedFact = (message: Message): RecipeFact | undefined => {
  const isRequest = hasIntent(message, 'request');
  const isYesNoQuestion =
    (message.isYesNoQuestion || hasIntent(message, 'contains')) &&
    !isRequest &&
    !hasIntent(message, 'open_question', 'continuation');
  const asksLightness = filterByKind(message.segments, 'quality').some(
    ({ quality }) => quality === 'light' || quality === 'heavy',
  );
  if (hasIntent(message, 'duration')) return 'duration';
  if (hasIntent(message, 'nutrition') && !isRequest) return 'nutrition';
  if (hasIntent(message, 'ingredients', 'amount')) return 'amounts';
  if (findServingCount(message.tokens) !== null && !hasMealTime(message)) return 'amounts';
  if (hasIntent(message, 'origin')) return 'summary';
  // "Akara is scattering in the oil" does not ask whether akara contains oil; "is it spicy?" does.
  const isComplaint = message.namesFault && !message.foods.some(({ key }) => key === 'chilli');
  const namesContent = message.foodsOutsideName.length > 0 || hasSegment(message, 'diet');
  if (isYesNoQuestion && namesContent && !isComplaint) return 'contents';
  if (hasIntent(message, 'pairing')) return 'pairing';
  if (hasIntent(message, 'definition') && !isRequest && message.unknownWords.length === 0)
    return 'summary';
  if (isYesNoQuestion && asksLightness && message.negated.length === 0) return 'nutrition';
  const picksCard = findListIndex(message) !== undefined || hasIntent(message, 'method');
  return picksCard && !hasConstraint(message) && !hasIntent(message, 'another')
    ? 'method'
    : undefined;
};

/** Finds the card meant by "the second", "Thursday's dinner" or "it". */
const findReferencedId = (
  { message, previous, context }: Turn,
  fact: RecipeFact,
): string | null | undefined => {
  const listIndex = findListIndex(message);
  if (listIndex !== undefined) return previous.listedIds.at(listIndex);
  if (hasMealTime(message)) {
    const { day, meal } = readCriteria(message, context.today);
    const slot = context.slots.find(
      (candidate) => candidate.day === (day ?? context.today) && candidate.meal === meal,
    );
    return fact === 'duration' || fact === 'amounts' ? slot?.recipe_id : null;
  }
  if (message.unknownWords.length > 0) return null;
  // Without a pronoun, "how long for rice?" and "a soup for 8" start a new subject.
  const isImplicit =
    !hasConstraint(message) || (fact === 'amounts' && hasIntent(message, 'amount'));
  const refersBack = hasIntent(message, 'pronoun') && (fact === 'contents' || fact === 'nutrition');
  return isImplicit || refersBack ? previous.focusId : null;
};

const findSubjectCard = (turn: Turn, fact: RecipeFact): RecipeCard | undefined =>
  turn.message.dish
    ? findNamedCard(turn.message.dish.wordKeys, turn)
    : turn.context.catalogue.cardsById.get(findReferencedId(turn, fact) ?? '');

/** With a dish named and the fact plainly asked for, unknown words are only a story. */
const isUnambiguous = (fact: RecipeFact, message: Message): boolean => {
  if (message.dish?.isDescriptive !== false) return false;
  if (fact === 'contents') return hasIntent(message, 'presence');
  if (fact === 'amounts')
    return hasIntent(message, 'ingredients') || findServingCount(message.tokens) !== null;
  return fact === 'summary' || !message.namesFault;
};

export const answerRecipeQuestion = async (turn: Turn): Promise<Reply | undefined> => {
  const { message, texts } = turn;
  const fact = findAskedFact(message);
  if (
    !fact ||
    (message.unknownWords.length > 2 && !isUnambiguous(fact, message)) ||
    hasIntent(message, 'off_topic', 'handling', 'substitute')
  )
    return undefined;
  const card = findSubjectCard(turn, fact);
  if (!card) {
    const lacksSubject = findListIndex(message) !== undefined && message.unknownWords.length === 0;
    return lacksSubject ? { kind: 'unknown', text: texts.whichDish } : undefined;
  }
  const isShown = canShowCard(card, turn, turn.criteria);
  if (!isShown && COOKING_FACTS.includes(fact))
    return { kind: 'no_match', text: explainConflict(card, turn) };
  const recipe = await turn.context.loadRecipe(card.id);
  if (!recipe) return { kind: 'unknown', text: texts.recipeUnavailable };
  const text = FACT_WRITERS[fact](recipe, turn);
  if (text === undefined) return undefined;
  const isExplained = fact === 'contents' && message.refusedNames.length > 0;
  return {
    kind: 'recipe_fact',
    text: joinSentences(text, !isShown && !isExplained && explainConflict(card, turn)),
    cards: isShown ? [card] : [],
    state: { focusId: card.id },
  };
};

/** A recipe's own contents and amounts are more exact than any general entry on its ingredients. */
export const isAboutOneRecipe = ({ message, previous }: Turn): boolean => {
  const fact = findAskedFact(message);
  const refersBack = previous.focusId !== null && hasIntent(message, 'pronoun');
  const namesDish = refersBack || (message.dish !== null && !message.dish.isDescriptive);
  const isExactFact =
    fact === 'amounts' ||
    fact === 'nutrition' ||
    (fact === 'summary' && hasIntent(message, 'origin')) ||
    (fact === 'duration' && message.unknownWords.length === 0) ||
    (fact === 'contents' && !hasIntent(message, 'trouble') && !describesOwnDish(message));
  const scalesLastDish =
    fact === 'amounts' && previous.focusId !== null && findServingCount(message.tokens) !== null;
  // With no list to refer to, "first" is an ordinary word: "my first tajine".
  const picksCard = findListIndex(message) !== undefined && previous.listedIds.length > 0;
  return picksCard || scalesLastDish || (namesDish && isExactFact);
};
