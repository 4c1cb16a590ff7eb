import { describe, expect, test, vi } from 'vitest';
import { dictionary } from '../../../test/support/fixtures';
import { resolveDislike, splitDislikes } from '../dislikes';
import { normalizeText, splitAsciiWords, toMatchKey } from '../text';

test.each([
  ['Bœuf à l’Étouffée !', 'boeuf a l etouffee'],
  ['كسكس، حريرة؟', 'كسكس حريره'],
  ['ዶሮ፡ወጥ።', 'ዶሮ ወጥ'],
  ['ⵙⴽⵙⵓ', 'ⵙⴽⵙⵓ'],
  ['ߡߊߟߏ', 'ߡߊߟߏ'],
  ['𞤃𞤢𞤪𞤮', '𞤥𞤢𞤪𞤮'],
  ['riz 🍚 ½', 'riz'],
])('"%s" normalises to "%s"', (text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});

test.each([
  ['vowel marks', 'كُسْكُس', 'كسكس'],
  ['tatweel', 'طاجـــين', 'طاجين'],
  ['alef forms', 'أرز', 'ارز'],
  ['ta marbuta', 'حريرة', 'حريره'],
  ['alef maqsura', 'كشرى', 'كشري'],
  ['the article', 'الثوم', 'ثوم'],
  ['the article after a preposition', 'طاجين بالدجاج', 'طاجين دجاج'],
  ['Ge’ez homophones', 'ዓሣ', 'አሳ'],
])('a match key ignores %s', (_difference, first, second) => {
  expect(toMatchKey(first)).toBe(toMatchKey(second));
});

test('ASCII text is not passed to normalize', () => {
  const normalize = vi.spyOn(String.prototype, 'normalize');
  normalizeText('Jollof rice, 2 ways');
  expect(normalize).not.toHaveBeenCalled();
  normalize.mockRestore();
});

test('ASCII words leave out other scripts', () => {
  expect(splitAsciiWords('Harira حريرة épicée')).toEqual(['harira', 'epicee']);
});

describe('a dislike in Arabic', () => {
  test.each(['ثوم', 'الثوم', 'بدون ثُوم'])('"%s" is garlic', (text) => {
    expect(resolveDislike(text, dictionary).label?.en).toBe('garlic');
  });

  test('names the food that is joined to "and"', () => {
    expect(resolveDislike('ثوم وبصل', dictionary).label?.en).toBe('garlic, onion');
  });

  test('is split at an Arabic comma', () => {
    expect(splitDislikes('ثوم، بصل')).toEqual(['ثوم', 'بصل']);
  });
});
