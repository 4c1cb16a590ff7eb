import { describe, expect, it } from 'vitest';
import { createKnowledgeBase, knowledgeEntrySchema } from '..';
import { listCandidateIds, sendMessage } from './fixture';

describe('a strong signal among unknown words', () => {
  it.each([
    ['a time limit', 'les minots braillent, qu’est-ce qui se boucle en 25 minutes ?'],
    ['a dish name', 'can you unearth that garba thingamajig my barber raves over'],
  ])('suggests a dish for %s', async (_, text) => {
    expect((await sendMessage(text)).recipeIds).toContain('ci-garba');
  });

  it('gives the duration of a named dish', async () => {
    const answer = await sendMessage('ballpark how long would garba realistically shackle me');
    expect(answer.text).toBe('Garba takes 25\u00a0min.');
  });

  it('defines the food that follows "what is"', async () => {
    const answer = await sendMessage('what is the okra that Malians put in rice');
    expect(answer.text).toContain('“gombo” in French');
  });

  it('defines the only food before "what is it"', async () => {
    const answer = await sendMessage('spotted okra at the deli, what is it exactly');
    expect(answer.text).toContain('“gombo” in French');
  });

  it('suggests nothing when an unknown verb may refuse a food', async () => {
    const { state } = await sendMessage('dinner ideas');
    const answer = await sendMessage('the littlest is finicky, can you axe the onions?', {
      previous: state,
    });
    expect(answer.recipeIds).toEqual([]);
  });

  it('answers the clause that asks', async () => {
    const answer = await sendMessage('my flatmate is so bitter, how long does rice keep?');
    expect(answer.text).toBe('In the fridge, 24 h.');
  });

  it.each([
    'can I reach the stadium in 20 minutes?',
    'qu’est-ce qu’on peut visiter au Mali avec les enfants',
    'is garba safe?',
  ])('does not guess for "%s"', async (text) => {
    expect((await sendMessage(text)).kind).toBe('unknown');
  });
});

describe('a missing food with a question', () => {
  it.each([
    'my peanut paste don finish, wetin i fit use',
    'je veux arrêter la pâte d’arachide, je mets quoi ?',
  ])('gives a substitute for "%s"', async (text) => {
    expect((await sendMessage(text)).text).toContain('tahini');
  });
});

describe('spelling corrections', () => {
  it('keeps a word where no food is expected', async () => {
    const { state } = await sendMessage('this chicden business wore me down, suggest a dinner');
    expect(state.criteria?.foodNames).toEqual([]);
  });

  it('corrects a word where a food is expected', async () => {
    const { state } = await sendMessage(
      'this business wore me down, suggest a dinner with chicden',
    );
    expect(state.criteria?.foodNames).toEqual(['chicken']);
  });

  it('corrects a refused food wherever it stands', async () => {
    const { state } = await sendMessage('suggest a dinner for my son, he hates that chicden');
    expect(state.criteria?.refusedNames).toEqual(['chicken']);
  });
});

describe('words that set no constraint', () => {
  it('keeps a food before a negated duration', async () => {
    const answer = await sendMessage('something with okra that won’t pass 30 minutes');
    expect(listCandidateIds(answer)).toEqual(['ci-garba']);
  });

  it('keeps a requested dish before a final "non"', async () => {
    expect((await sendMessage('montre moi le garba non')).recipeIds).toEqual(['ci-garba']);
  });

  it('refuses a dish before "non" in a clause of its own', async () => {
    const answer = await sendMessage('donne moi un dîner, le garba non');
    expect(answer.state.criteria?.refusedDishes).toHaveLength(1);
  });

  it('reads no side dish in "on the lighter side"', async () => {
    const answer = await sendMessage('something on the lighter side for lunch');
    expect(answer.recipeIds).toEqual(['eg-bamia']);
  });
});

describe('search in the answers', () => {
  const knowledge = createKnowledgeBase([
    knowledgeEntrySchema.parse({
      id: 'ripen',
      topic: 'technique',
      questions: ['Ripen quinces', 'Faire mûrir des coings'],
      fr: 'Enfermez-les, comme une mangue, dans un sac.',
      en: 'Shut them, like a mango, in a bag.',
    }),
  ]);

  it('finds a food that only the answer names', async () => {
    expect((await sendMessage('how do I ripen a mango?', { knowledge })).kind).toBe('knowledge');
  });

  it.each([
    ['another food', 'how do I ripen okra?'],
    ['a hazard that the entry ignores', 'how do I ripen a mouldy mango?'],
  ])('does not answer for %s', async (_, text) => {
    expect((await sendMessage(text, { knowledge })).kind).toBe('unknown');
  });
});

describe('"which"', () => {
  const knowledge = createKnowledgeBase([
    knowledgeEntrySchema.parse({
      id: 'choose_mango',
      topic: 'market',
      questions: ['Choose a mango', 'Choisir une mangue'],
      fr: 'Prenez-la souple.',
      en: 'Take a supple one.',
    }),
  ]);

  it('asks for a choice before a food', async () => {
    expect((await sendMessage('which mango?', { knowledge })).kind).toBe('knowledge');
  });

  it('asks for no choice before another noun', async () => {
    expect((await sendMessage('which bird pecks mango?', { knowledge })).kind).toBe('unknown');
  });
});
