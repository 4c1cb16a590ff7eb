title: {fr: Sauce égousi et igname pilée, en: Egusi soup with pounded yam}
aliases: [efo elegusi, ofe egusi, miyan agushi, iyan]
summary:
  fr: Boulettes moelleuses de graines de courge, viande et feuilles vertes, le grand repas du dimanche.
  en: Soft curds of melon seed with beef and greens, the big Sunday meal across Nigeria.
type: soup
meals: [lunch, dinner]
servings: 6
minutes: 110
festive: true
frequency: everyday
occasions: [ceremony]
keeps: 3
freezes: true
same_as: bj-sauce-goussi
starch: {side: ng-pounded-yam, dish: {fr: Sauce égousi, en: Egusi soup}, alternatives: [ng-eba, ng-amala, ng-poundo, ng-semo, ng-akpu, ng-wheat-swallow]}
art: {vessel: clay, plating: beside, base: ball white, sauce: minced gold orange, toppings: [meat, leaves, smoked_fish]}
ingredients:
  - 220 g egusi | moulues | ground
  - 600 g beef | en cubes | cubed
  - 150 g smoked_fish | sans arêtes | boned
  - 250 g fluted_pumpkin_leaves | émincées | shredded
  - 2 red_pepper
  - 1 scotch_bonnet optional
  - 2 onion
  - 5 tbsp palm_oil
  - 2 tbsp ground_crayfish
  - 1 stock_cube
  - 2 kg yam for_starch
  - 1 tbsp soumbala optional | iru | iru
  - salt
steps:
  - fr: Couvrez largement le bœuf d’eau, ajoutez le cube, salez et laissez frémir 50 min à couvert.
    en: Cover the beef well with water, add the stock cube, season and simmer with the lid on for 50 min.
  - fr: Mixez l’égousi avec la moitié des oignons et un peu d’eau en pâte épaisse. Mixez à part les poivrons, le piment et le reste des oignons.
    en: Blend the egusi with half the onions and a little water to a thick paste. Separately blend the red peppers, Scotch bonnet and remaining onions.
  - fr: Faites frire la purée rouge 10 min dans l’huile de palme avec le soumbala. Déposez-y l’égousi par cuillerées, couvrez et laissez prendre 10 min à feu doux sans remuer.
    en: Fry the red purée in the palm oil with the locust beans for 10 min. Drop in spoonfuls of egusi, cover and let them set over low heat for 10 min without stirring.
  - fr: Ajoutez la viande, son bouillon, le poisson fumé et la poudre de crevettes. Laissez mijoter 15 min, puis 4 min avec les feuilles d’ugu.
    en: Add the meat, its broth, the smoked fish and ground crayfish. Simmer for 15 min, then for 4 min with the fluted pumpkin leaves.
  - fr: Pendant ce temps, épluchez l’igname, coupez-la et faites-la bouillir 25 min. Pilez-la brûlante, avec un peu d’eau de cuisson, en une pâte lisse et élastique à servir en boules.
    en: Meanwhile, peel and cut up the yam and boil it for 25 min. Pound it piping hot, with a little cooking water, until smooth and stretchy, and serve it in balls.
    for_starch: true
