title: {fr: Touwo sauce baobab, en: Tuwo with baobab leaf sauce}
aliases: [miyar kuka, sauce kouka]
summary:
  fr: La sauce verte aux feuilles de baobab séchées, avec un peu de bœuf, versée le soir sur la pâte de maïs.
  en: The green sauce of dried baobab leaves, with a little beef, poured over maize paste in the evening.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 75
frequency: everyday
keeps: 3
freezes: true
same_as: ng-miyan-kuka
starch: {side: ne-touwo-de-mais, dish: {fr: Sauce baobab au bœuf, en: Baobab leaf and beef sauce}, alternatives: [ne-touwo-de-mil, ne-touwo-de-sorgho, ng-tuwo-shinkafa]}
art: {vessel: calabash, plating: beside, base: ball white, sauce: smooth dark_green, toppings: [meat]}
ingredients:
  - 250 g beef | en petits morceaux | in small pieces
  - 2 tbsp peanut_oil
  - 1 onion | haché | chopped
  - 1 tomato | écrasée | crushed
  - 1.5 tbsp soumbala | pilé | pounded
  - 0.5 tsp ground_ginger
  - 0.5 tsp chilli_powder optional
  - 1 l water | pour la sauce | for the sauce
  - 30 g baobab_leaf_powder
  - 360 g maize_flour for_starch
  - 1.4 l water for_starch | pour le touwo | for the tuwo
  - salt
steps:
  - fr: Colorez le bœuf et l’oignon 7 min dans l’huile. Ajoutez la tomate, le soumbala, le gingembre, le piment, du sel et l’eau de la sauce.
    en: Brown the beef and onion in the oil for 7 min. Add the tomato, locust beans, ginger, chilli, salt and the water for the sauce.
  - fr: Couvrez et laissez cuire 50 min à feu doux, jusqu’à ce que la viande cède sous la cuillère.
    en: Cover and cook on low heat for 50 min, until the meat gives under a spoon.
  - fr: Pendant ce temps, délayez un quart de la farine de maïs dans l’eau du touwo et portez à ébullition en tournant. Ajoutez le reste au bâton et laissez étuver 20 min à couvert, à feu très doux.
    en: Meanwhile, mix a quarter of the maize flour into the water for the tuwo and bring to the boil, stirring. Work in the rest with a stick and let it steam, covered, on very low heat for 20 min.
    for_starch: true
  - fr: Faites tomber la poudre de feuilles de baobab dans le bouillon, pincée après pincée, en fouettant. Laissez frémir 6 min à découvert.
    en: Let the baobab leaf powder fall into the broth a pinch at a time, whisking. Simmer uncovered for 6 min.
