/** Pictographs, dingbats, arrows and geometric bullets. Not every Hermes release has `\p{Emoji}`. */
const SYMBOL_PATTERN = /[\u2190-\u21ff\u2300-\u2bff\u{1f000}-\u{1faff}]/gu;
const INVISIBLE_PATTERN = /[\u200b-\u200f\u202a-\u202e\u2060\ufeff]|\ufe0f/g;
const KEYCAP_PATTERN = /(\d)\u20e3/g;
const EMPHASIS_PATTERN = /[*_~`®™]/g;
/** The dots of "farine....500g" and "riz.500g" are no decimal point. */
const LEADER_PATTERN = /(?<=[a-zà-ÿ]| \.)\.+(?=\d)/gi;
const BULLET_PATTERN = /^(?:\+\/-|#(?!\d{3})|[-–—•·>+=°, ]|\.(?!\d))+/;
/** "1. ", "2) " and "3- ", but not "1.5", "1-2" or "1/2". */
const LIST_NUMBER_PATTERN =
  /^\(?\d{1,2}(?: ?[)°]+|[.:/-] | ?[./–-](?! ?[\d¼-¾⅓-⅞]|inch|ounce|pound|oz|lb)) ?/;

/** Removes the emoji, emphasis marks and bullet of one line, and collapses its whitespace. */
export const removeDecoration = (line: string): string =>
  line
    .normalize('NFC')
    .replace(INVISIBLE_PATTERN, '')
    .replace(KEYCAP_PATTERN, '$1) ')
    .replace(SYMBOL_PATTERN, ' ')
    .replace(/(?<=\d) ?\* ?(?=\d)/g, ' x ')
    .replace(EMPHASIS_PATTERN, '')
    .replace(LEADER_PATTERN, ' ')
    .replace(/\s+/g, ' ')
    .replace(BULLET_PATTERN, '')
    .trim();

export const removeListNumber = (line: string): string => line.replace(LIST_NUMBER_PATTERN, '');

export const cleanLine = (line: string): string => removeListNumber(removeDecoration(line));

/** Drops the separators that are left at either end once a part of a line is cut out. */
export const trimPunctuation = (text: string): string =>
  text.replace(/\( ?\)/g, '').replace(/^[\s,;:=.…!–—-]+|(?<![\s,;:=.…!–—-])[\s,;:=.…!–—-]+$/g, '');
