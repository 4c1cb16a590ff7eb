title: {fr: Gobe, en: Gari and beans}
aliases: [gob3, yor ke gari, yoo ke gari]
summary:
  fr: Haricots très cuits, gari croquant, huile rouge et plantain frit, le repas fétiche des campus.
  en: Very soft beans, crunchy gari, red oil and fried plantain, the cult meal of university campuses.
type: main
meals: [breakfast, lunch]
servings: 4
minutes: 100
frequency: everyday
keeps: 3
same_as: bj-abobo
art: {vessel: bowl, plating: beside, base: couscous cream, sauce: beans tan red, toppings: [plantain, onion]}
ingredients:
  - 320 g black_eyed_peas
  - 1.5 l water
  - 110 g gari
  - 4 tbsp palm_oil | zomi si possible | zomi if possible
  - 1 onion | en lamelles | sliced
  - 2 ripe_plantain
  - 2 tbsp vegetable_oil
  - salt
steps:
  - fr: Après 10 min d’ébullition vive dans l’eau, laissez le niébé cuire 1 h 10 à couvert, jusqu’à ce qu’il commence à se défaire. Salez.
    en: After 10 min of fast boiling in the water, let the beans cook, covered, for 1 h 10, until they start to break up. Season.
  - fr: Faites frire l’oignon 7 min dans l’huile de palme, jusqu’à ce qu’il soit bien brun.
    en: Fry the onion in the palm oil for 7 min, until deep brown.
  - fr: Pelez les plantains, tranchez-les en biais et dorez-les 3 min par face dans l’huile végétale.
    en: Peel the plantains, slice on the slant and brown in the vegetable oil for 3 min a side.
  - fr: Remplissez les bols de haricots, couvrez de gari sec, arrosez de l’huile à l’oignon et ajoutez le plantain.
    en: Fill bowls with beans, cover with dry gari, pour on the onion and its oil and add the plantain.
