title: {fr: Pain de maïs frais, en: Mealie bread}
aliases: [mieliebrood, isinkwa sombila]
summary:
  fr: Pain humide et un peu sucré, plein de grains de maïs, pour le matin ou le bord du feu.
  en: A moist, slightly sweet loaf full of corn kernels, for breakfast or the fireside.
type: breakfast
meals: [breakfast]
servings: 6
minutes: 65
frequency: sometimes
keeps: 3
freezes: true
art: {vessel: board, plating: pile, toppings: [bread_slice yellow, corn]}
ingredients:
  - 400 g sweetcorn
  - 220 g wheat_flour
  - 2 egg
  - 45 g butter | fondu | melted
  - 80 ml milk
  - 2 tbsp sugar
  - 2.5 tsp baking_powder
  - 0.5 tsp salt
steps:
  - fr: Mixez les deux tiers du maïs doux avec les œufs, le lait et le beurre.
    en: Blend two-thirds of the sweetcorn with the eggs, milk and butter.
  - fr: Ajoutez à la cuillère la farine, la levure chimique, le sucre, le sel et les grains restants.
    en: Spoon in the flour, baking powder, sugar, salt and remaining kernels.
  - fr: Versez dans un moule chemisé et enfournez 45 min à 180 °C (four préchauffé), jusqu’à ce qu’une pique ressorte sèche. Tranchez après 10 min.
    en: Pour into a lined tin and bake in a preheated oven at 180 °C for 45 min, until a skewer comes out dry. Slice after 10 min.
