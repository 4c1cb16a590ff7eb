title: {fr: Balah el-Cham, en: Balah el-Sham}
aliases: [بلح الشام]
summary:
  fr: Doigts cannelés de pâte à choux, frits et sirupeux, achetés au kilo chez le pâtissier.
  en: Ridged fingers of choux, fried and syrupy, bought by the kilo at the pastry shop.
type: dessert
servings: 8
minutes: 90
frequency: sometimes
occasions: [iftar]
keeps: 1
art: {vessel: plate, plating: pile, toppings: [roll caramel], finish: syrup}
ingredients:
  - 150 g wheat_flour
  - 250 ml water
  - 50 g butter
  - 3 egg
  - 1 tsp vanilla_extract
  - 250 g sugar
  - 0.5 lemon
  - 600 ml vegetable_oil for_frying
steps:
  - fr: Couvrez tout juste le sucre d’eau, ajoutez le jus du citron, faites bouillir 8 min et laissez refroidir ce sirop.
    en: Just cover the sugar with water, add the lemon juice, boil for 8 min and leave this syrup to cool.
  - fr: Portez l’eau mesurée et le beurre à ébullition, jetez-y la farine et desséchez 2 min. Laissez tiédir, puis incorporez les œufs un à un et la vanille.
    en: Boil the measured water and butter, shoot in the flour and dry out for 2 min. Cool a little, then beat in the eggs one at a time and the vanilla.
  - fr: Avec une douille cannelée, coupez des tronçons de 6 cm dans l’huile à 130 °C. Montez à 175 °C et laissez dorer 9 min par fournée, à distance des éclaboussures. Égouttez bien.
    en: Using a star nozzle, snip 6 cm lengths into the oil at 130 °C. Raise to 175 °C and brown for 9 min per batch, standing clear of spits. Drain well.
  - fr: Trempez-les 1 min dans le sirop et laissez l’huile redescendre entre les fournées.
    en: Dip in the syrup for 1 min and let the oil cool between batches.
