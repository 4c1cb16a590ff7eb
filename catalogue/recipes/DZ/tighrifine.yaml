title: {fr: Tighrifine, en: Tighrifine}
aliases: [baghrir algérien, ghrayef, korsa, تيغريفين, بغرير, غرايف]
summary:
  fr: Crêpes de semoule à mille trous, servies le matin à la kabyle, avec de l’huile d’olive et du sucre.
  en: Thousand-hole semolina pancakes, served in the morning the Kabyle way, with olive oil and sugar.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 65
frequency: sometimes
keeps: 2
freezes: true
art: {vessel: clay, plating: pile, toppings: [round_pancake yellow], finish: sugar}
ingredients:
  - 250 g fine_semolina
  - 450 ml water | tiède | warm
  - 1 tsp dried_yeast
  - 2 tsp baking_powder
  - 0.5 tsp salt
  - 3 tbsp olive_oil
  - 3 tbsp sugar
steps:
  - fr: Mixez 3 min la semoule, l’eau, la levure boulangère, la levure chimique et le sel, jusqu’à ne plus sentir le grain.
    en: Blend the semolina, water, yeast, baking powder and salt for 3 min, until no graininess is left.
  - fr: Laissez mousser 35 min dans un endroit tiède.
    en: Leave somewhere warm for 35 min to froth.
  - fr: Versez par petites louches dans une poêle à feu moyen et cuisez 2 min d’un seul côté, jusqu’à ce que le dessus soit troué et mat.
    en: Pour small ladlefuls into a pan over medium heat and cook for 2 min on one side only, until the top is holed and matt.
  - fr: Arrosez chaque crêpe d’huile d’olive et sucrez-la avant de l’empiler.
    en: Drizzle each pancake with olive oil and sprinkle with sugar before stacking.
