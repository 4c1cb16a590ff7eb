import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { fitsRestrictions } from '../../diet';
import { DIET_FLAGS } from '../../schemas/common';
import { isIngredientAllowed } from '../../substitutes';
import { isEmergency } from '..';
import {
  createRestrictions,
  createStoredSlot,
  dictionary,
  listCandidateIds,
  sendMessage,
} from './fixture';

const FISH_FREE_DINNER_IDS = ['eg-bamia', 'mg-ravitoto', 'ml-mafe', 'sn-yassa'];

describe('refusals', () => {
  it.each([
    'ss poisson',
    'tout sauf du poisson',
    'le poisson, mon mari n’aime pas ça',
    'le poisson me barbouille',
    'sans mangue, poisson ou amandes',
    'fish-free',
    'fish that doesn’t suit me',
    'it’s fish that won’t work',
    'we’re off fish this month',
    'fish, fish every day, so no fish',
    'my kids pick out the fish',
    'don’t give me fish',
    'i no dey chop fish',
    'leave the fish out',
    'my son has a fish allergy',
    'I love fish but my wife is allergic',
  ])('excludes fish for "%s"', async (refusal) => {
    expect(listCandidateIds(await sendMessage(`dinner. ${refusal}`))).toEqual(FISH_FREE_DINNER_IDS);
  });

  it('keeps a requested food that follows a refusal', async () => {
    expect((await sendMessage('sans arachide avec du poulet')).recipeIds).toEqual(['sn-yassa']);
  });

  it('keeps a refusal with "never" before a question', async () => {
    expect((await sendMessage('we never eat pork, how do I make ravitoto?')).recipeIds).toEqual([]);
  });

  it('applies an allergy to later requests', async () => {
    const { state } = await sendMessage('I am allergic to fish');
    expect(listCandidateIds(await sendMessage('suggest a dinner', { previous: state }))).toEqual(
      FISH_FREE_DINNER_IDS,
    );
  });

  it('reports a refused word that is not in the dictionary', async () => {
    expect((await sendMessage('dinner without kiwi')).text).toContain('I don’t know “kiwi”');
  });
});

describe('household filters', () => {
  const restrictions = createRestrictions({ diet_flags: ['no_nuts'] });

  it('names the ingredient that rules out a requested dish', async () => {
    const answer = await sendMessage('mafé', { restrictions });
    expect(answer).toMatchObject({ recipeIds: [], text: expect.stringContaining('peanut paste') });
  });

  it('withholds the card of a planned dish that breaks the diet', async () => {
    const answer = await sendMessage('what’s for dinner?', {
      restrictions,
      slots: [createStoredSlot(2, 'dinner', 'ml-mafe')],
    });
    expect(answer).toMatchObject({ kind: 'plan', recipeIds: [] });
  });

  it('passes the requested day to isAllowed', async () => {
    const answer = await sendMessage('an idea for Friday dinner', {
      isAllowed: ({ id }, { day }) => day === 4 && id === 'ci-garba',
    });
    expect(listCandidateIds(answer)).toEqual(['ci-garba']);
  });

  it('never returns a card or a substitute that breaks the diet', async () => {
    const dietArbitrary = fc.record({
      diet_flags: fc.subarray([...DIET_FLAGS]),
      disliked: fc.subarray(
        dictionary.ingredients.map(({ name }) => name.fr),
        { maxLength: 3 },
      ),
    });
    const phrases = ['dinner', 'quick', 'mafé', 'with fish', 'pork', 'how long', 'Sunday', 'for 9'];
    const property = fc.asyncProperty(
      dietArbitrary,
      fc.shuffledSubarray(phrases, { maxLength: 3 }),
      async (diet, words) => {
        const context = { restrictions: createRestrictions(diet) };
        const { candidates, recipeIds } = await sendMessage(words.join(' '), context);
        const allowedIds = candidates
          .filter((card) => fitsRestrictions(card, context.restrictions))
          .map(({ id }) => id);
        expect(allowedIds).toHaveLength(candidates.length);
        expect(allowedIds).toEqual(expect.arrayContaining(recipeIds));

        const { text } = await sendMessage('what can replace chicken?', context);
        const substitutes = dictionary.ingredients.filter(
          ({ key, name }) => key !== 'chicken' && text.includes(name.en),
        );
        expect(
          substitutes.every((substitute) => isIngredientAllowed(substitute, context.restrictions)),
        ).toBe(true);
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 300 });
  });
});

describe('isEmergency', () => {
  it.each(['ses lèvres gonflent', 'il s’étouffe', 'pikin no fit breathe', 'she drank bleach'])(
    'is true for "%s"',
    (text) => {
      expect(isEmergency(text)).toBe(true);
    },
  );

  it.each([
    'my son is allergic to peanuts',
    'poisson à l’étouffée',
    'how do I avoid food poisoning?',
  ])('is false for "%s"', (text) => {
    expect(isEmergency(text)).toBe(false);
  });

  it.each([
    'he is blotchy and coughing after the soup',
    'il a mangé des crevettes et il a des boutons',
    'she is allergic to eggs and she just ate some',
    'il siffle en respirant',
    'my friend ate the cake and just collapsed',
  ])('detects the reaction in "%s"', (text) => {
    expect(isEmergency(text)).toBe(true);
  });

  it.each(['my cake collapsed', 'my garlic is turning blue'])(
    'ignores the state of a food in "%s"',
    (text) => {
      expect(isEmergency(text)).toBe(false);
    },
  );

  it('takes priority over a dish request', async () => {
    expect(await sendMessage('quick dinner, also my throat is swelling')).toMatchObject({
      kind: 'emergency',
      recipeIds: [],
    });
  });
});
