title: {fr: Voanjobory sy henakisoa, en: Voanjobory with pork}
aliases: [porc aux pois bambara]
summary:
  fr: Pois de terre ronds et farineux mijotés avec du porc, un déjeuner favori des Hautes Terres.
  en: Round, floury Bambara beans stewed with pork, a favourite highland lunch.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 125
frequency: everyday
keeps: 3
freezes: true
goes_with: [mg-lasary-voatabia, mg-ranovola]
starch: {side: mg-vary-fotsy, dish: {fr: Voanjobory sy henakisoa, en: Voanjobory with pork}, alternatives: [mg-vary-mena]}
advance:
  hours: 12
  fr: Recouvrez les pois bambara de beaucoup d’eau et laissez-les gonfler.
  en: Cover the Bambara beans with lots of water and let them plump up.
art: {vessel: clay, plating: beside, base: rice, sauce: beans caramel, toppings: [meat, chickpeas]}
ingredients:
  - 350 g bambara_beans
  - 600 g pork | en morceaux | in pieces
  - 3 tomato
  - 1 onion
  - 3 clove garlic
  - 1 tbsp vegetable_oil
  - 450 g rice for_starch
  - salt
steps:
  - fr: Égouttez les pois bambara et cuisez-les dans une eau nouvelle, 10 min à feu vif puis 1 h à feu moyen.
    en: Drain the Bambara beans and cook them in new water, 10 min at a hard boil then 1 h over medium heat.
  - fr: Pendant ce temps, faites rissoler le porc 12 min dans l’huile, puis 6 min avec l’oignon, l’ail et les tomates hachés.
    en: Meanwhile, brown the pork in the oil for 12 min, then for 6 min with the chopped onion, garlic and tomatoes.
  - fr: Ajoutez les pois et leur eau à hauteur, salez et laissez 45 min à petit feu, jusqu’à obtenir une sauce courte.
    en: Add the beans with their water to cover, season and leave on a low flame for 45 min, until little sauce remains.
  - fr: Pendant ce temps, faites cuire le riz 20 min dans une fois et demie son volume d’eau, à couvert, jusqu’à ce qu’il soit sec, et servez-le avec le ragoût.
    en: Meanwhile, cook the rice in one and a half times its volume of water, covered, for 20 min until dry, and serve it with the stew.
    for_starch: true
