title: {fr: Madidat balah, en: Madidat balah}
aliases: [bouillie de dattes, مديدة بلح]
summary:
  fr: Bouillie brune de dattes, sans sucre ajouté, pour les matins frais des palmeraies du Nord.
  en: A brown date porridge with no added sugar, for cool mornings in the northern palm groves.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 35
frequency: sometimes
occasions: [iftar]
keeps: 2
art: {vessel: bowl, plating: pool, base: porridge brown, toppings: [date, butter]}
ingredients:
  - 280 g dates
  - 1 l water
  - 80 g wheat_flour
  - 1 pinch cardamom | moulue | ground
  - 2 tbsp ghee
steps:
  - fr: Dénoyautez les dattes et faites-les fondre 20 min dans les trois quarts de l’eau, en les écrasant.
    en: Stone the dates and melt them in three quarters of the water for 20 min, mashing as they cook.
  - fr: Ajoutez la farine délayée dans l’eau restante et la cardamome.
    en: Add the flour, slaked in the remaining water, and the cardamom.
  - fr: Remuez 8 min, jusqu’à ce que la bouillie soit luisante, et servez avec le ghee fondu au centre.
    en: Stir for 8 min, until the porridge shines, and serve with the melted ghee in the centre.
