import { keepAvailableLinks } from './catalogue/links';
import { createDictionary, type Dictionary } from './dictionary';
import {
  DICTIONARY_PART_ID,
  decodeDictionary,
  decodeShard,
  type IndexPart,
  type Manifest,
} from './schemas/catalogue-index';
import type { RecipeCard } from './schemas/recipe';

/** The verified recipes' cards, which link only to each other, and the ingredient dictionary. */
export interface Catalogue {
  cards: RecipeCard[];
  cardsById: ReadonlyMap<string, RecipeCard>;
  dictionary: Dictionary;
}

export interface CatalogueCache {
  listStalePartIds: (manifest: Manifest) => string[];
  /** Throws, and leaves the cache unchanged, if the part does not decode. */
  setPart: (partId: string, part: IndexPart) => void;
  /** Returns the same object until a part changes. */
  getCatalogue: () => Catalogue;
}

/** An editor may retire a side, or verify a dish before its side, at any time. */
const removeDeadLinks = (cards: RecipeCard[]): RecipeCard[] => {
  const ids = new Set(cards.map(({ id }) => id));
  const isAvailable = (id: string): boolean => ids.has(id);
  return cards.map((storedCard) => {
    const card = keepAvailableLinks(storedCard, isAvailable);
    return storedCard.starch_part && !card.starch_part ? { ...card, starch_keys: [] } : card;
  });
};

/** The decoded index, as both the functions and the phone keep it in memory. */
export const createCatalogueCache = (): CatalogueCache => {
  const versions = new Map<string, number>();
  const shards = new Map<string, RecipeCard[]>();
  let dictionary = createDictionary({ ingredients: [], families: [] });
  let catalogue: Catalogue | undefined;

  return {
    listStalePartIds: (manifest) =>
      Object.keys(manifest.versions).filter((id) => versions.get(id) !== manifest.versions[id]),
    setPart: (partId, part) => {
      if (partId === DICTIONARY_PART_ID) dictionary = createDictionary(decodeDictionary(part));
      else shards.set(partId, decodeShard(part));
      versions.set(partId, part.version);
      catalogue = undefined;
    },
    getCatalogue: () => {
      if (!catalogue) {
        const cards = removeDeadLinks(
          [...shards.keys()].sort().flatMap((id) => shards.get(id) ?? []),
        );
        catalogue = { cards, cardsById: new Map(cards.map((card) => [card.id, card])), dictionary };
      }
      return catalogue;
    },
  };
};
