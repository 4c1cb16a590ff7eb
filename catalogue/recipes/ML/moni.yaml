title: {fr: Moni, en: Moni}
aliases: [mɔni, bouillie de mil malienne]
summary:
  fr: Bouillie acidulée aux perles de mil roulées à la main, bue à la louche de calebasse chaque matin.
  en: A tangy porridge of hand-rolled millet pearls, sipped from a gourd ladle every morning.
type: breakfast
meals: [breakfast, dinner]
servings: 4
minutes: 50
frequency: everyday
occasions: [iftar, suhoor]
keeps: 1
goes_with: [ml-sho-froufrou]
same_as: gm-mono
art: {vessel: calabash, plating: pool, base: porridge beige, toppings: []}
ingredients:
  - 240 g millet_flour
  - 1.5 l water
  - 30 g tamarind
  - 70 g sugar
steps:
  - fr: Mettez l’eau à chauffer et prélevez-en un peu pour y faire tremper le tamarin. Mettez de côté une poignée de farine de mil.
    en: Put the water on to heat and soak the tamarind in a little of it. Set aside a handful of the millet flour.
  - fr: Humectez le reste de la farine d’eau froide, goutte à goutte, en le roulant sous les doigts, jusqu’à obtenir des perles grosses comme des grains de poivre.
    en: Dampen the rest of the flour with cold water, drop by drop, rolling it under your fingers, until you have pearls the size of peppercorns.
  - fr: Semez-les dans l’eau bouillante et laissez frémir 25 min en remuant de temps en temps, jusqu’à ce qu’une perle écrasée ne soit plus farineuse au centre.
    en: Scatter them into the boiling water and simmer for 25 min, stirring now and then, until a crushed pearl is no longer floury inside.
  - fr: Délayez la farine réservée dans le jus de tamarin filtré et refroidi, versez en remuant, faites bouillir 5 min et ajoutez le sucre.
    en: Mix the reserved flour with the strained, cooled tamarind juice, stir it in, boil for 5 min and add the sugar.
