title: {fr: Oras bel agwa, en: Oras bel agwa}
aliases: [qoras, orass, قرص بالعجوة]
summary:
  fr: Petits pains plats au ghee fourrés de dattes, cuits au village pour le thé du matin.
  en: Flat ghee buns filled with dates, baked in villages for morning tea.
type: breakfast
meals: [breakfast]
servings: 10
minutes: 130
frequency: sometimes
keeps: 5
freezes: true
art: {vessel: basket, plating: pile, toppings: [bun caramel, date], finish: sesame}
ingredients:
  - 500 g wheat_flour
  - 100 g ghee
  - 280 ml milk | tiède | warm
  - 2 tbsp sugar
  - 1 sachet dried_yeast
  - 2 tsp fennel_seeds
  - 250 g date_paste
  - 1 tbsp sesame_seeds
  - 0.5 tsp salt
steps:
  - fr: Mélangez la farine, le sucre, le sel, les graines de fenouil et le ghee fondu, puis pétrissez avec la levure et presque tout le lait. Laissez pousser 1 h.
    en: Mix the flour, sugar, salt, fennel seeds and melted ghee, then knead with the yeast and nearly all the milk. Let it rise for 1 h.
  - fr: Refermez des boules de pâte sur un morceau de pâte de dattes et aplatissez-les à 1,5 cm.
    en: Close balls of dough round a piece of date paste and flatten to 1.5 cm.
  - fr: Après 25 min de repos, quadrillez-les, mouillez-les du reste de lait et semez le sésame.
    en: After a 25 min rest, score a lattice, brush with the remaining milk and add the sesame.
  - fr: Faites dorer 17 min au four préchauffé à 200 °C.
    en: Bake in a preheated oven at 200 °C for 17 min, until golden.
