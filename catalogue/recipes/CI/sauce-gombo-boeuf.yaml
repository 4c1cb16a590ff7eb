title: {fr: Riz sauce gombo, en: Rice with okra and beef sauce}
aliases: [sauce gombo frais]
summary:
  fr: Gombo râpé dans un bouillon de bœuf à la tomate, plus fluide que le kopè, pour le riz de tous les jours.
  en: Grated okra in a beef and tomato broth, looser than kopè, for everyday rice.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 80
frequency: everyday
keeps: 3
freezes: true
starch: {side: ci-riz-blanc, dish: {fr: Sauce gombo au bœuf, en: Okra and beef sauce}, alternatives: [ci-placali-nature, ci-foutou-banane-nature, ci-kabato-nature]}
art: {vessel: clay, plating: beside, base: rice, sauce: okra green orange, toppings: [meat, okra]}
ingredients:
  - 450 g beef | en morceaux | in chunks
  - 300 g okra
  - 2 tomato | râpées | grated
  - 1 onion | râpé | grated
  - 15 g guedj
  - 1 scotch_bonnet optional
  - 1 tbsp palm_oil
  - 900 ml water
  - 300 g rice for_starch
  - salt
steps:
  - fr: Faites revenir le bœuf 6 min dans l’huile de palme, puis ajoutez l’oignon, les tomates et le poisson fermenté.
    en: Fry the beef in the palm oil for 6 min, then add the onion, tomatoes and fermented fish.
  - fr: Versez l’eau, salez peu et laissez cuire 55 min à couvert avec le piment entier.
    en: Pour in the water, salt lightly and cook, covered, for 55 min with the whole Scotch bonnet.
  - fr: Pendant ce temps, cuisez le riz 15 min à l’eau bouillante salée. Égouttez-le et gardez-le au chaud pour le napper de sauce.
    en: Meanwhile, cook the rice in boiling salted water for 15 min. Drain it and keep it hot, ready for the sauce.
    for_starch: true
  - fr: Râpez les gombos à la grosse grille, battez-les dans le bouillon et cuisez 8 min à découvert, jusqu’à ce que leurs graines rosissent.
    en: Grate the okra coarsely, beat it into the broth and cook uncovered for 8 min, until its seeds turn pinkish.
