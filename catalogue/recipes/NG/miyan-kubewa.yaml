title: {fr: Miyan kubewa busassa, en: Miyan kubewa busassa}
aliases: [miyar kubewa, dried okra soup, sauce gombo sec]
summary:
  fr: Sauce brune de gombo séché, réserve de la saison sèche dans le Nord, avec un tuwo de blé.
  en: Brown dried okra soup, the North’s dry-season standby, with wheat tuwo.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 85
frequency: regional
occasions: [suhoor]
keeps: 3
freezes: true
starch: {side: ng-wheat-swallow, dish: {fr: Miyan kubewa busassa, en: Miyan kubewa busassa}, alternatives: [ng-tuwo-shinkafa, ng-tuwo-masara, ng-semo, ng-poundo, ng-eba, ng-amala]}
art: {vessel: calabash, plating: beside, base: ball beige, sauce: okra khaki, toppings: [meat]}
ingredients:
  - 45 g dried_okra | en poudre | powdered
  - 500 g goat | en morceaux | in pieces
  - 1 onion
  - 1 red_pepper
  - 0.5 scotch_bonnet optional
  - 1 tbsp soumbala
  - 1 tsp ground_ginger
  - 2 tbsp palm_oil
  - 1.1 l water | pour la sauce | for the soup
  - 320 g wholemeal_flour for_starch
  - salt
steps:
  - fr: Raidissez la chèvre 5 min dans l’huile de palme, puis ajoutez l’oignon, le poivron et le piment râpés.
    en: Seal the goat in the palm oil for 5 min, then add the grated onion, red pepper and Scotch bonnet.
  - fr: Versez l’eau, ajoutez le soumbala, le gingembre et du sel et laissez mijoter 1 h sous un couvercle.
    en: Pour in the water, add the locust beans, ginger and salt and simmer under a lid for 1 h.
  - fr: Faites tomber le gombo séché en pluie tout en fouettant. Cuisez 10 min à découvert, jusqu’à ce que la sauce épaississe et file un peu.
    en: Sprinkle in the dried okra as you whisk. Cook uncovered for 10 min, until the soup thickens and draws a little.
  - fr: Pendant ce temps, battez la farine complète dans une fois et demie son volume d’eau bouillante et cuisez-la 10 min à feu doux en la repliant. Servez-la en dômes.
    en: Meanwhile, beat the wholemeal flour into one and a half times its volume of boiling water and cook over low heat for 10 min, folding it over. Serve it in domes.
    for_starch: true
