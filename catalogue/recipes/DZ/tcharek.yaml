title: {fr: Tcharek el ariane, en: Tcharek el ariane}
aliases: [tcharak, تشاراك العريان]
summary:
  fr: Croissants sablés fourrés d’amande à la cannelle, servis avec le café de l’Aïd à Alger.
  en: Shortbread crescents filled with cinnamon almonds, served with Eid coffee in Algiers.
type: dessert
servings: 10
minutes: 105
frequency: sometimes
occasions: [eid_fitr, ceremony]
keeps: 7
freezes: true
goes_with: [ma-the-menthe]
art: {vessel: enamel, plating: pile, toppings: [turnover tan, almond]}
ingredients:
  - 350 g wheat_flour
  - 140 g butter | mou | soft
  - 140 g icing_sugar
  - 250 g almonds
  - 1 tsp cinnamon
  - 100 ml orange_blossom_water
  - 1 egg
steps:
  - fr: Travaillez la farine, le beurre et un tiers du sucre glace avec les deux tiers de l’eau de fleur d’oranger. Réservez cette pâte 30 min.
    en: Work the flour, butter and a third of the icing sugar with two thirds of the orange blossom water. Set this dough aside for 30 min.
  - fr: Concassez un quart des amandes. Broyez les autres avec la cannelle et le reste du sucre, puis liez avec le reste d’eau de fleur d’oranger.
    en: Chop a quarter of the almonds. Grind the others with the cinnamon and remaining sugar, then bind with the rest of the orange blossom water.
  - fr: Étalez la pâte sur 3 mm, taillez de longs triangles, roulez-les sur un fuseau de farce et courbez-les.
    en: Roll the dough to 3 mm, cut long triangles, roll each round a spindle of filling and curve it.
  - fr: Passez le dessus à l’œuf, puis dans les amandes concassées, et cuisez 20 min au four préchauffé à 170 °C.
    en: Dip the tops in the egg, then the chopped almonds, and bake for 20 min in a preheated oven at 170 °C.
