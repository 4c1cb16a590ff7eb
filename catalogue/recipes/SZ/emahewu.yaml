title: {fr: Emahewu, en: Emahewu}
aliases: [mahewu, mageu]
summary:
  fr: Boisson de maïs fermenté, douce-acide et nourrissante, que l’on porte aux travailleurs des champs.
  en: A sweet-sour, filling drink of fermented maize, carried out to people working in the fields.
type: drink
servings: 6
minutes: 150
frequency: everyday
keeps: 2
advance:
  hours: 48
  fr: Délayez la farine de maïs dans l’eau froide et faites-la bouillir 15 min en remuant. Une fois le mélange tiède, ajoutez la farine de blé et le quart du sucre, couvrez et laissez fermenter dans un récipient ébouillanté.
  en: Mix the maize flour into the cold water and boil for 15 min, stirring. Once lukewarm, add the wheat flour and a quarter of the sugar, cover and leave to ferment in a scalded container.
art: {vessel: glass, plating: pool, sauce: creamy cream}
ingredients:
  - 150 g maize_flour
  - 1.8 l water
  - 1 tbsp wheat_flour
  - 80 g sugar
steps:
  - fr: Vérifiez que la bouillie a de fines bulles et une odeur acide et nette ; jetez-la si elle a moisi, changé de couleur ou sent mauvais.
    en: Check that the gruel has fine bubbles and a clean, sour smell; throw it away if it is mouldy, discoloured or foul.
  - fr: Faites-la bouillir 5 min en remuant, car la farine de blé est encore crue. Ajoutez le reste du sucre et allongez d’eau si elle est trop épaisse pour se boire.
    en: Boil it for 5 min, stirring, as the wheat flour is still raw. Add the remaining sugar and thin with water if it is too thick to drink.
  - fr: Refroidissez la casserole dans de l’eau froide, réfrigérez 2 h et buvez dans les deux jours.
    en: Cool the pan in cold water, refrigerate for 2 h and drink within two days.
