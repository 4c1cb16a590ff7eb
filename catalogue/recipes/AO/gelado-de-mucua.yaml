title: {fr: Gelado de múcua, en: Gelado de múcua}
aliases: [glace au baobab, baobab ice]
summary:
  fr: Glace à l’eau acidulée au fruit du baobab, que les enfants sucent dans de petits sachets l’après-midi.
  en: A tangy water ice of baobab fruit, which children suck from little bags in the afternoon.
type: dessert
servings: 8
minutes: 230
frequency: sometimes
keeps: 0
freezes: true
art: {vessel: glass, plating: pool, sauce: frothy tan, toppings: [ice]}
ingredients:
  - 90 g baobab_fruit_powder
  - 140 g sugar
  - 850 ml water
steps:
  - fr: Fouettez la poudre de fruit de baobab dans l’eau et faites frémir 8 min, jusqu’à ce qu’elle prenne une teinte rousse.
    en: Whisk the baobab fruit powder into the water and simmer for 8 min, until it takes on a russet tint.
  - fr: Faites-y fondre le sucre, tamisez et laissez refroidir 30 min.
    en: Dissolve the sugar in it, sieve and cool for 30 min.
  - fr: Versez dans de petits moules et congelez 3 h, jusqu’à ce que le centre soit pris.
    en: Pour into small moulds and freeze for 3 h, until set in the centre.
