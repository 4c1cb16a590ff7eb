import { describe, expect, it } from 'vitest';
import { checkKnowledge, type KnowledgeEntry } from '..';
import {
  createRestrictions,
  createStoredSlot,
  dictionary,
  knowledge,
  sendMessage,
} from './fixture';

describe('plan questions', () => {
  const slots = [
    createStoredSlot(3, 'dinner', 'ml-mafe'),
    createStoredSlot(4, 'dinner', 'ci-garba'),
  ];

  it('reports the dish of a slot', async () => {
    expect(await sendMessage('what’s for dinner on Thursday?', { slots })).toMatchObject({
      kind: 'plan',
      text: 'Thursday, dinner: Mafé (1\u00a0h\u00a030).',
      recipeIds: ['ml-mafe'],
    });
  });

  it('stays on the plan in a follow-up', async () => {
    const { state } = await sendMessage('on mange quoi jeudi soir ?', { slots });
    expect(await sendMessage('et vendredi ?', { slots, previous: state })).toMatchObject({
      kind: 'plan',
      recipeIds: ['ci-garba'],
    });
  });

  it('finds the slot of a named dish', async () => {
    expect((await sendMessage('when are we having garba?', { slots })).position).toEqual({
      day: 4,
      meal: 'dinner',
    });
  });

  it('suggests dishes for an empty slot', async () => {
    expect((await sendMessage('what’s for lunch?', { slots })).kind).toBe('suggestion');
  });
});

describe('recipe questions', () => {
  it.each([
    [
      'how long does yassa take?',
      'Yassa takes 30\u00a0min. You also need to start 8\u00a0h ahead.',
    ],
    ['how much rice for mafé for nine?', 'Mafé for 9: rice (900 g).'],
    ['does mafé contain peanuts?', 'Yes, Mafé contains peanut paste.'],
    ['is mafé peanut-free?', 'Mafé contains peanut paste.'],
    ['combien de riz pour un mafé pour 8 ?', 'Mafé for 8: rice (800 g).'],
  ])('answers "%s"', async (text, expectedText) => {
    expect((await sendMessage(text)).text).toBe(expectedText);
  });

  it('resolves an ordinal against the last list', async () => {
    const { state, recipeIds } = await sendMessage('dinner ideas');
    expect(
      (await sendMessage('how long does the second take?', { previous: state })).recipeIds,
    ).toEqual([recipeIds[1]]);
  });
});

describe('knowledge questions', () => {
  it('matches a phrasing that no entry lists', async () => {
    expect((await sendMessage('my stew is watery')).text).toBe('Reduce it. Or add almonds.');
  });

  it('drops an option that breaks the diet', async () => {
    const restrictions = createRestrictions({ diet_flags: ['no_nuts'] });
    expect((await sendMessage('my stew is watery', { restrictions })).text).toBe('Reduce it.');
  });

  it.each(['how long does chicken keep?', 'can I freeze rice?', 'will it snow in Bamako?'])(
    'does not guess for "%s"',
    async (text) => {
      expect((await sendMessage(text)).kind).toBe('unknown');
    },
  );

  it('requests the medical note for a medical diet', async () => {
    expect(await sendMessage('I am diabetic, can I eat mafé?')).toMatchObject({
      kind: 'medical',
      needsMedicalNote: true,
    });
  });
});

describe('checkKnowledge', () => {
  const checkEntry = (fields: Partial<KnowledgeEntry>): string[] => {
    const entry: KnowledgeEntry = {
      id: 'too_salty',
      topic: 'rescue',
      questions: ['Sauce trop salée', 'Too much salt'],
      fr: 'Diluez.',
      en: 'Dilute it.',
      options: [],
    };
    return checkKnowledge([...knowledge.entries, { ...entry, ...fields }], dictionary);
  };

  it('accepts valid entries', () => {
    expect(checkEntry({})).toEqual([]);
  });

  it.each([
    ['duplicate id', { id: 'too_thin' }],
    ['numbers differ', { en: 'Dilute it for 5 min.' }],
    ['must be in an option', { en: 'Add pork.' }],
    ['no term but a food', { questions: ['Too much salt', 'Is the okra ready?'] }],
    ['matches too_thin', { questions: ['Too much salt', 'Watery sauce'] }],
  ])('reports "%s"', (expectedFault, fields) => {
    expect(checkEntry(fields)).toEqual([expect.stringContaining(expectedFault)]);
  });
});
