import type { DishType, Meal } from '../../schemas/common';

// Every vocabulary is a comma-separated list of phrases. Plurals match, and `word*` is a prefix.

export const MEAL_PHRASES: Record<Meal, string> = {
  breakfast: 'petit dejeuner, pdj, breakfast, brunch, ndekki, suhoor, sahur, shour, kheud',
  lunch: 'dejeuner, lunch, lunchtime, lunchbox, gamelle',
  dinner: 'diner, souper, dinner, supper, dinnertime',
};

/** These imply a meal, but do not show on their own that the request is about food. */
export const TIME_OF_DAY_PHRASES: Record<Meal, string> = {
  breakfast: 'matin, matinee, reveil, morning',
  lunch: 'midi, noon, midday, afternoon',
  dinner: 'soir, nuit, tonight, evening, night',
};

// biome-ignore format: a vocabulary reads better as a paragraph
export const DAY_PHRASES = [
  'lundi, monday', 'mardi, tuesday', 'mercredi, wednesday, wed', 'jeudi, thursday, thurs, thu',
  'vendredi, friday', 'samedi, saturday, weekend, week end', 'dimanche, sunday, dim, dominical',
];

/** Indexed by the number of days after today. */
export const RELATIVE_DAY_PHRASES = [
  'aujourd hui, today',
  'demain, tomorrow',
  'apres demain, day after tomorrow, next tomorrow',
];

export const DISH_TYPE_PHRASES: Record<Exclude<DishType, 'breakfast'>, string> = {
  starter: 'entree, hors d oeuvre, starter, appetizer, appetiser, first course',
  main: `plat principal, plat de resistance, plat complet, main course, main dish, main meal,
    a main, un plat principal, un plat de resistance, un plat complet, plats principaux`,
  side: `accompagnement, garniture, side, side dish, accompaniment, a side, sides for, side for,
    side to, what side, which side`,
  soup: 'soupe, potage, veloute, soup, broth',
  snack: `gouter, en cas, encas, collation, grignot*, apero, aperitif, amuse gueule, amuse bouche,
    casse croute, snack, nibble, small chops, finger food, street food, munch, teatime, tea time,
    bitings, a picorer, canapes, elevenses, small chop`,
  dessert: 'dessert, douceur, sucrerie, patisserie, sweet, sweet tooth, pudding, gourmandise',
  drink: `boisson, boire, jus, cocktail, soif, rafraichissement, tisane, drink, juice, beverage,
    smoothie, thirsty, mocktail, sip`,
};

export const QUALITY_PHRASES = {
  quick: `a la bourre, chrono, en deux temps, illico, deux deux, kia kia, now now, pronto,
    time is short, time is tight, temps presse, manque de temps, throw together, whip up,
    debordee, deborde, rien de temps, quelques min, few min, fastest, quickest, knackered,
    worn out, no energy, pas la force, tout de suite, right now, urgent, rapide, rapidement,
    rapido, vite, vite fait, express, presse, pressee, fissa, chap chap, sur le pouce,
    peu de temps, en vitesse, derniere min, quick, quickly, quickie, fast, speedy, hurry, rush,
    rushed, asap, sharp sharp, short on time, short of time, little time, pressed for time,
    in no time, last min, running late, en retard, jiffy, fatigue, fatiguee, creve, crevee,
    epuisee, flemme, exhausted, lazy, busy, haraka, chop chop, vitesse, pas trainer, noki noki,
    mbangu, bzerba, fast fast, quick quick, shap shap, chap, shattered, ko, naze, claquee`,
  slow: 'long, longue, longtemps, temps, time, forever, ages, des h, traine',
  light: `reste pas sur, pas sur le ventre, facile a digerer, easy to digest, on the tummy,
    weigh me down, waistline, guilt free, fitness, garder la forme, keep fit, kilos a perdre,
    trop manger, overate, overeaten, petite faim, not very hungry, not that hungry,
    pas tres faim, pas trop faim, a light, un regime, mon regime, my diet, cut calories,
    cutting calories, fewer calories, moins de calories, pese pas, sur l estomac,
    on the stomach, lightest, watching my figure, counting calories, detox, leger, legere,
    legerement, light, allege, dietetique, minceur, sain, saine, equilibre, digeste,
    peu calorique, peu gras, peu de calories, faible en calories, la ligne, ma ligne, au regime,
    healthy, lite, lean, low calorie, low cal, low fat, low in fat, low in calories, on a diet,
    dieting, watching my weight, maigrir, mincir, perdre du poids, perte de poids, lose weight,
    losing weight, weight loss, slimming, slim`,
  heavy: `lourd, lourde, gras, grasse, calorique, copieux, copieuse, consistant, bourratif,
    nourrissant, cale, grossir, huileux, heavy, greasy, oily, fatty, fattening, rich, hearty,
    filling`,
  festive: `debarque, banquet, buffet, gala, grand plat, plat d honneur, mettre le paquet,
    maouloud, mawlid, tamkharit, saint valentin, valentine, fete des meres, mother s day,
    jour de l an, detty december, coming over, entertain*, wow, showstopper, outdooring,
    engagement, dot, fiancailles, communion, retrouvailles, grand repas, les petits plats,
    en amoureux, romantique, romantic, date night, show off, gathering, get together,
    thanksgiving, graduation, fete, festif, festive, festin, feter, invite, invitee, recois,
    recevoir, recoit, recevons, reception, ceremonie, mariage, bapteme, anniversaire, anniv, noel,
    reveillon, nouvel an, paques, tabaski, korite, aid, eid, sallah, magal, occasion, grand jour,
    impressionner, epater, party, feast, celebrat*, guest, visitor, wedding, birthday, christmas,
    xmas, easter, new year, impress, owambe, ceremony, special, fancy, holiday, anniversary,
    hosting, naming, christening, baptism, housewarming, cremaillere, ruracio, lobola, enkutatash,
    timkat, meskel, yennayer, achoura, ileya, reunion de famille, family reunion, in laws,
    beaux parents, belle famille`,
  easy: 'facile, simple, debutant, debutante, inratable, easy, beginner, basic, effortless',
  complex: `complique, compliquee, difficile, prise de tete, complicated, difficult, fuss, stress,
    wahala, effort, faff, hassle, chichi, casse tete`,
  cheap: `economique, abordable, budget, fauche, fauchee, bon marche, fin du mois, fin de mois,
    moins cher, galere, cheap, cheaper, affordable, inexpensive, broke, sapa`,
  costly: 'cher, chere, couteux, argent, moyens, expensive, costly, money',
  children: 'enfant, gosse, gamin, children, toddler',
};

export type Quality = keyof typeof QUALITY_PHRASES;

/** Words of a request that are understood and set no constraint. */
export const FILLER_PHRASES = `min, h, demi, demie, half, quart, quarter, personnes, people, person, apres midi,
  croustillant, croustillante, moelleux, chaud, chaude, frais, fraiche, froid, froide, rafraichissant, rafraichissante,
  reconfortant, delicieux, savoureux, traditionnel, traditionnelle, typique, original, africain, africaine, maison,
  crispy, crunchy, warm, hot, fresh, cold, cool, refreshing, comforting, comfort, delicious, tasty, savoury,
  traditional, typical, authentic, classic, african, homemade, ramadan, iftar, ftour, ndogou, couper le jeune,
  mama mboga, chop box, rompre le jeune, rupture du jeune, my fast, the fast, our fast`;

/** What a negated quality asks for: "pas lourd" is light. */
export const OPPOSITE_QUALITIES: Partial<Record<Quality, Quality>> = {
  slow: 'quick',
  heavy: 'light',
  complex: 'easy',
  costly: 'cheap',
};

/** `refusedNames` are dictionary names. */
export const DIETS: { phrases: string; refusedNames: string[] }[] = [
  {
    phrases:
      'vegetarien, vegetarienne, vege, vegetarian, veggie, que des legumes, only vegetables, meatless, meat free',
    refusedNames: ['meat', 'fish', 'shellfish'],
  },
  {
    phrases:
      'vegan, vegane, vegetalien, vegetalienne, plant based, produits animaux, animal products',
    refusedNames: ['meat', 'fish', 'shellfish', 'eggs', 'dairy', 'honey'],
  },
  {
    phrases: 'pescetarien, pescetarienne, pescatarian, pescetarian, careme, lent',
    refusedNames: ['meat'],
  },
  { phrases: 'halal, hallal, musulman, musulmane, muslim', refusedNames: ['pork', 'alcohol'] },
  { phrases: 'casher, kasher, kosher, adventiste, adventist', refusedNames: ['pork', 'shellfish'] },
  { phrases: 'coeliaque, celiaque, coeliac, celiac', refusedNames: ['gluten'] },
  { phrases: 'mild, milder, plus doux, peu epice, peu pimente', refusedNames: ['chilli'] },
];

/** Kinds of dish that the catalogue has no field for. The same phrases are looked up in titles. */
export const STYLE_PHRASES = {
  salad: 'salade, salad, crudites',
  stew: 'ragout, mijote, mijotee, sauce, stew, stewed, casserole',
  grill: `grillade, grille, grillee, griller, braise, braisee, barbecue, bbq, braai, grill,
    grilled`,
  skewer: 'brochette, skewer, kebab',
  fried: 'frit, frite, friture, frire, fried, fry, frying, deep fried',
  baked: 'au four, de four, roti, rotie, gratin, oven, bake, baked, roast, roasted',
  steamed: 'vapeur, steamed',
  porridge: 'bouillie, porridge',
  fritter: 'beignet, fritter, doughnut, donut',
  cake: 'gateau, cake',
  biscuit: 'biscuit, sable, cookie',
  pancake: 'crepe, galette, pancake',
  sandwich: 'sandwich',
  omelette: 'omelette, omelet',
  meatball: 'boulette, meatball',
  curry: 'curry, cari',
  pie: 'tourte, tarte, chausson, pie, tart',
  vegetable: 'legume, vegetable',
  fruit: 'fruit',
  swallow: 'swallow',
};

export type Style = keyof typeof STYLE_PHRASES;
export const STYLES = Object.keys(STYLE_PHRASES) as Style[];

export const SWALLOW_NAMES = `fufu, foufou, foutou, eba, amala, semo, semovita, pounded yam, igname pilee, toh, tuwo,
  ugali, sadza, nsima, nshima, banku, placali, akoume, posho, funge, akpu, poundo`;
