title: {fr: Ofe oha, en: Oha soup}
aliases: [ofe ora, ora soup]
summary:
  fr: Sauce igbo aux feuilles tendres d’oha, déchirées à la main, que l’on retrouve au village à Noël.
  en: An Igbo soup of tender, hand-torn oha leaves that welcomes people home to the village at Christmas.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 70
frequency: everyday
occasions: [christmas]
keeps: 3
freezes: true
starch: {side: ng-semo, dish: {fr: Ofe oha, en: Oha soup}, alternatives: [ng-akpu, ng-eba, ng-pounded-yam, ng-poundo, ng-amala, ng-wheat-swallow]}
art: {vessel: clay, plating: beside, base: ball cream, sauce: smooth gold, toppings: [leaves green, drumstick]}
ingredients:
  - 100 g oha_leaves
  - 800 g chicken | fermier, découpé | free-range, jointed
  - 300 g cocoyam
  - 5 uziza_leaves
  - 3 tbsp palm_oil
  - 1 tsp ogiri
  - 2 tbsp ground_crayfish
  - 1 scotch_bonnet optional
  - 1.1 l water | pour la sauce | for the soup
  - 340 g fine_semolina for_starch
  - salt
steps:
  - fr: Faites cuire le poulet 35 min dans l’eau salée avec le piment écrasé ; piqué, il doit rendre un jus clair.
    en: Cook the chicken in the salted water with the crushed Scotch bonnet for 35 min; pierced, its juices should run clear.
  - fr: Pendant ce temps, faites bouillir le macabo pelé 30 min et mixez-le en purée collante.
    en: Meanwhile, boil the peeled cocoyam for 30 min and blend it to a sticky purée.
  - fr: Délayez-la dans le bouillon avec l’huile de palme, l’ogiri et la poudre de crevettes. Laissez 12 min à feu moyen, jusqu’à obtenir un velouté.
    en: Stir it into the broth with the palm oil, ogiri and ground crayfish. Leave over medium heat for 12 min, until velvety.
  - fr: Déchirez les feuilles d’oha avec les doigts, car le couteau les noircit. Ajoutez-les avec l’uziza ciselé et cuisez 4 min.
    en: Tear the oha leaves with your fingers, as a knife blackens them. Add them with the shredded uziza leaves and cook for 4 min.
  - fr: Accompagnez de la semoule, remuée 7 min dans deux fois et demie son volume d’eau bouillante jusqu’à former une pâte.
    en: Accompany with the semolina, stirred for 7 min in two and a half times its volume of boiling water until it forms a dough.
    for_starch: true
