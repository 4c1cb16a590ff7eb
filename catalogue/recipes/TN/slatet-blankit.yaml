title: {fr: Slatet blankit, en: Slatet blankit}
aliases: [salade blankit, salatat blankit, سلاطة بلانكيط]
summary:
  fr: Tranches de pain imbibées de harissa et garnies de thon et de câpres, une entrée des maisons tunisoises.
  en: Bread slices soaked in harissa and topped with tuna and capers, a starter in Tunis homes.
type: starter
servings: 4
minutes: 35
frequency: regional
keeps: 0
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
  - 1 tbsp capers optional
  - 40 g hard_cheese | en petits dés | finely diced
steps:
  - fr: Grillez les poivrons 15 min, pelez-les et hachez-les. Faites durcir les œufs 10 min à l’eau bouillante pendant ce temps, puis écalez-les et tranchez-les.
    en: Grill the green peppers for 15 min, then peel and chop them. While they grill, hard-boil the eggs for 10 min, then shell and slice them.
  - fr: Battez harissa, vinaigre, huile et eau et trempez-y rapidement des rondelles de baguette.
    en: Beat the harissa, vinegar, oil and water together and quickly dip rounds of baguette in it.
  - fr: Coiffez chacune de poivron, d’œuf, de thon, de fromage et de câpres, et servez aussitôt.
    en: Top each with pepper, egg, tuna, cheese and capers, and serve at once.
