title: {fr: Massa de petit mil, en: Pearl millet massa}
aliases: [misdou, galettes de mil]
summary:
  fr: Galettes aigrelettes cuites au karité dans une poêle à trous, vendues à l’aube et offertes le vendredi.
  en: Sourish little cakes cooked in shea butter in a dimpled pan, sold at dawn and given away on Fridays.
type: breakfast
meals: [breakfast]
servings: 6
minutes: 55
frequency: everyday
occasions: [iftar, friday]
keeps: 1
advance:
  hours: 10
  fr: Délayez la farine de mil dans l’eau tiède et laissez fermenter à couvert, dans un endroit chaud.
  en: Mix the millet flour into the lukewarm water and leave it covered in a warm place to ferment.
art: {vessel: skillet, plating: pile, toppings: [round_pancake tan], finish: sugar}
ingredients:
  - 330 g millet_flour
  - 520 ml water
  - 55 g shea_butter | alimentaire | food grade
  - 40 g sugar
  - 1 pinch salt
steps:
  - fr: Dans une petite casserole, tournez une louche de pâte et autant d’eau 3 min sur feu doux. Quand cette bouillie a tiédi, après 10 min, reversez-la dans la pâte.
    en: In a small pan, stir a ladleful of batter with as much water over low heat for 3 min. When this gruel has cooled, after 10 min, tip it back into the batter.
  - fr: Battez la pâte, qui doit être bulleuse, avec le sel et la moitié du sucre.
    en: Beat the batter, which should be bubbly, with the salt and half the sugar.
  - fr: Faites grésiller un peu de beurre de karité dans les creux d’une poêle à alvéoles, à feu moyen, et remplissez-les de pâte aux trois quarts. À défaut, versez des cuillerées dans une poêle ordinaire.
    en: Get a little shea butter sizzling in the hollows of a dimpled pan over medium heat and fill them three quarters full with batter. Failing that, drop spoonfuls into an ordinary frying pan.
  - fr: Au bout de 3 min, quand le dessus est criblé, retournez à la pique et laissez encore 2 min.
    en: After 3 min, when the tops are pitted, flip with a skewer and leave for 2 min more.
  - fr: Empilez les galettes sous un linge et saupoudrez du sucre restant.
    en: Stack the cakes under a cloth and sprinkle with the remaining sugar.
