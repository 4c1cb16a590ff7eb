title: {fr: Aubergines solo à la tomate, en: Garden eggs in tomato}
aliases: [solo, basolo]
summary:
  fr: Petites aubergines amères braisées à la tomate, ici sans poisson, servies avec du manioc bouilli.
  en: Small bitter aubergines braised with tomato, here without fish, served with boiled cassava.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: everyday
keeps: 3
starch: {side: cm-manioc-bouilli, dish: {fr: Aubergines solo à la tomate, en: Garden eggs in tomato}, alternatives: [cd-fufu-mais-manioc, ci-riz-blanc]}
art: {vessel: clay, plating: beside, base: tubers white, sauce: chunky red, toppings: [aubergine light_green]}
ingredients:
  - 10 african_aubergine
  - 4 tomato
  - 1 onion
  - 4 spring_onion
  - 1 bay_leaf
  - 3 tbsp vegetable_oil
  - 900 g cassava for_starch
  - salt
steps:
  - fr: Dorez les aubergines en quartiers 6 min dans l’huile avec l’oignon. Ajoutez les tomates hachées, le laurier, du sel et un peu d’eau, et braisez 18 min à couvert.
    en: Brown the quartered aubergines in the oil for 6 min with the onion. Add the chopped tomatoes, bay leaf, salt and a little water, and braise covered for 18 min.
  - fr: Pendant ce temps, débarrassez le manioc de sa peau et de son cœur fibreux, et faites-le bouillir 30 min, jusqu’à ce qu’il soit farineux.
    en: Meanwhile, peel the cassava, cut out its fibrous core and boil for 30 min, until floury.
    for_starch: true
  - fr: Quand les quartiers sont tendres mais encore entiers, parsemez-les d’oignons verts.
    en: When the quarters are tender but still whole, scatter with the spring onions.
  - fr: Jetez l’eau du manioc et servez-le avec les aubergines.
    en: Pour the water off the cassava and serve it with the aubergines.
    for_starch: true
