import type { CountryCode } from '../../countries';
import { joinList, joinWords } from './format';
import {
  describeDishesInFrench,
  describeDishTypeInFrench,
  describeHouseholdInFrench,
  describeOccasionInFrench,
  formatOrigin,
} from './french-dishes';

export const FRENCH_TEXTS = {
  and: 'et',
  or: 'ou',
  colon: '\u00a0: ',
  decimalSeparator: ',',
  days: ['lundi', 'mardi', 'mercredi', 'jeudi', 'vendredi', 'samedi', 'dimanche'],
  meals: { breakfast: 'petit-déjeuner', lunch: 'déjeuner', dinner: 'dîner' },
  dietTags: { meat: 'viande', pork: 'porc', fish: 'poisson', peanut: 'arachide', gluten: 'gluten' },
  // biome-ignore format: a lookup table reads better as a paragraph
  units: {
    g: ['g'], kg: ['kg'], ml: ['ml'], l: ['l'], tsp: ['c. à café'], tbsp: ['c. à soupe'], piece: [''],
    pinch: ['pincée', 'pincées'], clove: ['gousse', 'gousses'], bunch: ['botte', 'bottes'],
    sprig: ['brin', 'brins'], slice: ['tranche', 'tranches'], tin: ['boîte', 'boîtes'],
    sachet: ['sachet', 'sachets'],
  },

  emergency:
    'Appelez tout de suite les secours (le numéro d’urgence de votre pays, ou le 112)\u00a0: cela peut être grave. En cas d’allergie, utilisez le stylo d’adrénaline s’il y en a un. Si la personne s’étouffe et ne peut plus tousser, donnez 5 claques fermes dans le dos. Ne faites ni boire ni vomir, restez avec elle et suivez les consignes des secours.',
  medicalNote:
    'Ce sont des informations générales\u00a0: consultez un médecin ou un professionnel de santé pour votre situation.',
  medicalFallback:
    'Je ne peux pas dire ce qui convient à un état de santé précis. En général, on conseille des repas variés, riches en légumes, avec peu de sel, de sucre et de friture. Aucun plat ne remplace un traitement.',
  allergyWarning: 'Pour une allergie, vérifiez aussi les étiquettes et les ustensiles.',

  greeting: 'Bonjour\u00a0! Dites-moi ce qui vous fait envie, ou ce que vous avez dans la cuisine.',
  thanks: 'Avec plaisir, et bon appétit\u00a0!',
  farewell: 'À bientôt, et bonne cuisine\u00a0!',
  acknowledgement: 'Entendu. Dites-moi ce qui vous ferait plaisir.',
  identity:
    'Je suis Tantie, l’assistante automatique de Calebasse. Je propose des plats pour votre foyer, je connais votre menu et je réponds aux questions de cuisine.',
  offTopic:
    'Là, je ne peux pas vous aider\u00a0: je ne connais que la cuisine. Demandez-moi un plat ou un tour de main.',
  assumedRequest: 'Si j’ai bien compris, vous cherchez un plat.',
  unknown:
    'Je ne sais pas, et je préfère ne pas deviner. Essayez avec d’autres mots, ou demandez-moi une idée de plat.',

  openers: [
    'Bien sûr\u00a0!',
    'Avec plaisir\u00a0!',
    'J’ai ce qu’il vous faut\u00a0!',
    'Volontiers\u00a0!',
  ],
  followUpOpeners: ['D’accord\u00a0!', 'Entendu\u00a0!', 'Pas de souci\u00a0!'],
  suggestions: (dishes: string): string[] => [
    `Voici ${dishes}.`,
    `Je vous propose ${dishes}.`,
    `Que diriez-vous d’essayer ${dishes}\u00a0?`,
  ],
  dishes: describeDishesInFrench,
  occasion: describeOccasionInFrench,
  household: describeHouseholdInFrench,
  namedDish: (title: string, refusedLabels: string[], otherCount: number): string =>
    joinWords(
      `ma recette «\u00a0${title}\u00a0»`,
      otherCount > 0 &&
        (otherCount > 1 ? 'et deux autres du même genre' : 'et une autre du même genre'),
    ) + (refusedLabels.length > 0 ? `, sans ${joinList(refusedLabels, 'ni')}` : ''),
  dishType: describeDishTypeInFrench,
  cuisine: (country: CountryCode): string => `la cuisine ${formatOrigin(country)}`,
  // biome-ignore format: a lookup table reads better as a paragraph
  styles: {
    salad: 'les salades', stew: 'les plats en sauce', grill: 'les grillades', skewer: 'les brochettes',
    fried: 'les fritures', baked: 'les rôtis et les gratins', steamed: 'les plats à la vapeur',
    porridge: 'les bouillies', fritter: 'les beignets', cake: 'les gâteaux', biscuit: 'les biscuits',
    pancake: 'les crêpes', sandwich: 'les sandwichs', omelette: 'les omelettes',
    meatball: 'les boulettes', curry: 'les currys', pie: 'les tourtes', vegetable: 'les plats de légumes',
    fruit: 'les fruits', swallow: 'les foufous',
  },
  exclusions: (names: string): string => `J’ai laissé de côté ${names}.`,
  favouriteReason: (title: string): string => `${title} fait partie de vos favoris.`,
  countryReasons: (countries: CountryCode[]): string[] => {
    const origins = joinList(countries.map(formatOrigin), 'et');
    return [
      `Je sais que vous aimez la cuisine ${origins}.`,
      `J’ai pensé à votre faible pour la cuisine ${origins}.`,
    ];
  },
  signatureReason: 'Je commence par la version la plus connue.',
  preferenceReasons: {
    easy: 'Rien de compliqué, promis.',
    cheap: 'Peu d’ingrédients, pour ménager le porte-monnaie.',
    heavy: 'De quoi bien caler tout le monde.',
    children: 'Rien qui pique, pour les enfants.',
  },
  varietyReasons: [
    'De quoi changer du menu de la semaine.',
    'Vous n’avez pas encore cela au menu cette semaine.',
  ],
  unresolvedRefusal: (word: string): string =>
    `Je ne connais pas «\u00a0${word}\u00a0»\u00a0: vérifiez les ingrédients.`,
  partialMatch: 'Aucune de mes recettes ne réunit tous ces ingrédients.',
  noMatch: (dishes: string): string => `Je ne trouve ${dishes} qui convienne à votre foyer.`,
  noMoreMatches: 'Je vous ai montré tout ce que j’ai pour cette demande.',
  offers: {
    styles: 'Voulez-vous un autre genre de plat\u00a0?',
    maxMinutes: 'Voulez-vous un plat qui prend plus de temps\u00a0?',
    isFestive: 'Voulez-vous un plat de tous les jours\u00a0?',
    countries: 'Voulez-vous que je cherche dans d’autres pays\u00a0?',
    meal: 'Voulez-vous un plat prévu pour un autre repas\u00a0?',
    isLight: 'Voulez-vous un plat un peu plus riche\u00a0?',
    dishType: 'Voulez-vous un autre type de plat\u00a0?',
    dish: 'Voulez-vous un autre plat\u00a0?',
    foodNames: 'Voulez-vous un plat avec d’autres ingrédients\u00a0?',
  },
  ingredientConflict: (title: string, ingredients: string): string =>
    `Je ne vous propose pas ${title}\u00a0: la recette contient ce que vous évitez (${ingredients}).`,
  variants: (titles: string): string => `Demandez-moi plutôt\u00a0: ${titles}.`,
  lightConflict: (title: string): string =>
    `Je ne vous propose pas ${title}\u00a0: ce n’est pas un plat léger.`,
  householdConflict: (title: string): string =>
    `Je ne vous propose pas ${title}\u00a0: les réglages de votre foyer l’écartent.`,
  foodConflict: (foods: string): string => `Je laisse de côté ce que vous évitez\u00a0: ${foods}.`,

  noPlan:
    'Vous n’avez pas encore de menu cette semaine. Créez-le, ou demandez-moi une idée de plat.',
  nextWeek: 'Je ne connais que le menu de cette semaine.',
  leftovers: 'les restes',
  emptySlot: 'rien de prévu',
  nothingPlanned: 'Rien n’est encore prévu.',
  notPlanned: 'Ce n’est pas au menu cette semaine.',

  whichDish: 'De quel plat parlez-vous\u00a0? Donnez-moi son nom.',
  recipeUnavailable: 'Je n’arrive pas à ouvrir cette recette pour le moment.',
  duration: (title: string, duration: string): string => `${title}\u00a0: comptez ${duration}.`,
  advance: (duration: string): string => `Il faut aussi s’y prendre ${duration} à l’avance.`,
  amounts: (title: string, servings: number, lines: string): string =>
    `${title} pour ${servings}\u00a0: ${lines}.`,
  toTaste: 'selon le goût',
  contains: (title: string, ingredients: string): string =>
    `${title} contient\u00a0: ${ingredients}.`,
  confirmsContent: (title: string, ingredients: string): string =>
    `Oui, ma recette «\u00a0${title}\u00a0» en contient\u00a0: ${ingredients}.`,
  lacks: (title: string, foods: string): string =>
    `Ma recette de ${title} n’en contient pas\u00a0: elle est sans ${foods}.`,
  fitsDiet: (title: string): string => `Oui, d’après ses ingrédients, ${title} convient.`,
  nutrition: (
    title: string,
    kcal: number,
    protein: number,
    fat: number,
    carbohydrate: number,
  ): string =>
    `${title}\u00a0: environ ${kcal} kcal par portion, avec ${protein} g de protéines, ${fat} g de lipides et ${carbohydrate} g de glucides. C’est une estimation.`,
  isLight: 'C’est un plat léger.',
  isNotLight: 'Ce n’est pas un plat léger.',
  pairing: (title: string, starches: string): string =>
    `${title}\u00a0: dans ma recette, le féculent est déjà prévu (${starches}).`,
  openRecipe: 'Ouvrez la recette pour suivre les étapes.',

  substitutes: (food: string, substitutes: string): string =>
    `Pour remplacer «\u00a0${food}\u00a0», prenez\u00a0: ${substitutes}.`,
  cookFirst: (food: string): string => `Faites d’abord cuire «\u00a0${food}\u00a0».`,
  minimumCooking: (minutes: number): string => `Comptez au moins ${minutes}\u00a0min.`,
  noSubstitute: (food: string): string =>
    `Je ne connais pas de bon remplaçant pour «\u00a0${food}\u00a0» qui convienne à votre foyer.`,
  // biome-ignore format: a lookup table reads better as a paragraph
  foodKinds: {
    leafy_green: 'un légume-feuille', herb: 'une herbe aromatique', fruit: 'un fruit',
    vegetable: 'un légume', fish: 'un poisson', shellfish: 'un crustacé ou un mollusque', offal: 'un abat',
    produce: 'un produit frais du marché', meat_fish: 'un produit animal',
    grains_starch: 'un féculent', dairy_eggs: 'un produit de crèmerie',
    spices_condiments: 'un assaisonnement', oils: 'une matière grasse',
    canned_dry: 'un produit sec ou en conserve', other: 'un produit d’épicerie',
  },
  definition: (name: string, kind: string, otherName: string): string =>
    `${name} (en anglais «\u00a0${otherName}\u00a0»)\u00a0: c’est ${kind}.`,
  aliases: (names: string): string => `On dit aussi ${names}.`,
  usedIn: (titles: string): string => `J’en mets par exemple dans ces recettes\u00a0: ${titles}.`,
  recipeStep: (title: string, step: string): string =>
    `Voici comment je fais dans ma recette «\u00a0${title}\u00a0»\u00a0: ${step}`,
  // biome-ignore format: a lookup table reads better as a paragraph
  measures: {
    g: ['g'], kg: ['kg'], oz: ['oz'], lb: ['lb'], ml: ['ml'], cl: ['cl'], l: ['l'],
    tsp: ['cuillère à café', 'cuillères à café'], tbsp: ['cuillère à soupe', 'cuillères à soupe'],
    cup: ['tasse de 240 ml', 'tasses de 240 ml'], glass: ['verre de 200 ml', 'verres de 200 ml'],
  },
  conversion: (source: string, target: string): string => `${source}, cela fait ${target}.`,
  foodConversion: (food: string, source: string, target: string): string =>
    `${source} (${food}), cela fait environ ${target}.`,
  leaveOut: (foods: string): string => `Chez vous, faites sans\u00a0: ${foods}.`,
};

export type Texts = typeof FRENCH_TEXTS;
