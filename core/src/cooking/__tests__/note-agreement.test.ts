import { expect, test } from 'vitest';
import { inflectFrenchNote } from '../note-agreement';

const PAIRS = [
  ['haché', 'hachés'],
  ['haché fin', 'hachés fin'],
  ['bien mûre, pelée et coupée en petits dés', 'bien mûres, pelées et coupées en petits dés'],
];

test.each(PAIRS)('the plural of "%s" is "%s"', (singular, plural) => {
  expect(inflectFrenchNote(singular, true)).toBe(plural);
});

test.each(PAIRS)('"%s" is the singular of "%s"', (singular, plural) => {
  expect(inflectFrenchNote(plural, false)).toBe(singular);
});

test.each(['en tranches fines et longues', 'jaunes seulement', ''])('"%s" is unchanged', (note) => {
  expect(inflectFrenchNote(note, false)).toBe(note);
});
