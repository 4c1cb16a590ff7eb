title: {fr: Efo riro, en: Efo riro}
aliases: [Yoruba spinach stew, efo tete]
summary:
  fr: Feuilles d’amarante dans une sauce yoruba au poivron et au néré, mangées à midi avec une boule de semoule.
  en: Amaranth greens in a Yoruba pepper and locust bean base, eaten at midday with a ball of semo.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 85
frequency: everyday
keeps: 3
freezes: true
starch: {side: ng-semo, dish: {fr: Efo riro, en: Efo riro}, alternatives: [ng-eba, ng-poundo, ng-pounded-yam, ng-amala, ng-akpu, ng-white-rice]}
art: {vessel: enamel, plating: beside, base: ball cream, sauce: leafy dark_green red, toppings: [meat, smoked_fish]}
ingredients:
  - 600 g amaranth_leaves
  - 350 g beef | en petits morceaux | in small pieces
  - 100 g smoked_fish | sans arêtes | boned
  - 3 red_pepper
  - 1 scotch_bonnet optional
  - 1 onion
  - 4 tbsp palm_oil
  - 1 tbsp soumbala | iru | iru
  - 2 tbsp ground_crayfish
  - 320 g fine_semolina for_starch
  - 1 stock_cube
  - salt
steps:
  - fr: Faites cuire le bœuf 50 min à couvert dans un fond d’eau salée, jusqu’à ce qu’il soit tendre.
    en: Cook the beef, covered, in a little salted water for 50 min, until tender.
  - fr: Pendant ce temps, ébouillantez les feuilles d’amarante 1 min, rafraîchissez-les, pressez-les fort et hachez-les. Mixez grossièrement poivrons, piment et oignon.
    en: Meanwhile, scald the amaranth leaves for 1 min, cool them, squeeze hard and chop. Coarsely blend the red peppers, Scotch bonnet and onion.
  - fr: Faites grésiller le soumbala dans l’huile de palme, ajoutez la purée et laissez-la frire 15 min à feu moyen, jusqu’à ce qu’elle n’ait plus d’eau.
    en: Sizzle the locust beans in the palm oil, add the purée and fry over medium heat for 15 min, until its water has gone.
  - fr: Ajoutez la viande, le cube, le poisson fumé et la poudre de crevettes, puis les feuilles. Remuez 4 min sans couvrir.
    en: Add the meat, stock cube, smoked fish and ground crayfish, then the leaves. Stir, uncovered, for 4 min.
  - fr: Versez la semoule en pluie dans deux fois et demie son volume d’eau bouillante et travaillez-la 7 min à feu doux, en pâte ferme. Servez-la avec l’efo.
    en: Sprinkle the semolina into two and a half times its volume of boiling water and work it over low heat for 7 min to a firm dough. Serve with the efo.
    for_starch: true
