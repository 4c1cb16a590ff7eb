title: {fr: Tbeikha au potiron, en: Pumpkin tbeikha}
aliases: [tbeikhet gara, tabikha, طبيخة قرعة]
summary:
  fr: Ragoût d’agneau doux et piquant au potiron et aux raisins secs, pour les déjeuners d’automne.
  en: A sweet and hot lamb stew with pumpkin and raisins, for autumn lunches.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 95
frequency: everyday
keeps: 3
freezes: true
starch: {side: ma-pain-rond, dish: {fr: Tbeikha au potiron, en: Pumpkin tbeikha}, alternatives: [ci-riz-blanc, ma-couscous-nature]}
art: {vessel: clay, plating: pool, sauce: onion rust, toppings: [pumpkin, meat, raisin]}
ingredients:
  - 550 g lamb
  - 800 g pumpkin | en gros cubes | in large cubes
  - 2 onion | émincés | sliced
  - 60 g raisins optional
  - 2 tbsp tomato_paste
  - 2 tsp baharat | à défaut de hararat libyen | standing in for Libyan hararat
  - 1 tsp ground_ginger
  - 0.5 tsp chilli_powder optional
  - 2 tbsp olive_oil
  - 650 ml water
  - 350 g round_bread for_starch
  - salt
steps:
  - fr: Faites roussir les oignons et l’agneau 10 min dans l’huile. Poudrez de baharat, de gingembre et de piment.
    en: Brown the onions and lamb well in the oil for 10 min. Dust with the baharat, ginger and chilli powder.
  - fr: Ajoutez le concentré de tomate, l’eau et du sel, et laissez la viande s’attendrir 50 min sous couvercle.
    en: Add the tomato purée, water and salt, and let the meat soften under a lid for 50 min.
  - fr: Posez le potiron et les raisins secs dessus et cuisez 22 min sans remuer, jusqu’à ce que la sauce soit épaisse.
    en: Set the pumpkin and raisins on top and cook for 22 min without stirring, until the sauce is thick.
  - fr: Entourez le plat de morceaux de pain.
    en: Ring the dish with pieces of the bread.
    for_starch: true
