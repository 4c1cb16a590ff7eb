title: {fr: Krain krain, en: Krain krain}
aliases: [crain crain]
summary:
  fr: Plasas glissant de corète aux gros haricots blancs et au poisson fumé, pour le riz de tous les jours.
  en: A slippery jute leaf plasas with butter beans and smoked fish, for everyday rice.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: everyday
keeps: 2
freezes: true
starch: {side: ci-riz-blanc, dish: {fr: Krain krain, en: Krain krain}, alternatives: [sl-foofoo]}
art: {vessel: calabash, plating: beside, base: rice, sauce: leafy green red, toppings: [beans white, smoked_fish]}
ingredients:
  - 350 g jute_leaves | ciselées | shredded
  - 200 g smoked_fish | bonga, sans arêtes | bonga, boned
  - 0.5 tin tinned_white_beans | gros, égouttés | large, drained
  - 1.5 tsp ogiri
  - 1 onion | pilé | pounded
  - 1 scotch_bonnet optional | pilé | pounded
  - 4 tbsp palm_oil
  - 500 ml water
  - 300 g rice for_starch
  - salt
steps:
  - fr: Faites bouillir l’eau, l’huile de palme, l’ogiri, l’oignon et le piment 18 min, jusqu’à ce que l’odeur forte s’adoucisse.
    en: Boil the water, palm oil, ogiri, onion and Scotch bonnet for 18 min, until the strong smell mellows.
  - fr: Pendant ce temps, cuisez le riz 16 min à l’eau salée et laissez-le attendre, égoutté et couvert.
    en: Meanwhile, cook the rice in salted water for 16 min and let it wait, drained and covered.
    for_starch: true
  - fr: Ajoutez à la sauce le poisson fumé et les haricots blancs, puis la corète, qui cuit 5 min à la surface sans être remuée.
    en: Add the smoked fish and white beans to the sauce, then the jute leaves, which steam on top for 5 min unstirred.
  - fr: Mélangez, salez et laissez mijoter 6 min.
    en: Stir, season and simmer for 6 min.
