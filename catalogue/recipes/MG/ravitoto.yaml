title: {fr: Ravitoto sy henakisoa, en: Ravitoto with pork}
aliases: [ravitoto, porc aux feuilles de manioc]
summary:
  fr: Porc gras confit dans des feuilles de manioc pilées à l’ail, le plat dont les Malgaches se languissent au loin.
  en: Fatty pork stewed in pounded cassava leaves and garlic, the dish that Malagasy abroad long for.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 120
frequency: everyday
keeps: 3
freezes: true
goes_with: [mg-lasary-voatabia, mg-ranovola]
starch: {side: mg-vary-fotsy, dish: {fr: Ravitoto sy henakisoa, en: Ravitoto with pork}, alternatives: [mg-vary-mena, cm-manioc-bouilli]}
art: {vessel: clay, plating: beside, base: rice, sauce: leafy dark_green gold, toppings: [meat caramel]}
ingredients:
  - 500 g cassava_leaves | pilées | pounded
  - 400 g pork_belly | en gros cubes | in large cubes
  - 400 g pork | en gros cubes | in large cubes
  - 6 clove garlic
  - 1 onion
  - 550 g rice for_starch
  - salt
steps:
  - fr: Cuisez la poitrine et le reste du porc 30 min avec un fond d’eau salée, puis laissez-les rissoler 8 min dans leur graisse avec l’oignon émincé.
    en: Cook the pork belly and the other pork in a little salted water for 30 min, then let them fry in their own fat for 8 min with the sliced onion.
  - fr: Ajoutez les feuilles de manioc, couvrez d’eau et faites bouillir 20 min sans couvercle.
    en: Add the cassava leaves, cover with water and boil for 20 min with no lid.
  - fr: Ajoutez l’ail écrasé, couvrez et laissez 45 min à feu doux, jusqu’à ce que les feuilles soient sombres, luisantes et presque sèches.
    en: Add the crushed garlic, cover and leave over low heat for 45 min, until the leaves are dark, glossy and almost dry.
  - fr: Pendant ce temps, faites absorber au riz une fois et demie son volume d’eau, en 20 min, et servez-le en montagne sous le ravitoto.
    en: Meanwhile, let the rice absorb one and a half times its volume of water over 20 min, and serve it in a mountain under the ravitoto.
    for_starch: true
