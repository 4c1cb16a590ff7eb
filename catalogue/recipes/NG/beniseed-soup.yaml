title: {fr: Sauce sésame de la Bénoué, en: Beniseed soup}
aliases: [ishwa, sesame soup]
summary:
  fr: Sauce tiv au sésame grillé et au silure fumé, servie avec de l’igname pilée après la récolte.
  en: A Tiv soup of toasted sesame and smoked catfish, served with pounded yam after the harvest.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 55
frequency: regional
keeps: 2
freezes: true
starch: {side: ng-pounded-yam, dish: {fr: Sauce sésame de la Bénoué, en: Beniseed soup}, alternatives: [ng-eba, ng-poundo, ng-amala, ng-semo, ng-akpu, ng-wheat-swallow]}
art: {vessel: clay, plating: beside, base: ball white, sauce: creamy tan orange, toppings: [smoked_fish], finish: sesame}
ingredients:
  - 150 g sesame_seeds
  - 250 g smoked_catfish | rincé, en morceaux, sans arêtes | rinsed, in pieces, bones removed
  - 1 onion
  - 1 scotch_bonnet optional
  - 1 tbsp soumbala
  - 2 tbsp palm_oil
  - 4 sprig scent_leaf
  - 800 ml water | pour la sauce | for the soup
  - 1.2 kg yam for_starch
  - salt
steps:
  - fr: Torréfiez le sésame 5 min à feu moyen, jusqu’à ce qu’il saute dans la poêle, puis réduisez-le en poudre.
    en: Toast the sesame seeds over medium heat for 5 min, until they jump in the pan, then grind them.
  - fr: Écrasez l’oignon, le piment et le soumbala. Faites-les bouillir 10 min dans l’eau avec l’huile de palme et le silure fumé.
    en: Crush the onion, Scotch bonnet and locust beans. Boil them in the water for 10 min with the palm oil and smoked catfish.
  - fr: Incorporez le sésame, salez et laissez épaissir 15 min à petit feu. Ajoutez le basilic africain en éteignant.
    en: Stir in the sesame, season and thicken on a low flame for 15 min. Add the scent leaf as you turn it off.
  - fr: Pendant ce temps, cuisez l’igname pelée 25 min à l’eau, puis battez-la au mortier ou au robot jusqu’à ce qu’elle soit souple et sans morceaux.
    en: Meanwhile, boil the peeled yam for 25 min, then beat it in a mortar or processor until supple and free of lumps.
    for_starch: true
