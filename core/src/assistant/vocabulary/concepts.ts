import { SWALLOW_NAMES } from './constraints';

/**
 * What a question asks about its subject. An entry that never touches the aspect is not an answer:
 * "can I freeze tofu" is not answered by how to fry it.
 */
export const ASPECT_PHRASES = {
  keep: `conserv*, garde, garder, gardent, stocker, ranger, tient, tiennent, tenir, keep, kept, keeping, store, stored,
    storing, storage, last, preserv*, shelf life, stay fresh, stay`,
  freeze: 'congel*, surgel*, freez*, frozen',
  thaw: 'decongel*, degeler, thaw*, defrost*',
  refreeze: 'recongel*, refreez*, re freeze, freeze again',
  reheat: 'rechauff*, reheat*, rewarm*, warm up, heat up, warm am',
  soak: 'tremp*, soak*',
  choose:
    'choisi*, choix, reconnai*, acheter, selectionner, choos*, pick, picking, select*, buy, buying, recogni*',
  wash: 'laver, lave, lavage, rinc*, nettoy*, nettoie, wash*, rins*, clean*',
  peel: 'epluch*, peler, pele, decortiqu*, ecaler, depellicul*, peel*, dehull*, deskin*',
  substitute:
    'remplac*, substitu*, a la place, au lieu, instead, replac*, alternative, in place of',
  difference: 'differen*, pareil, meme chose, versus, vs, same as, same thing, the same',
  salty:
    'sale, salee, trop de sel, sel est trop, sel a trop, salty, oversalt*, over salted, too much salt, salt too much, salt is too much, saltiness, excess salt',
  spicy: `pimente, pimentee, piquant, piquante, pique, epice, epicee, arrache, releve, relevee, trop de piment, piment a trop, piment est trop,
    spicy, spiciness, peppery, too much pepper, pepper too much, pepper is too much, too much chilli, too much chili, fiery`,
  burnt: 'brul*, crame, cramee, cramer, burn*, scorch*, sting*',
  bitter: 'amer, amere, amertume, bitter, bitterness',
  sour: 'acide, acidite, aigre, aigri, sour, sourness, acidic, acidity, tangy, slap*',
  lumps: 'des boules, des paquets, motte, koko inside, grumeau, grumeleu*, lump*',
  thin: `comme de l eau, like water, pas epaisse, pas assez epaisse, not thick, no thick, trop diluee, too light, liquide, trop clair, trop claire, trop d eau, aqueu*, epaissi*, lier, watery, runny, too thin, thicken*, thicker,
    too much water, water too much`,
  thick:
    'epais, epaisse, compact, compacte, diluer, allonger, thick, stiff, thin out, thin down, loosen',
  oily: 'gras, grasse, huileu*, trop d huile, huile est trop, degraiss*, oily, greasy, too much oil, oil too much, excess oil',
  mushy: `pateu*, mou, molle, trop cuit, trop cuite, detrempe, en bouillie, mushy, soggy, too soft, overcook*, mush`,
  sticky:
    'colle, coller, collent, collant, collante, attach*, accroch*, stick, sticky, sticking, stuck, clump*, gum together',
  slimy: 'gluant, gluante, visqueu*, baveu*, slime, slimy, sliminess, viscous',
  draw: 'filant, filante, file, filer, tire, bien gluant, bien gluante, assez gluant, assez gluante, draw, drawing',
  spoiled: `gate, gatee, se gater, pourri*, perime, perimee, avarie, avariee, abime, encore bon, encore bonne, toujours bon, spoil*, rotten, rot, rotting,
    gone off, go off, gone bad, go bad, going bad, bad, expired, still good, still ok, still okay`,
  mould: 'moisi*, mould*, mold*, fungus',
  ripe: 'mur, mure, maturite, ripe, ripeness, overripe',
  ripen: 'murir, murisse*, ripen*',
  smell: 'odeur, sent, sentir, pue, puer, smell*, odour, odor, stink*',
  raw: 'cru, crue, raw, uncooked',
  curdle: 'tourne, tranche, cailler, curdl*, split, separat*',
  breaks: `casse, cassent, casser, defait, defont, emiett*, effrit*, eclat*, desagreg*, s ouvrent, break, breaks, breaking, fall apart, falls apart,
    falling apart, fell apart, scatter*, crumbl*, burst*, crack*`,
  rise: 'leve, lever, levent, gonfl*, monte pas, pas monte, rise, rising, risen, proof*',
  pests:
    'charancon, mite, bestiole, bete, cafard, fourmi, souris, weevil, bug, pest, ants, cockroach*, mice',
  darken:
    'noirci*, oxyd*, bruni*, darken*, blacken*, discolo*, turning brown, going brown, turn brown, turning black, turn black',
};

/** Words that questions use for the same idea, in both languages. */
export const CONCEPT_PHRASES = {
  ...ASPECT_PHRASES,
  how: 'comment, astuce, secret, technique, methode, conseil, reussi*, how, tip, trick, method, best way, advice, perfect',
  why: 'pourquoi, why',
  cook: 'cuire, cuisent, cuisson, cuisin*, prepar*, on cuit, se cuit, cook, cooking',
  cooked: 'cuit, cuite, cooked',
  too: 'trop, too, overly, excess',
  definition: `c est quoi, qu est ce que, qu est ce qu, veut dire, signifie, definition, sert a quoi, a quoi sert, parle moi, connais,
    what is, what are, what be, what exactly is, meaning, mean, tell me about, used for, explain`,
  duration: `combien de temps, combien de jours, combien de min, combien d h, combien de mois, duree, temps, how long, how many days,
    how many min, how many h, how many months, time`,
  amount:
    'combien, quantite, dose, doser, dosage, proportion, mesure, mesurer, how much, how many, quantity, amount, ratio, measur*',
  fix: 'rattrap*, sauver, corrig*, recuper*, arranger, fix, rescue, save, salvage, remedy, correct',
  remove:
    'enlev*, retir*, elimin*, oter, debarrass*, redui*, diminu*, attenu*, chasser, remov*, rid, reduc*, comot, tone down, cut down',
  prevent: 'evit*, empech*, avoid*, prevent*, stop',
  hard: `dur, dure, coriace, caoutchou*, attendri*, ramolli*, tendre, croquant, pas cuit, pas assez cuit, cuisent pas, cuit pas,
    hard, tough, chewy, rubbery, soften*, tender*, soft, undercook*, not cooked, no gree done, no done, crunchy`,
  crisp: 'croustill*, crisp*',
  fluffy: 'moelleu*, aere, fluffy, moist, juicy, juteu*',
  dry: 'sec, seche, secher, dessech*, dry, drying, dried',
  bland:
    'fade, pas de gout, sans gout, manque de gout, insipide, bland, tasteless, no taste, no flavour, no flavor, flavourless, no sweet',
  sweet: 'sweet, trop de sucre, too much sugar',
  safe: 'danger*, risque, toxique, nocif, comestible, poison*, safe, safely, unsafe, toxic, risk, risky, harmful, edible',
  eat: 'manger, consomm*, boire, eat, eaten, consum*',
  check:
    'savoir, sais, sait, verifi*, tester, voir si, know, tell if, tell when, check, test, sabi',
  done: 'est cuit, est cuite, bien cuit, a point, a coeur, is cooked, done, cooked through, fully cooked, doneness',
  fresh: 'frais, fraiche, fraicheur, fresh, freshness',
  leftover: 'reste, restant, de la veille, d hier, leftover, left over, yesterday',
  outside: `dehors, hors du fridge, hors fridge, temperature ambiante, toute la nuit, sur la table, left out, outside, room temperature,
    out overnight, out all night, counter, sit out, stay out, out of the fridge`,
  outage:
    'coupure, delestage, courant, electricite, power cut, power, outage, blackout, nepa, load shedding, dumsor, no light, electricity',
  fry: 'frire, frit, friture, fry, frying, fried, deep fry, deep frying',
  boil: 'bouillir, bouilli, bout, ebullition, boil*',
  grill: 'grill*, brais*, barbecue, bbq, braai',
  roast: 'rotir, roti, torrefi*, roast*, toast*',
  steam: 'vapeur, steam*',
  oven: 'four, oven, bake, baking, baked',
  cut: 'couper, coupe, coupant, decoup*, eminc*, hacher, cisel*, trancher, cut, cutting, chop, chopping, slice, slicing, dice, dicing',
  grind: 'moudre, mixer, ecraser, piler, broyer, grind*, blend, blending, pound, pounding, crush',
  blender: 'mixeur, blender, moulinex, robot, food processor',
  marinate: 'marin*',
  season: 'assaisonn*, seasoning',
  reuse: 'reutilis*, plusieurs fois, combien de fois, reus*, re use, how many times',
  desalt: 'dessal*, desalt*',
  cry: 'pleur*, larme, cry, crying, tears',
  eyes: 'yeux, oeil, eye',
  hands: 'mains, doigt, hand, finger',
  itch: 'gratt*, demang*, itch*, scratch*',
  splash: 'eclabouss*, gicl*, projection, splash*, splatter*, spatter*, spit, spitting',
  foam: 'mousse, mousser, ecume, debord*, foam*, froth*, scum, boil over, boiling over, boils over',
  bloating: 'ballonn*, flatulen*, peter, des gaz, les gaz, bloat*, gassy, fart*, wind, me gas',
  gas: 'gaz, gas',
  fire: 'prend feu, pris feu, en feu, incendie, enflamm*, on fire, catch fire, catches fire, caught fire, grease fire',
  smoky: 'fume, fumee, fumer, smok*',
  hot: 'chaud, chaude, chauffe, chauffer, fort, forte, hot, heat',
  temperature: 'temperature, degre, degree, temp, celsius',
  pot: 'marmite, casserole, poele, faitout, pot, pan, saucepan, skillet, frying pan',
  pressure_cooker:
    'cocotte min, autocuiseur, cocotte, pressure cooker, pressure pot, pressure cook, instant pot',
  microwave: 'micro onde, microonde, microwav*',
  air_fryer: 'air fryer, airfryer, air fry, friteuse a air, friteuse sans huile',
  knife: 'couteau, knife, knives',
  sharpen: 'aiguis*, affut*, emousse, sharpen*, blunt, dull',
  mortar: 'mortier, pilon, mortar, pestle',
  charcoal: 'charbon, charcoal, coal, coals',
  sauce:
    'sauce, soupe, ragout, plat, repas, nourriture, aliment, stew, soup, gravy, dish, food, meal',
  vegetable: 'legume, vegetable',
  dough: 'pate, dough, batter',
  fritter: 'beignet, fritter, doughnut, donut',
  cake: 'gateau, cake',
  porridge: 'bouillie, porridge',
  juice: 'jus, juice',
  herb: 'herbe, herb',
  spice: 'spices',
  swallow: 'swallow',
  stock: 'bouillon, stock, broth',
  cup: 'verre, tasse, cup, glass, mug',
  tablespoon:
    'cuillere a soupe, cuilleree a soupe, c a s, c a soupe, cas, tablespoon, table spoon, tbsp',
  teaspoon: 'cuillere a cafe, cuilleree a cafe, c a c, c a cafe, cac, teaspoon, tea spoon, tsp',
  spoon: 'cuillere, cuilleree, spoon, spoonful',
  gram: 'gramme, gram, g, gr, poids, pese, peser, weigh*',
  litre: 'litre, liter, ml, cl, millilitre, milliliter, centilitre',
  person: 'personne, invite, convive, adulte, tete, person, people, guest, head, adult, portion',
  stones: 'caillou, pierre, sable, stone, sand, sandy, grit, gritty',
  bones: 'arete, os, desoss*, bone, debon*',
  faster: 'vite, rapide, rapidement, accelerer, fast, faster, quick, quicker, quickly, speed up',
  lacking: 'sans, pas de, pas d, without, no, not have, no get',
  negation: 'pas, not, pas trop, not too, jamais, never',
};

export type Concept = keyof typeof CONCEPT_PHRASES;

/** Concepts that a question often leaves out without changing its meaning. */
// biome-ignore format: a vocabulary reads better as a paragraph
export const OPTIONAL_CONCEPTS: Concept[] = [
  'how', 'why', 'cook', 'too', 'fix', 'remove', 'prevent', 'eat', 'negation', 'definition', 'check',
];

/** Concepts that name a kind of food, and so say nothing about what is asked. */
// biome-ignore format: a vocabulary reads better as a paragraph
export const FOOD_CONCEPTS: Concept[] = [
  'sauce', 'vegetable', 'dough', 'fritter', 'cake', 'porridge', 'juice', 'herb', 'spice', 'swallow',
  'stock',
];

/** A question about one of these phrases is also answered by an entry about the broader term. */
export const NARROWER_PHRASES = {
  swallow: `${SWALLOW_NAMES}, pap`,
  sauce: 'mafe, yassa, tajine, tagine, curry, egusi, ndole, harira, chorba, kedjenou, efo, ogbono',
  rice: 'jollof, thieb, thiep, tchep, thieboudienne, pilau, waakye, biryani',
  fritter: 'puff puff, akara, accara, mandazi, gbofloto, bofrot, mikate, kosai, vetkoek, sfenj',
  plantain: 'alloco, aloco, dodo, kelewele, banane',
  porridge: 'pap, ogi, akamu, koko, fonde, uji, custard',
  juice: 'bissap, zobo, gnamakoudji, sobolo',
  herb: 'persil, parsley, coriandre, coriander, menthe, mint, basilic, basil',
  spoon: 'cuillere a soupe, cuillere a cafe, tablespoon, teaspoon, tbsp, tsp',
  keep: `fridge, ${ASPECT_PHRASES.spoiled}`,
  cut: ASPECT_PHRASES.peel,
  spicy: 'too hot, trop fort, trop forte',
  amount: 'gramme, gram, kilo, kg',
  choose: 'quel, which, what kind, what type, best, meilleur, meilleure',
  cook: 'faire, fait, fais, cuit, make, bouillir, boil',
  cooked: 'reste, leftover, frit, grille, fried, grilled, boiled',
  boil: 'cuire, cuisson, cook',
};
