title: {fr: Chapman, en: Chapman}
summary:
  fr: Le grand verre rouge et pétillant des clubs de Lagos, aux agrumes et au concombre, ici avec une grenadine maison.
  en: The tall red fizz of Lagos clubs, with citrus and cucumber, here with home-made grenadine.
type: drink
servings: 4
minutes: 35
art: {vessel: glass, plating: pool, sauce: clear red, toppings: [cucumber, orange, ice]}
ingredients:
  - 2 pomegranate
  - 90 g sugar
  - 3 orange
  - 1 lemon
  - 1 lime
  - 0.5 cucumber
  - 700 ml sparkling_water
  - 12 ice
steps:
  - fr: Écrasez les grains des grenades dans une passoire. Faites frémir leur jus 5 min avec le sucre et laissez refroidir ce sirop 15 min.
    en: Crush the pomegranate seeds in a sieve. Simmer their juice with the sugar for 5 min and cool this syrup for 15 min.
  - fr: Prélevez quelques rondelles sur les oranges, le citron et le citron vert, et pressez le reste.
    en: Take a few slices from the oranges, lemon and lime, and squeeze the rest.
  - fr: Versez sirop et jus sur les glaçons dans des chopes, complétez d’eau gazeuse et ajoutez les rondelles et le concombre tranché.
    en: Pour syrup and juice over the ice in big mugs, top up with the sparkling water and add the fruit slices and sliced cucumber.
