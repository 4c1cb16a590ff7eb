title: {fr: Gobe, en: Gari and beans}
aliases: [gob3, yor ke gari, yoo ke gari]
summary:
  fr: Haricots très cuits, gari croquant et huile rouge, sans tomate, le repas fétiche des campus.
  en: Very soft beans, crunchy gari and red oil, with no tomato, the cult meal of university campuses.
type: main
meals: [breakfast, lunch]
servings: 4
minutes: 90
art: {vessel: bowl, plating: beside, base: couscous cream, sauce: beans tan red, toppings: [avocado, onion]}
ingredients:
  - 320 g black_eyed_peas
  - 1.5 l water
  - 110 g gari
  - 4 tbsp palm_oil | zomi si possible | zomi if possible
  - 1 onion | en lamelles | sliced
  - 1 avocado
  - salt
steps:
  - fr: Après 10 min d’ébullition vive dans l’eau, laissez le niébé cuire 1 h 10 à couvert, jusqu’à ce qu’il commence à se défaire. Salez.
    en: After 10 min of fast boiling in the water, let the beans cook, covered, for 1 h 10, until they start to break up. Season.
  - fr: Faites frire l’oignon 7 min dans l’huile de palme, presque jusqu’au brûlé.
    en: Fry the onion in the palm oil for 7 min, almost to burning.
  - fr: Remplissez les bols de haricots, couvrez de gari sec et arrosez d’huile.
    en: Fill bowls with beans, cover with dry gari and pour on the oil.
  - fr: Ajoutez l’avocat en dés et mélangez seulement à table.
    en: Add the diced avocado and mix only at the table.
