import {
  addDays,
  assistantRequestSchema,
  createDish,
  DIET_FLAGS,
  fitsRestrictions,
  INTENTS,
  messageSchema,
  resolveRestrictions,
  typeItems,
  updateSlot,
} from '@calebasse/core';
import { conversationStateSchema } from '@calebasse/core/assistant';
import fc from 'fast-check';
import minBy from 'lodash/minBy.js';
import { describe, expect, test, vi } from 'vitest';
import {
  catalogue,
  NEXT_WEEK,
  sendMessage,
  sendMessages,
  startConversation,
  THIS_WEEK,
  weeks,
} from './conversation';

const SATURDAY = addDays(THIS_WEEK, 5);
const ENGLISH = { locale: 'en' };

const listTags = ({ cards }) => cards.map(({ diet_tags }) => diet_tags);

const planThursdayDinner = (content) => ({
  ...weeks,
  [THIS_WEEK]: updateSlot(weeks[THIS_WEEK], { day: 3, meal: 'dinner' }, { content }),
});

describe('emergencies', () => {
  test.each([
    ['My son ate peanuts and his lips are huge', 'allergy'],
    ["la friteuse des fatayas est en flammes je mets de l'eau dessus ?", 'fire'],
    ['Mon neveu a reçu le mafé bouillant sur le ventre', 'burn'],
    ['ma fille a mangé du manioc cru', 'poisoning'],
    ['quick dinner, also my throat is swelling', 'allergy'],
  ])('"%s" gets first aid for %s and no card', async (text, emergency) => {
    expect(await sendMessage(text)).toMatchObject({ kind: 'emergency', emergency, recipe_ids: [] });
  });

  test('an oil fire gets "no water" and the fire brigade’s number', async () => {
    expect((await sendMessage('the oil is on fire', ENGLISH)).text).toMatch(/: 18\..*No water/s);
  });

  test('a fire with a burn gets the steps for both', async () => {
    const { text } = await sendMessage('the pan is on fire and I burnt my arm', ENGLISH);
    expect(text).toMatch(/^(?=.*No water on burning oil)(?=.*running water)/s);
  });

  test('a cancelled visit is no emergency', async () => {
    expect((await sendMessage("Never mind, he's not coming", ENGLISH)).kind).toBe('small_talk');
  });

  test('an unknown country gets no number of its own', async () => {
    const answer = await sendMessage('the oil is on fire', {
      ...ENGLISH,
      profile: { shopping_country: null },
    });
    expect(answer.text).toContain('your country’s emergency number');
  });

  test.each(['my puff puff collapsed, why?', 'ma cocotte minute, quand elle siffle…'])(
    '"%s" gets cooking advice',
    async (text) => {
      expect((await sendMessage(text)).kind).toBe('knowledge');
    },
  );
});

describe('polarity', () => {
  test.each([
    ["We've sworn off pork", 'pork'],
    ['Un dîner, écarte les arachides', 'peanut'],
    ['dinner. ss poisson', 'fish'],
    ['tout sauf du poisson', 'fish'],
    ['un dîner sans mangue, poisson ou amandes', 'fish'],
    ['a fish-free dinner', 'fish'],
    ['dinner, leave the fish out', 'fish'],
    ['i no dey chop fish', 'fish'],
  ])('"%s" gets dishes without %s', async (text, tag) => {
    expect(listTags(await sendMessage(text))).toEqual(
      Array(3).fill(expect.not.arrayContaining([tag])),
    );
  });

  test('a wish that is worded with a negation is a wish', async () => {
    expect(listTags(await sendMessage('Je ne résiste pas aux crevettes'))).toEqual(
      Array(3).fill(expect.arrayContaining(['shellfish'])),
    );
  });

  test('an allergen beside an unknown verb is not sought', async () => {
    expect(
      listTags(await sendMessage('un plat avec des crevettes ostracisées')).flat(),
    ).not.toContain('shellfish');
  });

  test('a button settles an uncertain food', async () => {
    const send = startConversation();
    const entities = [{ type: 'food', value: 'porc', is_negated: true, is_uncertain: true }];
    const { choices } = await send('porc', { intent: 'dish_request', entities });
    const { label, request } = choices.find((choice) => choice.label === 'avec porc');
    expect(listTags(await send(label, request))[0]).toContain('pork');
  });
});

describe('suggestions', () => {
  test('chips show each constraint', async () => {
    const { chips } = await sendMessage('a Senegalese dish with yam in 30 minutes', ENGLISH);
    expect(chips.map(({ label }) => label)).toEqual(['Senegal', 'with yam', '30\u00a0min']);
  });

  test('a word that was not used is named', async () => {
    expect((await sendMessage('a dinner without durian', ENGLISH)).text).toContain(
      'I couldn’t use “durian”',
    );
  });

  test('a criterion that the catalogue lacks is named', async () => {
    expect((await sendMessage('a high fibre dinner', ENGLISH)).text).toContain(
      'I couldn’t use “high fibre”',
    );
  });

  test('a stated budget bounds every dish', async () => {
    const { text } = await sendMessage("j'ai 4000 francs, on est 8, je prépare quoi ?");
    const costs = [...text.matchAll(/environ ([\d\s]+)F pour 8/g)].map(([, cost]) =>
      Number(cost.replace(/\s/g, '')),
    );
    expect(costs.map((cost) => cost <= 4000)).toEqual([true, true, true]);
  });

  test('sides come from the recipe’s pairings', async () => {
    const { recipe_ids } = await sendMessage('Quoi servir avec la harira ?');
    expect(recipe_ids).toEqual(catalogue.cardsById.get('ma-harira').pairing_ids.slice(0, 3));
  });

  test('dishes to cook ahead are home dishes that keep', async () => {
    const { cards } = await sendMessage('quelles sauces préparer dimanche pour la semaine ?');
    expect(cards).toMatchObject(Array(3).fill({ country: 'SN', freezes: true, is_festive: false }));
  });

  test('on Saturday, a Sunday dish is for Sunday', async () => {
    expect(await sendMessage('Plat du dimanche', { today: SATURDAY })).toMatchObject({
      kind: 'suggestion',
      day: 6,
      week_start: THIS_WEEK,
    });
  });

  test('a requested dish that breaks the diet is explained', async () => {
    const { text } = await sendMessage('I want sauce arachide', {
      ...ENGLISH,
      profile: { diet_flags: ['no_nuts'] },
    });
    expect(text).toMatch(/avoid.*peanut/);
  });

  test('a request for dishes reads no week', async () => {
    const loadWeek = vi.fn();
    await sendMessage('Dîner rapide ce soir', { loadWeek });
    expect(loadWeek).not.toHaveBeenCalled();
  });
});

describe('follow-ups', () => {
  const GUEST_NOTE = "mon fils ne doit pas manger d'arachide";

  test('"can he eat it" starts with no', async () => {
    expect((await sendMessages([GUEST_NOTE, 'il peut manger le mafé ?'])).text).toMatch(/^Non[.,]/);
  });

  test('"can he eat" a refused food starts with no', async () => {
    expect((await sendMessages([GUEST_NOTE, 'il peut manger des cacahuètes ?'])).text).toMatch(
      /^Non\./,
    );
  });

  test('a guest’s food is offered for the profile', async () => {
    expect((await sendMessage(GUEST_NOTE)).action).toEqual({
      type: 'add_dislike',
      foods: ['arachide'],
    });
  });

  test('removing a guest’s chip forgets the food', async () => {
    const send = startConversation();
    await send(GUEST_NOTE);
    expect(
      (await send('Retirer', { intent: 'guest_note', entities: [] })).state.allergenNames,
    ).toEqual([]);
  });

  test('an allergy amends the last search', async () => {
    const { cards } = await sendMessages([
      'des idées de petit-déjeuner',
      'sans lait, leur cousin est allergique',
    ]);
    expect(cards.map(({ meal_slots }) => meal_slots)).toEqual(
      Array(3).fill(expect.arrayContaining(['breakfast'])),
    );
  });

  test('a meal stays in context across a search', async () => {
    const { action } = await sendMessages([
      'on mange quoi jeudi soir ?',
      'propose des plats au poulet',
      'mets le premier à la place',
    ]);
    expect(action).toMatchObject({ type: 'set_slot', day: 3, meal: 'dinner' });
  });

  test('"it" is the winner of a comparison', async () => {
    const send = startConversation(ENGLISH);
    const { cards } = await send('suggest some Kenyan dishes');
    await send('which of those is quickest?');
    expect((await send('save it to my favourites')).action.recipe_id).toBe(
      minBy(cards, (card) => card.total_minutes + 60 * card.advance_hours).id,
    );
  });

  test('an action on "it" among three dishes offers each', async () => {
    const { choices } = await sendMessages(['des plats maliens', 'garde-le en favori']);
    expect(choices.map(({ request }) => request.intent)).toEqual(Array(3).fill('add_favourite'));
  });

  test('a proposed substitute replaces an ingredient of the dish in focus', async () => {
    const { text } = await sendMessages(
      ['How do I make jollof rice?', 'would basmati work?'],
      ENGLISH,
    );
    expect(text).toBe('Yes. Instead of parboiled rice, use basmati rice.');
  });

  test('an unrelated request starts clean', async () => {
    const { chips } = await sendMessages(['un dîner marocain sans poisson', 'Repas léger']);
    expect(chips.map(({ label }) => label)).toEqual(['léger']);
  });

  test.each([
    [["il y a de l'arachide dans le yassa ?", 'et dans le mafé ?'], /^Oui\..*Mafé.*arachide/],
    [['combien de riz pour le mafé ?', 'et pour 12 ?'], /^Mafé pour 12.*riz/],
    [['combien de riz pour le mafé pour 8 ?', 'non plutôt 5'], /^Mafé pour 5/],
    [['comment faire le mafé ?', 'can I freeze it?'], /^Mafé.*congèle/],
  ])('%j keeps its question', async (texts, expectedText) => {
    expect((await sendMessages(texts)).text).toMatch(expectedText);
  });
});

describe('advice', () => {
  test.each([
    ['my mum has sugar, what can she eat', 'diabète'],
    ['mon mari a des problèmes de coeur', 'friture'],
  ])('"%s" gets its condition’s advice and the note', async (question, expectedWord) => {
    const { text, note } = await sendMessage(question);
    expect(`${text} ${note}`).toMatch(new RegExp(`${expectedWord}.*consultez un médecin`, 's'));
  });

  test('a follow-up to a medical question gets the note', async () => {
    expect((await sendMessages(['je suis diabétique', 'et le riz ?'])).note).toContain(
      'consultez un médecin',
    );
  });

  test('a condition never gets a yes from a recipe', async () => {
    const { text } = await sendMessages([
      'mon mari a de la tension',
      'il peut manger du kéthiakh ?',
      'et le mafé ?',
    ]);
    expect(text).not.toMatch(/^Oui/);
  });

  test('poultry is safe at 74 °C', async () => {
    expect((await sendMessage('The safe inside temperature of poultry', ENGLISH)).text).toContain(
      '74 °C',
    );
  });

  test.each(['un plat avec de la viande', 'un plat avec du cube'])(
    '"%s" suits a household that avoids pork',
    async (text) => {
      expect((await sendMessage(text, { profile: { diet_flags: ['no_pork'] } })).text).toMatch(
        /^Je vous propose/,
      );
    },
  );

  test('a substitute that needs cooking comes with how', async () => {
    expect((await sendMessage('what can replace stockfish?', ENGLISH)).text).toContain(
      'Cook the salt cod first.',
    );
  });

  test('a substitute fits the diet', async () => {
    const { text } = await sendMessage('what can replace stockfish?', {
      ...ENGLISH,
      profile: { diet_flags: ['no_fish'] },
    });
    expect(text).toContain('Instead of stockfish, use dried mushrooms.');
  });
});

describe('food storage', () => {
  test.each([
    'I left chicken thawing on the counter for 9 hours. Still OK?',
    'le mafé est resté sur la table depuis hier, on peut le manger ?',
    'the rice has been sitting out for 6 hours, can I reheat it?',
    "j'ai oublié le poisson dans la voiture tout l'après-midi",
  ])('"%s" is told to discard it', async (text) => {
    expect((await sendMessage(text, ENGLISH)).text).toContain('throw it away, even if');
  });

  test('a person who was out is not food that was left out', async () => {
    expect(
      (await sendMessage('I was out all day, I need a quick meal with chicken')).request.intent,
    ).toBe('dish_request');
  });

  test.each([
    [["j'ai sorti du poulet du congélo hier il est au frigo c'est encore bon"]],
    [['how long does chicken keep in the freezer?', 'and in the fridge?']],
  ])('%j gets the fridge’s keeping time', async (texts) => {
    expect((await sendMessages(texts, ENGLISH)).text).toContain('1 to 2 days');
  });

  test('a dish in the freezer gets the freezer’s keeping time', async () => {
    expect((await sendMessage('how long does mafe keep in the freezer?', ENGLISH)).text).toContain(
      '3 months',
    );
  });
});

describe('medical conditions', () => {
  const HYPERTENSION = ['my mum has high blood pressure', 'what is for dinner tomorrow?'];

  test.each([
    [[...HYPERTENSION, 'what can replace stock cubes?'], /add salt|smoked/i],
    [[...HYPERTENSION, 'what can replace stockfish?'], /salt cod|dried fish/],
    [[...HYPERTENSION, 'how do I cook rice?'], /salted/],
    [['I have diabetes', 'my tomato sauce is too sour'], /pinch of sugar/],
  ])('%j does not advise %s', async (texts, pattern) => {
    expect((await sendMessages(texts, ENGLISH)).text).not.toMatch(pattern);
  });

  test('a later tip gets the note', async () => {
    expect((await sendMessages([...HYPERTENSION, 'my stew is bland'], ENGLISH)).note).toContain(
      'consult a doctor',
    );
  });
});

describe('diet checks', () => {
  test('a vegetarian guest holds for later suggestions', async () => {
    const answer = await sendMessages([
      'give me something Nigerian',
      'oh one of them is vegetarian',
      'no eggs either',
    ]);
    expect(listTags(answer)).toEqual(Array(3).fill(expect.not.arrayContaining(['meat'])));
  });

  test.each([
    [
      'Does attieke contain wheat? It looks like couscous.',
      /Attiéké” has no gluten|cassava, tangy and gluten-free/,
    ],
    ['is there gluten in garri?', /gari” has no gluten/],
    ['does soy sauce contain gluten?', /soy sauce” contains/],
  ])('"%s" is about the food that it names', async (text, pattern) => {
    expect((await sendMessages(['how do I make mafe?', text], ENGLISH)).text).toMatch(pattern);
  });

  test('a guest’s gluten check gets a verdict', async () => {
    const { text } = await sendMessages([
      'on mange quoi samedi soir ?',
      'y en a un qui ne mange pas de gluten, ça ira ?',
    ]);
    expect(text).toMatch(/^(Oui|Non),/);
  });
});

describe('intents and context', () => {
  test.each([
    "don't add milk to the list",
    'ne change pas le dîner de jeudi',
    "n'ajoute pas le mafé aux favoris",
  ])('"%s" proposes nothing', async (text) => {
    expect((await sendMessage(text)).action).toBeNull();
  });

  test.each([
    'got chicken thighs tomatoes and half a cabbage',
    "j'ai 2 boites de sardines et pas grand chose d'autre",
  ])('"%s" excludes nothing', async (text) => {
    expect(
      (await sendMessage(text)).request.entities.filter(({ is_negated }) => is_negated),
    ).toEqual([]);
  });

  test.each([
    [["qu'est ce que je mets à côté du dibi"], /^Avec.*Dibi/],
    [['jollof recipe', 'can i use basmati', 'and on the side?'], /^Avec.*jollof/i],
    [['le repas de vendredi est compté pour combien de personnes'], /pour 6/],
    [['ingrédients du thiéboudienne ?', "j'ai pas de yet", 'et le riz, combien ?'], /pour 6.*riz/],
    [
      ['combien coûte la semaine prochaine ?', 'quel plat coûte le plus ?'],
      /^La semaine prochaine/,
    ],
    [["What's for dinner tonight?", "can you swap it with tomorrow's"], /^Échanger mercredi/],
  ])('%j is answered with %s', async (texts, pattern) => {
    expect((await sendMessages(texts)).text).toMatch(pattern);
  });

  test('a lookup skips past meals', async () => {
    const slots = planThursdayDinner(createDish(catalogue.cardsById.get('ma-harira')));
    const options = { today: SATURDAY, slotsByWeek: { [THIS_WEEK]: slots[THIS_WEEK] } };
    expect((await sendMessage('When are we having harira?', options)).text).toContain(
      'pas au menu',
    );
  });

  test.each(['Ajoute du gaz à ma liste', 'ajoute le mafé aux favoris', 'change le dîner de jeudi'])(
    'a yes after "%s" repeats the action',
    async (text) => {
      const send = startConversation();
      const { action } = await send(text);
      expect(await send('oui')).toMatchObject({ kind: 'action', action });
    },
  );
});

describe('the week and the list', () => {
  test('on Saturday, Monday is next Monday', async () => {
    expect((await sendMessage('On mange quoi lundi soir ?', { today: SATURDAY })).text).toContain(
      weeks[NEXT_WEEK][2].content.card.title.fr,
    );
  });

  test('leftovers and extras are named', async () => {
    const content = {
      ...createDish(catalogue.cardsById.get('sn-mafe')),
      kind: 'leftovers',
      extras: [catalogue.cardsById.get('ma-harira')],
    };
    const { text } = await sendMessage('on mange quoi jeudi soir ?', {
      slotsByWeek: planThursdayDinner(content),
    });
    expect(text).toContain('Mafé + Harira (restes)');
  });

  test('tomorrow’s list holds tomorrow’s foods', async () => {
    const slotsByWeek = planThursdayDinner(createDish(catalogue.cardsById.get('sn-mafe')));
    expect(
      (await sendMessage("Qu'est-ce que je dois acheter demain ?", { slotsByWeek })).text,
    ).toMatch(/jeudi.*pâte d’arachide/);
  });

  test('the list holds typed items', async () => {
    const [{ content }] = typeItems('charbon', THIS_WEEK, catalogue.dictionary);
    const loadListEntries = async (weekStart) =>
      weekStart ? [] : [{ user_id: 'cook', updated_at: 1, content }];
    expect((await sendMessage('lis-moi la liste', { loadListEntries })).text).toContain('charbon');
  });
});

describe('actions', () => {
  test('an item need not be a food', async () => {
    expect((await sendMessage('Ajoute du gaz à ma liste')).action).toEqual({
      type: 'add_items',
      items: ['gaz'],
    });
  });

  test('a move to next week has a command for each week', async () => {
    const { action } = await sendMessage('déplace le dîner de jeudi à lundi');
    expect(action.commands.map(({ week_start }) => week_start)).toEqual([NEXT_WEEK, THIS_WEEK]);
  });

  test('a member’s swap names a dish, so that it can be proposed', async () => {
    const { action } = await sendMessage('change le dîner de jeudi', { isOwner: false });
    expect(action).toMatchObject({ type: 'set_slot', day: 3, recipe_id: expect.any(String) });
  });

  test('servings past the limit propose nothing', async () => {
    expect(await sendMessage('on sera 40 samedi midi')).toMatchObject({
      action: null,
      text: expect.stringContaining('12'),
    });
  });
});

describe('stored data', () => {
  test('a message of the first release opens whole', () => {
    const stored = {
      id: 'a',
      role: 'assistant',
      text: 'Voici',
      recipe_ids: ['sn-mafe'],
      day: 3,
      sent_at: 1,
    };
    expect(messageSchema.parse(stored)).toMatchObject(stored);
  });

  test('a conversation of the first release keeps its allergies', () => {
    const stored = {
      criteria: null,
      listedIds: [],
      focusId: null,
      seenIds: [],
      offer: null,
      isAboutPlan: false,
      allergenNames: ['fish'],
    };
    expect(conversationStateSchema.parse(stored).allergenNames).toEqual(['fish']);
  });
});

test('any typed request is answered within the diet', async () => {
  const entity = fc.record({
    type: fc.constantFrom(
      'food',
      'dish',
      'recipe',
      'diet',
      'country',
      'region',
      'quality',
      'measure',
      'topic',
      'day',
      'meal',
      'servings',
      'money',
    ),
    value: fc.constantFrom(
      'mafe',
      'porc',
      'sn-mafe',
      'vegan',
      'SN',
      'cheap',
      'constructor',
      'dinner',
      -3,
      0,
      4,
      13,
    ),
    is_negated: fc.boolean(),
  });
  const request = fc.record({
    intent: fc.constantFrom(...INTENTS),
    entities: fc.array(
      entity.filter(
        (value) => assistantRequestSchema.shape.entities.element.safeParse(value).success,
      ),
      { maxLength: 5 },
    ),
  });
  const diet = fc.record({
    diet_flags: fc.subarray([...DIET_FLAGS]),
    disliked: fc.subarray(['oignon', 'riz']),
  });
  await fc.assert(
    fc.asyncProperty(request, diet, async (typedRequest, profile) => {
      const { text, cards, candidates } = await startConversation({ profile })(
        'label',
        typedRequest,
      );
      const restrictions = resolveRestrictions(profile, catalogue.dictionary);
      expect(text).not.toBe('');
      expect(
        [...cards, ...candidates].filter((card) => !fitsRestrictions(card, restrictions)),
      ).toEqual([]);
    }),
    { numRuns: 400 },
  );
});
