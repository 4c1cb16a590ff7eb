title: {fr: Pepper soup de silure et agidi, en: Catfish pepper soup with agidi}
aliases: [point and kill, eko]
summary:
  fr: Le « point and kill » des bars en plein air, un silure en bouillon ardent qu’apaise un pain de maïs frais.
  en: The “point and kill” of open-air bars, catfish in a fierce broth soothed by cool set corn pudding.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 100
frequency: sometimes
keeps: 2
freezes: true
starch: {side: ng-agidi, dish: {fr: Pepper soup de silure, en: Catfish pepper soup}, alternatives: [ng-white-rice, ng-boiled-yam, cm-plantains-bouillis, ng-eba, ng-poundo, ng-pounded-yam]}
art: {vessel: bowl, plating: pool, sauce: clear rust, toppings: [fish_steak, chilli, square white], finish: herbs}
ingredients:
  - 1 kg catfish | en darnes épaisses | in thick steaks
  - 1 lime
  - 4 tsp pepper_soup_spice
  - 2 scotch_bonnet
  - 1 onion
  - 15 g ginger
  - 0.5 bunch scent_leaf
  - 1.1 l water | pour le bouillon | for the broth
  - 400 g fermented_maize_starch for_starch
  - salt
steps:
  - fr: Délayez l’amidon de maïs fermenté dans deux fois et demie son volume d’eau et tournez-le 12 min à feu moyen, jusqu’à ce qu’il soit très épais. Laissez prendre cet agidi 1 h dans des bols et démoulez-le.
    en: Mix the fermented maize starch with two and a half times its volume of water and stir over medium heat for 12 min, until very thick. Leave this agidi to set in bowls for 1 h and unmould it.
    for_starch: true
  - fr: Nettoyez le silure au citron vert et au sel, puis à l’eau très chaude, jusqu’à ce qu’il ne glisse plus.
    en: Clean the catfish with the lime and salt, then with very hot water, until it is no longer slippery.
  - fr: Faites bouillir l’eau mesurée 10 min avec l’oignon, les piments et le gingembre broyés et les épices à pepper soup. Salez et pochez-y le poisson 15 min.
    en: Boil the measured water for 10 min with the ground onion, Scotch bonnets and ginger and the pepper soup spice. Season and poach the fish in it for 15 min.
  - fr: Ajoutez le basilic africain hors du feu et servez brûlant.
    en: Add the scent leaf off the heat and serve scalding hot.
