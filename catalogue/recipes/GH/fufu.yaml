title: {fr: Fufu, en: Fufu}
aliases: [fufuo]
summary:
  fr: Manioc et plantain vert pilés ensemble en une boule tendre, sur laquelle on verse la soupe.
  en: Cassava and green plantain pounded together into a soft ball that the soup is poured over.
type: side
servings: 4
minutes: 55
frequency: everyday
keeps: 0
art: {vessel: clay, plating: beside, base: ball cream}
ingredients:
  - 750 g cassava
  - 2 green_plantain
  - 1.5 l water
steps:
  - fr: Épluchez le manioc, fendez-le et retirez sa mèche centrale. Pelez les plantains et coupez le tout en tronçons.
    en: Peel the cassava, split it and take out its woody core. Peel the plantains and cut everything into lengths.
  - fr: Faites bouillir manioc et plantains 30 min dans l’eau, jusqu’à ce qu’ils soient bien tendres, puis jetez l’eau.
    en: Boil the cassava and plantains in the water for 30 min, until very soft, then throw the water away.
  - fr: Pilez-les séparément, puis ensemble, 15 min en tout, en mouillant le pilon ; un robot fait aussi l’affaire. Déposez une boule lisse dans chaque bol.
    en: Pound them separately, then together, for 15 min in all, wetting the pestle; a food processor also works. Put a smooth ball in each bowl.
