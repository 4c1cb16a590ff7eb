import { describe, expect, it } from 'vitest';
import { createRandom } from '../../random';
import { createRestrictions, sendMessage } from './fixture';

const pickFirstVariant = (): number => 0;

describe('the text of a suggestion', () => {
  it('restates the diet, the time and the household', async () => {
    const { text } = await sendMessage('un plat en 45 minutes', {
      locale: 'fr',
      restrictions: createRestrictions({ diet_flags: ['no_pork'] }),
      isAllowed: ({ dish_type }) => dish_type === 'main',
      random: pickFirstVariant,
    });
    expect(text).toBe(
      'Bien sûr\u00a0! Voici deux plats sans porc, prêts en 45 minutes pour vous quatre.',
    );
  });

  it.each([
    ['un plat ivoirien avec des oignons', 'un plat de Côte d’Ivoire à base d’oignon'],
    ['un plat malien pour demain soir', 'un plat du Mali pour demain soir'],
    ['un dîner sans poisson ni arachide', 'sans poisson ni arachide'],
    ['un dîner, pas de yassa', 'J’ai laissé de côté Yassa.'],
  ])('restates "%s"', async (request, expectedText) => {
    expect((await sendMessage(request, { locale: 'fr' })).text).toContain(expectedText);
  });

  it('varies between replies', async () => {
    const answers = await Promise.all(
      ['a', 'b', 'c', 'd'].map((seed) =>
        sendMessage('a Malian dish', { random: createRandom(seed) }),
      ),
    );
    expect(new Set(answers.map(({ text }) => text)).size).toBeGreaterThan(1);
  });
});
