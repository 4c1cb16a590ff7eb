title: {fr: Sonhos de banana, en: Sonhos de banana}
summary:
  fr: Des « rêves » de banane frits et roulés dans le sucre à la cannelle, pour le goûter.
  en: Banana “dreams”, fried and rolled in cinnamon sugar, for teatime.
type: dessert
servings: 6
minutes: 35
frequency: sometimes
keeps: 0
art: {vessel: plate, plating: pile, toppings: [fritter gold, cinnamon], finish: sugar}
ingredients:
  - 4 banana
  - 160 g wheat_flour
  - 1 egg
  - 100 ml milk
  - 1 tsp baking_powder
  - 60 g sugar
  - 1 tsp cinnamon
  - 600 ml vegetable_oil for_frying
steps:
  - fr: Fouettez l’œuf et le lait avec la farine et la levure chimique, puis ajoutez les bananes en purée.
    en: Whisk the egg and milk with the flour and baking powder, then add the puréed bananas.
  - fr: Faites glisser de petites cuillerées dans l’huile à 175 °C et dorez-les 4 min par fournée, en les retournant. Égouttez bien.
    en: Ease small spoonfuls into the oil at 175 °C and brown for 4 min per batch, turning them. Drain well.
  - fr: Roulez-les, encore chauds, dans le sucre mêlé de cannelle.
    en: Roll them, still hot, in the sugar mixed with the cinnamon.
