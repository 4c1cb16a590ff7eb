title: {fr: Oshikundu, en: Oshikundu}
aliases: [ontaku]
summary:
  fr: Boisson de mil fermentée en une nuit, tendue à tout visiteur et bue le jour même.
  en: A millet drink fermented overnight, handed to every visitor and drunk the same day.
type: drink
servings: 6
minutes: 10
advance:
  hours: 10
  fr: Ébouillantez la farine de mil avec le tiers de l’eau. Laissez tiédir, ajoutez la farine de sorgho, puis le reste de l’eau, et couvrez à température ambiante.
  en: Scald the millet flour with a third of the water. Cool to warm, add the sorghum flour, then the remaining water, and cover at room temperature.
art: {vessel: calabash, plating: pool, sauce: frothy khaki}
ingredients:
  - 150 g millet_flour
  - 1.8 l water
  - 60 g sorghum_flour | maltée | malted
  - 2 tbsp sugar
steps:
  - fr: Vérifiez qu’une fine mousse s’est formée et que l’odeur est fraîche et acidulée.
    en: Check that a fine foam has formed and that it smells fresh and tart.
  - fr: Remuez depuis le fond avec le sucre.
    en: Stir up from the bottom with the sugar.
  - fr: Servez à la louche et finissez dans la journée, car la boisson continue de fermenter.
    en: Ladle it out and finish it within the day, as it keeps fermenting.
