title: {fr: Ngomi, en: Ngomi}
aliases: [froufrou, furufuru, gnomi, maasa]
summary:
  fr: Galettes levées de mil et de riz, dorées dans une plaque à alvéoles à l’aube et pendant le ramadan.
  en: Risen millet and rice cakes, browned in a dimpled pan at dawn and during Ramadan.
type: breakfast
meals: [breakfast]
servings: 6
minutes: 50
frequency: everyday
occasions: [iftar]
keeps: 1
goes_with: [sn-kinkeliba, ml-dableni]
advance:
  hours: 8
  fr: Battez la farine de mil, la farine de riz et la levure avec l’eau tiède ; couvrez et laissez fermenter toute la nuit.
  en: Beat the millet flour, rice flour and yeast with the lukewarm water; cover and leave to ferment overnight.
art: {vessel: enamel, plating: pile, toppings: [round_pancake tan], finish: sugar}
ingredients:
  - 250 g millet_flour
  - 120 g rice_flour
  - 500 ml water
  - 0.5 tsp dried_yeast
  - 60 g sugar
  - 5 tbsp shea_butter
steps:
  - fr: "Prélevez une louche de pâte, allongez-la d’autant d’eau et faites-la épaissir 3 min à feu doux. Laissez tiédir cette bouillie 10 min et fouettez-la dans le reste : elle rend les galettes moelleuses."
    en: Take a ladleful of batter, thin it with as much water and thicken it over low heat for 3 min. Let this gruel cool for 10 min and whisk it into the rest; it keeps the cakes soft.
  - fr: Ajoutez les deux tiers du sucre à la pâte, qui doit être pleine de bulles et couler en ruban. Détendez-la d’un peu d’eau si elle est trop épaisse.
    en: Stir two thirds of the sugar into the batter, which should be bubbly and fall in a ribbon. Loosen it with a little water if it is too thick.
  - fr: Faites fondre un peu de beurre de karité dans chaque creux d’une poêle à alvéoles, sur feu moyen, et remplissez-les aux trois quarts.
    en: Melt a little shea butter in each hollow of a dimpled pan over medium heat and fill them three quarters full.
  - fr: Quand le dessus est criblé de trous, après 3 min, retournez les galettes et laissez-les dorer 2 min. Poudrez du reste de sucre.
    en: When the tops are riddled with holes, after 3 min, turn the cakes and brown them for 2 min. Dust with the remaining sugar.
