import { describe, expect, test } from 'vitest';
import { readCatalogue } from '../../../../scripts/catalogue/read-catalogue';
import { createDraft, readSample } from '../../../../test/support/drafts';
import { normalizeDraft } from '../../editor';
import { parseImport, writeCsv, writeJsonLd } from '..';

const { dictionary, recipes } = readCatalogue();

const parseDrafts = (text: string) =>
  parseImport(text, dictionary, 'file').recipes.map(({ draft }) => draft);

describe.each([
  ['French CSV', (drafts) => writeCsv(drafts, dictionary, 'fr')],
  ['English JSON-LD', (drafts) => writeJsonLd(drafts, dictionary, 'en')],
])('%s imports back the same', (_format, writeFile) => {
  test.each([
    ['for the whole catalogue', recipes.map(normalizeDraft)],
    ['for incomplete drafts', parseDrafts(readSample('recipes.json'))],
    ['for text that looks like a formula', [createDraft({ title: { fr: '=A1', en: "'=A1" } })]],
    [
      'for a step that lacks one language',
      [
        createDraft({
          steps: [
            { text: { fr: '', en: 'Rinse.' } },
            { text: { fr: 'Cuisez.', en: '' }, for_starch: true },
          ],
        }),
      ],
    ],
  ])('%s', (_case, drafts) => {
    expect(parseDrafts(writeFile(drafts))).toEqual(drafts);
  });
});
