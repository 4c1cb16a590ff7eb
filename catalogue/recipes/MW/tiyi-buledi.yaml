title: {fr: Thé et pain de mie, en: Tea and bread}
aliases: [tiyi ndi buledi]
summary:
  fr: Thé de Thyolo au lait en poudre, très sucré, avec d’épaisses tartines, le matin en ville.
  en: Thyolo tea with powdered milk, very sweet, with thick slices of bread, morning in town.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 10
frequency: everyday
keeps: 0
same_as: bi-the-pain
art: {vessel: cup, plating: pool, sauce: creamy tan, toppings: [bread_slice]}
ingredients:
  - 1 l water
  - 4 tsp black_tea
  - 4 tbsp milk_powder
  - 4 tbsp sugar
  - 8 slice sliced_bread
  - 30 g margarine
steps:
  - fr: Jetez le thé noir dans l’eau bouillante, éteignez et laissez infuser 4 min.
    en: Throw the black tea into the boiling water, switch off and let it draw for 4 min.
  - fr: Dans chaque tasse, mêlez à sec le lait en poudre et le sucre, pour éviter les grumeaux, puis filtrez le thé dessus.
    en: In each cup, mix the milk powder and sugar dry, to avoid lumps, then strain the tea over them.
  - fr: Servez avec le pain de mie tartiné de margarine.
    en: Serve with the sliced bread, spread with the margarine.
