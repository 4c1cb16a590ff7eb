import { describe, expect, it } from 'vitest';
import { splitPhrases } from '../language/phrase-matcher';
import { isContentWord, tokenizeName } from '../language/tokenize';
import { INTENT_PHRASES } from '../vocabulary/intents';
import { listCandidateIds, sendMessage } from './fixture';

describe('a request inside a story', () => {
  it.each([
    ['a surplus', 'my neighbour gave me too much okra, any idea?'],
    ['hunger', 'la faim va me tuer, je prépare quoi avec du gombo'],
    ['the time of a purchase', 'j’ai acheté du gombo ce matin, une recette'],
    ['a storage location', 'I have okra in the freezer'],
    ['fear of waste', 'I have okra and I don’t want it to spoil'],
    ['a digression', 'I am stuck in traffic so what can I cook with okra'],
    ['a sleeping baby', 'le bébé dort donc je veux un plat avec du gombo'],
    ['slang', 'okra dey yanfu yanfu gidigba'],
  ])('is not misled by %s', async (_, text) => {
    expect(listCandidateIds(await sendMessage(text))).toEqual(['ci-garba', 'eg-bamia']);
  });

  it('reads a refusal after a suggestion as an amendment', async () => {
    const { state } = await sendMessage('un plat avec du gombo');
    expect((await sendMessage('enlève oignon dedans', { previous: state })).recipeIds).toEqual([
      'eg-bamia',
    ]);
  });
});

describe('follow-ups', () => {
  it('keeps the constraints after a comparative', async () => {
    const { state } = await sendMessage('a Malian dish');
    expect((await sendMessage('something cheaper', { previous: state })).recipeIds).toEqual([
      'ml-mafe',
    ]);
  });

  it('ignores the story around "a different one"', async () => {
    const { state } = await sendMessage('dinner ideas');
    const answer = await sendMessage('they grumbled loudly at supper so look for a different one', {
      previous: state,
    });
    expect(answer.state.seenIds).toHaveLength(6);
  });
});

describe('requests for a substitute', () => {
  it.each([
    'the recipe calls for peanut paste and I have run out',
    'pas de pâte d’arachide pour mon mafé',
    'is there anything that gives the same taste as peanut paste?',
    'et si je n’ai pas de pâte d’arachide ?',
  ])('answers "%s"', async (text) => {
    expect((await sendMessage(text)).text).toContain('tahini');
  });
});

describe('questions with no dedicated entry', () => {
  it.each([
    ['my ravitoto is watery', 'Reduce it.'],
    ['okra, never heard of it', 'Okra (“gombo” in French)'],
    ['25 cl in ml', '25 cl is 250 ml.'],
    ['2 cups of rice in grams', 'about 380 g'],
    ['difference between yassa and garba', 'Yassa (Senegal): A dish.\nGarba'],
    ['how long do I cook okra?', 'Cook the okra for 10 min.'],
  ])('answers "%s"', async (text, expectedText) => {
    expect((await sendMessage(text)).text).toContain(expectedText);
  });

  it.each([
    ['a fraction', '1/2 cup of rice in grams'],
    ['a hazard that the entry ignores', 'how long does rice keep in a power cut?'],
    ['a remark on a food', 'the okra looks weird lately'],
  ])('does not guess at %s', async (_, text) => {
    expect((await sendMessage(text)).kind).toBe('unknown');
  });
});

describe('INTENT_PHRASES', () => {
  // "AVC" is also the SMS spelling of "avec".
  it.each(['medical', 'off_topic'] as const)(
    'has no %s phrase that reduces to stop words',
    (intent) => {
      const phrases = splitPhrases(INTENT_PHRASES[intent]);
      expect(phrases.filter((phrase) => !tokenizeName(phrase).some(isContentWord))).toEqual([]);
    },
  );
});
