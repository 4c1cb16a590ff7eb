title: {fr: Couscous sauce gombo, en: Okra and egusi soup with corn fufu}
aliases: [gombo pistache, couscous gombo]
summary:
  fr: Sauce filante au gombo, au bœuf et à la « pistache », que l’on attrape avec une boule de maïs dans tout le pays.
  en: A stretchy okra, beef and egusi sauce, scooped up with corn fufu all over the country.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 90
frequency: everyday
keeps: 3
freezes: true
starch: {side: cm-couscous-de-mais-nature, dish: {fr: Sauce gombo, en: Okra and egusi soup}, alternatives: [cd-fufu-de-manioc, cm-water-fufu, cm-couscous-de-riz]}
art: {vessel: clay, plating: beside, base: ball cream, sauce: okra green orange, toppings: [meat, okra]}
ingredients:
  - 400 g okra
  - 400 g beef | en petits morceaux | in small pieces
  - 60 g egusi | moulues | ground
  - 1 onion
  - 1 tomato
  - 2 country_onion
  - 2 tbsp palm_oil
  - 320 g maize_flour for_starch
  - salt
steps:
  - fr: Saisissez le bœuf 5 min dans l’huile de palme avec l’oignon et la tomate hachés. Salez, couvrez d’eau et laissez cuire 50 min.
    en: Sear the beef for 5 min in the palm oil with the chopped onion and tomato. Season, cover with water and cook for 50 min.
  - fr: Pendant ce temps, versez la farine de maïs en pluie dans deux fois son volume d’eau bouillante et travaillez-la au bâton 20 min à feu doux. Formez des boules et gardez ce couscous au chaud sous un linge.
    en: Meanwhile, sprinkle the maize flour into twice its volume of boiling water and work it with a stick for 20 min over low heat. Shape the fufu into balls and keep warm under a cloth.
    for_starch: true
  - fr: Délayez l’égousi et les graines de rondelle écrasées dans un peu de bouillon, versez sur la viande et laissez frémir 10 min.
    en: Mix the egusi and crushed country onion with a little broth, pour over the meat and simmer for 10 min.
  - fr: Râpez les gombos, ajoutez-les et cuisez 7 min sans couvrir, en battant la sauce pour la faire filer.
    en: Grate the okra, add it and cook uncovered for 7 min, beating the sauce to make it stretchy.
