title: {fr: Gâteau ghanéen à la muscade, en: Ghana pound cake}
summary:
  fr: Le quatre-quarts dense et parfumé des anniversaires et des paniers de Noël.
  en: The dense, fragrant pound cake of birthdays and Christmas hampers.
type: dessert
servings: 10
minutes: 80
festive: true
frequency: sometimes
occasions: [christmas, ceremony]
keeps: 4
freezes: true
art: {vessel: plate, plating: pool, base: cake gold}
ingredients:
  - 250 g margarine
  - 200 g sugar
  - 5 egg
  - 300 g wheat_flour
  - 1.5 tsp baking_powder
  - 1.5 tsp nutmeg
  - 2 tsp vanilla_extract
  - 60 ml evaporated_milk
steps:
  - fr: Battez la margarine et le sucre 10 min, jusqu’à ne plus sentir les cristaux, puis ajoutez les œufs un à un.
    en: Beat the margarine and sugar for 10 min, until you cannot feel the crystals, then add the eggs one at a time.
  - fr: Incorporez à la spatule la farine, la levure chimique et la muscade, puis la vanille et le lait concentré non sucré.
    en: Fold in the flour, baking powder and nutmeg, then the vanilla and evaporated milk.
  - fr: Versez dans un moule rond chemisé et cuisez 55 min au four préchauffé à 165 °C, jusqu’à ce qu’une pique ressorte sèche. Il est meilleur le lendemain.
    en: Pour into a lined round tin and bake in a preheated oven at 165 °C for 55 min, until a skewer comes out dry. It is better the next day.
