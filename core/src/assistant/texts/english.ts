import {
  describeDishesInEnglish,
  describeDishTypeInEnglish,
  describeHouseholdInEnglish,
  describeOccasionInEnglish,
  formatCountry,
} from './english-dishes';
import { joinList, joinWords } from './format';
import type { Texts } from './french';

export const ENGLISH_TEXTS: Texts = {
  and: 'and',
  or: 'or',
  colon: ': ',
  decimalSeparator: '.',
  days: ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'],
  meals: { breakfast: 'breakfast', lunch: 'lunch', dinner: 'dinner' },
  dietTags: { meat: 'meat', pork: 'pork', fish: 'fish', peanut: 'peanut', gluten: 'gluten' },
  // biome-ignore format: a lookup table reads better as a paragraph
  units: {
    g: ['g'], kg: ['kg'], ml: ['ml'], l: ['l'], tsp: ['tsp'], tbsp: ['tbsp'], piece: [''],
    pinch: ['pinch', 'pinches'], clove: ['clove', 'cloves'], bunch: ['bunch', 'bunches'],
    sprig: ['sprig', 'sprigs'], slice: ['slice', 'slices'], tin: ['tin', 'tins'],
    sachet: ['sachet', 'sachets'],
  },

  emergency:
    'Call emergency services now (your country’s emergency number, or 112): this can be serious. For an allergic reaction, use an adrenaline pen if there is one. If the person is choking and cannot cough, give 5 firm blows on the back. Give nothing to drink, do not make them vomit, stay with them and follow the operator’s instructions.',
  medicalNote:
    'This is general information: please consult a doctor or health professional about your own situation.',
  medicalFallback:
    'I can’t say what suits a particular health condition. In general, aim for varied meals with plenty of vegetables and little salt, sugar or fried food. No dish replaces a treatment.',
  allergyWarning: 'With an allergy, check labels and utensils too.',

  greeting: 'Hello! Tell me what you feel like eating, or what you have in the kitchen.',
  thanks: 'You’re welcome. Enjoy your meal!',
  farewell: 'See you soon, and happy cooking!',
  acknowledgement: 'All right. Tell me what you would enjoy.',
  identity:
    'I’m Tantie, Calebasse’s automated assistant. I suggest dishes for your household, I know your menu and I answer cooking questions.',
  offTopic:
    'I can’t help with that: I only know about cooking. Ask me for a dish or a kitchen tip.',
  assumedRequest: 'It sounds like you’re after a dish.',
  unknown: 'I don’t know, and I’d rather not guess. Try other words, or ask me for a dish.',

  openers: ['Of course!', 'With pleasure!', 'I have just the thing!', 'Gladly!'],
  followUpOpeners: ['All right!', 'No problem!', 'Certainly!'],
  suggestions: (dishes) => [
    `I’ve picked ${dishes}.`,
    `How about ${dishes}?`,
    `Let me suggest ${dishes}.`,
  ],
  dishes: describeDishesInEnglish,
  occasion: describeOccasionInEnglish,
  household: describeHouseholdInEnglish,
  namedDish: (title, refusedLabels, otherCount) =>
    joinWords(
      `my recipe for ${title}`,
      otherCount > 0 && (otherCount > 1 ? 'and two more like it' : 'and one more like it'),
    ) + (refusedLabels.length > 0 ? `, without ${joinList(refusedLabels, 'or')}` : ''),
  dishType: describeDishTypeInEnglish,
  cuisine: (country) => `dishes from ${formatCountry(country)}`,
  // biome-ignore format: a lookup table reads better as a paragraph
  styles: {
    salad: 'salads', stew: 'stews', grill: 'grills', skewer: 'skewers', fried: 'fried dishes',
    baked: 'roasts and bakes', steamed: 'steamed dishes', porridge: 'porridge', fritter: 'fritters',
    cake: 'cakes', biscuit: 'biscuits', pancake: 'pancakes', sandwich: 'sandwiches',
    omelette: 'omelettes', meatball: 'meatballs', curry: 'curries', pie: 'pies',
    vegetable: 'vegetable dishes', fruit: 'fruit', swallow: 'swallows',
  },
  exclusions: (names) => `I left out ${names}.`,
  favouriteReason: (title) => `${title} is one of your favourites.`,
  countryReasons: (countries) => {
    const names = joinList(countries.map(formatCountry), 'and');
    return [
      `I know you love the cooking of ${names}.`,
      `I kept your soft spot for ${names} in mind.`,
    ];
  },
  signatureReason: 'The best-known version comes first.',
  preferenceReasons: {
    easy: 'Nothing complicated, I promise.',
    cheap: 'Few ingredients, to go easy on your purse.',
    heavy: 'Nobody will leave the table hungry.',
    children: 'Nothing spicy, for the children’s sake.',
  },
  varietyReasons: [
    'That will make a change from this week’s menu.',
    'None of this is on your menu yet.',
  ],
  unresolvedRefusal: (word) => `I don’t know “${word}”, so please check the ingredients.`,
  partialMatch: 'None of my recipes uses all of those ingredients together.',
  noMatch: (dishes) => `I have ${dishes} that suits your household.`,
  noMoreMatches: 'I have shown you everything I have for this request.',
  offers: {
    styles: 'Would you like another kind of dish?',
    maxMinutes: 'Would you like a dish that takes longer?',
    isFestive: 'Would you like an everyday dish?',
    countries: 'Shall I look in other countries?',
    meal: 'Would you like a dish meant for another meal?',
    isLight: 'Would you like something a little richer?',
    dishType: 'Would you like another type of dish?',
    dish: 'Would you like another dish?',
    foodNames: 'Would you like a dish with other ingredients?',
  },
  ingredientConflict: (title, ingredients) =>
    `I won’t suggest ${title}: it contains something you avoid (${ingredients}).`,
  variants: (titles) => `You could ask me for ${titles} instead.`,
  lightConflict: (title) => `I won’t suggest ${title}: it is not a light dish.`,
  householdConflict: (title) => `I won’t suggest ${title}: your household’s settings rule it out.`,
  foodConflict: (foods) => `I am leaving out what you avoid: ${foods}.`,

  noPlan: 'You have no menu for this week yet. Create one, or ask me for a dish.',
  nextWeek: 'I only know this week’s menu.',
  leftovers: 'leftovers',
  emptySlot: 'nothing planned',
  nothingPlanned: 'Nothing is planned yet.',
  notPlanned: 'That is not on this week’s menu.',

  whichDish: 'Which dish do you mean? Tell me its name.',
  recipeUnavailable: 'I can’t open that recipe right now.',
  duration: (title, duration) => `${title} takes ${duration}.`,
  advance: (duration) => `You also need to start ${duration} ahead.`,
  amounts: (title, servings, lines) => `${title} for ${servings}: ${lines}.`,
  toTaste: 'to taste',
  contains: (title, ingredients) => `${title} contains ${ingredients}.`,
  confirmsContent: (title, ingredients) => `Yes, ${title} contains ${ingredients}.`,
  lacks: (title, foods) => `My recipe for ${title} has no ${foods}.`,
  fitsDiet: (title) => `Yes, going by its ingredients, ${title} is suitable.`,
  nutrition: (title, kcal, protein, fat, carbohydrate) =>
    `${title} has about ${kcal} kcal a serving, with ${protein} g of protein, ${fat} g of fat and ${carbohydrate} g of carbohydrate. This is an estimate.`,
  isLight: 'It is a light dish.',
  isNotLight: 'It is not a light dish.',
  pairing: (title, starches) => `My recipe for ${title} already includes its starch (${starches}).`,
  openRecipe: 'Open the recipe to follow the steps.',

  substitutes: (food, substitutes) => `Instead of ${food}, use ${substitutes}.`,
  cookFirst: (food) => `Cook the ${food} first.`,
  minimumCooking: (minutes) => `Allow at least ${minutes} min.`,
  noSubstitute: (food) => `I don’t know a good substitute for ${food} that suits your household.`,
  // biome-ignore format: a lookup table reads better as a paragraph
  foodKinds: {
    leafy_green: 'a leafy vegetable', herb: 'a herb', fruit: 'a fruit', vegetable: 'a vegetable',
    fish: 'a fish', shellfish: 'a crustacean or mollusc', offal: 'offal', produce: 'fresh produce',
    meat_fish: 'an animal product', grains_starch: 'a starchy staple', dairy_eggs: 'from the dairy aisle',
    spices_condiments: 'a seasoning', oils: 'a cooking fat', canned_dry: 'a dried or tinned food',
    other: 'a store-cupboard ingredient',
  },
  definition: (name, kind, otherName) => `${name} (“${otherName}” in French): it is ${kind}.`,
  aliases: (names) => `It is also called ${names}.`,
  usedIn: (titles) => `I use it in ${titles}, for example.`,
  recipeStep: (title, step) => `Here is what I do in my recipe for ${title}: ${step}`,
  // biome-ignore format: a lookup table reads better as a paragraph
  measures: {
    g: ['g'], kg: ['kg'], oz: ['oz'], lb: ['lb'], ml: ['ml'], cl: ['cl'], l: ['l'],
    tsp: ['teaspoon', 'teaspoons'], tbsp: ['tablespoon', 'tablespoons'],
    cup: ['cup of 240 ml', 'cups of 240 ml'], glass: ['glass of 200 ml', 'glasses of 200 ml'],
  },
  conversion: (source, target) => `${source} is ${target}.`,
  foodConversion: (food, source, target) => `For ${food}, ${source} is about ${target}.`,
  leaveOut: (foods) => `In your kitchen, do without ${foods}.`,
};
