title: {fr: Zlabia de Boufarik, en: Boufarik zlabia}
aliases: [zalabia, زلابية بوفاريك]
summary:
  fr: Épais bâtons de pâte fermentée frits et gorgés de sirop, pour lesquels on fait la queue tout le ramadan.
  en: Thick bars of fermented batter, fried and filled with syrup, that people queue for throughout Ramadan.
type: dessert
servings: 10
minutes: 180
frequency: sometimes
occasions: [iftar]
keeps: 4
goes_with: [ma-the-menthe]
art: {vessel: enamel, plating: pile, toppings: [roll caramel], finish: syrup}
ingredients:
  - 300 g fine_semolina
  - 100 g wheat_flour
  - 1 tsp dried_yeast
  - 380 ml water | tiède | warm
  - 400 g sugar
  - 0.5 lemon
  - 2 tbsp orange_blossom_water
  - 700 ml vegetable_oil for_frying
steps:
  - fr: Battez semoule, farine, levure et eau en une pâte épaisse qui coule en ruban. Laissez fermenter 2 h.
    en: Beat the semolina, flour, yeast and water into a thick batter that falls in a ribbon. Ferment for 2 h.
  - fr: Pendant ce temps, cuisez le sucre 20 min avec la moitié de son volume d’eau et le jus du citron. Parfumez d’eau de fleur d’oranger.
    en: Meanwhile, cook the sugar for 20 min with half its volume of water and the lemon juice. Flavour with the orange blossom water.
  - fr: Dégazez la pâte. À la poche, couchez dans l’huile à 175 °C des traits de 12 cm collés côte à côte et dorez-les 3 min par face et par fournée.
    en: Knock back the batter. Pipe 12 cm lines side by side, touching, into the oil at 175 °C and brown for 3 min a side per batch.
  - fr: Transférez-les aussitôt dans le sirop tiède pour 2 min, puis sur une grille.
    en: Move them straight into the warm syrup for 2 min, then onto a rack.
