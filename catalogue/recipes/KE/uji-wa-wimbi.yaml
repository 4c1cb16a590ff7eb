title: {fr: Uji wa wimbi, en: Uji wa wimbi}
aliases: [uji, nyuka]
summary:
  fr: Bouillie brune d’éleusine au citron, bue dans une grande tasse avant l’école ou les champs.
  en: Brown finger millet porridge with lemon, drunk from a big mug before school or the fields.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 20
frequency: everyday
occasions: [iftar, suhoor]
keeps: 1
art: {vessel: calabash, plating: pool, base: porridge brown, toppings: [lime yellow]}
ingredients:
  - 160 g finger_millet_flour
  - 1.4 l water
  - 4 tbsp sugar
  - 1 lemon
steps:
  - fr: Délayez la farine d’éleusine dans le quart de l’eau, froide, et mettez le reste à bouillir.
    en: Mix the finger millet flour with a quarter of the water, cold, and put the rest on to boil.
  - fr: Versez la farine délayée dans l’eau bouillante et tournez sans arrêt jusqu’à la reprise de l’ébullition, puis laissez cuire 12 min à feu doux.
    en: Pour the paste into the boiling water and stir constantly until it boils again, then cook over low heat for 12 min.
  - fr: Retirez du feu, ajoutez le sucre et le jus du citron ; la bouillie s’éclaircit aussitôt.
    en: Take off the heat and add the sugar and lemon juice; the porridge will lighten at once.
