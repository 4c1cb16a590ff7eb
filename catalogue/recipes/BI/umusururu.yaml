title: {fr: Umusururu, en: Umusururu}
aliases: [ubuyi, bouillie d’éleusine]
summary:
  fr: Bouillie brune d’éleusine, adoucie d’une banane écrasée, qui réchauffe les matins d’altitude.
  en: A brown finger millet porridge, sweetened with mashed banana, that warms highland mornings.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 20
art: {vessel: calabash, plating: pool, base: porridge caramel, toppings: [banana]}
ingredients:
  - 160 g finger_millet_flour
  - 2 banana
  - 2 tbsp sugar
  - 1.3 l water
steps:
  - fr: Dispersez la farine d’éleusine au fouet dans l’eau froide.
    en: Whisk the finger millet flour into the cold water.
  - fr: Chauffez sans cesser de remuer, puis laissez bouilloter 12 min, jusqu’à ce que la couleur fonce.
    en: Heat, stirring throughout, then let it blip for 12 min, until the colour deepens.
  - fr: Écrasez les bananes avec le sucre et mêlez-les à la bouillie au moment de servir.
    en: Mash the bananas with the sugar and swirl them into the porridge as you serve.
