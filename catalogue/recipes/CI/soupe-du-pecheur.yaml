title: {fr: Soupe du pêcheur, en: Fisherman’s soup}
summary:
  fr: Poisson, crabes et crevettes dans un bouillon rouge, le déjeuner du dimanche à Grand-Bassam et Sassandra.
  en: Fish, crabs and prawns in a red broth, Sunday lunch in Grand-Bassam and Sassandra.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 65
festive: true
frequency: rare
keeps: 1
starch: {side: ci-attieke-nature, dish: {fr: Soupe du pêcheur, en: Fisherman’s soup}, alternatives: [ci-riz-blanc]}
art: {vessel: pot, plating: pool, sauce: clear red, toppings: [crab, prawn, fish_steak, chilli], finish: herbs}
ingredients:
  - 600 g grouper | en darnes | in steaks
  - 2 crab | nettoyés et fendus | cleaned and split
  - 250 g prawns
  - 5 tomato
  - 2 onion
  - 3 clove garlic
  - 20 g ginger
  - 1 scotch_bonnet optional
  - 3 sprig scent_leaf
  - 2 tbsp vegetable_oil
  - 1.1 l water
  - 500 g attieke for_starch
  - salt
steps:
  - fr: Mixez tomates, oignons, ail et gingembre, puis faites réduire cette purée 10 min dans l’huile.
    en: Blend the tomatoes, onions, garlic and ginger, then cook the mixture down in the oil for 10 min.
  - fr: Ajoutez l’eau, les crabes et le piment entier. Salez et laissez bouillonner 15 min.
    en: Add the water, crabs and whole Scotch bonnet. Season and let it bubble for 15 min.
  - fr: Baissez le feu et pochez le mérou 10 min, puis les crevettes 4 min avec le basilic africain, juste le temps qu’elles rosissent.
    en: Lower the heat and poach the grouper for 10 min, then the prawns for 4 min with the scent leaf, just until pink.
  - fr: Tiédissez l’attiéké 5 min à la vapeur et apportez la marmite à table ; chacun arrose sa part de bouillon.
    en: Warm the attiéké over steam for 5 min and take the pot to the table, where everyone spoons broth over their helping.
    for_starch: true
