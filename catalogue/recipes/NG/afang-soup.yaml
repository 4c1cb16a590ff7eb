title: {fr: Sauce afang et fufu, en: Afang soup with fufu}
aliases: [efere afang, okazi soup]
summary:
  fr: Feuilles de forêt pilées, adoucies de waterleaf, au cœur des repas de famille ibibios.
  en: Pounded forest leaves softened with waterleaf, at the heart of Ibibio family meals.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 105
frequency: sometimes
keeps: 3
freezes: true
starch: {side: ng-akpu, dish: {fr: Sauce afang, en: Afang soup}, alternatives: [ng-eba, ng-pounded-yam, ng-poundo, ng-semo, ng-amala, ng-wheat-swallow]}
art: {vessel: clay, plating: beside, base: ball white, sauce: leafy dark_green red, toppings: [meat, snail]}
ingredients:
  - 150 g eru_leaves | émincées | shredded
  - 500 g waterleaf | hachées | chopped
  - 500 g goat | en morceaux | in pieces
  - 350 g snails optional | à défaut de bigorneaux, pesés en coquille, puis décoquillés et nettoyés | in place of periwinkles, weighed in the shell, then shelled and cleaned
  - 3 tbsp ground_crayfish
  - 1 scotch_bonnet optional
  - 6 tbsp palm_oil
  - 1 stock_cube
  - 700 g cassava_dough for_starch
  - salt
steps:
  - fr: Laissez mijoter la chèvre et les escargots 1 h avec le cube, du sel et de l’eau à hauteur ; il ne doit rester qu’un fond de bouillon.
    en: Simmer the goat and snails for 1 h with the stock cube, salt and water to cover; only a little broth should be left.
  - fr: Pendant ce temps, pilez ou mixez les feuilles d’eru avec le piment, en un hachis humide.
    en: Meanwhile, pound or blend the eru leaves with the Scotch bonnet to a damp mince.
  - fr: Pendant ce temps, assouplissez la pâte de manioc avec un peu d’eau et tournez-la 20 min à feu moyen, jusqu’à ce qu’elle passe du blanc à l’ivoire. Gardez ce fufu couvert pour le servir avec la sauce.
    en: Meanwhile, soften the cassava dough with a little water and stir it over medium heat for 20 min, until it goes from white to ivory. Keep this fufu covered, to serve with the soup.
    for_starch: true
  - fr: Ajoutez à la viande l’huile de palme, la poudre de crevettes et le waterleaf et cuisez 5 min.
    en: Add the palm oil, ground crayfish and waterleaf to the meat and cook for 5 min.
  - fr: Incorporez l’eru, donnez encore 5 min de feu doux et rectifiez le sel.
    en: Fold in the eru, cook it for another 5 min over low heat and check the salt.
