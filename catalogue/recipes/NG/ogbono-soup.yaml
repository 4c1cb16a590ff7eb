title: {fr: Sauce ogbono et eba, en: Ogbono soup with eba}
aliases: [draw soup, obe apon, ofe ogbono]
summary:
  fr: Sauce filante aux graines de mangue sauvage, qui fait glisser l’eba des repas de semaine.
  en: A slippery wild mango seed soup that helps the eba down at weekday meals.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 85
frequency: everyday
keeps: 3
freezes: true
starch: {side: ng-eba, dish: {fr: Sauce ogbono, en: Ogbono soup}, alternatives: [ng-poundo, ng-pounded-yam, ng-amala, ng-semo, ng-akpu, ng-wheat-swallow]}
art: {vessel: clay, plating: beside, base: ball yellow, sauce: smooth brown orange, toppings: [meat, leaves, smoked_fish]}
ingredients:
  - 60 g ogbono | moulu | ground
  - 400 g beef | en morceaux | in pieces
  - 120 g smoked_catfish | sans arêtes | boned
  - 3 tbsp palm_oil
  - 2 tbsp ground_crayfish
  - 1 scotch_bonnet optional | pilé | pounded
  - 100 g fluted_pumpkin_leaves | ciselées | shredded
  - 1 stock_cube
  - 1.1 l water | pour la sauce | for the soup
  - 320 g gari for_starch
  - salt
steps:
  - fr: Mettez le bœuf, le cube et l’eau dans une marmite, couvrez et comptez 50 min de petite ébullition.
    en: Put the beef, stock cube and water in a pot, cover and keep at a gentle boil for 50 min.
  - fr: Tiédissez l’huile de palme et délayez-y l’ogbono hors du feu, jusqu’à disparition des grumeaux.
    en: Warm the palm oil and, off the heat, dissolve the ogbono in it until no lumps remain.
  - fr: Versez ce mélange dans la marmite avec le silure fumé, la poudre de crevettes et le piment. Cuisez 18 min à feu doux, sans couvercle, en raclant le fond ; la sauce doit filer.
    en: Stir this into the pot with the smoked catfish, ground crayfish and Scotch bonnet. Cook uncovered over low heat for 18 min, scraping the bottom; the soup should draw into threads.
  - fr: Salez, ajoutez les feuilles d’ugu et éteignez après 3 min.
    en: Season, add the fluted pumpkin leaves and turn off after 3 min.
  - fr: Saupoudrez le gari sur une fois et demie son volume d’eau bouillante, laissez-le boire 2 min et malaxez-le à la spatule pour obtenir l’eba.
    en: Scatter the gari over one and a half times its volume of boiling water, let it soak for 2 min and knead with a paddle to make the eba.
    for_starch: true
