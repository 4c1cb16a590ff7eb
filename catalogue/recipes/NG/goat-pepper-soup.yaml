title: {fr: Pepper soup de chèvre, en: Goat pepper soup}
aliases: [goat meat pepper soup, ngwo ngwo]
summary:
  fr: Bouillon clair et brûlant d’épices de la forêt, que l’on boit le soir entre amis ou quand il pleut.
  en: A clear, fiery broth of forest spices, sipped in the evening with friends or when it rains.
type: soup
servings: 4
minutes: 95
frequency: sometimes
occasions: [christmas, ceremony]
keeps: 3
freezes: true
goes_with: [ng-agidi, ng-boiled-yam, ng-white-rice]
art: {vessel: clay, plating: pool, sauce: clear brown, toppings: [meat, chilli, leaves], finish: herbs}
ingredients:
  - 800 g goat | en bouchées, avec l’os | bite-sized, on the bone
  - 1 onion | haché | chopped
  - 1 scotch_bonnet
  - 4 calabash_nutmeg
  - 3 selim_pepper
  - 1 tsp ashanti_pepper
  - 1 stock_cube
  - 1.5 l water
  - 0.5 bunch scent_leaf
  - salt
steps:
  - fr: Grillez le pèbè 3 min à sec, décortiquez-le et broyez-le avec le poivre des Ashantis.
    en: Dry-toast the calabash nutmeg for 3 min, shell it and grind it with the Ashanti pepper.
  - fr: Faites suer la chèvre 10 min à couvert avec l’oignon, le cube et du sel, sans rien d’autre.
    en: Sweat the goat, covered, for 10 min with just the onion, stock cube and some salt.
  - fr: Ajoutez l’eau et le poivre de Selim fendu, écumez et laissez frémir 50 min.
    en: Add the water and the cracked Selim pepper, skim and simmer for 50 min.
  - fr: Ajoutez les épices broyées et le piment écrasé. Poursuivez 20 min, jusqu’à ce que la viande quitte l’os ; le bouillon reste liquide.
    en: Add the ground spices and crushed Scotch bonnet. Go on for 20 min, until the meat leaves the bone; the broth stays thin.
  - fr: Jetez-y le basilic africain ciselé et servez bouillant dans des bols.
    en: Throw in the shredded scent leaf and serve scalding hot in bowls.
