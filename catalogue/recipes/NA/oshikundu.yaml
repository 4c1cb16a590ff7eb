title: {fr: Oshikundu, en: Oshikundu}
aliases: [ontaku]
summary:
  fr: Boisson de mil fermentée en une nuit, parfois très légèrement alcoolisée, offerte aux visiteurs et bue le jour même.
  en: A millet drink fermented overnight, sometimes very slightly alcoholic, offered to visitors and drunk the same day.
type: drink
servings: 6
minutes: 10
frequency: everyday
keeps: 0
advance:
  hours: 10
  fr: Ébouillantez la farine de mil avec le tiers de l’eau. Laissez tiédir, ajoutez la farine de sorgho, puis le reste de l’eau, bouillie et refroidie. Laissez à température ambiante dans un récipient ébouillanté et couvert.
  en: Scald the millet flour with a third of the water. Cool to warm, add the sorghum flour, then the remaining water, boiled and cooled. Leave at room temperature in a scalded, covered container.
art: {vessel: calabash, plating: pool, sauce: frothy beige}
ingredients:
  - 150 g millet_flour
  - 1.8 l water
  - 60 g sorghum_flour | maltée | malted
  - 2 tbsp sugar
steps:
  - fr: Vérifiez qu’une fine mousse s’est formée et que l’odeur est fraîche et acidulée ; sinon, jetez la boisson.
    en: Check that a fine foam has formed and that it smells fresh and tart; if not, throw the drink away.
  - fr: Remuez depuis le fond avec le sucre.
    en: Stir up from the bottom with the sugar.
  - fr: Servez à la louche et finissez dans la journée, car la boisson continue de fermenter. Le malt restant cru, elle ne convient ni aux jeunes enfants ni aux femmes enceintes.
    en: Ladle it out and finish it within the day, as it keeps fermenting. As the malt stays raw, it is not for young children or during pregnancy.
