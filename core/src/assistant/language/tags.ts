import { COUNTRY_CODES, COUNTRY_NAMES, type CountryCode } from '../../countries';
import type { DishType, Meal } from '../../schemas/common';
import { normalizeText } from '../../text';
import {
  DAY_PHRASES,
  DIETS,
  DISH_TYPE_PHRASES,
  FILLER_PHRASES,
  MEAL_PHRASES,
  QUALITY_PHRASES,
  type Quality,
  RELATIVE_DAY_PHRASES,
  STYLE_PHRASES,
  type Style,
  TIME_OF_DAY_PHRASES,
} from '../vocabulary/constraints';
import { IDIOMATIC_DISH_NAMES } from '../vocabulary/foods';
import { MARKER_PHRASES, type Marker } from '../vocabulary/markers';
import { COUNTRY_PHRASES, REGIONS } from '../vocabulary/places';
import { NUMBER_WORDS } from '../vocabulary/spellings';
import { listWordKeys } from './dish-index';
import type { Food } from './foods';
import {
  createPhraseMatcher,
  listEntries,
  listVocabularyEntries,
  type PhraseEntry,
  type PhraseMatcher,
  type Span,
  splitPhrases,
} from './phrase-matcher';
import { BOUNDARY, isContentWord, tokenizeName } from './tokenize';

export type Tag =
  | { kind: 'food'; food: Food }
  | { kind: 'dish'; wordKeys: string[] }
  | { kind: 'place'; countries: CountryCode[] }
  | { kind: 'meal'; meal: Meal }
  | { kind: 'time_of_day'; meal: Meal }
  | { kind: 'day'; day: number }
  | { kind: 'relative_day'; offset: number }
  | { kind: 'dish_type'; dishType: DishType }
  | { kind: 'style'; style: Style }
  | { kind: 'quality'; quality: Quality }
  | { kind: 'diet'; refusedNames: string[] }
  | { kind: 'marker'; marker: Marker }
  | { kind: 'unknown'; word: string }
  | { kind: 'filler'; word: string }
  | { kind: 'boundary' };

export type Segment = Tag & Span;

/** "marocain" gives "marocaine", "malien" gives "malienne". */
const addFeminineForm = (phrase: string): string[] => {
  if (/(ien|een|yen)$/.test(phrase)) return [phrase, `${phrase}ne`];
  return /(ais|ois|ain|[iy]an)$/.test(phrase) ? [phrase, `${phrase}e`] : [phrase];
};

const listPlaceEntries = (): PhraseEntry<Tag>[] => {
  const places = COUNTRY_CODES.map((code) => ({
    phrases: [COUNTRY_NAMES[code].fr, COUNTRY_NAMES[code].en, COUNTRY_PHRASES[code]].join(','),
    countries: [code],
  }));
  const countriesByPhrase = new Map<string, CountryCode[]>();
  for (const { phrases, countries } of [...places, ...REGIONS]) {
    for (const phrase of new Set(
      splitPhrases(phrases).map(normalizeText).flatMap(addFeminineForm),
    )) {
      countriesByPhrase.set(phrase, [...(countriesByPhrase.get(phrase) ?? []), ...countries]);
    }
  }
  return [...countriesByPhrase].map(([phrase, countries]) => [
    phrase,
    { kind: 'place', countries },
  ]);
};

export const createTagMatcher = (foodEntries: PhraseEntry<Food>[]): PhraseMatcher<Tag> =>
  createPhraseMatcher<Tag>([
    ...listVocabularyEntries(MARKER_PHRASES, (marker): Tag => ({ kind: 'marker', marker })),
    ...listVocabularyEntries(MEAL_PHRASES, (meal): Tag => ({ kind: 'meal', meal })),
    ...listVocabularyEntries(TIME_OF_DAY_PHRASES, (meal): Tag => ({ kind: 'time_of_day', meal })),
    ...listVocabularyEntries(
      DISH_TYPE_PHRASES,
      (dishType): Tag => ({ kind: 'dish_type', dishType }),
    ),
    ...listVocabularyEntries(QUALITY_PHRASES, (quality): Tag => ({ kind: 'quality', quality })),
    ...listVocabularyEntries(STYLE_PHRASES, (style): Tag => ({ kind: 'style', style })),
    ...DAY_PHRASES.flatMap((phrases, day) => listEntries<Tag>(phrases, { kind: 'day', day })),
    ...RELATIVE_DAY_PHRASES.flatMap((phrases, offset) =>
      listEntries<Tag>(phrases, { kind: 'relative_day', offset }),
    ),
    ...DIETS.flatMap(({ phrases, refusedNames }) =>
      listEntries<Tag>(phrases, { kind: 'diet', refusedNames }),
    ),
    ...foodEntries.map(([phrase, food]): PhraseEntry<Tag> => [phrase, { kind: 'food', food }]),
    ...IDIOMATIC_DISH_NAMES.map(
      (name): PhraseEntry<Tag> => [
        name,
        { kind: 'dish', wordKeys: listWordKeys(tokenizeName(name)) },
      ],
    ),
    ...listPlaceEntries(),
    ...[...Object.keys(NUMBER_WORDS), ...splitPhrases(FILLER_PHRASES)].map(
      (word): PhraseEntry<Tag> => [word, { kind: 'filler', word }],
    ),
  ]);

const getDefaultTag = (word: string): Tag => {
  if (word === BOUNDARY) return { kind: 'boundary' };
  return { kind: isContentWord(word) ? 'unknown' : 'filler', word };
};

export const tagTokens = (tokens: string[], matcher: PhraseMatcher<Tag>): Segment[] =>
  matcher.splitTokens(tokens).map(({ start, end, value }) => ({
    ...(value ?? getDefaultTag(tokens[start] ?? '')),
    start,
    end,
  }));

export const filterByKind = <Kind extends Tag['kind']>(
  segments: Segment[],
  kind: Kind,
): Extract<Segment, { kind: Kind }>[] =>
  segments.filter((segment): segment is Extract<Segment, { kind: Kind }> => segment.kind === kind);
