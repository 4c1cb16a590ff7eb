title: {fr: Arachides enrobées, en: Coated peanuts}
aliases: [nkatie burger]
summary:
  fr: Arachides sous une coque sucrée et croquante, grignotées par petits sachets.
  en: Peanuts in a sweet, crunchy shell, nibbled by the small bagful.
type: snack
servings: 8
minutes: 50
frequency: sometimes
keeps: 7
art: {vessel: bowl, plating: pile, toppings: [peanut gold]}
ingredients:
  - 250 g raw_peanuts
  - 1 egg
  - 50 g sugar
  - 2 tbsp coconut_milk
  - 180 g wheat_flour
  - 1 pinch salt
  - 500 ml vegetable_oil for_frying
steps:
  - fr: Battez l’œuf avec le sucre, le lait de coco et le sel.
    en: Beat the egg with the sugar, coconut milk and salt.
  - fr: Dans une bassine, mouillez les arachides d’un peu de ce mélange, poudrez de farine et secouez. Recommencez jusqu’à ce que chacune ait sa coque.
    en: In a basin, wet the peanuts with a little of this, dust with flour and shake. Repeat until each has its own shell.
  - fr: Faites frire 6 min par fournée dans l’huile à 155 °C, en remuant, et étalez-les pour qu’elles durcissent.
    en: Fry in the oil at 155 °C for 6 min per batch, stirring, and spread out to harden.
