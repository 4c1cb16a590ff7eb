title: {fr: Kokoro, en: Kokoro}
summary:
  fr: Bâtonnets de maïs très croquants de l’État d’Ogun, achetés par la fenêtre du car.
  en: Very crunchy corn sticks from Ogun State, bought through the bus window.
type: snack
servings: 6
minutes: 55
frequency: regional
keeps: 7
art: {vessel: basket, plating: pile, toppings: [roll caramel]}
ingredients:
  - 260 g maize_flour
  - 50 g gari
  - 50 g sugar
  - 300 ml water
  - 1 pinch salt
  - 600 ml vegetable_oil for_frying
steps:
  - fr: Versez la moitié de la farine de maïs dans l’eau bouillante et remuez 3 min, en bouillie épaisse.
    en: Pour half the maize flour into the boiling water and stir for 3 min, to a thick mush.
  - fr: Hors du feu, ajoutez le gari, le sucre et le sel. Après 10 min, pétrissez-y le reste de la farine.
    en: Off the heat, add the gari, sugar and salt. After 10 min, knead in the remaining flour.
  - fr: Roulez sur une planche des bâtonnets fins comme un crayon.
    en: Roll pencil-thin sticks on a board.
  - fr: Plongez-les 6 min par fournée dans l’huile à 170 °C ; refroidis, ils doivent casser net.
    en: Drop them into the oil at 170 °C for 6 min per batch; once cold they should snap.
