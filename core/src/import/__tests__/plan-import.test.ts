import { expect, test } from 'vitest';
import { createDraft } from '../../../../test/support/drafts';
import { dictionary } from '../../../../test/support/fixtures';
import { parseImport, planImport, writeCsv } from '..';

const draft = createDraft({ ingredients: [{ key: 'rice', quantity: 400, unit: 'g' }] });
const stored = { recipe: { ...draft, status: 'draft', revision: 1 } };
const exportedText = writeCsv([draft], dictionary, 'fr');

const parseRow = (text) => parseImport(text, dictionary, 'export.csv').recipes[0];

test('an update of an amount in one language is refused with its cause', () => {
  const row = parseRow(exportedText.replace(/400(?=\sg de)/, '500'));
  expect(planImport(row, stored)).toEqual({ reason: 'languages_differ' });
});

test('an update of an amount in both languages is applied', () => {
  const row = parseRow(exportedText.replace(/400(?=\sg)/g, '500'));
  expect(planImport(row, stored)).toMatchObject({ draft: { ingredients: [{ quantity: 500 }] } });
});

test('a new recipe whose languages disagree is noted', () => {
  const row = parseRow('Title;Ingredients (fr);Ingredients (en)\nRiz;500 g de riz;400 g rice');
  expect(row.notes).toEqual(['languages_differ']);
});
