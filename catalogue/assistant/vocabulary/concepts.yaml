# The terms of the knowledge search, by role. The phrases of one term mean the same in both languages.
# `aspect` is what a question asks; `optional` is what it may leave out; `implied` lists the phrases
# that also satisfy a broader term.

aspect:
  keep: combien de jours, longue duree, make it last, day old, days old, week old, encore manger,
    encore le manger, encore la manger, still eat, conserv*, garde, garder, gardent, stocker,
    ranger, tient, tiennent, tenir, keep, kept, keeping, store, stored, storing, storage, last,
    preserv*, shelf life, stay fresh, stay, wilt*, fletri*, fane, faner, fanent, durer, se garde,
    shelf, ca dure, dure combien, durent, se range, se rangent, range, ou mettre, ou les mettre,
    before it spoil
  freeze: congel*, surgel*, freez*, frozen
  thaw: decongel*, degeler, thaw*, defrost*, encore congele, still frozen
  refreeze: recongel*, refreez*, re freeze, freeze again
  reheat: rechauff*, reheat*, rewarm*, warm up, heat up, warm am
  soak: tremp*, soak*
  choose: choisi*, choix, reconnai*, selectionner, choos*, pick, picking, select*, recogni*
  wash: laver, lave, lavage, rinc*, nettoy*, nettoie, wash*, rins*, clean*
  peel: epluch*, peler, pele, decortiqu*, ecaler, depellicul*, peel*, dehull*, deskin*
  substitute: remplac*, substitu*, a la place, au lieu, instead, replac*, alternative, in place of, a
    sa place, de rechange, in its place, swap
  difference: differen*, pareil, meme chose, versus, vs, same as, same thing, the same
  salty: saliere, trop sale, doubled the salt, much salt, plenty salt, salt plenty, beaucoup de sel,
    force sur le sel, over salt, sale, salee, trop de sel, sel est trop, sel a trop, salty,
    oversalt*, over salted, too much salt, salt too much, salt is too much, saltiness, excess salt,
    salted the, salted my, salted it, salt don too much, sel est beaucoup, sel a depasse
  spicy: emporte la bouche, beaucoup de piment, force sur le piment, plenty pepper, pepper plenty,
    too much scotch bonnet, too much heat, trop de harissa, too much harissa, too much berbere,
    pimente, pimentee, piquant, piquante, pique, epice, epicee, arrache, releve, relevee, trop de
    piment, piment a trop, piment est trop, spicy, spiciness, peppery, too much pepper, pepper too
    much, pepper is too much, too much chilli, too much chili, fiery, pepper don too much, 2 much
    pepe, too much pepe
  burnt: carbonis*, a pris au fond, charred, caught on the bottom, brul*, crame, cramee, cramer,
    burn*, scorch*, sting*, noirci au fond, caught at the bottom, keeps burning
  bitter: amer, amere, amertume, bitter, bitterness
  sour: acide, acidite, aigre, aigri, sour, sourness, acidic, acidity, tangy, slap*
  lumps: lisse, smooth, des boules, des paquets, motte, koko inside, grumeau, grumeleu*, lump*
  thin: trop legere, prend pas, plus epais, plus epaisse, trop de eau, comme de l eau, like water, pas
    epaisse, pas assez epaisse, not thick, no thick, trop diluee, too light, liquide, trop clair,
    trop claire, trop d eau, aqueu*, epaissi*, lier, watery, runny, too thin, thicken*, thicker, too
    much water, water too much
  thick: epais, epaisse, compact, compacte, diluer, allonger, thick, stiff, thin out, thin down, loosen
  oily: baigne, beaucoup d huile, plenty oil, oil plenty, swimming in oil, trop de huile, gras,
    grasse, huileu*, trop d huile, huile est trop, degraiss*, oily, greasy, too much oil, oil too
    much, excess oil, plein d huile, pleins d huile, full of oil, oil floating, oil on top, nage
    dans l huile
  mushy: ramollo, ecrase tout, gloopy, gluey, stodgy, too wet, trop mouille, comme de la bouillie,
    comme bouillie, like porridge, poto poto, pateu*, mou, molle, trop cuit, trop cuite, detrempe,
    en bouillie, mushy, soggy, too soft, overcook*, mush, to mush, like pap, like paste, gummy,
    devenu pate, en pate
  sticky: colle, coller, collent, collant, collante, attach*, accroch*, stick, sticky, sticking,
    stuck, clump*, gum together, keeps sticking
  slimy: gluant, gluante, visqueu*, baveu*, slime, slimy, sliminess, viscous, bave
  draw: est pas gluant, est pas gluante, soup not slimy, soup is not slimy, glisse, filant, filante,
    file, filer, tire, bien gluant, bien gluante, assez gluant, assez gluante, draw, drawing, more
    slimy, slimier, plus gluant, plus gluante
  spoiled: plus bon, plus bonne, mauvais, mauvaise, tourne mal, ok to eat, okay to eat, still safe,
    still fresh, don spoil, is off, gate, gatee, se gater, pourri*, perime, perimee, avarie,
    avariee, abime, encore bon, encore bonne, toujours bon, spoil*, rotten, rot, rotting, gone off,
    go off, gone bad, go bad, going bad, bad, expired, still good, still ok, still okay, encore
    mangeable, mangeable, consommable, still fine, still edible, se gate, s abime, s abimer, went
    off, went bad, out of date, past its date, date depassee, fait des bulles, petille, fizzy,
    fizzing, is bubbling, sent bizarre, smells funny, smells off, expire
  mould: moisi*, mould*, mold*, fungus
  ripe: mur, mure, maturite, ripe, ripeness, overripe
  ripen: murir, murisse*, ripen*
  smell: sente, sentent, puant, relent, pong, rank, odeur, sent, sentir, pue, puer, smell*, odour,
    odor, stink*
  curdle: tourne, tranche, cailler, curdl*, split, separat*
  breaks: casse, cassent, casser, defait, defont, emiett*, effrit*, eclat*, desagreg*, s ouvrent,
    break, breaks, breaking, fall apart, falls apart, falling apart, fell apart, scatter*, crumbl*,
    burst*, crack*, tienne, tiennent pas, tient pas, se detache, tombe en morceaux, hold together,
    holding together, falls off, fall off, falling off, disintegrat*, keeps breaking, fell to pieces
  rise: leve, lever, levent, gonfl*, monte pas, pas monte, rise, rising, risen, proof*, swell,
    swells
  pests: charancon, mite, bestiole, bete, cafard, fourmi, souris, weevil, bug, pest, ants, cockroach*,
    mice
  marinate: marin*
  timing: quel moment, quand mettre, quand ajouter, quand on met, quand est ce qu on met, when do i
    add, when to add, when should i add, when do i put, when do you add
  darken: devient noir, devient noire, turned black, turned brown, noirci*, oxyd*, bruni*, darken*,
    blacken*, discolo*, turning brown, going brown, turn brown, turning black, turn black, go brown,
    goes brown, turns brown, go black, goes black, turns black
concept:
  chips: des frites, mes frites, les frites, chips, fries
  choke: etouffe, etouffer, etouffement, fausse route, chok*
  swollen: bombe, bombee, bulging, swollen
  raw: cru, crue, raw, uncooked, without cooking it, without cooking them, sans le cuire, sans la
    cuire, sans les cuire, doughy
  weight_loss: maigrir, mincir, perdre du poids, perdre du ventre, lose weight, losing weight,
    weight loss, belly fat
  heart_disease: cardiaque, cardiac, probleme de coeur, du coeur, pour le coeur, heart problem,
    heart disease, heart trouble, heart condition, bad heart, the heart, infarctus, heart attack
  hypertension: hypertens*, hypertend*, blood pressure, high bp, hbp, tension, bp
  diabetes: diabet*, prediabet*, glycemi*, insulin*
  cooked: cuit, cuite, cooked
  duration: combien de temps, combien de jours, combien de min, combien d h, combien de mois, duree,
    temps, how long, how many days, how many min, how many h, how many months, time
  amount: combien, quantite, dose, doser, dosage, proportion, mesure, mesurer, how much, how many,
    quantity, amount, ratio, measur*
  hard: pas bien cuit, pas cuite, not done, not cooking, dur, dure, coriace, caoutchou*, attendri*,
    ramolli*, tendre, croquant, pas cuit, pas assez cuit, cuisent pas, cuit pas, hard, tough, chewy,
    rubbery, soften*, tender*, soft, undercook*, not cooked, no gree done, no done, crunchy, like
    rubber, like stone, like leather, semelle, elastique, trop ferme
  crisp: croustill*, crisp*
  fluffy: en grains, grain par grain, moelleu*, aere, fluffy, moist, juicy, juteu*
  dry: sec, seche, secher, dessech*, dry, drying, dried
  bland: fade, pas de gout, sans gout, manque de gout, insipide, bland, tasteless, no taste, no
    flavour, no flavor, flavourless, no sweet, aucun gout, tastes of nothing, lacks flavour, lacking
    flavour, pas assez de gout, not tasty
  sweet: sweet, trop de sucre, too much sugar
  safe: grave, malade, sick, harm, danger*, risque, toxique, nocif, comestible, poison*, safe, safely,
    unsafe, toxic, risk, risky, harmful, edible
  done: est cuit, est cuite, bien cuit, a point, a coeur, is cooked, done, cooked through, fully
    cooked, doneness, est pret, est prete, sont prets, sont pretes, sont cuits, sont cuites, is
    ready, are ready, are cooked, don ready, hot enough, assez chaude
  fresh: frais, fraiche, fraicheur, fresh, freshness
  leftover: reste, restant, de la veille, d hier, leftover, left over, yesterday
  outside: dehors, hors du fridge, hors fridge, temperature ambiante, toute la nuit, sur la table,
    left out, outside, room temperature, out overnight, out all night, counter, sit out, stay out,
    out of the fridge, sur le feu toute la nuit, on the stove all night, sur le plan de travail, pas
    mis au fridge, forgot to refrigerate, a l air libre, passe la nuit, slept outside,
    unrefrigerated, overnight, sat out, left it out, on the counter
  outage: coupure, delestage, courant, electricite, power cut, power, outage, blackout, nepa, load
    shedding, dumsor, no light, electricity, lights out, light off, light went, no get light, eneo,
    senelec, phcn, kplc, eskom, snel, panne, loadshedding, fridge broke, fridge stopped, courant est
    coupe, courant coupe
  sprout: germe, germee, germer, sprout*
  green: vert, verte, verdi, verdie, green, unripe
  foil: papier alu, papier aluminium, papier d aluminium, alu, foil, tinfoil, tin foil
  cool: refroidi*, tiedir, cool, cooling, cool down
  parboil: precui*, parboil, parboiling, par boil
  poach: pocher, poche, pochee, poach*
  fridge: fridge, refriger*
  wrap: emball*, envelopp*, wrap*, papillote
  fry: frire, frit, friture, fry, frying, fried, deep fry, deep frying
  grill: grill*, brais*, barbecue, bbq, braai
  roast: rotir, roti, torrefi*, roast*, toast*
  steam: vapeur, steam*
  oven: four, oven, bake, baking, baked
  cut: couper, coupe, coupant, decoup*, eminc*, hacher, cisel*, trancher, cut, cutting, chop,
    chopping, slice, slicing, dice, dicing
  grind: moudre, mixer, ecraser, piler, broyer, grind*, blend, blending, pound, pounding, crush
  blender: mixeur, blender, moulinex, robot, food processor, melangeur, machine
  cover: couvrir, couvre, couvert, couverte, couvrez, couvercle, decouvert, cover*, uncover*, lid
  stir: remu*, touill*, stir, stirring
  taste: gout, saveur, taste, tasting, flavour, flavor
  absorb: absorb*, boit, boivent, imbib*, soak up, soaks up, soaking up, suck*
  skin: peau, pellicule, skin
  seed: pepin, graine, seed
  bottom: fond, dessous, bottom, underneath
  inside: dedans, interieur, milieu, centre, inside, middle
  tin: boite, boite de conserve, en conserve, tin, tinned, canned, a can, la conserve, une conserve
  open: ouvrir, ouvert, ouverte, entame, entamee, open, opened
  new: neuf, neuve, nouveau, nouvelle, new
  season: assaisonn*, season, seasoning
  reuse: reutilis*, plusieurs fois, combien de fois, reus*, re use, how many times
  desalt: dessal*, desalt*
  cry: pleur*, larme, cry, crying, tears
  eyes: yeux, oeil, eye
  hands: mains, doigt, hand, finger
  itch: gratt*, demang*, itch*, scratch*
  splash: eclabouss*, gicl*, projection, splash*, splatter*, spatter*, spit, spitting
  foam: mousse, mousser, ecume, debord*, foam*, froth*, scum, boil over, boiling over, boils over,
    boiled over
  bloating: ballonn*, flatulen*, peter, des gaz, les gaz, bloat*, gassy, fart*, wind, me gas, me
    mess, gonfler le ventre, ventre gonfle, belly swell, stomach swell, digest*, digerer
  gas: gaz, gas
  fire: prend feu, pris feu, en feu, incendie, enflamm*, on fire, catch fire, catches fire, caught
    fire, grease fire, catching fire, prenne feu
  smoky: fume, fumee, fumer, smok*
  hot: chaud, chaude, chauffe, chauffer, fort, forte, strong, hot, heat, chauffent, brulante,
    brulant, scalding
  temperature: temperature, degre, degree, temp, celsius
  pot: marmite, casserole, poele, faitout, pot, pan, saucepan, skillet, frying pan
  pressure_cooker: cocotte min, autocuiseur, cocotte, pressure cooker, pressure pot, pressure cook, instant pot
  microwave: micro onde, microonde, microwav*
  air_fryer: air fryer, airfryer, air fry, friteuse a air, friteuse sans huile
  knife: couteau, knife, knives
  sharpen: aiguis*, affut*, emousse, sharpen*, blunt, dull
  mortar: mortier, pilon, mortar, pestle
  charcoal: charbon, charcoal, coal, coals, jiko, coal pot
  cup: verre, tasse, cup, glass, mug
  tablespoon: cuillere a soupe, cuilleree a soupe, c a s, c a soupe, cas, tablespoon, table spoon, tbsp
  teaspoon: cuillere a cafe, cuilleree a cafe, c a c, c a cafe, cac, teaspoon, tea spoon, tsp
  spoon: cuillere, cuilleree, spoon, spoonful
  gram: gramme, gram, g, gr, poids, pese, peser, weigh*
  litre: litre, liter, ml, cl, millilitre, milliliter, centilitre
  person: personne, invite, convive, adulte, tete, person, people, guest, head, adult, portion
  stones: caillou, pierre, sable, stone, sand, sandy, grit, gritty
  bones: arete, os, desoss*, bone, debon*
  faster: vite, rapide, rapidement, accelerer, fast, faster, quick, quicker, quickly, speed up
  lacking: sans, pas de, pas d, without, no, not have, no get
optional:
  always: ca marche, ca passe, last time, next time, derniere fois, prochaine fois,
    keep coming, keep getting, keep going, keep turning, keep on, always, toujours
  how: comment, astuce, secret, technique, methode, conseil, reussi*, how, tip, trick, method, best
    way, advice, perfect
  why: pourquoi, why
  cook: cuire, cuisent, cuisson, cuisin*, prepar*, on cuit, se cuit, cook, cooking
  too: trop, too, overly, excess
  fix: que faire, je fais quoi, reparer, ameliorer, remedier, adouci*, calmer, neutralis*, neutraliz*,
    balance out, repair, rattrap*, sauver, corrig*, recuper*, arranger, fix, rescue, save, salvage,
    remedy, correct, what do i do, what can i do, what now, what to do, fais comment, fait comment,
    solution
  remove: enlev*, retir*, elimin*, oter, debarrass*, redui*, diminu*, attenu*, chasser, remov*, rid,
    reduc*, comot, tone down, cut down
  prevent: evit*, empech*, avoid*, prevent*, stop
  eat: manger, consomm*, boire, eat, eaten, consum*
  negation: pas, not, pas trop, not too, jamais, never
  definition: c est quoi, qu est ce que, qu est ce qu, veut dire, signifie, definition, parle moi,
    parlez moi, connais, connaissez, a partir de quoi, a base de quoi, vient de quoi, provient de
    quoi, fait de quoi, appelle quoi, qu appelle t on, jamais entendu, ce que c est, what it is,
    what that is, what they are, pas compris, kesako, quesaco, c est quel, quel gout, sert a quoi, a
    quoi sert, ressemble a quoi, de quoi s agit, en francais, en anglais, autre nom, explique moi,
    what is, what are, what be, what does, what exactly, what on earth is, what the heck is, na
    what, meaning, tell me about, explain, never heard, taste like, used for, in english, in french,
    english name, other name, another name, fait avec quoi, made from, made of, come from, mean
  check: savoir, sais, sait, verifi*, tester, voir si, know, tell if, tell when, check, test, sabi
  boil: bouillir, bout, ebullition, boil, boiled, boiling
  use: utilis*, se servir, use, using
  buy: acheter, buy, buying
food_kind:
  sauce: sauce, soupe, ragout, plat, repas, nourriture, aliment, stew, soup, gravy, dish, food, meal
  vegetable: legume, vegetable
  dough: pate, dough, batter
  fritter: beignet, fritter, doughnut, donut
  cake: gateau, cake, sponge
  porridge: bouillie, porridge
  juice: jus, juice
  herb: herbe, herb
  spice: spices
  swallow: swallow
  stock: bouillon, stock, broth
word:
  clay: en terre, terre cuite, argile, clay, earthenware, terracotta
  cast_iron: fonte, cast iron
  rust: rouill*, rust, rusty, rusted
  non_stick: antiadhesi*, anti adhesive, non stick, nonstick, teflon
  board: planche, board, chopping board, cutting board
  slow_cooker: mijoteuse, slow cooker, crockpot, crock pot
  flame: flamme, flame
  yellow: jaune, yellow
  white: blanc, blanche, white
  red: rouge, red
  pink: rose, rosee, pink, pinkish
  black: noir, noire, black
  colour: couleur, colorer, colour, color
  stain: tache, tacher, stain, stained, spot
  blood: sang, blood, bloody
  ladle: louche, ladle
  scale: balance, scale
  descale: ecaill*, descal*
  pinch: pincee, pinch
  handful: poignee, handful
  double: doubler, double, doubling, tripler, triple
  samosa: samosa, samoussa, sambusa, sambuusa, pastel, fataya, briouate, briouat, bourek
  pancake: crepe, pancake
  dense: dense, lourd, lourde, heavy
  sink: retomb*, affaiss*, sink, sank, sunk, sunken, collapsed, effondr*, ecroul*, collaps*, deflat*
  stale: rassis, rassi, stale
  solid: fige, figee, solide, solidifi*, solid, congeal*, cristallis*, crystalli*
  float: flott*, float, floating, floated
  leak: fuite, fuit, leak, leaking
  plastic: plastique, plastic, nylon, polythene, cellophane, cling film
  rancid: rance, rancid
  metal: metal, metallique, metallic
  discard: jeter, dispose, throw away
  rest: reposer, repos, rest, resting
  thinly: finement, thinly, finely
  starch: amidon, starch
  ferment: fermenter, fermentation, ferment, fermenting
  sear: saisir, sear, searing
  gut: vider, gut, gutting
  meatball: boulette, meatball, kefta, kofta
  skewer: brochette, skewer
  syrup: sirop, syrup
  simmer: mijoter, fremir, simmer, simmering
  deglaze: deglac*, deglaz*
  knead: petri*, knead*
  fold: plier, pliage, plie, fold, folding
  hole: trou, hole, alveole
  round: rond, ronde, round
  whip: fouetter, whip, whisk
  caramelise: caramelis*, carameliz*
  blanch: blanchir, blanch, blanching
  stuff: farcir, stuffing, stuff
  preheat: prechauff*, preheat*
  zest: zeste, zester, zest
  scramble: brouille, brouiller, scramble, scrambled
  mash: puree, mash, mashed
  mouth: bouche, mouth, langue, tongue
  ahead: a l avance, en avance, la veille, ahead, in advance, day before, night before
implied:
  sticky: too wet
  temperature: how cold, how hot
  substitute: can i use, je mets quoi, je prends quoi, if i have no
  stock: chicken stock, beef stock, chicken broth, bouillon de poulet, bouillon de boeuf
  swallow: fufu, foufou, foutou, eba, amala, semo, semovita, pounded yam, igname pilee, toh, tuwo,
    ugali, sadza, nsima, nshima, banku, placali, akoume, posho, funge, akpu, poundo, pap
  sauce: sauce, soupe, soup, mafe, yassa, tajine, tagine, curry, egusi, ndole, harira, chorba,
    kedjenou, efo, ogbono, shiro, wat, domoda, moambe, pondu, romazava, afang, banga, kontomire,
    palava, sukuma, ewedu, edikaikong
  rice: jollof, thieb, thiep, tchep, thieboudienne, pilau, waakye, biryani, riz gras, tiep, benachin,
    ceebu jen
  fritter: puff puff, akara, accara, mandazi, gbofloto, bofrot, mikate, kosai, vetkoek, sfenj,
    amagwinya, magwinya, botokoin, yovo doko, makala, kaimati, bambalouni, zlabia
  plantain: alloco, aloco, dodo, kelewele, banane
  porridge: pap, ogi, akamu, koko, fonde, uji, custard
  juice: bissap, zobo, gnamakoudji, sobolo
  herb: persil, parsley, coriandre, coriander, menthe, mint, basilic, basil
  spoon: cuillere a soupe, cuillere a cafe, tablespoon, teaspoon, tbsp, tsp
  keep: fridge, plus bon, plus bonne, mauvais, mauvaise, tourne mal, ok to eat, okay to eat, still
    safe, still fresh, don spoil, is off, gate, gatee, se gater, pourri*, perime, perimee, avarie,
    avariee, abime, encore bon, encore bonne, toujours bon, spoil*, rotten, rot, rotting, gone off,
    go off, gone bad, go bad, going bad, bad, expired, still good, still ok, still okay, encore
    mangeable, mangeable, consommable, still fine, still edible, se gate, s abime, s abimer, went
    off, went bad, out of date, past its date, date depassee, fait des bulles, petille, fizzy,
    fizzing, is bubbling
  cut: epluch*, peler, pele, decortiqu*, ecaler, depellicul*, peel*, dehull*, deskin*
  duration: est cuit, est cuite, bien cuit, a point, a coeur, is cooked, done, cooked through, fully
    cooked, doneness, est pret, est prete, sont prets, sont pretes, sont cuits, sont cuites, is
    ready, are ready, are cooked, don ready, hot enough, assez chaude, cuire, cuisson, to cook, i
    cook
  absorb: soak, soaking
  spicy: too hot, trop fort, trop forte
  amount: gramme, gram, kilo, kg, how big
  choose: what kind, what type, which kind, which type, which one, quel sorte, quel type, quel
    variete, quel morceau, best, meilleur, meilleure, acheter, buy, buying, quel riz, which rice,
    what rice, quel huile, what oil, which oil, quel poisson, which fish, quel viande, which cut
  cook: faire, fait, fais, cuit, make, bouillir, boil
  cooked: reste, leftover, frit, grille, fried, grilled, boiled
  boil: cuire, cuisson, cook
  chicken: volaille, poultry, fowl
