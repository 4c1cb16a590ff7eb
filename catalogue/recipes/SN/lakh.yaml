title: {fr: Lakh, en: Lakh}
aliases: [laax, lakhou soow]
summary:
  fr: Bouillie épaisse de mil sous du lait caillé sucré, servie le matin des baptêmes et de la Korité.
  en: Thick millet porridge under sweetened soured milk, served on the morning of naming days and Korité.
type: breakfast
meals: [breakfast, dinner]
servings: 4
minutes: 35
frequency: everyday
occasions: [suhoor, eid_fitr, ceremony]
keeps: 1
art: {vessel: clay, plating: beside, base: porridge beige, sauce: creamy white, toppings: [raisin]}
ingredients:
  - 280 g millet_pellets
  - 1 l water
  - 15 g butter
  - 700 ml soured_milk
  - 70 g sugar
  - 1 tsp orange_blossom_water
  - 1 pinch nutmeg
  - 30 g raisins optional
  - 1 pinch salt
steps:
  - fr: Versez les granulés de mil en pluie dans l’eau bouillante salée et attendez 2 min avant de remuer, pour ne pas les défaire.
    en: Sprinkle the millet pellets into the boiling salted water and wait 2 min before stirring, so they stay whole.
  - fr: Cuisez 22 min à feu doux, jusqu’à ce qu’ils soient tendres au centre et que la cuillère tienne debout. Incorporez le beurre.
    en: Cook on low heat for 22 min, until soft in the centre and thick enough to stand a spoon in. Stir in the butter.
  - fr: Pendant ce temps, fouettez le lait caillé avec le sucre, l’eau de fleur d’oranger et la muscade, puis ajoutez les raisins secs.
    en: Meanwhile, whisk the soured milk with the sugar, orange blossom water and nutmeg, then add the raisins.
  - fr: Servez le mil chaud, nappé de lait caillé bien froid.
    en: Serve the millet hot, covered with the cold soured milk.
