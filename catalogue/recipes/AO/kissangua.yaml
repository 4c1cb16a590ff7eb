title: {fr: Kissangua, en: Kissangua}
aliases: [quissangua, ocisangua]
summary:
  fr: La boisson de maïs que les Ovimbundu offrent aux visiteurs, ici dans une version à l’ananas, non fermentée.
  en: The maize drink that the Ovimbundu offer to visitors, here in an unfermented pineapple version.
type: drink
servings: 8
minutes: 210
frequency: everyday
occasions: [ceremony]
keeps: 2
art: {vessel: glass, plating: pool, sauce: creamy cream, toppings: [fruit_cubes yellow]}
ingredients:
  - 110 g maize_flour
  - 0.5 pineapple
  - 120 g sugar
  - 2.2 l water
steps:
  - fr: Lavez l’ananas, hachez-le avec son écorce et faites-le bouillir 20 min dans les trois quarts de l’eau. Filtrez.
    en: Wash the pineapple, chop it with its rind and boil for 20 min in three quarters of the water. Strain.
  - fr: Ajoutez la farine de maïs délayée dans le reste de l’eau et cuisez 15 min en remuant.
    en: Add the maize flour slaked in the remaining water and cook for 15 min, stirring.
  - fr: Ajoutez le sucre, refroidissez la casserole dans l’évier, puis réfrigérez 2 h 30. Agitez avant de verser.
    en: Add the sugar, cool the pan in the sink, then refrigerate for 2 h 30. Shake before pouring.
