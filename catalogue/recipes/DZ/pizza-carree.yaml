title: {fr: Pizza carrée, en: Algerian square pizza}
aliases: [pizza carrée algéroise, بيتزا كاري]
summary:
  fr: La pizza épaisse à la tomate, sans fromage, une olive par part, achetée à la sortie de l’école.
  en: Thick tomato pizza with no cheese and one olive a slice, bought on the way out of school.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 115
frequency: everyday
keeps: 1
freezes: true
art: {vessel: board, plating: pile, toppings: [square red, olive black], finish: herbs}
ingredients:
  - 250 g wheat_flour
  - 100 g fine_semolina
  - 1 sachet dried_yeast
  - 240 ml water | tiède | warm
  - 4 tbsp vegetable_oil
  - 1 tin tinned_tomatoes
  - 3 clove garlic | râpées | grated
  - 1 tsp harissa optional
  - 1 tsp oregano
  - 8 black_olives optional
  - 1 tsp salt | pour la pâte | for the dough
  - 0.25 tsp salt | pour la sauce | for the sauce
steps:
  - fr: Battez 8 min la farine, la semoule, la levure, l’eau, la moitié de l’huile et du sel en une pâte collante. Faites lever 1 h.
    en: Beat the flour, semolina, yeast, water, half the oil and salt for 8 min into a sticky dough. Let it rise for 1 h.
  - fr: Pendant ce temps, réduisez les tomates écrasées 15 min avec l’ail, la harissa, l’origan et du sel.
    en: Meanwhile, reduce the crushed tomatoes for 15 min with the garlic, harissa, oregano and salt.
  - fr: Étirez la pâte sur une plaque enduite du reste d’huile, nappez de sauce jusqu’aux bords et attendez 15 min.
    en: Stretch the dough over a tray coated with the remaining oil, spread sauce right to the edges and wait 15 min.
  - fr: Espacez les olives dessus, cuisez 18 min en bas du four préchauffé à 230 °C et coupez en carrés.
    en: Space out the olives on top, bake low in a preheated oven at 230 °C for 18 min and cut into squares.
