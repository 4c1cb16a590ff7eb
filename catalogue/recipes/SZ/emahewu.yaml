title: {fr: Emahewu, en: Emahewu}
aliases: [mahewu, mageu]
summary:
  fr: Boisson de maïs fermenté, douce-acide et nourrissante, que l’on porte aux travailleurs des champs.
  en: A sweet-sour, filling drink of fermented maize, carried out to people working in the fields.
type: drink
servings: 6
minutes: 65
advance:
  hours: 48
  fr: Cuisez la farine de maïs 15 min dans l’eau. Dans la bouillie tiédie, mêlez la farine de blé et le quart du sucre, couvrez et laissez fermenter dans un récipient propre.
  en: Cook the maize flour in the water for 15 min. Once lukewarm, stir in the wheat flour and a quarter of the sugar, cover and leave to ferment in a clean container.
art: {vessel: glass, plating: pool, sauce: creamy cream}
ingredients:
  - 150 g maize_flour
  - 1.8 l water
  - 1 tbsp wheat_flour
  - 80 g sugar
steps:
  - fr: Vérifiez que la bouillie a de fines bulles et une odeur acide et nette ; jetez-la si elle est tachée.
    en: Check that the gruel has fine bubbles and a clean, sour smell; throw it away if it is spotted.
  - fr: Fouettez-la avec le reste du sucre, en l’allongeant d’eau si elle ne se verse pas.
    en: Whisk it with the remaining sugar, thinning with water if it will not pour.
  - fr: Rafraîchissez-la 1 h et gardez-la au réfrigérateur.
    en: Chill it for 1 h and keep it in the fridge.
