title: {fr: Eru et water fufu, en: Eru and water fufu}
aliases: [éru, water fufu and eru]
summary:
  fr: Fines lanières de feuilles de forêt à l’huile rouge, aux viandes et au poisson fumé, fierté des Bayangi du Sud-Ouest.
  en: Finely shredded forest leaves with red oil, meats and smoked fish, the pride of the Bayangi of the South-West.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 120
festive: true
frequency: everyday
occasions: [ceremony]
keeps: 3
freezes: true
starch: {side: cm-water-fufu, dish: {fr: Eru, en: Eru}, alternatives: [ng-eba]}
art: {vessel: clay, plating: beside, base: ball white, sauce: leafy dark_green orange, toppings: [meat, smoked_fish]}
ingredients:
  - 300 g eru_leaves | finement émincées | finely shredded
  - 900 g waterleaf | hachées | chopped
  - 400 g beef
  - 250 g cow_skin | nettoyée | cleaned
  - 200 g smoked_fish
  - 50 g ground_crayfish
  - 1 scotch_bonnet optional
  - 250 ml palm_oil
  - 1.1 kg cassava_dough for_starch
  - salt
steps:
  - fr: Coupez le bœuf et la peau de bœuf en bouchées et cuisez-les 1 h 15 à l’eau salée. Laissez réduire le bouillon presque entièrement.
    en: Cut the beef and cow skin into mouthfuls and boil in salted water for 1 h 15. Let nearly all the broth cook away.
  - fr: Ajoutez le poisson fumé sans arêtes, le piment écrasé et le waterleaf, et laissez tomber les feuilles 5 min.
    en: Add the boned smoked fish, the crushed Scotch bonnet and the waterleaf, and let the leaves collapse for 5 min.
  - fr: Incorporez l’eru rincé, poignée par poignée, puis l’huile de palme et la poudre de crevettes. Cuisez 20 min à feu moyen sans ajouter d’eau, jusqu’à ce que les feuilles soient souples et luisantes.
    en: Work in the rinsed eru by the handful, then the palm oil and ground crayfish. Cook for 20 min over medium heat with no added water, until the leaves are supple and glossy.
  - fr: Pendant ce temps, assouplissez la pâte de manioc avec un peu d’eau et tournez-la 20 min à feu moyen en l’aspergeant d’eau. De blanche, elle doit devenir ivoire et élastique.
    en: Meanwhile, loosen the cassava dough with a little water and stir it over medium heat for 20 min, sprinkling with water. It should go from white to ivory and stretchy.
    for_starch: true
  - fr: Façonnez le water fufu en rouleaux, les mains mouillées, et servez-le à côté de l’eru.
    en: Shape the water fufu into logs with wet hands and serve beside the eru.
    for_starch: true
