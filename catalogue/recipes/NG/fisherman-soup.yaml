title: {fr: Sauce du pêcheur, en: Fisherman soup}
aliases: [Rivers native soup]
summary:
  fr: Poisson, crabes et crevettes du jour dans un bouillon rouge, le festin des criques de Port Harcourt.
  en: The day’s fish, crab and prawns in a red broth, the feast of the Port Harcourt creeks.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 55
festive: true
frequency: regional
keeps: 1
freezes: true
starch: {side: ng-eba, dish: {fr: Sauce du pêcheur, en: Fisherman soup}, alternatives: [ng-poundo, ng-pounded-yam, ng-amala, ng-semo, ng-akpu, ng-wheat-swallow]}
art: {vessel: pot, plating: pool, sauce: smooth orange red, toppings: [crab, prawn, fish_steak, leaves]}
ingredients:
  - 600 g red_snapper | en darnes | in steaks
  - 400 g crab | nettoyés et fendus | cleaned and split
  - 250 g prawns
  - 1 onion
  - 2 scotch_bonnet optional
  - 3 tbsp palm_oil
  - 6 uziza_leaves
  - 800 ml water | pour la sauce | for the soup
  - 340 g gari for_starch
  - 200 g cocoyam | pour lier | to thicken
  - salt
steps:
  - fr: Pelez le macabo avec des gants, faites-le bouillir 25 min, jusqu’à ce qu’il soit très tendre, et écrasez-le en pâte.
    en: Peel the cocoyam wearing gloves, boil it for 25 min, until very soft, and mash it to a paste.
  - fr: Pendant ce temps, faites bouillir l’eau mesurée 10 min avec l’huile de palme, les crabes, l’oignon et les piments pilés et du sel.
    en: Meanwhile, boil the measured water for 10 min with the palm oil, crab, pounded onion and Scotch bonnets and salt.
  - fr: Délayez-y le macabo, ajoutez le vivaneau et laissez frémir 10 min.
    en: Stir in the cocoyam, add the red snapper and simmer for 10 min.
  - fr: Terminez par les crevettes et les feuilles d’uziza émincées, 4 min. Servez brûlant.
    en: Finish with the prawns and sliced uziza leaves for 4 min. Serve very hot.
  - fr: Ébouillantez le gari à hauteur, travaillez-le en eba et posez-le à côté.
    en: Pour boiling water level with the gari, work it into eba and set it alongside.
    for_starch: true
