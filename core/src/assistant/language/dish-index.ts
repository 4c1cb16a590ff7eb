import memoize from 'lodash/memoize.js';
import type { RecipeCard } from '../../schemas/recipe';
import { toPhoneticKey } from '../../search/phonetic';
import type { Vocabulary } from '../data';
import { createPhraseMatcher, listTableEntries } from './phrase-matcher';
import type { Tokenizer } from './tokenizer';

/** How a name relates to a card: its whole title or alias, or some words of either. */
export type NameMatch = 'title' | 'alias' | 'title_part' | 'alias_part';

export interface DishIndex {
  /** The content words of every title and alias. */
  words: ReadonlySet<string>;
  /** The words that a title keeps in both languages, or that open an alias. */
  properWords: ReadonlySet<string>;
  /** Matches by sound and in any order: "yassa au poulet" and "poulet yassa" are one name. */
  findCards: (tokens: string[]) => Map<RecipeCard, NameMatch>;
  getTitleTokens: (card: RecipeCard) => string[];
  getStyles: (card: RecipeCard) => string[];
}

interface DishName {
  card: RecipeCard;
  keys: ReadonlySet<string>;
  isTitle: boolean;
}

const MATCH_ORDER: NameMatch[] = ['alias_part', 'title_part', 'alias', 'title'];

export const createDishIndex = (
  cards: readonly RecipeCard[],
  { entities, groups }: Vocabulary,
  tokenizer: Tokenizer,
): DishIndex => {
  const { tokenize, isContentWord } = tokenizer;
  const keysByWord = new Map<string, string>();
  const namesByKey = new Map<string, DishName[]>();
  const properWords = new Set<string>();
  const getKey = (word: string): string => keysByWord.get(word) ?? toPhoneticKey(word);

  for (const card of cards) {
    const titles = [card.title, card.starch_part?.dish_title ?? {}].flatMap(Object.values<string>);
    const wordsByText = new Map(
      [...titles, ...card.aliases].map((text) => [text, tokenize(text).filter(isContentWord)]),
    );
    for (const word of [...wordsByText.values()].flat()) keysByWord.set(word, getKey(word));
    const titleKeys = Object.values(card.title).map((title) => wordsByText.get(title)?.map(getKey));
    for (const [text, words] of wordsByText) {
      for (const [position, word] of words.entries()) {
        const opensName = position === 0 && (words.length === 1 || !titles.includes(text));
        if (opensName || titleKeys.every((keys) => keys?.includes(getKey(word))))
          properWords.add(word);
      }
      const name = { card, keys: new Set(words.map(getKey)), isTitle: titles.includes(text) };
      for (const key of name.keys) {
        if (!namesByKey.get(key)?.push(name)) namesByKey.set(key, [name]);
      }
    }
  }

  const styles = createPhraseMatcher(
    [entities.style ?? {}, groups.style].flatMap((table) => listTableEntries(table, String)),
    tokenizer,
  );
  const getTitleTokens = memoize(({ title }: RecipeCard) => tokenize(`${title.fr}, ${title.en}`));

  return {
    words: new Set(keysByWord.keys()),
    properWords,
    getTitleTokens,
    getStyles: memoize((card) => styles.findAll(getTitleTokens(card)).map(({ value }) => value)),
    findCards: (tokens) => {
      const keys = [...new Set(tokens.filter(isContentWord).map(getKey))];
      const getRank = (name: DishName): number =>
        2 * Number(name.keys.size === keys.length) + Number(name.isTitle);
      return new Map(
        (namesByKey.get(keys[0] ?? '') ?? [])
          .filter((name) => keys.every((key) => name.keys.has(key)))
          .sort((first, second) => getRank(first) - getRank(second))
          .map((name) => [name.card, MATCH_ORDER[getRank(name)] ?? 'alias_part']),
      );
    },
  };
};
