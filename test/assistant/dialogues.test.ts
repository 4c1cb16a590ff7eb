import { expect, test } from 'vitest';
import { NEXT_WEEK, sendMessage, sendMessages, startConversation } from './conversation';

const ENGLISH = { locale: 'en' };

test.each([
  [['recette du thiéboudienne', 'je mets le riz à quel moment'], /^Thiéboudienne, étape \d.*riz/],
  [['recette du mafé', 'redis moi l’étape 3'], /Mafé, étape 3/],
  [['ingrédients du mafé', 'divise tout par deux'], /Mafé pour 3/],
  [['il faut quoi pour un mafé pour 40', 'ça va me coûter combien'], /^Mafé pour 40.*environ/],
  [['recette du ndolé', 'je trouve pas les feuilles'], /épinards/],
  [
    ['le mafé prend combien de temps', 'et le yassa ?', 'lequel des deux revient moins cher'],
    /^Le moins cher.*Mafé.*Yassa/s,
  ],
])('%j is answered with %s', async (texts, pattern) => {
  expect((await sendMessages(texts)).text).toMatch(pattern);
});

test('"is there any?" looks for the food just named in the menu', async () => {
  const { kind, request } = await sendMessages([
    'mes enfants détestent le gombo',
    'il y en a la semaine prochaine ?',
  ]);
  expect(kind).toBe('plan');
  expect(request.entities).toContainEqual(
    expect.objectContaining({ type: 'food', value: 'gombo' }),
  );
});

test('a recipe gives its amounts for the stated number', async () => {
  expect((await sendMessage('la recette du mafé pour 3')).text).toMatch(/Pour 3.*bœuf.*\n1\. /);
});

test('"swap it" after the week’s cost means its dearest meal', async () => {
  const send = startConversation(ENGLISH);
  const [, meal] = /dearest meal is (.*?) \(/.exec(
    (await send('which meal costs the most this week')).text,
  );
  expect((await send('swap it for something cheaper')).text).toContain(` on ${meal}, `);
});

test('a corrected day keeps the action', async () => {
  const { action } = await sendMessages([
    'supprime le dîner de vendredi',
    'attends je me suis trompée c’est samedi',
  ]);
  expect(action).toMatchObject({ type: 'clear_slot', day: 5, meal: 'dinner' });
});

test('"those two" are the last two meals asked about', async () => {
  const texts = ['what is for dinner on Friday?', 'and Sunday?', 'switch those two around'];
  expect((await sendMessages(texts, ENGLISH)).action).toMatchObject({
    type: 'move_slot',
    day: 6,
    target_day: 4,
  });
});

test('an allergy that names no food is to the one just asked about', async () => {
  const texts = ['Is there peanut in suya?', 'my niece is allergic, what else can I cook?'];
  const { state } = await sendMessages(texts, ENGLISH);
  expect(state.allergenNames).toEqual([expect.stringMatching(/peanut/)]);
});

test.each([
  [['ok that worked. put 5kg rice on my shopping list'], ['5kg rice']],
  [['add 2 litres of milk', 'sorry make that 3'], ['3 litres milk']],
])('%j adds %j', async (texts, items) => {
  expect((await sendMessages(texts, ENGLISH)).action.items).toEqual(items);
});

test('a substitute respects a refusal in the same message', async () => {
  const { text } = await sendMessage(
    'What can I use in place of ghee? It has to be dairy free.',
    ENGLISH,
  );
  expect(text).not.toMatch(/\bbutter\b/);
});

test('a follow-up gets the entry for its food and the condition already named', async () => {
  const { text } = await sendMessages([
    'je suis enceinte, que dois-je éviter ?',
    'et le poisson fumé ?',
  ]);
  expect(text).toMatch(/mercure/);
});

test('dishes for someone with high blood pressure have no salted or tinned fish', async () => {
  const { candidates } = await sendMessages([
    'Mon père est hypertendu, je fais attention à quoi ?',
    'propose moi des plats pour lui',
    'il préfère le poisson',
  ]);
  const keys = new Set(candidates.flatMap(({ ingredient_keys }) => ingredient_keys));
  expect([
    keys.size > 0,
    ...['tinned_sardines', 'kethiakh', 'guedj'].filter((key) => keys.has(key)),
  ]).toEqual([true]);
});

test('a day in a question about raw fish names no planned meal', async () => {
  const answer = await sendMessage(
    'if i buy fresh fish today will it be fine in the fridge till saturday',
    ENGLISH,
  );
  expect(answer.kind).toBe('knowledge');
});

test('after another dish is named, "replace it" is not about the earlier meal', async () => {
  const texts = [
    'what is for dinner on Friday?',
    'what are the ingredients for groundnut soup',
    'one of my guests is allergic to peanuts, can I replace it with something',
  ];
  expect((await sendMessages(texts, ENGLISH)).kind).toBe('substitute');
});

test('a dislike that was not saved still holds two messages later', async () => {
  const { candidates } = await sendMessages([
    'mes enfants détestent le gombo',
    'on mange quoi demain ?',
    'propose des sauces sénégalaises',
  ]);
  expect(candidates.flatMap(({ ingredient_keys }) => ingredient_keys)).not.toContain('okra');
});

test('"aussi" adds a food to those already named', async () => {
  const { chips } = await sendMessages(['j’ai des carottes', 'ah j’ai aussi un chou']);
  expect(chips.map(({ label }) => label).sort()).toEqual(['avec carotte', 'avec chou']);
});

test('the cost that follows a part of the list is that part’s', async () => {
  const texts = ['how many onions are on the list?', 'how much will those come to'];
  expect((await sendMessages(texts, ENGLISH)).text).toMatch(/^For this week, about .*: onion/);
});

test('"make it 8" is a total, although people are joining', async () => {
  const texts = ['what’s for dinner?', 'my sister and her husband are joining so make it 8'];
  expect((await sendMessages(texts, ENGLISH)).action.servings).toBe(8);
});

test.each([
  ['can i put half of it back in the freezer after', ENGLISH, /^Don’t refreeze/],
  ['je peux le remettre au congélateur ?', {}, /^Ne recongelez pas/],
])('"%s" is about refreezing', async (text, options, pattern) => {
  expect((await sendMessages(['décongeler du poulet', text], options)).text).toMatch(pattern);
});

test('a dislike does not take the food of the message before', async () => {
  const { action } = await sendMessages([
    'ajoute 1 kg de sucre à la liste',
    'je n’aime pas le gombo',
  ]);
  expect(action.foods).toHaveLength(1);
});

test('a question about any vegetarian puts no guest at the table', async () => {
  const { chips } = await sendMessages([
    'un végétarien peut manger le mafé ?',
    'comment cuire le riz ?',
  ]);
  expect(chips).toEqual([]);
});

test('a recipe that a guest cannot eat opens with the warning', async () => {
  const { text } = await sendMessages([
    'mon invité est allergique aux arachides',
    'la recette du mafé',
  ]);
  expect(text.split('\n')[0]).toMatch(/éviter/);
});

test('pork that is only commented on is not sought', async () => {
  expect((await sendMessage('un plat, le porc tu sais bien')).kind).toBe('question');
});

test('a headcount after a question about freezing scales the recipe', async () => {
  const { text } = await sendMessages(
    ['recipe for mafe', 'can I freeze it?', 'and for 12?'],
    ENGLISH,
  );
  expect(text).toMatch(/for 12.*beef/);
});

test('a meal that is empty already gets no action', async () => {
  const { action } = await sendMessages([
    'vide le déjeuner de vendredi',
    'oui',
    'vide le déjeuner de vendredi',
  ]);
  expect(action).toBeNull();
});

test.each(['Dîner rapide ce soir', 'Repas léger', 'Plat du dimanche'])(
  'the prompt "%s" is understood after a question about the menu',
  async (prompt) => {
    const { kind, choices } = await sendMessages(['On mange quoi lundi soir ?', prompt]);
    expect({ kind, choices }).toEqual({ kind: 'suggestion', choices: [] });
  },
);

const BURN = 'mon fils s’est brûlé la main avec l’huile chaude';

test.each([
  'je peux mettre du beurre dessus ?',
  'je peux mettre du dentifrice dessus ?',
  'il y a une cloque',
])('after a burn, "%s" gets the burn’s first aid again', async (text) => {
  expect(await sendMessages([BURN, text])).toMatchObject({
    kind: 'safety_check',
    emergency: 'burn',
  });
});

test('a question about the menu leaves first aid', async () => {
  expect((await sendMessages([BURN, 'on mange quoi jeudi soir ?'])).kind).toBe('plan');
});

test('a proposal names the servings that it would set', async () => {
  expect((await sendMessage('mets du mafé samedi midi pour 9')).text).toMatch(/pour 9/);
});

test('foods in stock that the cook asks to use are sought', async () => {
  const { request } = await sendMessage(
    'j’ai des gombos, du poisson fumé et du riz je fais quoi avec',
  );
  expect(request.entities.filter(({ is_negated }) => is_negated)).toEqual([]);
});

test('a corrected day stays in the week of the proposal', async () => {
  const { action } = await sendMessages([
    'menu de la semaine prochaine',
    'mets un mafé mardi soir',
    'ah non pardon plutôt jeudi soir',
  ]);
  expect(action).toMatchObject({ week_start: NEXT_WEEK, day: 3 });
});

test.each([
  [
    ['mon bébé de 8 mois peut manger du mafé ?', 'et du miel je peux lui donner'],
    /miel.*(1 an|un an|12 mois)/is,
  ],
  [['recette du mafé', 'combien de temps je peux le laisser sur le buffet'], /2\sh/],
  [['j’ai oublié de sortir le poulet du congélo je fais comment'], /eau froide/],
  [
    ['mon collègue est allergique aux crevettes', 'et si je les retire juste de son assiette ?'],
    /traces suffisent/,
  ],
  [['ma sauce est trop salée', 'j’ai pas de pomme de terre'], /Allongez/],
  [['mon mari a de la tension, il peut manger le soupou kandia ?'], /faire sans.*poisson/],
])('%j gets the advice %s', async (texts, pattern) => {
  expect((await sendMessages(texts)).text).toMatch(pattern);
});

test('a guest’s companions are not taken for the whole table', async () => {
  const { action } = await sendMessage('ma belle mère vient déjeuner samedi avec ses 2 soeurs');
  expect(action?.servings).not.toBe(2);
});

test('clearing two meals of a day clears both', async () => {
  const { action } = await sendMessage('vide le déjeuner et le dîner de vendredi');
  expect(action.commands.map(({ command }) => command.position.meal)).toEqual(['lunch', 'dinner']);
});

test('a guest’s allergy is checked against the day of her visit', async () => {
  const { text } = await sendMessages([
    'mets du mafé samedi midi',
    'oui',
    'on mange quoi samedi',
    'ma sœur vient ce jour là, elle est allergique aux arachides',
  ]);
  expect(text).toMatch(/Mafé.*ce qu’il faut éviter/);
});

test('a second allergy is noted beside the first', async () => {
  const { chips } = await sendMessages([
    'recette du mafé',
    'mon neveu est allergique aux crevettes, y a un risque ?',
    'et aux oeufs ?',
  ]);
  expect(chips).toHaveLength(2);
});

test('marinating ahead is not answered with the cooked dish’s keeping time', async () => {
  const { text } = await sendMessages([
    'recette du poulet yassa',
    'je peux faire mariner la veille ?',
  ]);
  expect(text).toMatch(/à l’avance.*mariner/);
});

test.each([
  'j’ai des arachides et du poulet, les arachides rendent mon fils malade, je fais quoi avec',
  'j’ai des crevettes mais ma fille gonfle quand elle en mange, je fais quoi avec',
  'I have a peanut intolerance and some rice, what can I make with it',
])('"%s" gets no dish with that allergen', async (text) => {
  const { cards } = await sendMessage(text);
  const tag = text.includes('crevettes') ? 'shellfish' : 'peanut';
  expect(cards.flatMap(({ diet_tags }) => diet_tags)).not.toContain(tag);
});

test('a second allergy does not erase the first', async () => {
  const { state } = await sendMessages([
    'recette du mafé',
    'mon neveu est allergique aux crevettes',
    'et aux oeufs ?',
  ]);
  expect(state.allergenNames).toHaveLength(2);
});

test('a meal that is ruled out is not cleared', async () => {
  const { action } = await sendMessage('vide vendredi soir pas le midi');
  expect(action.commands).toMatchObject([{ command: { position: { meal: 'dinner' } } }]);
});

test('thanks do not end first aid', async () => {
  expect((await sendMessages([BURN, 'merci', 'je peux mettre du beurre dessus ?'])).kind).toBe(
    'safety_check',
  );
});

test('the diet of a guest who is called by her name is remembered', async () => {
  const { state } = await sendMessage('Fatou est végétarienne, elle peut manger le mafé ?');
  expect(state.allergenNames).toContain('meat');
});
