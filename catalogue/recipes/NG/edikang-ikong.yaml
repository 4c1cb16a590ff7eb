title: {fr: Edikang ikong, en: Edikang ikong}
aliases: [edikaikong, Calabar vegetable soup]
summary:
  fr: Sauce efik presque sans eau, dense de feuilles et de viandes, que Calabar sert à ses hôtes d’honneur.
  en: An almost waterless Efik soup, dense with leaves and meats, that Calabar serves to honoured guests.
type: soup
meals: [lunch, dinner]
servings: 6
minutes: 100
festive: true
frequency: everyday
keeps: 3
freezes: true
starch: {side: ng-eba, dish: {fr: Edikang ikong, en: Edikang ikong}, alternatives: [ng-poundo, ng-pounded-yam, ng-amala, ng-semo, ng-akpu, ng-wheat-swallow]}
art: {vessel: bowl, plating: beside, base: ball yellow, sauce: leafy green orange, toppings: [meat, smoked_fish]}
ingredients:
  - 600 g waterleaf
  - 500 g fluted_pumpkin_leaves
  - 500 g beef | en morceaux | in pieces
  - 200 g cow_skin | en lanières | in strips
  - 200 g smoked_catfish | sans arêtes | boned
  - 4 tbsp ground_crayfish
  - 2 scotch_bonnet optional | pilés | pounded
  - 1 onion | haché | chopped
  - 120 ml palm_oil
  - 2 stock_cube
  - 520 g gari for_starch
  - salt
steps:
  - fr: Cuisez le bœuf et la peau de bœuf 1 h à couvert avec l’oignon, les cubes et de l’eau à mi-hauteur.
    en: Cook the beef and cow skin, covered, for 1 h with the onion, stock cubes and water to come halfway up.
  - fr: Pendant ce temps, lavez le waterleaf et les feuilles d’ugu, égouttez-les à fond et ciselez-les séparément.
    en: Meanwhile, wash the waterleaf and fluted pumpkin leaves, drain thoroughly and shred them separately.
  - fr: Ajoutez à la viande le silure fumé, la poudre de crevettes, les piments et l’huile de palme. Faites réduire 10 min à feu vif, presque à sec.
    en: Add the smoked catfish, ground crayfish, Scotch bonnets and palm oil to the meat. Reduce over high heat for 10 min, until nearly dry.
  - fr: Laissez-y tomber le waterleaf 3 min, puis l’ugu 4 min, sans couvrir ; les feuilles doivent rester d’un vert franc. Goûtez et salez.
    en: Wilt the waterleaf in it for 3 min, then the pumpkin leaves for 4 min, uncovered; they should stay bright green. Taste and add salt.
  - fr: Faites gonfler le gari dans une fois et demie son volume d’eau bouillante, pétrissez-le à la cuillère et façonnez une boule par convive.
    en: Soak the gari in one and a half times its volume of boiling water, knead it with a spoon and shape a ball for each guest.
    for_starch: true
