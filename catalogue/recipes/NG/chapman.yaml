title: {fr: Chapman, en: Chapman}
summary:
  fr: Le grand verre rouge des clubs de Lagos, ici sans angostura, avec des agrumes pressés et de l’eau gazeuse à la place des sodas.
  en: The tall red drink of Lagos clubs, here without bitters and with fresh citrus and sparkling water in place of the sodas.
type: drink
servings: 4
minutes: 40
frequency: sometimes
occasions: [christmas, ceremony]
keeps: 0
art: {vessel: glass, plating: pool, sauce: clear red, toppings: [cucumber, orange, ice]}
ingredients:
  - 2 pomegranate
  - 90 g sugar
  - 3 orange
  - 1 lemon
  - 1 lime
  - 0.5 cucumber
  - 700 ml sparkling_water
  - 12 ice | en cubes | cubes
steps:
  - fr: Écrasez les grains des grenades dans une passoire. Faites frémir leur jus 5 min avec le sucre et laissez refroidir ce sirop 15 min.
    en: Crush the pomegranate seeds in a sieve. Simmer their juice with the sugar for 5 min and cool this syrup for 15 min.
  - fr: Prélevez quelques rondelles sur les oranges, le citron et le citron vert, et pressez le reste.
    en: Take a few slices from the oranges, lemon and lime, and squeeze the rest.
  - fr: Versez sirop et jus sur les glaçons dans des chopes, complétez d’eau gazeuse et ajoutez les rondelles et le concombre tranché.
    en: Pour syrup and juice over the ice in big mugs, top up with the sparkling water and add the fruit slices and sliced cucumber.
