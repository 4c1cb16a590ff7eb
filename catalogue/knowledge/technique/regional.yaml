greens_time:
  questions:
    - Combien de temps cuire les épinards ?
    - How long to cook kale?
    - How long to cook sukuma wiki?
    - How long to cook ugu?
  fr: Comptez 2 à 3 min pour les feuilles tendres et 5 à 8 min pour les feuilles fermes émincées. Ajoutez-les en dernier, sans couvrir. Celles de manioc et de taro demandent une longue cuisson.
  en: Allow 2 to 3 min for tender leaves and 5 to 8 min for firm, shredded ones. Add them last, uncovered. Cassava and taro leaves need long cooking.

greens_shred:
  questions:
    - Couper les feuilles finement
    - How do I cut sukuma wiki?
    - Slice kale
    - Slice the leaves so fine
    - Comment couper aussi fin ?
  fr: Lavez, ôtez les grosses tiges, empilez les feuilles et roulez-les serré. Tranchez le rouleau très fin.
  en: Wash the leaves, strip the thick stems, stack them and roll them tightly. Slice the roll very thinly.

eru_soften:
  questions:
    - Ramollir les feuilles d’eru
    - Soften okazi
    - Soak dried afang leaves
  fr: Faites tremper les feuilles sèches 20 à 30 min dans l’eau chaude, puis égouttez. Pilez-les un peu et cuisez-les avec des feuilles tendres.
  en: Soak the dried leaves in hot water for 20 to 30 min, then drain. Pound them a little and cook them with tender greens.

lalo_use:
  questions:
    - Comment utiliser le lalo ?
    - How do I use baobab leaf powder?
  fr: "Versez la poudre en pluie dans la sauce frémissante en fouettant, puis cuisez 5 min. Commencez par 1 cuillère : elle épaissit beaucoup."
  en: "Sprinkle the powder into the simmering sauce while whisking, then cook for 5 min. Start with 1 spoonful: it thickens a lot."

soumbala_use:
  questions:
    - Comment utiliser le soumbala ?
    - How do I use iru?
    - Should I wash iru?
    - Quand ajouter le soumbala ?
  fr: Rincez les graines, écrasez-les si vous voulez et ajoutez-les avec les oignons. Pour 4 personnes, 1 cuillère à soupe suffit ; l’odeur s’adoucit en cuisant.
  en: Rinse the seeds, crush them if you like and add them with the onions. For 4 people, 1 tablespoon is enough; the smell mellows as it cooks.

njangsa_use:
  questions:
    - Comment utiliser l’akpi ?
    - How do I use njangsa?
    - Griller l’akpi
  fr: Dorez les graines à sec, écrasez-les en pâte et ajoutez-les à la sauce 15 min avant la fin.
  en: Toast the seeds in a dry pan, grind them to a paste and add it to the sauce 15 min before the end.

tamarind_use:
  questions:
    - Comment utiliser le tamarin ?
    - How do I use tamarind?
    - Soak tamarind
  fr: Couvrez la pulpe d’eau chaude 15 min, malaxez, puis filtrez. Ajoutez ce jus peu à peu, en goûtant.
  en: Cover the pulp with hot water for 15 min, mash it, then strain. Add the liquid gradually, tasting as you go.

saffron_use:
  questions:
    - Comment utiliser le safran ?
    - How do I use saffron?
  fr: Écrasez une pincée de filaments et laissez-les infuser 15 min dans un peu d’eau chaude. Versez le tout dans le plat.
  en: Crush a pinch of threads and steep them in a little hot water for 15 min. Pour it all into the dish.

preserved_lemon_use:
  questions:
    - Comment utiliser le citron confit ?
    - How do I use preserved lemon?
  fr: Rincez-le et ôtez les pépins. La pulpe fond dans la sauce ; l’écorce s’ajoute 10 min avant la fin. Salez seulement après.
  en: Rinse it and remove the pips. The pulp melts into the sauce; the rind goes in 10 min before the end. Salt only afterwards.

olives_desalt:
  questions:
    - Dessaler les olives
    - Olives are too salty
    - Olives amères
  fr: Faites-les bouillir 3 min, égouttez et goûtez. Recommencez avec une eau neuve si besoin.
  en: Boil them for 3 min, drain and taste. Repeat with fresh water if needed.

chickpeas_cook:
  questions:
    - Combien de temps cuire les pois chiches ?
    - Soak chickpeas
    - How do I cook chickpeas?
  fr: Faites-les tremper 12 h, puis cuisez-les 60 à 90 min dans une eau neuve, ou 25 min sous pression. Une pincée de bicarbonate les attendrit.
  en: Soak them for 12 h, then simmer in fresh water for 60 to 90 min, or 25 min under pressure. A pinch of bicarbonate softens them.

harira_thicken:
  questions:
    - Lier la harira
    - Tadouira pour épaissir
    - Thicken harira
  fr: Délayez 3 cuillères de farine dans un verre d’eau froide. Versez en filet dans la soupe en remuant, puis cuisez 10 min.
  en: Whisk 3 spoons of flour into a glass of cold water. Pour it slowly into the soup while stirring, then cook for 10 min.

tagine_water:
  questions:
    - Combien d’eau dans un tajine ?
    - How much liquid in a tagine?
  fr: "Peu : environ 1 verre, car les légumes rendent leur eau et le couvercle la retient. Cuisez à feu doux et complétez à l’eau chaude."
  en: "Very little: about 1 glass, since the vegetables release water and the lid holds it in. Cook on low heat and top up with hot water."

wat_onions:
  questions:
    - Cook onions without oil
    - Cuire les oignons sans huile
    - How long to cook onions for doro wat?
    - Onions for doro wat take forever
  fr: Hachez-les très fin et cuisez-les à sec, à feu doux, 30 à 45 min, en remuant. Ajoutez un trait d’eau s’ils attachent, et le gras seulement ensuite.
  en: Chop them very finely and cook them dry on low heat for 30 to 45 min, stirring. Add a splash of water if they catch, and the fat only afterwards.

egusi_grind:
  questions:
    - Moudre l’égousi
    - Grind egusi
    - Roast egusi
  fr: Triez les graines décortiquées et moulez-les à sec, par à-coups. Les dorer 3 min à la poêle avant renforce leur goût.
  en: Pick over the shelled seeds and grind them dry, in short bursts. Toasting them for 3 min first deepens the flavour.

coconut_milk_timing:
  questions:
    - Quand ajouter le lait de coco ?
    - When do I add coconut milk?
  fr: "Ajoutez-le dans les 10 dernières minutes et laissez seulement frémir : s’il bout fort, il se sépare."
  en: "Add it in the last 10 minutes and only simmer it: a hard boil makes it split."

ginger_peel:
  questions:
    - Éplucher le gingembre
    - Peel ginger
  fr: Grattez la peau avec le bord d’une cuillère. Pour un jus filtré, il suffit de bien le brosser.
  en: Scrape the skin off with the edge of a spoon. For a strained drink, a good scrub is enough.

pumpkin_peel:
  questions:
    - Éplucher le potiron
    - Peel butternut
    - Cut pumpkin
  fr: Coupez une base plate pour le caler, puis taillez en quartiers avant d’éplucher. Cuit avec sa peau, il se pèle tout seul.
  en: Slice a flat base to steady it, then cut it into wedges before peeling. Cooked in its skin, it peels easily.

small_fish_prepare:
  questions:
    - Omena is bitter
    - Clean omena
    - Laver les petits poissons séchés
    - Dried fish is bitter
    - Omena smell
    - Remove sand from kapenta
  fr: Triez-les, trempez-les 10 min dans l’eau chaude et rincez plusieurs fois. Ôter les têtes réduit l’amertume. Séchez, faites frire sans brûler, puis ajoutez tomate ou citron.
  en: Pick them over, soak them in hot water for 10 min and rinse several times. Removing the heads reduces bitterness. Dry them, fry without burning, then add tomato or lemon.

fish_stuff:
  questions:
    - Farcir le poisson
    - Stuff fish
  fr: Faites 2 ou 3 entailles profondes dans la chair et poussez-y un peu de farce bien pilée. Séchez la surface avant de cuire.
  en: Cut 2 or 3 deep slits in the flesh and push in a little well-pounded stuffing. Pat the surface dry before cooking.

fish_oven:
  questions:
    - Combien de temps pour le poisson au four ?
    - How long to bake fish?
    - Oven temperature for fish
  fr: À 200 °C, comptez 12 min pour des filets et 25 à 30 min pour un poisson entier moyen. La chair doit être opaque et quitter l’arête.
  en: At 200 °C, allow 12 min for fillets and 25 to 30 min for a medium whole fish. The flesh should be opaque and leave the bone.

squid_cook:
  questions:
    - Comment cuire les calamars ?
    - Squid is rubbery
    - How long to cook squid?
  fr: Cuisez-les soit 2 min à feu vif, soit 40 min à feu doux. Entre les deux, ils sont caoutchouteux.
  en: Cook it either for 2 min on high heat or for 40 min on low. In between, it is rubbery.

guinea_fowl_cook:
  questions:
    - Comment cuire la pintade ?
    - How long to cook guinea fowl?
    - Pintade dure
  fr: "Sa chair est maigre : dorez-la, puis mijotez-la couverte 60 à 90 min, jusqu’à ce que la cuisse se détache."
  en: "It is lean: brown it, then simmer it covered for 60 to 90 min, until the leg pulls away."

oxtail_cook:
  questions:
    - Combien de temps cuire la queue de bœuf ?
    - How do I cook oxtail?
  fr: Dorez-la, puis mijotez-la 3 h, ou 50 min sous pression. Dégraissez avant de servir.
  en: Brown it, then simmer for 3 h, or 50 min under pressure. Skim the fat before serving.

cow_skin_prepare:
  questions:
    - Clean ponmo
    - Soften ponmo
    - Nettoyer la peau de bœuf
  fr: Trempez-la dans l’eau chaude, grattez tout le noir et rincez. Faites-la bouillir 30 à 60 min, jusqu’à ce qu’elle soit tendre, et jetez l’eau.
  en: Soak it in hot water, scrape off all the black and rinse. Boil it for 30 to 60 min until tender, and discard the water.

skewers_prepare:
  questions:
    - Les brochettes brûlent
    - Soak wooden skewers
    - Skewers burn
    - Brochettes tendres
    - Mes brochettes sont sèches
    - Les morceaux tombent de la pique
  fr: Trempez les piques en bois 30 min. Coupez des morceaux égaux, marinez-les au frais et grillez-les sur des braises sans flamme, en les tournant souvent.
  en: Soak wooden skewers for 30 min. Cut even pieces, marinate them in the fridge and grill over embers with no flame, turning often.

kidneys_prepare:
  questions:
    - Nettoyer les rognons
    - Kidney smell
  fr: Fendez-les, ôtez la membrane et le cœur blanc, puis trempez-les 30 min dans de l’eau vinaigrée. Rincez et séchez.
  en: Split them, remove the membrane and white core, then soak for 30 min in water with vinegar. Rinse and dry.

almonds_blanch:
  questions:
    - Monder les amandes
    - Peel almonds
  fr: "Plongez-les 1 min dans l’eau bouillante, rafraîchissez-les, puis pincez : la peau glisse."
  en: "Drop them in boiling water for 1 min, cool them, then pinch: the skin slips off."

sesame_toast:
  questions:
    - Griller le sésame
    - Toast sesame seeds
  fr: Remuez les graines 3 à 5 min dans une poêle sèche à feu moyen. Sortez-les dès qu’elles blondissent.
  en: Stir the seeds in a dry pan on medium heat for 3 to 5 min. Tip them out as soon as they turn golden.

syrup_make:
  questions:
    - Sirop de sucre
    - Sugar syrup
    - Le sirop cristallise
  fr: Faites frémir 2 volumes de sucre et 1 d’eau pendant 10 min, sans remuer. Un filet de citron l’empêche de cristalliser.
  en: Simmer 2 parts sugar with 1 of water for 10 min, without stirring. A squeeze of lemon stops it crystallising.

tomato_paste_fry:
  questions:
    - Frire le concentré de tomate
    - How long to fry tomato paste?
  fr: Faites-le revenir 5 à 8 min dans l’huile, à feu moyen, jusqu’à ce qu’il fonce et devienne granuleux. Il perd ainsi son acidité.
  en: Fry it in oil on medium heat for 5 to 8 min, until darker and grainy. That takes away its sourness.

stew_colour:
  questions:
    - How do I make my stew red?
    - Stew colour
    - Avoir une sauce bien rouge
  fr: Mixez du poivron rouge avec les tomates et faites bien revenir un peu de concentré. Trop d’oignon mixé pâlit la sauce.
  en: Blend red bell pepper with the tomatoes and fry a little tomato paste well. Too much blended onion makes the stew pale.
