title: {fr: Mougoudji, en: Mougoudji}
aliases: [muguji, eau de mil]
summary:
  fr: Eau blanche de farine de mil épicée et de lait caillé, tendue au voyageur qui arrive.
  en: A cloudy drink of spiced millet flour and soured milk, handed to a traveller on arrival.
type: drink
servings: 6
minutes: 20
frequency: sometimes
occasions: [iftar]
keeps: 1
art: {vessel: calabash, plating: pool, sauce: frothy beige, toppings: []}
ingredients:
  - 110 g millet_flour
  - 2 cloves
  - 2 pinch grains_of_paradise
  - 1.2 l water | très fraîche | well chilled
  - 200 ml soured_milk
  - 80 g sugar
steps:
  - fr: Chauffez la farine de mil 6 min dans une poêle sèche, sans la colorer. Broyez les clous de girofle et la maniguette.
    en: Heat the millet flour in a dry pan for 6 min without colouring it. Grind the cloves and grains of paradise.
  - fr: Travaillez farine, épices et sucre avec le lait caillé, puis délayez avec l’eau.
    en: Work the flour, spices and sugar into the soured milk, then thin with the water.
  - fr: Tamisez et remuez à chaque service, car le mil retombe.
    en: Sieve, and stir before each pouring, as the millet sinks.
