import { describe, expect, it } from 'vitest';
import { createRandom } from '../../random';
import { toRecipeCard } from '../../schemas/recipe';
import { createRecipe, dictionary, listCandidateIds, sendMessage } from './fixture';

describe('familiar dishes', () => {
  it.each(['a', 'b', 'c'])('lead the cards with seed %s', async (seed) => {
    const { recipeIds } = await sendMessage('dinner ideas', {
      favouriteCountries: ['CI'],
      favouriteIds: new Set(['eg-bamia']),
      random: createRandom(seed),
    });
    expect(recipeIds.slice(0, 2).sort()).toEqual(['ci-garba', 'eg-bamia']);
  });
});

describe('a bare dish name', () => {
  const cards = [
    createRecipe('gh-jollof', 'Ghana jollof', 60, ['rice'], { aliases: ['jollof'] }),
    createRecipe('ng-jollof-rice', 'Nigerian jollof rice', 60, ['rice']),
  ].map(toRecipeCard);
  const catalogue = { cards, cardsById: new Map(cards.map((card) => [card.id, card])), dictionary };

  it('gives the signature version first', async () => {
    expect((await sendMessage('jollof', { catalogue })).recipeIds[0]).toBe('ng-jollof-rice');
  });

  it('gives the version of the household’s country before that', async () => {
    const { recipeIds } = await sendMessage('jollof', { catalogue, favouriteCountries: ['GH'] });
    expect(recipeIds[0]).toBe('gh-jollof');
  });
});

describe('a Sunday dish', () => {
  it('has only festive candidates', async () => {
    expect(listCandidateIds(await sendMessage('Sunday dish'))).toEqual(['sn-thieboudienne']);
  });

  it('offers an everyday dish when no festive one fits', async () => {
    expect(await sendMessage('a Malian Sunday dish')).toMatchObject({
      kind: 'no_match',
      state: { offer: 'isFestive' },
    });
  });

  it('drops the festive filter on "yes"', async () => {
    const { state } = await sendMessage('a Malian Sunday dish');
    expect((await sendMessage('yes', { previous: state })).recipeIds).toEqual(['ml-mafe']);
  });
});
