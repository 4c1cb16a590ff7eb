title: {fr: Asaana, en: Asaana}
aliases: [asana, aliha, nmedaa]
summary:
  fr: Boisson de maïs fermenté au caramel, puisée dans une grande calebasse pleine de glace sur les marchés.
  en: A fermented maize and caramel drink, ladled from a great calabash full of ice in the markets.
type: drink
servings: 8
minutes: 150
frequency: sometimes
keeps: 3
advance:
  hours: 72
  fr: Concassez le maïs sec, couvrez-le d’eau et laissez-le fermenter sous un linge, en changeant l’eau chaque jour.
  en: Crush the dried maize, cover with water and leave to ferment under a cloth, changing the water daily.
art: {vessel: calabash, plating: pool, sauce: frothy dark_brown, toppings: [ice]}
ingredients:
  - 250 g dried_maize
  - 2.4 l water
  - 190 g sugar
  - 16 ice | en cubes | cubes
steps:
  - fr: Le maïs doit sentir l’aigre ; jetez-le s’il est moisi, visqueux ou taché. Rincez-le et faites-le bouillir 45 min dans l’eau. Filtrez.
    en: The maize should smell sour; discard it if mouldy, slimy or discoloured. Rinse it and boil it in the water for 45 min. Strain.
  - fr: Dans une haute marmite, cuisez le sucre 8 min, jusqu’à obtenir un caramel très foncé.
    en: In a tall pot, cook the sugar for 8 min to a very dark caramel.
  - fr: Éteignez et ajoutez le liquide louche par louche, en vous tenant à l’écart de la vapeur.
    en: Turn off the heat and add the liquid a ladle at a time, standing clear of the steam.
  - fr: Laissez refroidir 1 h 30 et versez de haut sur les glaçons.
    en: Cool for 1 h 30 and pour from a height over the ice.
