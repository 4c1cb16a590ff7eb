title: {fr: Mhalbi, en: Mhalbi}
aliases: [mhalbi algérien, محلبي]
summary:
  fr: Crème de riz à la fleur d’oranger décorée de cannelle, servie fraîche après le ftour.
  en: Orange blossom rice cream patterned with cinnamon, served cool after iftar.
type: dessert
servings: 6
minutes: 140
frequency: sometimes
occasions: [iftar]
keeps: 2
art: {vessel: bowl, plating: pool, sauce: creamy white, toppings: [cinnamon], finish: spice}
ingredients:
  - 800 ml milk
  - 65 g rice_flour
  - 80 g sugar
  - 2 tbsp orange_blossom_water
  - 1 tsp cinnamon
steps:
  - fr: Délayez à froid la farine de riz et le sucre dans le lait.
    en: Whisk the rice flour and sugar into the cold milk.
  - fr: Chauffez à feu doux 15 min en tournant, jusqu’à ce que le doigt laisse une trace nette sur la cuillère.
    en: Stir over low heat for 15 min, until a finger leaves a clean line on the spoon.
  - fr: Ajoutez l’eau de fleur d’oranger, répartissez en coupelles et réfrigérez 2 h.
    en: Add the orange blossom water, divide between small bowls and chill for 2 h.
  - fr: Laissez filer la cannelle entre deux doigts pour dessiner une croix.
    en: Let the cinnamon run between two fingers to draw a cross.
