title: {fr: Slatet blankit, en: Slatet blankit}
aliases: [salade blankit, blanquite]
summary:
  fr: Tranches de pain imbibées de harissa et garnies de thon et de câpres, une entrée des maisons tunisoises.
  en: Bread slices soaked in harissa and topped with tuna and capers, a starter in Tunis homes.
type: starter
servings: 4
minutes: 30
art: {vessel: plate, plating: pile, toppings: [bread_slice rust, egg, olive black]}
ingredients:
  - 150 g baguette | de la veille | day-old
  - 2 green_pepper
  - 2 egg
  - 2 tsp harissa
  - 1 tbsp vinegar
  - 2 tbsp olive_oil
  - 60 ml water
  - 0.5 tin tinned_tuna
  - 1 tbsp capers
steps:
  - fr: Grillez les poivrons 15 min pendant que les œufs durcissent dans l’eau bouillante. Pelez et hachez les premiers, tranchez les seconds.
    en: Grill the green peppers for 15 min while the eggs hard-boil. Peel and chop the former, slice the latter.
  - fr: Battez harissa, vinaigre, huile et eau et trempez-y rapidement des rondelles de baguette.
    en: Beat the harissa, vinegar, oil and water together and quickly dip rounds of baguette in it.
  - fr: Coiffez chacune de poivron, d’œuf, de thon et de câpres.
    en: Top each with pepper, egg, tuna and capers.
