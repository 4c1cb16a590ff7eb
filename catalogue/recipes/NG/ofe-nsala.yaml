title: {fr: Ofe nsala, en: Ofe nsala}
aliases: [white soup, nsala soup]
summary:
  fr: La « sauce blanche » igbo, sans huile, au silure et à l’uziza, que l’on prépare aux jeunes mères.
  en: The oil-free Igbo white soup of catfish and uziza, cooked for new mothers.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 65
frequency: regional
keeps: 2
freezes: true
starch: {side: ng-poundo, dish: {fr: Ofe nsala, en: Ofe nsala}, alternatives: [ng-pounded-yam, ng-akpu, ng-eba, ng-semo, ng-amala, ng-wheat-swallow]}
art: {vessel: clay, plating: beside, base: ball white, sauce: smooth beige, toppings: [fish_steak, leaves]}
ingredients:
  - 800 g catfish | en darnes | in steaks
  - 200 g yam | pour lier | to thicken
  - 6 uziza_leaves
  - 1 tsp ashanti_pepper | moulu | ground
  - 1 scotch_bonnet optional
  - 2 tbsp ground_crayfish
  - 1 tsp ogiri
  - 900 ml water | pour la sauce | for the soup
  - 340 g poundo_flour for_starch
  - salt
steps:
  - fr: Pelez l’igname, cuisez-la en tranches 25 min à l’eau et pilez-la jusqu’à ce qu’elle s’étire.
    en: Peel the yam, boil it in slices for 25 min and pound until it stretches.
  - fr: Échaudez le silure pour raffermir sa peau, puis rincez-le à l’eau froide.
    en: Scald the catfish to firm up its skin, then rinse it in cold water.
  - fr: Faites-le frémir 10 min dans l’eau salée avec le poivre des Ashantis, le piment écrasé, l’ogiri et la poudre de crevettes.
    en: Simmer it for 10 min in the salted water with the Ashanti pepper, crushed Scotch bonnet, ogiri and ground crayfish.
  - fr: Ajoutez l’igname par pincées et laissez-la fondre 10 min en secouant la marmite, jusqu’à ce que le bouillon nappe.
    en: Add the yam in pinches and let it dissolve for 10 min, shaking the pot, until the broth coats a spoon.
  - fr: Pendant ce temps, tournez la farine de poundo 7 min à feu doux dans deux fois son volume d’eau bouillante et formez des boules lisses.
    en: Meanwhile, stir the poundo flour in twice its volume of boiling water over low heat for 7 min and shape smooth balls.
    for_starch: true
  - fr: Parsemez de feuilles d’uziza ciselées et attendez 2 min.
    en: Scatter in the shredded uziza leaves and wait 2 min.
