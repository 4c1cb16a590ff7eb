title: {fr: Tarte banane, en: Mauritian banana tart}
aliases: [latart banann]
summary:
  fr: Compote brune de bananes sous un croisillon sablé, la tarte de toutes les pâtisseries de l’île.
  en: Dark banana jam under a shortcrust lattice, the tart of every pastry shop on the island.
type: dessert
servings: 8
minutes: 100
frequency: sometimes
keeps: 3
freezes: true
art: {vessel: plate, plating: pool, base: pie caramel, toppings: [banana]}
ingredients:
  - 7 banana | très mûres | very ripe
  - 70 g brown_sugar
  - 1 tsp vanilla_extract
  - 280 g wheat_flour
  - 160 g butter
  - 4 tbsp milk
steps:
  - fr: Sablez la farine et le beurre, liez avec les trois quarts du lait et mettez au réfrigérateur.
    en: Rub together the flour and butter, bind with three quarters of the milk and refrigerate.
  - fr: Cuisez les bananes écrasées avec le sucre roux 25 min, jusqu’à obtenir une pâte rousse. Ajoutez la vanille et laissez refroidir 20 min.
    en: Cook the mashed bananas with the brown sugar for 25 min, to a russet paste. Add the vanilla and cool for 20 min.
  - fr: Foncez un moule des deux tiers de la pâte, garnissez et croisez des bandes du reste par-dessus.
    en: Line a tin with two thirds of the pastry, fill and cross strips of the rest over the top.
  - fr: Badigeonnez du lait restant et enfournez 35 min à 180 °C (four préchauffé).
    en: Brush with the remaining milk and bake in a preheated oven at 180 °C for 35 min.
