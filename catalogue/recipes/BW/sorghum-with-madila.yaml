title: {fr: Sorgho au madila, en: Sorghum porridge with madila}
summary:
  fr: Bouillie épaisse de sorgho enrichie de madila, le lait caillé égoutté des postes à bétail.
  en: Thick sorghum porridge enriched with madila, the drained soured milk of the cattle posts.
type: breakfast
meals: [breakfast, dinner]
servings: 4
minutes: 30
frequency: everyday
keeps: 1
art: {vessel: bowl, plating: pool, base: porridge tan}
ingredients:
  - 260 g sorghum_flour
  - 1.2 l water
  - 600 ml soured_milk | madila, bien épais | madila, very thick
  - 2 tbsp sugar optional
  - 1 pinch salt
steps:
  - fr: Mêlez la farine de sorgho à un peu de l’eau froide, puis au reste, qui bout avec le sel. Laissez crever les bulles 18 min à feu doux.
    en: Mix the sorghum flour with a little of the cold water, then into the rest, boiling with the salt. Let it plop on low heat for 18 min.
  - fr: Attendez 5 min hors du feu, puis marbrez la bouillie de lait caillé. Le sucre se met à table.
    en: Wait 5 min off the heat, then marble the porridge with the soured milk. The sugar is added at the table.
