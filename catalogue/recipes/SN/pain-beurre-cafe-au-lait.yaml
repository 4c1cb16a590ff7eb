title: {fr: Pain beurre et café au lait, en: "Bread, butter and milky coffee"}
summary:
  fr: Pain, beurre, café soluble et lait en poudre, achetés au détail à la boutique avant l’école et le travail.
  en: Bread, butter, instant coffee and milk powder, bought in small amounts at the corner shop before school and work.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 10
frequency: everyday
occasions: [iftar, suhoor]
keeps: 0
same_as: ci-cafe-au-lait-pain-beurre
art: {vessel: cup, plating: pool, sauce: creamy tan}
ingredients:
  - 1.5 baguette
  - 50 g butter
  - 4 tsp instant_coffee
  - 70 g milk_powder
  - 40 g sugar
  - 1 l water
steps:
  - fr: Répartissez le lait en poudre, le café soluble et le sucre dans les gobelets et délayez-les avec un fond d’eau tiède, pour éviter les grumeaux.
    en: Divide the milk powder, instant coffee and sugar between the mugs and mix to a paste with a splash of warm water, to prevent lumps.
  - fr: Faites bouillir le reste de l’eau et remplissez les gobelets en remuant.
    en: Boil the rest of the water and fill the mugs, stirring.
  - fr: Ouvrez les baguettes, garnissez-les de beurre et coupez une part pour chacun.
    en: Open the baguettes, fill them with the butter and cut a piece for everyone.
