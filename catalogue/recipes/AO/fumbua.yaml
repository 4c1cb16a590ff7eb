title: {fr: Fúmbua, en: Fúmbua}
aliases: [mfumbua]
summary:
  fr: Feuilles de forêt en fins rubans, cuites avec de l’arachide et du silure fumé, le plat des Bakongo du Nord.
  en: Forest leaves in fine ribbons, cooked with peanut and smoked catfish, the dish of the Bakongo in the north.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 70
frequency: regional
keeps: 2
freezes: true
same_as: cd-fumbwa
starch: {side: ao-funge, dish: {fr: Fúmbua, en: Fúmbua}, alternatives: [cm-baton-de-manioc, ci-riz-blanc]}
art: {vessel: clay, plating: beside, base: mash grey, sauce: leafy khaki orange, toppings: [smoked_fish]}
ingredients:
  - 200 g eru_leaves | en fins rubans | in fine ribbons
  - 220 g smoked_catfish
  - 130 g peanut_paste
  - 1 onion | haché | chopped
  - 1 tomato | hachée | chopped
  - 2 clove garlic | écrasé | crushed
  - 3 tbsp palm_oil
  - 900 ml water
  - 300 g cassava_flour for_starch
  - salt
steps:
  - fr: Lavez les feuilles d’eru et attendrissez-les 25 min dans l’eau bouillante.
    en: Wash the eru leaves and soften them in the boiling water for 25 min.
  - fr: Pendant ce temps, ébouillantez le poisson fumé et triez sa chair. Faites revenir l’oignon, l’ail et la tomate 8 min dans l’huile de palme.
    en: Meanwhile, scald the smoked catfish and pick over its flesh. Fry the onion, garlic and tomato in the palm oil for 8 min.
  - fr: Dissolvez la pâte d’arachide dans l’eau des feuilles, ajoutez le poisson et la friture d’oignon, salez et laissez mijoter 25 min, jusqu’à ce que l’huile remonte.
    en: Dissolve the peanut butter in the water with the leaves, add the fish and the fried onion, season and simmer for 25 min, until the oil rises.
  - fr: Pendant ce temps, jetez la farine de manioc dans deux fois son volume d’eau bouillante et battez ce funge 10 min sur feu doux.
    en: Meanwhile, tip the cassava flour into twice its volume of boiling water and beat this funge for 10 min on low heat.
    for_starch: true
