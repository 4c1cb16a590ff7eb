title: {fr: Kaimati, en: Kaimati}
aliases: [kalimati]
summary:
  fr: Billes de pâte frites et glacées de sirop à la cardamome, la douceur du ramadan sur la côte.
  en: Fried dumplings glazed in cardamom syrup, the sweet of Ramadan on the coast.
type: dessert
servings: 6
minutes: 105
frequency: regional
occasions: [iftar, eid_fitr]
keeps: 1
art: {vessel: bowl, plating: pile, toppings: [fritter gold], finish: syrup}
ingredients:
  - 220 g wheat_flour
  - 1 tsp dried_yeast
  - 60 g yoghurt
  - 270 ml water
  - 150 g sugar
  - 0.5 tsp cardamom | moulue | ground
  - 600 ml vegetable_oil for_frying
steps:
  - fr: Battez à la main la farine, la levure, le yaourt et les deux tiers de l’eau 5 min, en pâte élastique. Laissez lever 1 h.
    en: Slap the flour, yeast, yoghurt and two thirds of the water together by hand for 5 min, to a stretchy batter. Let it rise for 1 h.
  - fr: Faites bouillir le sucre, la cardamome et le reste de l’eau 6 min, jusqu’à ce que le sirop file.
    en: Boil the sugar, cardamom and remaining water for 6 min, until the syrup forms a thread.
  - fr: Laissez tomber des billes de pâte dans l’huile à 165 °C et roulez-les sans cesse 6 min par fournée, pour une coque dure.
    en: Drop small balls of batter into the oil at 165 °C and keep them rolling for 6 min per batch, for a hard shell.
  - fr: Secouez-les dans le sirop chaud jusqu’à ce qu’elles brillent.
    en: Shake them in the hot syrup until they shine.
