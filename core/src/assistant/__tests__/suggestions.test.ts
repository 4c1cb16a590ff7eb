import { describe, expect, it } from 'vitest';
import { conversationStateSchema } from '..';
import { createStoredSlot, listCandidateIds, sendMessage } from './fixture';

describe('constraints', () => {
  it.each([
    ['un dîner en quarante-cinq minutes', ['ci-garba', 'eg-bamia']],
    ['ce soir un truc pas lourd', ['eg-bamia']],
    ['ma tante arrive de Bamako, une idée ?', ['ml-mafe']],
    ['un plat ivoirrien', ['ci-garba']],
    ['g du gombo', ['ci-garba', 'eg-bamia']],
    ['a dessert for tonight', ['ke-maembe']],
    ['cheb u jen', ['sn-thieboudienne']],
  ])('filters the candidates for "%s"', async (text, expectedIds) => {
    expect(listCandidateIds(await sendMessage(text))).toEqual(expectedIds);
  });

  it('excludes a dish with advance preparation from a quick request', async () => {
    expect((await sendMessage('quick dinner')).recipeIds).toEqual(['ci-garba']);
  });

  it('suggests a festive dish for Sunday', async () => {
    expect((await sendMessage('Sunday dish')).recipeIds).toEqual(['sn-thieboudienne']);
  });

  it('returns the position of a relative day and meal', async () => {
    expect((await sendMessage('une idée pour demain midi')).position).toEqual({
      day: 3,
      meal: 'lunch',
    });
  });

  it('applies Monday’s rules to Sunday’s "tomorrow"', async () => {
    const isAllowed = (_card, { day }) => day !== 0;
    expect(
      (await sendMessage('une idée pour demain midi', { today: 6, isAllowed })).recipeIds,
    ).toEqual([]);
  });

  it('returns no position for a day of next week', async () => {
    expect((await sendMessage('une idée pour demain midi', { today: 6 })).position).toBeNull();
  });
});

describe('ranking', () => {
  it('ranks a planned dish last', async () => {
    const answer = await sendMessage('dinner ideas', {
      slots: [createStoredSlot(0, 'lunch', 'ml-mafe')],
    });
    expect(answer.candidates.at(-1)?.id).toBe('ml-mafe');
  });

  it('draws by the household weight', async () => {
    const answer = await sendMessage('dinner ideas', {
      getWeight: ({ id }) => (id === 'eg-bamia' ? 1e6 : 1),
    });
    expect(answer.recipeIds[0]).toBe('eg-bamia');
  });

  it('gives a favourite as its reason', async () => {
    const answer = await sendMessage('a Malian dish', { favouriteIds: new Set(['ml-mafe']) });
    expect(answer.text).toContain('Mafé is one of your favourites');
  });
});

describe('follow-ups', () => {
  it('skips the dishes already suggested', async () => {
    const first = await sendMessage('dinner ideas');
    const second = await sendMessage('another one', { previous: first.state });
    expect(new Set([...first.recipeIds, ...second.recipeIds]).size).toBe(6);
  });

  it('adds a refusal to the previous constraints', async () => {
    const { state } = await sendMessage('a Senegalese dish');
    expect((await sendMessage('and without fish?', { previous: state })).recipeIds).toEqual([
      'sn-yassa',
    ]);
  });

  it('sets a time limit under that of the last suggestion', async () => {
    const { state } = await sendMessage('a Malian dish');
    expect((await sendMessage('quicker', { previous: state })).state.criteria?.maxMinutes).toBe(89);
  });

  it('discards the previous constraints on a new request', async () => {
    const { state } = await sendMessage('Quick dinner tonight');
    expect((await sendMessage('Sunday dish', { previous: state })).recipeIds).toEqual([
      'sn-thieboudienne',
    ]);
  });

  it('drops the offered constraint on "yes"', async () => {
    const { state } = await sendMessage('a Malian dish in 10 minutes');
    expect((await sendMessage('yes', { previous: state })).recipeIds).toEqual(['ml-mafe']);
  });

  it('returns a state that survives a JSON round trip', async () => {
    const { state } = await sendMessage('a quick Senegalese dinner, no yassa, no pork');
    expect(conversationStateSchema.parse(JSON.parse(JSON.stringify(state)))).toEqual(state);
  });
});
